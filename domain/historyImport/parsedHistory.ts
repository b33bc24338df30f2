import type { Car } from '../cars/car';
import type { Entry } from '../entries/entry';
import type { OdometerPoint } from '../odometer/odometer';
import type { Question } from './questions';
import type { RowIssue, RowLocation, SkipReason, WarningReason } from './rowIssue';

type OtherApp =
  'fuelio' | 'drivvo' | 'fuelly' | 'spritmonitor' | 'lubeLogger' | 'roadTrip' | 'simplyAuto';
export type HistoryFormat = OtherApp | 'leeway' | 'spreadsheet';

/** The fields that only Leeway's own CSV states. */
export type ExactEntryFields = Pick<Entry, 'chargingLocation' | 'unitPrice' | 'jobKeys'>;
type FillField = 'quantity' | 'quantityUnit' | 'fuel' | 'fullTank' | 'missedPreviousFill';
/** `fuel` is null on a fill that takes its car's fuel. */
export type EntryDetails = Pick<Entry, 'type' | 'note' | FillField>;
type PricedRow = RowLocation & Pick<Entry, 'date' | 'amountCents' | 'currency' | 'odometer'>;

export type ImportedEntry = PricedRow & EntryDetails & Partial<ExactEntryFields>;
export type ImportedReading = RowLocation & OdometerPoint;
export type ImportedPurchase = PricedRow & { amountCents: number };

/** What a file holds for one car. Both lists are oldest first. */
export interface CarRecords {
  entries: ImportedEntry[];
  readings: ImportedReading[];
  purchase: ImportedPurchase | null;
}

/** `name` is unique within the file, and empty when the file names no car. */
export type CarDetails = Pick<Car, 'name' | 'make' | 'model' | 'year' | 'vin' | 'fuelType'>;
export type ImportedCar = CarRecords & CarDetails & Pick<Car, 'unit'>;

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
