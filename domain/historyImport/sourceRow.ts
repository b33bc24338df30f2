import type { FuelType } from '../cars/car';
import type { EntryType, FillFuel } from '../entries/entry';
import type { DistanceUnit } from '../units';
import type { CsvRow } from './csvRows';
import type { ColumnField, FuelUnit, RowType } from './importOptions';
import type { ExactEntryFields, HistoryFormat } from './parsedHistory';
import type { RowLocation, SkipReason } from './rowIssue';

/** `gal` is a gallon of unstated size, and `unsupported` a unit that the app lacks, such as kg. */
export type SourceFuelUnit = FuelUnit | 'gal' | 'unsupported';

type FieldTexts = Partial<Record<ColumnField, string>>;

/** A row's unparsed cells by field, and what its format states. The rest is undefined. */
export interface SourceRow extends RowLocation, FieldTexts {
  /** A spreadsheet's header cells. */
  headers?: FieldTexts;
  vehicle?: Partial<Record<'make' | 'model' | 'year' | 'vin', string>> & { fuelType?: FuelType };
  /** A type that is not open to question. */
  type?: RowType;
  /** The type that the row's section or header proposes when its own text names none. */
  defaultType?: EntryType;
  distanceUnit?: DistanceUnit;
  fuel?: FillFuel;
  fuelUnit?: SourceFuelUnit;
  isFullTank?: boolean;
  isUnitPriceInCents?: boolean;
  /** Marks a row of Leeway's CSV. It is always an entry, and its zeros are values and not gaps. */
  exactFields?: ExactEntryFields;
  skipReason?: SkipReason;
}

export interface FormatReader {
  format: Exclude<HistoryFormat, 'spreadsheet'>;
  matchesFormat: (leadingRows: CsvRow[]) => boolean;
  /** Rewrites the format's own escape sequences as standard CSV. */
  unescapeText?: (text: string, delimiter: string) => string;
  readRows: (rows: CsvRow[]) => SourceRow[];
}
