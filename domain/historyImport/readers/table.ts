import { toKeywordText } from '../cells/keywords';
import { LEADING_ROW_COUNT, type CsvRow } from '../csvRows';

/** Matches `## Log`, but not a comment such as `# Source: phone`. */
const HASH_TITLE = /^##? ?[^\s\d#][^\d:]*$/;

export interface Table {
  /** The header cells as `toKeywordText` returns them. */
  headers: string[];
  rows: CsvRow[];
}

export interface Section extends Table {
  /** As written, with its leading `#` characters. */
  title: string;
}

type ColumnIndexes<Field extends string> = Partial<Record<Field, number>>;
export type TableRecord<Field extends string> = Partial<Record<Field, string>> & { line: number };

function createTable([headerRow, ...rows]: CsvRow[]): Table {
  return { headers: headerRow?.cells.map(toKeywordText) ?? [], rows };
}

function findHeaderIndex(rows: CsvRow[], requiredHeaders: RegExp[]): number {
  return rows.slice(0, LEADING_ROW_COUNT).findIndex(({ cells }) => {
    const headers = cells.map(toKeywordText);
    return requiredHeaders.every((pattern) => headers.some((header) => pattern.test(header)));
  });
}

export function hasHeaders(rows: CsvRow[], requiredHeaders: RegExp[]): boolean {
  return findHeaderIndex(rows, requiredHeaders) >= 0;
}

/** Returns the table under the first row with all of `requiredHeaders`; empty when none has them. */
export function findTable(rows: CsvRow[], requiredHeaders: RegExp[]): Table {
  const headerIndex = findHeaderIndex(rows, requiredHeaders);
  return createTable(headerIndex < 0 ? [] : rows.slice(headerIndex));
}

export function findHeader({ headers }: Table, pattern: RegExp): string | undefined {
  return headers.find((header) => pattern.test(header));
}

/** A title line has under half as many values as the widest row. */
function removeTitleLines(rows: CsvRow[]): CsvRow[] {
  const valueCounts = rows
    .slice(0, LEADING_ROW_COUNT)
    .map(({ cells }) => cells.filter(Boolean).length);
  const minHeaderValueCount = Math.max(...valueCounts) / 2;
  return rows.slice(valueCounts.findIndex((count) => count >= minHeaderValueCount));
}

/** Splits `rows` at each row whose only value matches `titlePattern`. */
export function splitSections(rows: CsvRow[], titlePattern = HASH_TITLE): Section[] {
  const titleIndexes = rows.flatMap(({ cells }, index) =>
    titlePattern.test(cells[0] ?? '') && cells.filter(Boolean).length === 1 ? index : [],
  );
  return titleIndexes.map((titleIndex, sectionIndex) => ({
    title: rows[titleIndex]?.cells[0] ?? '',
    ...createTable(removeTitleLines(rows.slice(titleIndex + 1, titleIndexes[sectionIndex + 1]))),
  }));
}

export function readRecord<Field extends string>(
  { line, cells }: CsvRow,
  columns: ColumnIndexes<Field>,
): TableRecord<Field> {
  const texts: Partial<Record<Field, string>> = {};
  for (const field in columns) {
    const columnIndex = columns[field];
    if (columnIndex !== undefined) texts[field] = cells[columnIndex] ?? '';
  }
  return Object.assign(texts, { line });
}

/** Reads each field from the first column whose header matches its pattern. */
export function readRecordsByHeader<Field extends string>(
  { headers, rows }: Table,
  patterns: Record<Field, RegExp>,
): TableRecord<Field>[] {
  const columns: ColumnIndexes<Field> = {};
  for (const field in patterns) {
    const columnIndex = headers.findIndex((header) => patterns[field].test(header));
    if (columnIndex >= 0) columns[field] = columnIndex;
  }
  return rows.map((row) => readRecord(row, columns));
}
