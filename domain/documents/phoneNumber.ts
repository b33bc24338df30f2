const MIN_DIGIT_COUNT = 3;
/** The limit of E.164. */
const MAX_DIGIT_COUNT = 15;

/** Digits with the separators used inside one number. A slash between spaces separates two. */
const NUMBER_PATTERN = /(\+ ?)?\d([ ().\u2010-\u2015-]*\d|\/\d)*/g;
/** As in "900 000 000 24 h" and "24/7". */
const OPENING_HOURS_PATTERN = /\b24 ?(h|\/7\b)/gi;
/** As in "+44 (0)20 7946 0000", where the zero is not dialled. */
const TRUNK_PREFIX_PATTERN = /(\+ ?\d+) ?\(0\) ?/;

export interface PhoneNumber {
  /** The number with its typed separators. */
  text: string;
  /** Only digits, after an optional plus sign. */
  digits: string;
}

/** Returns the first phone number in `text`, without any label, extension or second number. */
export function parsePhoneNumber(text: string): PhoneNumber | null {
  const matches = text
    .normalize('NFKC')
    .replace(OPENING_HOURS_PATTERN, ',')
    .replace(TRUNK_PREFIX_PATTERN, '$1 ')
    .match(NUMBER_PATTERN);
  for (const match of matches ?? []) {
    const digitCount = match.replace(/\D/g, '').length;
    if (digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT)
      return { text: match, digits: match.replace(/[^+\d]/g, '') };
  }
  return null;
}
