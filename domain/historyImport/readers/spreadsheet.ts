import type { EntryType } from '../../entry';
import { findCurrencyLabel } from '../cells/currencyCell';
import {
  findCategorySkipReason,
  findDistanceUnit,
  findEntryType,
  findFuelUnit,
  findUnitOfFuel,
  toKeywordText,
} from '../cells/keywords';
import { hasNonZeroDigit, isBlankCell } from '../cells/numberCell';
import type { CsvRow } from '../csvRows';
import { COLUMN_FIELDS, type ColumnMapping } from '../importOptions';
import { profileColumns } from '../mapping/columnProfile';
import { findColumnEntryType } from '../mapping/headerKind';
import { locateTable } from '../mapping/locateTable';
import { proposeColumnMapping } from '../mapping/proposeColumnMapping';
import type { FormatReader, SourceHistory, SourceRow } from '../sourceRow';
import { readRecord } from './table';

const SAMPLE_VALUE_COUNT = 3;
const CENTS_HEADER = /\b(ppl|cpl|p|pence|cents?|ct|centimos)\b/;

/** `columnType` is the type that a header names. Returns undefined when the user must decide. */
function classifyRow(row: SourceRow, columnType: EntryType | undefined): EntryType | undefined {
  const categoryType = findEntryType(row.category);
  if (categoryType) return categoryType;
  if (hasNonZeroDigit(row.quantity) || hasNonZeroDigit(row.unitPrice)) {
    // A quantity without a fuel unit may count other items, such as tyres.
    return row.fuelUnit ? 'fill' : (findEntryType(row.description) ?? 'fill');
  }
  // Such a row is skipped, and is no evidence of a missed fill.
  if (isBlankCell(row.amount) && isBlankCell(row.odometer)) return 'other';
  const namedType = findEntryType(row.description) ?? columnType ?? findEntryType(row.note);
  if (namedType) return namedType;
  if (row.category) return 'other';
  const hasFuelColumns = row.quantity !== undefined || row.unitPrice !== undefined;
  return hasFuelColumns && !row.description && !row.note ? 'fill' : undefined;
}

function applyEnergyColumn(row: SourceRow): SourceRow {
  const isCharge = hasNonZeroDigit(row.energy) && !hasNonZeroDigit(row.quantity);
  return isCharge ? { ...row, quantity: row.energy, fuelUnit: 'kWh' } : row;
}

function applyHeaders(rows: SourceRow[], headers: SourceRow): SourceRow[] {
  const currency = findCurrencyLabel(headers.amount) ?? findCurrencyLabel(headers.unitPrice);
  const distanceUnit = findDistanceUnit(headers.odometer);
  const fuelUnit = findFuelUnit(headers.quantity) ?? findFuelUnit(headers.unitPrice);
  const isUnitPriceInCents = CENTS_HEADER.test(toKeywordText(headers.unitPrice ?? ''));
  const columnType =
    findColumnEntryType(headers.amount) ?? findColumnEntryType(headers.description);
  return rows
    .map((row) => ({
      ...row,
      currency: row.currency || findCurrencyLabel(row.amount) || currency,
      distanceUnit,
      fuelUnit: findUnitOfFuel(row.fuelName ?? row.category) ?? fuelUnit,
      isUnitPriceInCents,
      skipReason: row.skipReason ?? findCategorySkipReason(row.category ?? row.description),
    }))
    .map(applyEnergyColumn)
    .map((row) => ({ ...row, type: classifyRow(row, columnType) }));
}

function readHistory(csvRows: CsvRow[], chosenColumns?: ColumnMapping): SourceHistory {
  const { headerRow, dataRows, otherTableRows } = locateTable(csvRows);
  const profiles = profileColumns(headerRow.cells, dataRows);
  const columns = chosenColumns ?? proposeColumnMapping(profiles);
  const rows = dataRows
    .map((row): SourceRow => ({
      ...readRecord(row, columns),
      // An unquoted delimiter inside a value has shifted the cells after it.
      skipReason: row.cells[headerRow.cells.length] ? 'extraCells' : undefined,
    }))
    // A row without a mapped value belongs to a side table.
    .filter((row) => COLUMN_FIELDS.some((field) => row[field]));
  const skippedRows = otherTableRows.map(({ line }): SourceRow => ({
    line,
    skipReason: 'otherTable',
  }));
  return {
    rows: [...applyHeaders(rows, readRecord(headerRow, columns)), ...skippedRows],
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
