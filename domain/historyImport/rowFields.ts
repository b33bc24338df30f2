import type { CalendarDate } from '../calendarDate';
import type { EntryType } from '../entries/entry';
import { MAX_DISTANCE, MAX_NOTE_LENGTH } from '../limits';
import { CSV_ENTRY_TYPES } from '../settings/csvExportFormat';
import { convertDistance, type DistanceUnit } from '../units';
import { inferCurrency, parseCurrencyLabel } from './cells/currencyCell';
import { isBlankCell, parseNumberCell, parseQuantityCell } from './cells/numberCell';
import type { FileContext } from './fileContext';
import {
  createRowIssue,
  type RowIssue,
  type SkipReason,
  type WarningReason,
} from './parsedHistory';
import type { SourceRow } from './sourceRow';
import { truncateText } from './truncateText';

/** In these currencies a unit price above `MAX_UNIT_PRICE`, such as 139.9, is in cents or pence. */
const CENT_PRICED_CURRENCIES = ['GBP', 'EUR', 'USD', 'CAD', 'AUD', 'NZD'];
const MAX_UNIT_PRICE = 50;

/** A field's value, with the reason when it is not what the cell holds. */
export interface FieldResult<Value, Reason = WarningReason> {
  value: Value | null;
  issue?: RowIssue<Reason>;
}

export function rejectCell<Reason extends string>(
  row: SourceRow,
  reason: Reason,
  text?: string,
): FieldResult<never, Reason> {
  return { value: null, issue: createRowIssue(row, reason, text) };
}

export function readDate(
  row: SourceRow,
  { parseDate, today }: FileContext,
): FieldResult<CalendarDate, SkipReason> {
  const date = parseDate(row.date ?? '');
  if (date)
    return today && date > today ? rejectCell(row, 'futureDate', row.date) : { value: date };
  return isBlankCell(row.date)
    ? rejectCell(row, 'missingDate')
    : rejectCell(row, 'invalidDate', row.date);
}

/** Returns null for a currency that is unknown, or whose rows the user has excluded. */
export function readCurrency(
  { currency: label, headers }: SourceRow,
  { questionnaire, defaults, unlabelledCurrency }: FileContext,
): string | null {
  const statedCurrency = label && parseCurrencyLabel(label);
  if (statedCurrency) return statedCurrency;
  const proposal = label ? inferCurrency(label, defaults.currency) : unlabelledCurrency;
  if (proposal === unlabelledCurrency)
    return questionnaire.askQuestion('currency', '', () => ({ proposal })).answer;
  const answer = questionnaire.askAboutValue(
    'unknownCurrency',
    label ?? '',
    headers?.currency,
    () => proposal,
  );
  return answer === 'excluded' ? null : answer;
}

function calculateAmount(
  row: SourceRow,
  currency: string | null,
  context: FileContext,
): number | null {
  const quantity = parseQuantityCell(row.quantity);
  const unitPrice = parseNumberCell(row.unitPrice, context.moneySeparator);
  if (quantity === null || unitPrice === null) return null;
  const isInCents =
    row.isUnitPriceInCents ||
    (unitPrice > MAX_UNIT_PRICE && CENT_PRICED_CURRENCIES.includes(currency ?? ''));
  return (quantity * unitPrice) / (isInCents ? 100 : 1);
}

function roundToCents(amount: number): number {
  // Removing the binary representation error first makes 1.005 round up.
  return Math.round(Number((amount * 100).toPrecision(14)));
}

/** The total, or else quantity × unit price. Income is negative. */
export function readAmountCents(
  row: SourceRow,
  currency: string | null,
  context: FileContext,
): FieldResult<number> {
  if (isBlankCell(row.amount)) {
    const amount = calculateAmount(row, currency, context);
    return { value: amount === null ? null : roundToCents(amount) };
  }
  const total = parseNumberCell(row.amount, context.moneySeparator);
  if (total === null) return rejectCell(row, 'unreadableAmount', row.amount);
  return { value: roundToCents(context.costSign === 'negative' ? -total : total) };
}

export function readDistanceUnit(
  row: SourceRow,
  { questionnaire, defaults }: FileContext,
): DistanceUnit {
  const proposal = defaults.distanceUnit;
  return (
    row.distanceUnit ??
    questionnaire.askQuestion('distanceUnit', '', () => ({ proposal })).answer ??
    proposal
  );
}

/** Other apps write 0 for a missing reading. */
export function readOdometer(
  row: SourceRow,
  carUnit: DistanceUnit,
  context: FileContext,
): FieldResult<number> {
  if (isBlankCell(row.odometer)) return { value: null };
  const distance = parseNumberCell(row.odometer, context.odometerSeparator);
  if (distance === 0) return { value: row.exactFields ? 0 : null };
  if (distance === null || distance < 0) return rejectCell(row, 'invalidOdometer', row.odometer);
  const odometer = Math.round(convertDistance(distance, readDistanceUnit(row, context), carUnit));
  return odometer > MAX_DISTANCE
    ? rejectCell(row, 'invalidOdometer', row.odometer)
    : { value: odometer };
}

/** A category that says more than the entry's type, such as `Oil change`, starts the note. */
export function readNote(row: SourceRow, type: EntryType): FieldResult<string> {
  const { category, description, note } = row;
  if (!category && !description && !note) return { value: null };
  const repeatsType =
    type === 'fill' ||
    Object.values(CSV_ENTRY_TYPES[type]).some(
      (name) => name.toLowerCase() === category?.toLowerCase(),
    );
  const parts = new Set([repeatsType ? '' : category, description, note]);
  const text = [...parts].filter(Boolean).join(' · ');
  if (text.length <= MAX_NOTE_LENGTH) return { value: text || null };
  return {
    value: truncateText(text, MAX_NOTE_LENGTH),
    issue: createRowIssue(row, 'noteTruncated'),
  };
}
