import { ENTRY_TYPES, type EntryType } from '../entries/entry';
import type { DistanceUnit } from '../units';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export type DecimalSeparator = '.' | ',';

export const FUEL_UNITS = ['L', 'usGal', 'ukGal', 'kWh'] as const;
export type FuelUnit = (typeof FUEL_UNITS)[number];

/** What a row becomes: an entry, an odometer reading, the car's price, or nothing. */
export const ROW_TYPES = [...ENTRY_TYPES, 'reading', 'purchase', 'excluded'] as const;
export type RowType = (typeof ROW_TYPES)[number];

const NUMBER_FIELDS = ['amount', 'quantity', 'energy', 'unitPrice', 'odometer'] as const;
const TEXT_FIELDS = ['category', 'description', 'note', 'fuelName', 'currency', 'carName'] as const;
const FILL_FIELDS = ['fullTank', 'partialFill', 'missedPreviousFill', 'unitName'] as const;
const DATE_FIELDS = ['date', 'day', 'month', 'year'] as const;
const COLUMN_FIELDS = [...NUMBER_FIELDS, ...TEXT_FIELDS, ...FILL_FIELDS, ...DATE_FIELDS] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** A field has at most one column. Any number of columns hold the amounts of one entry type. */
export const COLUMN_ROLES = ['excluded', ...COLUMN_FIELDS, ...ENTRY_TYPES] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export function isEntryType(value: unknown): value is EntryType {
  return ENTRY_TYPES.includes(value as EntryType);
}

export function isColumnField(value: unknown): value is ColumnField {
  return COLUMN_FIELDS.includes(value as ColumnField);
}

/** The user's conventions, which are proposed where the file states none. */
export interface ImportDefaults {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  distanceUnit: DistanceUnit;
  fuelUnit: FuelUnit;
  gallonUnit: 'usGal' | 'ukGal';
  currency: string;
}
