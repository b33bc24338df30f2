import type { EntryType } from '../entries/entry';
import type { DistanceUnit } from '../units';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

export const FUEL_UNITS = ['L', 'usGal', 'ukGal', 'kWh'] as const;
export type FuelUnit = (typeof FUEL_UNITS)[number];

export const COLUMN_FIELDS = [
  'date',
  'amount',
  'quantity',
  'energy',
  'unitPrice',
  'odometer',
  'category',
  'description',
  'note',
  'fullTank',
  'partialFill',
  'missedPreviousFill',
  'fuelName',
  'currency',
  'carName',
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** The zero-based column index of each field. */
export interface ColumnMapping extends Partial<Record<ColumnField, number>> {
  /** By column index. Each amount in such a column becomes an entry of its type. */
  costTypes?: Record<number, EntryType>;
}

/** The value for every row that does not state its own. */
export interface RowOptions {
  dateOrder: DateOrder;
  /** Decides an amount or unit price such as `1.234`. */
  decimalSeparator: DecimalSeparator;
  distanceUnit: DistanceUnit;
  fuelUnit: FuelUnit;
  currency: string;
  entryType: EntryType;
}

export interface ImportOptions extends RowOptions {
  /** Applies only to a spreadsheet in no known format. */
  columns: ColumnMapping;
}

/** The user's conventions. Unlike an override, a default applies only without evidence in the file. */
export interface ImportDefaults extends Omit<RowOptions, 'entryType'> {
  gallonUnit: 'usGal' | 'ukGal';
}
