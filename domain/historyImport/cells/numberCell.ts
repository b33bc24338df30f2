import type { DecimalSeparator } from '../importOptions';
import { isCurrencyLabel } from './currencyCell';
import { findDistanceUnit, findFuelUnit } from './keywords';

const MAX_NUMBER_TEXT_LENGTH = 40;
const BLANK_CELL = /^(|[-–—?]+|#?n[/.]?[ad]\.?|nan|null|none)$/i;
const PLAIN_NUMBER = /^\d+(?:[.,]\d+)?$/;
const UNAMBIGUOUS_PLAIN_NUMBER = /^\d{1,15}(?:[.,]\d\d?)?$/;
const LABELLED_NUMBER = /^(\D*?)([.,]?\d(?:[\d.,'’\s]*\d)?)(e[+-]?\d+)?(?:[.,]-?)?(\D*)$/i;
/** Also matches the Indian grouping `1,23,456`. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\1)*\d{3}$/;
/** The separator in `1.234` groups digits in one locale and marks decimals in another. */
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;

interface NumberParts {
  /** With their separators. */
  digits: string;
  exponent: string;
  isNegative: boolean;
}

/** True for an empty cell and for a placeholder such as `NA`. */
export function isBlankCell(text = ''): boolean {
  return BLANK_CELL.test(text);
}

export function hasNonZeroDigit(text = ''): boolean {
  return /[1-9１-９]/.test(text);
}

function isNumberLabel(label: string): boolean {
  if (/^(|p|c|ct|¢)$/.test(label) || isCurrencyLabel(label)) return true;
  return (findDistanceUnit(label) ?? findFuelUnit(label)) !== undefined;
}

/** Accepts a sign, a currency and a unit around the digits, and no other text. */
function splitNumber(text: string): NumberParts | null {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) return null;
  if (PLAIN_NUMBER.test(text)) return { digits: text, exponent: '', isNegative: false };
  const match = LABELLED_NUMBER.exec(text.normalize('NFKC'));
  if (!match) return null;
  const [, prefix = '', digits = '', exponent = '', suffix = ''] = match;
  if (!`${prefix} ${suffix}`.split(/[-−–+()/.'\s]+/).every(isNumberLabel)) return null;
  return { digits, exponent, isNegative: /[-−–(]/.test(prefix) || /[-−–]/.test(suffix) };
}

function getLastSeparator(digits: string): DecimalSeparator | undefined {
  return /[.,](?=\d+$)/.exec(digits)?.[0] as DecimalSeparator | undefined;
}

/** Returns the separator of a number such as `1.234`, which the cell alone cannot decide. */
export function findAmbiguousSeparator(text = ''): DecimalSeparator | undefined {
  if (UNAMBIGUOUS_PLAIN_NUMBER.test(text)) return undefined;
  const parts = splitNumber(text);
  const isAmbiguous = parts !== null && !parts.exponent && AMBIGUOUS_DIGITS.test(parts.digits);
  return isAmbiguous ? getLastSeparator(parts.digits) : undefined;
}

function findDecimalSeparator({ digits, exponent }: NumberParts): DecimalSeparator | undefined {
  return !exponent && GROUPED_INTEGER.test(digits) ? undefined : getLastSeparator(digits);
}

/** Returns the decimal separator on which all the unambiguous numbers in `texts` agree. */
export function detectDecimalSeparator(
  texts: (string | undefined)[],
): DecimalSeparator | undefined {
  const separators = new Set<DecimalSeparator>();
  for (const text of new Set(texts.filter((cell = '') => /[.,]/.test(cell)))) {
    const parts = splitNumber(text ?? '');
    const separator = parts && findDecimalSeparator(parts);
    if (separator) separators.add(separator);
  }
  return separators.size === 1 ? [...separators][0] : undefined;
}

/**
 * Returns null when `text` is no number. `columnSeparator` decides only an ambiguous number such
 * as `1.234`, which without it is a grouped integer.
 */
export function parseNumberCell(text = '', columnSeparator?: DecimalSeparator): number | null {
  if (UNAMBIGUOUS_PLAIN_NUMBER.test(text)) return Number(text.replace(',', '.'));
  const parts = splitNumber(text);
  if (!parts) return null;
  const { digits, exponent, isNegative } = parts;
  const isAmbiguous = !exponent && AMBIGUOUS_DIGITS.test(digits);
  const separator = isAmbiguous ? columnSeparator : findDecimalSeparator(parts);
  const [integerText = '', ...fractions] = separator ? digits.split(separator) : [digits];
  const isValidInteger = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  if (!isValidInteger || fractions.length > 1) return null;
  const value = Number(`${integerText.replace(/\D/g, '')}.${fractions[0] ?? 0}${exponent}`);
  if (!Number.isFinite(value)) return null;
  return isNegative ? -value : value;
}

/** A plain number has no sign, so most cells need no parsing. */
export function isNegativeCell(text: string): boolean {
  return !PLAIN_NUMBER.test(text) && (parseNumberCell(text) ?? 0) < 0;
}

/** No fill reaches a thousand units, so the separator in `11.335` is always a decimal one. */
export function parseQuantityCell(text: string | undefined): number | null {
  return parseNumberCell(text, findAmbiguousSeparator(text));
}
