const MIN_DIGIT_COUNT = 3;
/** Among letters, fewer digits can be a label ("365 days") or part of "1-800-AAA-HELP". */
const MIN_DIGIT_COUNT_WITH_LETTERS = 8;
/** The limit of E.164. */
const MAX_DIGIT_COUNT = 15;

/**
 * An optional plus sign, prefix and code in parentheses, then digits with their separators. A slash
 * between spaces separates two numbers.
 */
const NUMBER_PATTERN = /(\+ ?)?((\d+[ -]?)?\(\+?\d+\)[ .-]*)?\d([ .\u2010-\u2015-]*\d|\/\d)*/g;
/** As in "24 h", "24 horas", "24/7", "9am" and "9:00". */
const OPENING_HOURS_PATTERN = /\b(24 ?(h|hr|hour|hora)s?|24[/x]7|\d\d?( ?[ap]m|:\d\d))\b/gi;
/** As in "+44 (0)20 7946 0000", where the zero is not dialled. */
const TRUNK_PREFIX_PATTERN = /(\d) ?\(0\) ?/;

export interface PhoneNumber {
  /** The number with its typed separators. */
  text: string;
  /** Only digits, after an optional plus sign. */
  digits: string;
}

/** Returns the first phone number in `text`, without any label, extension or second number. */
export function parsePhoneNumber(text: string): PhoneNumber | null {
  const normalizedText = text
    .normalize('NFKC')
    .replace(OPENING_HOURS_PATTERN, ',')
    .replace(TRUNK_PREFIX_PATTERN, '$1 ');
  const hasLetters = /[a-z]/i.test(normalizedText);
  const minDigitCount = hasLetters ? MIN_DIGIT_COUNT_WITH_LETTERS : MIN_DIGIT_COUNT;
  for (const match of normalizedText.match(NUMBER_PATTERN) ?? []) {
    const digitCount = match.replace(/\D/g, '').length;
    if (digitCount >= minDigitCount && digitCount <= MAX_DIGIT_COUNT)
      return { text: match, digits: match.replace(/[^+\d]/g, '') };
  }
  return null;
}
