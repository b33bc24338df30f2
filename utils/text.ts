/** Joins the non-empty parts with a middle dot, which never starts a wrapped line. */
export function joinDetails(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('\u00A0· ');
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Replaces spaces with no-break spaces, so that a date or a phone number wraps as one word. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
