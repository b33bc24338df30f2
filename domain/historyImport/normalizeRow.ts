import type { CalendarDate } from '../calendarDate';
import type { QuantityUnit } from '../units';
import { parseFlagCell } from './cells/keywords';
import type { ImportedEntry, RowIssue, SkipReason, WarningReason } from './parsedHistory';
import {
  getCurrency,
  getFuelUnit,
  readAmountCents,
  readDate,
  readFullTank,
  readNote,
  readOdometer,
  readQuantity,
  type RowContext,
} from './rowFields';
import type { SourceRow } from './sourceRow';

export interface NormalizedRow {
  /** Null when it is missing, invalid or in the future. */
  date: CalendarDate | null;
  odometer: number | null;
  /** Null unless the row is a fill. */
  quantityUnit: QuantityUnit | null;
  /** Exactly one of `entry` and `skippedRow` is set. */
  entry?: ImportedEntry;
  skippedRow?: RowIssue<SkipReason>;
  warnings: RowIssue<WarningReason>[];
}

/** Converts a row of any format to an entry within the app's limits, or to its reason to be skipped. */
export function normalizeRow(row: SourceRow, context: RowContext): NormalizedRow {
  const { line, type = context.entryType } = row;
  const isFill = type === 'fill';
  const date = readDate(row, context);
  const amountCents = readAmountCents(row, context);
  const odometer = readOdometer(row, context);
  const energyUnit = getFuelUnit(row, context) === 'kWh' ? 'kWh' : 'L';
  const quantityUnit = isFill ? energyUnit : null;

  if (row.skipReason || date.value === null || amountCents.value === null) {
    const issue = row.skipReason ? { reason: row.skipReason } : (date.issue ?? amountCents.issue);
    return {
      date: date.value,
      odometer: odometer.value,
      quantityUnit,
      skippedRow: issue && { line, ...issue },
      warnings: [],
    };
  }

  const quantity = isFill ? readQuantity(row, context) : undefined;
  const fullTank = isFill ? readFullTank(row) : undefined;
  const note = readNote(row, type);
  return {
    date: date.value,
    odometer: odometer.value,
    quantityUnit,
    entry: {
      line,
      type,
      date: date.value,
      amountCents: amountCents.value,
      currency: getCurrency(row, context),
      odometer: odometer.value,
      quantity: quantity?.value ?? null,
      quantityUnit,
      fuel: null,
      chargingLocation: null,
      unitPrice: null,
      fullTank: fullTank?.value ?? false,
      missedPreviousFill: isFill && parseFlagCell(row.missedPreviousFill) === true,
      jobKeys: type === 'service' ? (row.jobKeys ?? []) : [],
      note: note.value,
    },
    warnings: [odometer, quantity, fullTank, note].flatMap((field) =>
      field?.issue ? [{ line, ...field.issue }] : [],
    ),
  };
}
