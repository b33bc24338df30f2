import type { CalendarDate } from '../calendarDate';
import type { Car } from '../cars/car';
import type { Entry } from '../entries/entry';
import type { OdometerPoint } from '../odometer/odometer';
import type { Question } from './questions';

export type HistoryFormat =
  | 'leeway'
  | 'fuelio'
  | 'drivvo'
  | 'fuelly'
  | 'spritmonitor'
  | 'lubeLogger'
  | 'roadTrip'
  | 'simplyAuto'
  | 'spreadsheet';

export type SkipReason =
  | 'missingDate'
  | 'invalidDate'
  | 'futureDate'
  | 'noContent'
  | 'invalidAmount'
  | 'amountTooLarge'
  | 'income'
  | 'template'
  | 'excluded'
  | 'unknownCurrency'
  | 'extraCells'
  | 'otherTable'
  | 'unknownSection';

export type WarningReason =
  | 'unreadableAmount'
  | 'invalidOdometer'
  | 'odometerOutOfOrder'
  | 'odometerConflict'
  | 'odometerJump'
  | 'secondReading'
  | 'secondPurchase'
  | 'invalidQuantity'
  | 'unsupportedUnit'
  | 'noteTruncated';

export interface RowLocation {
  /** The one-based line on which the row starts. */
  line: number;
  /** Set in a workbook with several sheets. */
  sheet?: string;
}

export interface RowIssue<Reason = SkipReason | WarningReason> extends RowLocation {
  reason: Reason;
  /** The text of the cell at fault. */
  value?: string;
}

/** The fields that only Leeway's own CSV states. */
export type ExactEntryFields = Pick<Entry, 'chargingLocation' | 'unitPrice' | 'jobKeys'>;

/** `fuel` is null on a fill that takes its car's fuel. */
export interface ImportedEntry
  extends
    RowLocation,
    Partial<ExactEntryFields>,
    Pick<Entry, 'type' | 'date' | 'amountCents' | 'currency' | 'odometer' | 'note'>,
    Pick<Entry, 'quantity' | 'quantityUnit' | 'fuel' | 'fullTank' | 'missedPreviousFill'> {}

export interface ImportedReading extends RowLocation, OdometerPoint {}

export interface ImportedPurchase extends RowLocation {
  date: CalendarDate;
  amountCents: number;
  currency: string;
  odometer: number | null;
}

/** What a file holds for one car. Both lists are oldest first. */
export interface CarRecords {
  entries: ImportedEntry[];
  readings: ImportedReading[];
  purchase: ImportedPurchase | null;
}

/** Odometers are in `unit`. */
export interface ImportedCar
  extends CarRecords, Pick<Car, 'make' | 'model' | 'year' | 'vin' | 'fuelType' | 'unit'> {
  /** Unique within the file; empty when the file names no car. */
  name: string;
}

export interface ParsedHistory {
  format: HistoryFormat;
  cars: ImportedCar[];
  skippedRows: RowIssue<SkipReason>[];
  /** Rows that lost a value or need a check. */
  rowWarnings: RowIssue<WarningReason>[];
  /** Every decision that the user can change. */
  questions: Question[];
  /** The questions without an answer. While there are any, `cars` is provisional. */
  unresolvedQuestions: Question[];
}

export function countRecords({ entries, readings, purchase }: CarRecords): number {
  return entries.length + readings.length + (purchase ? 1 : 0);
}

export function createRowIssue<Reason extends string>(
  { line, sheet }: RowLocation,
  reason: Reason,
  value?: string,
): RowIssue<Reason> {
  return { line, sheet, reason, value };
}

/** Sorts by sheet and line, and lists once an issue that several entries of one line share. */
export function mergeRowIssues<Reason extends string>(
  issues: RowIssue<Reason>[],
): RowIssue<Reason>[] {
  const issuesByKey = new Map(
    issues.map((issue) => [`${issue.sheet} ${issue.line} ${issue.reason} ${issue.value}`, issue]),
  );
  return [...issuesByKey.values()].sort((first, second) =>
    first.sheet === second.sheet
      ? first.line - second.line
      : (first.sheet ?? '').localeCompare(second.sheet ?? ''),
  );
}
