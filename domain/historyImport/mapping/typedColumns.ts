import type { EntryType } from '../../entries/entry';
import { isCostName } from '../cells/costKeywords';
import { removeCurrencyLabel } from '../cells/currencyCell';
import type { ColumnProfile } from './columnProfile';
import { findColumnEntryType } from './headerKind';
import {
  accompaniesMostValues,
  changesInMostRows,
  exceedsTripDistances,
  hasNumberInMostRows,
  isAlwaysBelow,
  isSumOf,
} from './valueChecks';

const LABOUR_HEADER = /\blabou?r\b|mano de obra|arbeitslohn/i;
const ROAD_TAX_HEADER = /road|circulaci|ivtm|kfz/i;

/** Returns the type of `Tolls` or `Insurance premium (£)`, but none for `Service interval`. */
export function findCostColumnType({ header, headerKind }: ColumnProfile): EntryType | undefined {
  const isCostHeader = headerKind === 'amount' || isCostName(removeCurrencyLabel(header));
  return isCostHeader && !header.includes('%') ? findColumnEntryType(header) : undefined;
}

/** Unlike road tax, it is a varying part of another amount in its row. */
function isSalesTax(column: ColumnProfile, amountColumns: ColumnProfile[]): boolean {
  if (findCostColumnType(column) !== 'tax' || ROAD_TAX_HEADER.test(column.header)) return false;
  const taxedColumns = amountColumns.filter((amount) => findCostColumnType(amount) !== 'insurance');
  return changesInMostRows(column) && taxedColumns.some((amount) => isAlwaysBelow(column, amount));
}

/** True for `Oil change` with odometer values, and for `Tyres` with a pressure at each fill. */
function isServiceMeasurement(column: ColumnProfile, quantity: ColumnProfile | undefined): boolean {
  if (findCostColumnType(column) !== 'service' || column.headerKind === 'amount') return false;
  const hasDistances = hasNumberInMostRows(column) && exceedsTripDistances(column);
  return hasDistances || (quantity !== undefined && accompaniesMostValues(column, quantity));
}

/** Returns the columns that hold the amounts of one entry type. */
export function findTypedColumns(
  amountColumns: ColumnProfile[],
  quantity: ColumnProfile | undefined,
): ColumnProfile[] {
  return amountColumns
    .filter(findCostColumnType)
    .filter((column) => !isSalesTax(column, amountColumns))
    .filter((column) => !isServiceMeasurement(column, quantity));
}

/** True for a sheet with a labour column, or whose amount is the sum of `Service, Tax`. */
export function hasWorkshopInvoices(
  columns: ColumnProfile[],
  amountIndex: number | undefined,
): boolean {
  if (columns.some(({ header }) => LABOUR_HEADER.test(header))) return true;
  const amount = columns.find(({ index }) => index === amountIndex);
  const items = columns.filter((column) => column !== amount && findCostColumnType(column));
  const types = items.map(findCostColumnType);
  const hasServiceItems = types.includes('service') && !types.includes('fill');
  return amount !== undefined && hasServiceItems && isSumOf(amount, items);
}
