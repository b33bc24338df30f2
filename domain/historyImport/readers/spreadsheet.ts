import { findCurrencyLabel, removeCurrencyLabel } from '../cells/currencyCell';
import { joinDateParts } from '../cells/dateCell';
import { findDistanceUnit, findFuel, findFuelUnit, toKeywordText } from '../cells/keywords';
import { hasNonZeroDigit, isBlankCell, parseNumberCell } from '../cells/numberCell';
import { HistoryFileError, MAX_TOTAL_ENTRY_COUNT } from '../historyFileError';
import { isColumnField, isEntryType, type ColumnField, type ColumnRole } from '../importOptions';
import { findHeaderEntryType } from '../mapping/headerKind';
import type { LocatedTable } from '../mapping/locateTable';
import type { SourceRow } from '../sourceRow';
import { readRecord } from './table';

const CENTS_HEADER = /\b(ppl|cpl|p|pence|cents?|ct|centimos)\b/;

/** The role of each column that has values. It is null while unresolved. */
export type ColumnMapping = { index: number; header: string; role: ColumnRole | null }[];
type CostColumn = Partial<SourceRow> & { index: number };

/** False for an unused cell, which may hold `0.00` or the accounting format's `£ -`. */
function hasAmount(text = ''): boolean {
  return !isBlankCell(text) && parseNumberCell(text.replace(/[-–]/, '0')) !== 0;
}

/** Returns what the header of each cost column says about its entries. */
function listCostColumns(mapping: ColumnMapping): CostColumn[] {
  const costHeaders = mapping.flatMap(({ header, role }) => (isEntryType(role) ? header : []));
  return mapping.flatMap(({ index, header, role: type }) => {
    if (!isEntryType(type)) return [];
    // A header such as `Tyres` says more than its type.
    const category = type === 'service' || type === 'other' ? removeCurrencyLabel(header) : '';
    const currency = findCurrencyLabel(header) ?? findCurrencyLabel(costHeaders.join());
    return { index, type, category, currency, fuel: findFuel(header) };
  });
}

/** Returns a row for each cost cell that has an amount, and `row` if it has its own. */
function splitCostRow(row: SourceRow, cells: string[], costColumns: CostColumn[]): SourceRow[] {
  const costRows = costColumns.flatMap(({ index, type, fuel, ...column }): SourceRow | [] => {
    const amount = cells[index];
    if (!hasAmount(amount)) return [];
    // Beside a fuel column, `Charging` does not own the row's litres.
    const isHybridCharge = fuel === 'electric' && (row.fuelUnit ?? 'kWh') !== 'kWh';
    const quantity = isHybridCharge ? row.energy : row.quantity;
    const category = row.category || column.category;
    const currency = row.currency || findCurrencyLabel(amount) || column.currency;
    return { ...row, type, fuel, amount, quantity, category, currency };
  });
  const hasOwnFill = hasNonZeroDigit(row.quantity) && costRows.every(({ type }) => type !== 'fill');
  const isOwnEntry = costRows.length === 0 || hasOwnFill || hasAmount(row.amount);
  return isOwnEntry ? [row, ...costRows] : costRows;
}

export function readSpreadsheetRows(table: LocatedTable, mapping: ColumnMapping): SourceRow[] {
  const costColumns = listCostColumns(mapping);
  // Counted before a row is created for each amount, of which there can be millions.
  let costCount = 0;
  for (const { index } of costColumns) {
    costCount += table.rows.filter(({ cells }) => hasAmount(cells[index])).length;
    if (costCount > MAX_TOTAL_ENTRY_COUNT) throw new HistoryFileError('tooManyEntries');
  }
  const indexes: Partial<Record<ColumnField, number>> = {};
  for (const { index, role } of mapping) if (isColumnField(role)) indexes[role] = index;
  const headers = readRecord(table.headerRow, indexes);
  const { amount, category, description, odometer, quantity, unitPrice } = headers;
  const currency = findCurrencyLabel(amount) ?? findCurrencyLabel(unitPrice);
  const sharedFields: Partial<SourceRow> = {
    headers,
    defaultType: [amount, category, description].map(findHeaderEntryType).find(Boolean),
    distanceUnit: findDistanceUnit(odometer),
    fuelUnit: findFuelUnit(quantity) ?? findFuelUnit(unitPrice),
    isUnitPriceInCents: CENTS_HEADER.test(toKeywordText(unitPrice ?? '')),
  };

  const rows = table.rows.flatMap((csvRow) => {
    // A row without a mapped value belongs to a side table.
    if (!mapping.some(({ index, role }) => role !== 'excluded' && csvRow.cells[index])) return [];
    const row: SourceRow = Object.assign(readRecord(csvRow, indexes), sharedFields);
    const isCharge = hasNonZeroDigit(row.energy) && !hasNonZeroDigit(row.quantity);
    if (isCharge) row.quantity = row.energy;
    row.fuelUnit = isCharge ? 'kWh' : (findFuelUnit(row.unitName) ?? row.fuelUnit);
    row.date ??= joinDateParts(row);
    row.currency ||= findCurrencyLabel(row.amount) ?? currency;
    // An unquoted delimiter inside a value has shifted the cells after it.
    if (csvRow.cells[table.headerRow.cells.length]) row.skipReason = 'extraCells';
    return costColumns.length > 0 ? splitCostRow(row, csvRow.cells, costColumns) : row;
  });
  return rows.concat(table.otherTableRows.map(({ line }) => ({ line, skipReason: 'otherTable' })));
}
