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
import { isBlankCell } from '../cells/numberCell';
import type { CsvRow } from '../csvRows';
import { COLUMN_FIELDS, type ColumnMapping } from '../importOptions';
import { profileColumns } from '../mapping/columnProfile';
import { locateTable } from '../mapping/locateTable';
import { proposeColumnMapping } from '../mapping/proposeColumnMapping';
import type { FormatReader, SourceHistory, SourceRow } from '../sourceRow';
import { readRecord } from './table';

const SAMPLE_VALUE_COUNT = 3;
const CENTS_HEADER = /\b(ppl|cpl|p|pence|cents?|ct|centimos)\b/;

/** Returns undefined when neither the row nor the columns indicate a type. */
function classifyRow(row: SourceRow, headers: SourceRow): EntryType | undefined {
  const categoryType = findEntryType(row.category);
  if (categoryType) return categoryType;
  if (!isBlankCell(row.quantity) || !isBlankCell(row.unitPrice)) return 'fill';
  const describedType = findEntryType(row.description) ?? findEntryType(row.note);
  if (describedType) return describedType;
  if (row.category) return 'other';
  if (row.quantity !== undefined || row.unitPrice !== undefined) return 'fill';
  return findEntryType(headers.amount) ?? (row.description ? 'other' : undefined);
}

function addHeaderFacts(rows: SourceRow[], headers: SourceRow): SourceRow[] {
  const currency = findCurrencyLabel(headers.amount) ?? findCurrencyLabel(headers.unitPrice);
  const distanceUnit = findDistanceUnit(headers.odometer);
  const fuelUnit = findFuelUnit(headers.quantity) ?? findFuelUnit(headers.unitPrice);
  const isUnitPriceInCents = CENTS_HEADER.test(toKeywordText(headers.unitPrice ?? ''));
  return rows.map((row) => ({
    ...row,
    type: classifyRow(row, headers),
    currency: row.currency || findCurrencyLabel(row.amount) || currency,
    distanceUnit,
    fuelUnit: findUnitOfFuel(row.fuelName ?? row.category) ?? fuelUnit,
    isUnitPriceInCents,
    skipReason: row.skipReason ?? findCategorySkipReason(row.category ?? row.description),
  }));
}

function readHistory(csvRows: CsvRow[], chosenColumns?: ColumnMapping): SourceHistory {
  const { headerRow, dataRows } = locateTable(csvRows);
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
  return {
    rows: addHeaderFacts(rows, readRecord(headerRow, columns)),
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
