import type { EntryType } from '../../entries/entry';
import { findCurrencyLabel, removeCurrencyLabel } from '../cells/currencyCell';
import { joinDateParts } from '../cells/dateCell';
import { findDistanceUnit, findFuel, findFuelUnit, toKeywordText } from '../cells/keywords';
import { hasNonZeroDigit, isBlankCell, parseNumberCell } from '../cells/numberCell';
import { HistoryFileError, MAX_TOTAL_ENTRY_COUNT } from '../historyFileError';
import { isColumnField, isEntryType, type ColumnField } from '../importOptions';
import { profileColumns } from '../mapping/columnProfile';
import { findHeaderEntryType } from '../mapping/headerKind';
import type { LocatedTable } from '../mapping/locateTable';
import { proposeColumns } from '../mapping/proposeColumns';
import { SAMPLE_COUNT, type Questionnaire } from '../questions';
import type { SourceRow } from '../sourceRow';
import { readRecord } from './table';

const CENTS_HEADER = /\b(ppl|cpl|p|pence|cents?|ct|centimos)\b/;

/** A column in which each amount is an entry of `type`. */
interface CostColumn {
  index: number;
  type: EntryType;
  header: string;
}

export interface ColumnMapping {
  fieldIndexes: Partial<Record<ColumnField, number>>;
  costColumns: CostColumn[];
}

/** Asks what each column holds. */
export function mapColumns(
  table: LocatedTable,
  sheetName: string | undefined,
  questionnaire: Questionnaire,
): ColumnMapping {
  const { fieldIndexes, costColumns }: ColumnMapping = { fieldIndexes: {}, costColumns: [] };
  for (const { column, role, hint } of proposeColumns(profileColumns(table))) {
    const { index, header, distinctTexts } = column;
    const { answer } = questionnaire.askQuestion('column', `${table.headerKey}:${index}`, () => ({
      subject: header,
      source: sheetName,
      samples: distinctTexts.slice(0, SAMPLE_COUNT),
      hint,
      proposal: role,
    }));
    if (isColumnField(answer)) fieldIndexes[answer] = index;
    if (isEntryType(answer)) costColumns.push({ index, type: answer, header });
  }
  const { date, month, year } = fieldIndexes;
  if (date === undefined && (month === undefined || year === undefined))
    questionnaire.askQuestion('missingDate', table.headerKey, () => ({
      source: sheetName,
      proposal: null,
    }));
  return { fieldIndexes, costColumns };
}

/** False for an unused cell, which may hold `0.00` or the accounting format's `£ -`. */
function hasAmount(text = ''): boolean {
  if (hasNonZeroDigit(text)) return true;
  return !isBlankCell(text) && parseNumberCell(text.replace(/[-–]/, '0')) !== 0;
}

/** Returns what the header of `column` says about each of its entries. */
function describeCostColumn(
  { type, header }: CostColumn,
  costColumns: CostColumn[],
): Partial<SourceRow> {
  const allHeaders = costColumns.map((column) => column.header).join();
  return {
    type,
    // A header such as `Tyres` says more than its type.
    category: type === 'service' || type === 'other' ? removeCurrencyLabel(header) : undefined,
    currency: findCurrencyLabel(header) ?? findCurrencyLabel(allHeaders),
    fuel: type === 'fill' ? findFuel(header) : undefined,
  };
}

/** Returns a function that gives a row for each cost cell with an amount, and `row` if it has its own. */
function createRowSplitter(
  costColumns: CostColumn[],
): (row: SourceRow, cells: string[]) => SourceRow[] {
  const columns = costColumns.map((column) => ({
    ...describeCostColumn(column, costColumns),
    index: column.index,
  }));
  const hasSeveralFuels = columns.filter(({ type }) => type === 'fill').length > 1;
  return (row, cells) => {
    const costRows = columns
      .filter(({ index }) => hasAmount(cells[index]))
      .map(({ index, type, category, currency, fuel }) => ({
        ...row,
        type,
        fuel,
        amount: cells[index],
        quantity:
          hasSeveralFuels && fuel === 'electric' && row.fuelUnit !== 'kWh'
            ? row.energy
            : row.quantity,
        category: row.category || category,
        currency: row.currency || findCurrencyLabel(cells[index]) || currency,
      }));
    const hasOwnFill =
      hasNonZeroDigit(row.quantity) && costRows.every(({ type }) => type !== 'fill');
    return costRows.length === 0 || hasAmount(row.amount) || hasOwnFill
      ? [row, ...costRows]
      : costRows;
  };
}

/** Refuses before a row is created for each amount, which can be millions. */
function assertCostCount({ dataRows }: LocatedTable, costColumns: CostColumn[]): void {
  let costCount = 0;
  for (const { index } of costColumns) {
    costCount += dataRows.filter(({ cells }) => hasNonZeroDigit(cells[index])).length;
    if (costCount > MAX_TOTAL_ENTRY_COUNT) throw new HistoryFileError('tooManyEntries');
  }
}

export function readSpreadsheetRows(
  table: LocatedTable,
  { fieldIndexes, costColumns }: ColumnMapping,
): SourceRow[] {
  assertCostCount(table, costColumns);
  const headers = readRecord(table.headerRow, fieldIndexes);
  const currency = findCurrencyLabel(headers.amount) ?? findCurrencyLabel(headers.unitPrice);
  const sharedFields: Partial<SourceRow> = {
    headers,
    defaultType: [headers.amount, headers.category, headers.description]
      .map(findHeaderEntryType)
      .find(Boolean),
    distanceUnit: findDistanceUnit(headers.odometer),
    fuelUnit: findFuelUnit(headers.quantity) ?? findFuelUnit(headers.unitPrice),
    isUnitPriceInCents: CENTS_HEADER.test(toKeywordText(headers.unitPrice ?? '')),
  };
  const mappedIndexes = [...Object.values(fieldIndexes), ...costColumns.map(({ index }) => index)];
  const splitRow = createRowSplitter(costColumns);

  const rows = table.dataRows
    // A row without a mapped value belongs to a side table.
    .filter(({ cells }) => mappedIndexes.some((index) => cells[index]))
    .flatMap((csvRow) => {
      const row: SourceRow = Object.assign(readRecord(csvRow, fieldIndexes), sharedFields);
      row.date ??= joinDateParts(row);
      row.currency ||= findCurrencyLabel(row.amount) ?? currency;
      row.fuelUnit = findFuelUnit(row.unitName) ?? row.fuelUnit;
      if (hasNonZeroDigit(row.energy) && !hasNonZeroDigit(row.quantity)) {
        row.quantity = row.energy;
        row.fuelUnit = 'kWh';
      }
      // An unquoted delimiter inside a value has shifted the cells after it.
      if (csvRow.cells[table.headerRow.cells.length]) row.skipReason = 'extraCells';
      return costColumns.length > 0 ? splitRow(row, csvRow.cells) : row;
    });
  return rows.concat(table.otherTableRows.map(({ line }) => ({ line, skipReason: 'otherTable' })));
}
