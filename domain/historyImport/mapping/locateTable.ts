import { calculateChecksum } from '../checksum';
import { toKeywordText } from '../cells/keywords';
import { isDateText } from '../cells/dateCell';
import { parseNumberCell } from '../cells/numberCell';
import { LEADING_ROW_COUNT, type CsvRow } from '../csvRows';
import { classifyHeader } from './headerKind';

const MIN_KNOWN_HEADER_COUNT = 2;
const MAX_HEADER_LENGTH = 80;
/** A date that is a bare number, or is split over columns, leaves a row of numbers. */
const MIN_NUMBER_COUNT = 3;

export interface LocatedTable {
  /** Equal for tables with the same headers. */
  headerKey: string;
  /** Its cells are empty when the file has no header. */
  headerRow: CsvRow;
  rows: CsvRow[];
  /** The data below a later header with other columns. */
  otherTableRows: CsvRow[];
}

function isDataRow({ cells }: CsvRow): boolean {
  return cells.some(isDateText) && cells.some((cell) => parseNumberCell(cell) !== null);
}

function isNumberRow({ cells }: CsvRow): boolean {
  return cells.filter((cell) => parseNumberCell(cell) !== null).length >= MIN_NUMBER_COUNT;
}

function countKnownHeaders(row: CsvRow): number {
  if (isDataRow(row)) return 0;
  const kinds = row.cells.filter((cell) => cell.length <= MAX_HEADER_LENGTH).map(classifyHeader);
  return new Set(kinds.filter((kind) => kind !== 'unknown')).size;
}

function isHeaderRow(row: CsvRow): boolean {
  return (
    row.cells.every((cell) => !/^\d/.test(cell)) &&
    countKnownHeaders(row) >= MIN_KNOWN_HEADER_COUNT &&
    row.cells.some((cell) => ['date', 'day'].includes(classifyHeader(cell)))
  );
}

/** Returns -1 for a table without a header, and Infinity when there is no table. */
function findHeaderIndex(leadingRows: CsvRow[]): number {
  const knownHeaderCounts = leadingRows.map(countKnownHeaders);
  const maxCount = Math.max(...knownHeaderCounts);
  const bestIndex = knownHeaderCounts.indexOf(maxCount);
  // One dated title line may precede the header. More are data, above a summary with labels.
  const isAboveData = leadingRows.slice(0, bestIndex).filter(isDataRow).length <= 1;
  if (maxCount >= MIN_KNOWN_HEADER_COUNT && isAboveData) return bestIndex;
  const firstHeaderIndex = leadingRows.findIndex(isHeaderRow);
  if (firstHeaderIndex >= 0) return firstHeaderIndex;

  const firstDataIndex = leadingRows.findIndex(
    leadingRows.some(isDataRow) ? isDataRow : isNumberRow,
  );
  return firstDataIndex < 0 ? Infinity : firstDataIndex - 1;
}

/**
 * Finds the header by its words, or else as the row above the first data, and drops title lines.
 * A repeated header continues the table, and one with other columns starts another.
 */
export function locateTable(csvRows: CsvRow[]): LocatedTable | null {
  const headerIndex = findHeaderIndex(csvRows.slice(0, LEADING_ROW_COUNT));
  const firstRow = csvRows[headerIndex + 1];
  if (!firstRow) return null;
  const namedRow = csvRows[headerIndex]?.cells[1] === undefined ? null : csvRows[headerIndex];
  const headerRow = namedRow ?? { ...firstRow, cells: firstRow.cells.map(() => '') };
  // Without a header, the first row tells this table from others.
  const headerText = (namedRow ?? firstRow).cells.map(toKeywordText).join('\t').trimEnd();
  const headerKey = calculateChecksum(headerText);
  const table: LocatedTable = { headerKey, headerRow, rows: [], otherTableRows: [] };
  // The header of a side table leaves this column empty.
  const dateIndex = headerRow.cells.findIndex((cell) => classifyHeader(cell) === 'date');
  const keyIndex = dateIndex >= 0 ? dateIndex : headerRow.cells.findIndex(Boolean);
  let isOtherTable = false;
  for (const row of csvRows.slice(headerIndex + 1)) {
    if (row.cells[keyIndex] && isHeaderRow(row))
      isOtherTable = row.cells.some((cell, index) => cell && cell !== headerRow.cells[index]);
    else if (!isOtherTable) table.rows.push(row);
    else if (isDataRow(row)) table.otherTableRows.push(row);
  }
  return table;
}
