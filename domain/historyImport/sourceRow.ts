import type { EntryType } from '../entries/entry';
import type { JobKey } from '../schedules/serviceJob';
import type { DistanceUnit } from '../units';
import type { CsvRow } from './csvRows';
import type { ColumnField, ColumnMapping, FuelUnit } from './importOptions';
import type { ColumnSample, HistoryFormat, SkipReason } from './parsedHistory';

/** `gal` is a gallon of unstated size, and `unsupported` a unit that the app lacks, such as kg. */
export type SourceFuelUnit = FuelUnit | 'gal' | 'unsupported';

/** A row's unparsed cells by field. A property is undefined when the file does not state it. */
export interface SourceRow extends Partial<Record<ColumnField, string>> {
  line: number;
  type?: EntryType;
  distanceUnit?: DistanceUnit;
  fuelUnit?: SourceFuelUnit;
  isUnitPriceInCents?: boolean;
  jobKeys?: JobKey[];
  /** Other apps write 0 for a missing reading. */
  allowsZeroOdometer?: boolean;
  skipReason?: SkipReason;
}

export type SourceVehicle = Partial<Record<'name' | 'make' | 'model' | 'year' | 'vin', string>>;

export interface SourceHistory {
  rows: SourceRow[];
  vehicles?: SourceVehicle[];
  /** The mapping that was applied, when the user may change it. */
  columns?: ColumnMapping;
  columnSamples?: ColumnSample[];
}

export interface FormatReader {
  format: HistoryFormat;
  matchesFormat: (leadingRows: CsvRow[]) => boolean;
  /** Rewrites the format's own escape sequences as standard CSV. */
  unescapeText?: (text: string, delimiter: string) => string;
  readHistory: (rows: CsvRow[], columns?: ColumnMapping) => SourceHistory;
}
