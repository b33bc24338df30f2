import type { CalendarDate } from '../calendarDate';
import { MAX_AMOUNT_CENTS } from '../limits';
import type { DistanceUnit, QuantityUnit } from '../units';
import { parseFlagCell } from './cells/keywords';
import { hasNonZeroDigit } from './cells/numberCell';
import type { FileContext } from './fileContext';
import { readFuel, readFuelUnit, readFullTank, readQuantity } from './fillFields';
import type { RowType } from './importOptions';
import {
  createRowIssue,
  type ImportedEntry,
  type ImportedPurchase,
  type ImportedReading,
  type RowIssue,
  type SkipReason,
  type WarningReason,
} from './parsedHistory';
import type { Question } from './questions';
import { readAmountCents, readCurrency, readDate, readNote, readOdometer } from './rowFields';
import type { SourceRow } from './sourceRow';

type Warning = RowIssue<WarningReason> | undefined;

/** Exactly one of `entry`, `reading`, `purchase` and `skippedRow` is set. */
interface RowOutcome {
  entry?: ImportedEntry;
  reading?: ImportedReading;
  purchase?: ImportedPurchase;
  skippedRow?: RowIssue<SkipReason>;
  warnings?: Warning[];
}

export interface NormalizedRow extends RowOutcome {
  /** Null when it is missing, invalid or in the future. */
  date: CalendarDate | null;
  odometer: number | null;
  /** Set when the row is a fill that could not be read. */
  skippedFillUnit?: QuantityUnit;
}

/** Sets the fields of a fill on `entry`, or its type when the fuel is a product such as AdBlue. */
function completeFill(entry: ImportedEntry, row: SourceRow, context: FileContext): Warning {
  const fuel = readFuel(row, context);
  if (fuel === 'notFuel') {
    entry.type = 'other';
    entry.note = readNote({ ...row, category: row.fuelName }, 'other').value;
    return undefined;
  }
  const unit = fuel === 'electric' ? 'kWh' : readFuelUnit(row, context);
  const quantity = readQuantity(row, unit);
  const statedFuel = fuel === 'carFuel' ? null : fuel;
  entry.quantity = quantity.value;
  entry.quantityUnit = unit === 'kWh' ? 'kWh' : 'L';
  entry.fuel = unit === 'kWh' ? 'electric' : statedFuel;
  entry.fullTank = readFullTank(row, context);
  entry.missedPreviousFill = parseFlagCell(row.missedPreviousFill) === true;
  // A charge can be free. For a liquid fuel, other apps write 0 where no price was entered.
  if (entry.amountCents === 0 && unit !== 'kWh' && !row.exactFields) entry.amountCents = null;
  return quantity.issue;
}

/** Adds a row to the count and totals of `question`, and returns the row's type. */
function tallyRow(
  question: Question<'type'>,
  amountCents: number | null,
  currency: string | null,
): RowType {
  question.rowCount += 1;
  if (amountCents && currency)
    question.totals[currency] = (question.totals[currency] ?? 0) + amountCents;
  return question.answer ?? 'other';
}

function convertDatedRow(
  row: SourceRow,
  date: CalendarDate,
  odometer: number | null,
  context: FileContext,
): RowOutcome {
  const { line, sheet } = row;
  const skipRow = (reason: SkipReason, value?: string): RowOutcome => ({
    skippedRow: createRowIssue(row, reason, value),
  });
  function createReading(): RowOutcome {
    const amountIssue = readAmountCents(row, null, context).issue;
    if (odometer !== null)
      return { reading: { line, sheet, date, odometer }, warnings: [amountIssue] };
    return amountIssue ? skipRow('invalidAmount', row.amount) : skipRow('noContent');
  }

  const typeOrQuestion = context.resolveType(row);
  if (typeOrQuestion === 'reading') return createReading();
  const currency = readCurrency(row, context);
  const { value: amountCents, issue: amountIssue } = readAmountCents(row, currency, context);
  const type =
    typeof typeOrQuestion === 'string'
      ? typeOrQuestion
      : tallyRow(typeOrQuestion, amountCents, currency);

  if (type === 'excluded') return skipRow('excluded', row.category || row.description || row.note);
  if (type === 'reading') return createReading();
  if (currency === null) return skipRow('unknownCurrency', row.currency);
  if (amountCents !== null && amountCents < 0) return skipRow('income', row.amount);
  if (amountCents !== null && amountCents > MAX_AMOUNT_CENTS)
    return skipRow('amountTooLarge', row.amount);
  if (type === 'purchase')
    return amountCents
      ? { purchase: { line, sheet, date, amountCents, currency, odometer } }
      : createReading();

  const note = readNote(row, type);
  const entry: ImportedEntry = {
    line,
    sheet,
    type,
    date,
    amountCents,
    currency,
    odometer,
    quantity: null,
    quantityUnit: null,
    fuel: null,
    fullTank: false,
    missedPreviousFill: false,
    note: note.value,
    ...row.exactFields,
  };
  const fillIssue = type === 'fill' ? completeFill(entry, row, context) : undefined;
  return { entry, warnings: [amountIssue, fillIssue, note.issue] };
}

function findSkippedFillUnit(
  row: SourceRow,
  { reason }: RowIssue<SkipReason>,
): QuantityUnit | undefined {
  const isFill = row.type ? row.type === 'fill' : hasNonZeroDigit(row.quantity);
  if (!isFill || reason === 'excluded') return undefined;
  return row.fuelUnit === 'kWh' ? 'kWh' : 'L';
}

/** Converts a row of any format to a record within the app's limits, or to its reason to be skipped. */
export function normalizeRow(
  row: SourceRow,
  carUnit: DistanceUnit,
  context: FileContext,
): NormalizedRow {
  const { value: date, issue: dateIssue } = readDate(row, context);
  const { value: odometer, issue: odometerIssue } = readOdometer(row, carUnit, context);
  const {
    entry,
    reading,
    purchase,
    skippedRow,
    warnings = [],
  }: RowOutcome = date && !row.skipReason
    ? convertDatedRow(row, date, odometer, context)
    : { skippedRow: row.skipReason ? createRowIssue(row, row.skipReason) : dateIssue };
  if (skippedRow)
    return { date, odometer, skippedRow, skippedFillUnit: findSkippedFillUnit(row, skippedRow) };
  return { date, odometer, entry, reading, purchase, warnings: [odometerIssue, ...warnings] };
}
