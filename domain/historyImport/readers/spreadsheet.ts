import { findCategorySkipReason } from '../cells/costKeywords';
import { findCurrencyLabel } from '../cells/currencyCell';
import { findDistanceUnit, findFuelUnit, findUnitOfFuel, toKeywordText } from '../cells/keywords';
import { hasNonZeroDigit } from '../cells/numberCell';
import type { CsvRow } from '../csvRows';
import { COLUMN_FIELDS, type ColumnMapping } from '../importOptions';
import { profileColumns, type ColumnProfile } from '../mapping/columnProfile';
import { findColumnEntryType } from '../mapping/headerKind';
import { locateTable, type LocatedTable } from '../mapping/locateTable';
import { proposeColumnMapping } from '../mapping/proposeColumnMapping';
import { listCostColumns, splitCostRow } from '../mapping/splitCostRow';
import { hasWorkshopInvoices } from '../mapping/typedColumns';
import { classifyRows } from '../rowTypes/classifyRows';
import { reclassifyFluids } from '../rowTypes/reclassifyFluids';
import type { FormatReader, SourceHistory, SourceRow } from '../sourceRow';
import { readRecord } from './table';

const SAMPLE_VALUE_COUNT = 3;
const CENTS_HEADER = /\b(ppl|cpl|p|pence|cents?|ct|centimos)\b/;

function applyEnergyColumn(row: SourceRow): SourceRow {
  const isCharge = hasNonZeroDigit(row.energy) && !hasNonZeroDigit(row.quantity);
  return isCharge ? { ...row, quantity: row.energy, fuelUnit: 'kWh' } : row;
}

function applyHeaders(rows: SourceRow[], headers: SourceRow): SourceRow[] {
  const currency = findCurrencyLabel(headers.amount) ?? findCurrencyLabel(headers.unitPrice);
  const distanceUnit = findDistanceUnit(headers.odometer);
  const fuelUnit = findFuelUnit(headers.quantity) ?? findFuelUnit(headers.unitPrice);
  const isUnitPriceInCents = CENTS_HEADER.test(toKeywordText(headers.unitPrice ?? ''));
  return rows
    .map((row) => ({
      distanceUnit,
      isUnitPriceInCents,
      ...row,
      currency: row.currency || findCurrencyLabel(row.amount) || currency,
      fuelUnit: row.fuelUnit ?? findUnitOfFuel(row.fuelName ?? row.category) ?? fuelUnit,
      skipReason: row.skipReason ?? findCategorySkipReason(row.category ?? row.description),
    }))
    .map(applyEnergyColumn);
}

function readRows(
  { headerRow, dataRows }: LocatedTable,
  columns: ColumnMapping,
  profiles: ColumnProfile[],
): SourceRow[] {
  const { costTypes = {}, ...fieldColumns } = columns;
  const headers = readRecord(headerRow, fieldColumns);
  const costColumns = listCostColumns(costTypes, headerRow.cells);
  const rows = dataRows
    .flatMap((csvRow) => {
      const row: SourceRow = readRecord(csvRow, fieldColumns);
      // An unquoted delimiter inside a value has shifted the cells after it.
      if (csvRow.cells[headerRow.cells.length]) row.skipReason = 'extraCells';
      return splitCostRow(row, csvRow.cells, costColumns);
    })
    // A row without a mapped value belongs to a side table.
    .filter((row) => COLUMN_FIELDS.some((field) => row[field]));
  const columnType =
    findColumnEntryType(headers.amount) ??
    findColumnEntryType(headers.description) ??
    (hasWorkshopInvoices(profiles, columns.amount) ? 'service' : undefined);
  return reclassifyFluids(classifyRows(applyHeaders(rows, headers), columnType));
}

function readHistory(csvRows: CsvRow[], chosenColumns?: ColumnMapping): SourceHistory {
  const table = locateTable(csvRows);
  const profiles = profileColumns(table.headerRow.cells, table.dataRows);
  const columns = chosenColumns ?? proposeColumnMapping(profiles);
  const skippedRows = table.otherTableRows.map(({ line }): SourceRow => ({
    line,
    skipReason: 'otherTable',
  }));
  return {
    rows: [...readRows(table, columns, profiles), ...skippedRows],
    columns,
    columnSamples: profiles.map(({ index, header, texts }) => ({
      index,
      header,
      values: texts.slice(0, SAMPLE_VALUE_COUNT),
    })),
  };
}

export const spreadsheetReader: Omit<FormatReader, 'matchesFormat'> = {
  format: 'spreadsheet',
  readHistory,
};
