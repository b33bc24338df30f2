import type { Car } from '../cars/car';
import type { Entry } from '../entries/entry';
import type { ImportOptions } from './importOptions';

export type HistoryFormat =
  'leeway' | 'fuelio' | 'drivvo' | 'fuelly' | 'spritmonitor' | 'lubeLogger' | 'spreadsheet';

export type SkipReason =
  | 'missingDate'
  | 'invalidDate'
  | 'futureDate'
  | 'missingAmount'
  | 'invalidAmount'
  | 'nonPositiveAmount'
  | 'amountTooLarge'
  | 'income'
  | 'template'
  | 'purchase'
  | 'extraCells'
  | 'otherTable'
  | 'unknownSection';

export type WarningReason =
  | 'invalidOdometer'
  | 'odometerOutOfOrder'
  | 'odometerConflict'
  | 'odometerJump'
  | 'invalidQuantity'
  | 'unsupportedUnit'
  | 'invalidFullTank'
  | 'noteTruncated';

export interface RowIssue<Reason = SkipReason | WarningReason> {
  /** The one-based line on which the row starts. */
  line: number;
  reason: Reason;
  /** The text of the cell at fault. */
  value?: string;
}

export interface ImportedEntry extends Omit<Entry, 'id' | 'carId' | 'receiptPath' | 'seriesId'> {
  line: number;
}

export interface ImportedCar extends Pick<
  Car,
  'make' | 'model' | 'year' | 'vin' | 'fuelType' | 'unit'
> {
  /** Unique within the file; empty when the file names no car. */
  name: string;
  /** Oldest first, with odometers in `unit`. */
  entries: ImportedEntry[];
}

export interface ColumnSample {
  index: number;
  header: string;
  values: string[];
}

export interface ParsedHistory {
  format: HistoryFormat;
  cars: ImportedCar[];
  skippedRows: RowIssue<SkipReason>[];
  /** Rows that are imported, but lost a value or need a check. */
  rowWarnings: RowIssue<WarningReason>[];
  /** The options that the file does not state, with the values that were applied. */
  assumedOptions: Partial<ImportOptions>;
  /** Empty unless `format` is `spreadsheet`. */
  columnSamples: ColumnSample[];
}

/** Sorts by line, and lists once an issue that several entries of one line share. */
export function mergeRowIssues<Reason extends string>(
  issues: RowIssue<Reason>[],
): RowIssue<Reason>[] {
  const issuesByKey = new Map(
    issues.map((issue) => [`${issue.line} ${issue.reason} ${issue.value}`, issue]),
  );
  return [...issuesByKey.values()].sort((first, second) => first.line - second.line);
}
