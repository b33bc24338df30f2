import type { CalendarDate } from '../calendarDate';
import { CSV_ENTRY_TYPES } from '../settings/csvExportFormat';
import type { EntryType } from '../entries/entry';
import { MAX_AMOUNT_CENTS, MAX_DISTANCE, MAX_NOTE_LENGTH, MAX_QUANTITY } from '../limits';
import {
  convertDistance,
  LITRES_PER_UK_GALLON,
  LITRES_PER_US_GALLON,
  type DistanceUnit,
} from '../units';
import { parseCurrencyLabel } from './cells/currencyCell';
import { parseDateCell } from './cells/dateCell';
import { findFillLevel, parseFlagCell } from './cells/keywords';
import { isBlankCell, parseNumberCell, parseQuantityCell } from './cells/numberCell';
import type { FuelUnit } from './importOptions';
import type { RowIssue, SkipReason, WarningReason } from './parsedHistory';
import type { ResolvedOptions } from './resolveOptions';
import type { SourceRow } from './sourceRow';
import { truncateText } from './truncateText';

const STORED_QUANTITY_PER_UNIT: Record<FuelUnit, number> = {
  L: 1,
  kWh: 1,
  usGal: LITRES_PER_US_GALLON,
  ukGal: LITRES_PER_UK_GALLON,
};

/** In these currencies a unit price above `MAX_UNIT_PRICE`, such as 139.9, is in cents or pence. */
const CENT_PRICED_CURRENCIES = ['GBP', 'EUR', 'USD', 'CAD', 'AUD', 'NZD'];
const MAX_UNIT_PRICE = 50;

export interface RowContext extends ResolvedOptions {
  carUnit: DistanceUnit;
  /** Later rows are skipped. */
  today: CalendarDate | undefined;
}

/** A field's value, with the reason when it is not what the cell holds. */
interface FieldResult<Value, Reason = WarningReason> {
  value: Value;
  issue?: Omit<RowIssue<Reason>, 'line'>;
}

function rejectCell<Reason extends string>(
  reason: Reason,
  text?: string,
): FieldResult<null, Reason> {
  return { value: null, issue: { reason, value: text } };
}

export function readDate(
  { date: text = '' }: SourceRow,
  context: RowContext,
): FieldResult<CalendarDate | null, SkipReason> {
  if (isBlankCell(text)) return rejectCell('missingDate');
  const date = parseDateCell(text, context.dateOrder);
  if (!date) return rejectCell('invalidDate', text);
  return context.today && date > context.today ? rejectCell('futureDate', text) : { value: date };
}

export function getCurrency(row: SourceRow, context: RowContext): string {
  return parseCurrencyLabel(row.currency ?? '') ?? context.currency;
}

function calculateAmount(row: SourceRow, context: RowContext): number | null {
  const quantity = parseQuantityCell(row.quantity);
  const unitPrice = parseNumberCell(row.unitPrice, context.decimalSeparator);
  if (quantity === null || unitPrice === null) return null;
  const isInCents =
    row.isUnitPriceInCents ||
    (unitPrice > MAX_UNIT_PRICE && CENT_PRICED_CURRENCIES.includes(getCurrency(row, context)));
  return (quantity * unitPrice) / (isInCents ? 100 : 1);
}

export function readAmountCents(
  row: SourceRow,
  context: RowContext,
): FieldResult<number | null, SkipReason> {
  const hasTotal = !isBlankCell(row.amount);
  const amount = hasTotal
    ? parseNumberCell(row.amount, context.decimalSeparator)
    : calculateAmount(row, context);
  if (amount === null)
    return hasTotal ? rejectCell('invalidAmount', row.amount) : rejectCell('missingAmount');
  // Removing the binary representation error first makes 1.005 round up.
  const amountCents = Math.round(Number((amount * 100).toPrecision(14)));
  if (amountCents <= 0) return rejectCell('nonPositiveAmount', row.amount);
  return amountCents > MAX_AMOUNT_CENTS
    ? rejectCell('amountTooLarge', row.amount)
    : { value: amountCents };
}

export function readOdometer(row: SourceRow, context: RowContext): FieldResult<number | null> {
  if (isBlankCell(row.odometer)) return { value: null };
  const distance = parseNumberCell(row.odometer, context.odometerSeparator);
  if (distance === null || distance < 0) return rejectCell('invalidOdometer', row.odometer);
  const odometer = Math.round(
    convertDistance(distance, row.distanceUnit ?? context.distanceUnit, context.carUnit),
  );
  if (odometer > MAX_DISTANCE) return rejectCell('invalidOdometer', row.odometer);
  return { value: odometer > 0 || row.allowsZeroOdometer ? odometer : null };
}

export function getFuelUnit(
  { fuelUnit }: SourceRow,
  context: RowContext,
): FuelUnit | 'unsupported' {
  return fuelUnit === undefined || fuelUnit === 'gal' ? context.fuelUnit : fuelUnit;
}

export function readQuantity(row: SourceRow, context: RowContext): FieldResult<number | null> {
  const typedQuantity = parseQuantityCell(row.quantity);
  if (isBlankCell(row.quantity) || typedQuantity === 0) return { value: null };
  const fuelUnit = getFuelUnit(row, context);
  if (fuelUnit === 'unsupported') return rejectCell('unsupportedUnit', row.quantity);
  const quantity = (typedQuantity ?? 0) * STORED_QUANTITY_PER_UNIT[fuelUnit];
  return quantity > 0 && quantity <= MAX_QUANTITY
    ? { value: quantity }
    : rejectCell('invalidQuantity', row.quantity);
}

/** A fill is full when the file has no column for it. */
export function readFullTank({ fullTank, partialFill }: SourceRow): FieldResult<boolean | null> {
  const text = fullTank ?? partialFill;
  if (text === undefined) return { value: true };
  const isSet = parseFlagCell(text);
  if (isSet !== undefined) return { value: fullTank === undefined ? !isSet : isSet };
  const fillLevel = findFillLevel(text);
  return fillLevel ? { value: fillLevel === 'full' } : rejectCell('invalidFullTank', text);
}

/** A category that says more than the entry's type, such as `Oil change`, starts the note. */
export function readNote(
  { category, description, note }: SourceRow,
  type: EntryType,
): FieldResult<string | null> {
  const repeatsType =
    type === 'fill' ||
    Object.values(CSV_ENTRY_TYPES[type]).some(
      (name) => name.toLowerCase() === category?.toLowerCase(),
    );
  const parts = new Set([repeatsType ? '' : category, description, note]);
  const text = [...parts].filter(Boolean).join(' · ');
  if (text.length <= MAX_NOTE_LENGTH) return { value: text || null };
  return { value: truncateText(text, MAX_NOTE_LENGTH), issue: { reason: 'noteTruncated' } };
}
