/** Parses a non-negative whole number. `20.000`, `20,000` and `20 000` all give 20000. */
export function parseWholeNumber(text: string): number | null {
  const isWholeNumber = /^(\d+|\d{1,3}([.,'\s]\d{3})+)$/.test(text.trim());
  return isWholeNumber ? Number(text.replace(/\D/g, '')) : null;
}

/**
 * Parses a non-negative number. The last point or comma is the decimal separator, so `1,234`
 * has three decimals and gives null when `maxDecimalCount` is 2.
 */
export function parseDecimalNumber(text: string, maxDecimalCount: number): number | null {
  const match = /^(.*)([.,])(\d*)$/.exec(text.trim());
  if (!match) return parseWholeNumber(text);
  const [, integerText = '', separator = '', decimalText = ''] = match;
  if (integerText.includes(separator) || decimalText.length > maxDecimalCount) return null;
  const integerPart = integerText === '' && decimalText !== '' ? 0 : parseWholeNumber(integerText);
  return integerPart === null ? null : Number(`${integerPart}.${decimalText}`);
}

export function parseAmountCents(text: string): number | null {
  const amount = parseDecimalNumber(text, 2);
  return amount === null ? null : Math.round(amount * 100);
}

/** Parses a whole amount with grouped thousands, such as `1,200`. Null for any other text. */
export function parseGroupedAmountCents(text: string): number | null {
  const isGrouped = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/.test(text.trim());
  return isGrouped ? Number(text.replace(/\D/g, '')) * 100 : null;
}

/** Parses an amount with at most two decimals, or a whole one with grouped thousands. */
export function parseTypedAmountCents(text: string): number | null {
  return parseAmountCents(text) ?? parseGroupedAmountCents(text);
}
