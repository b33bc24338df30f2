import { toKeywordText } from '../cells/keywords';
import { LEADING_ROW_COUNT, type CsvRow } from '../csvRows';
import type { FormatReader, SourceRow } from '../sourceRow';

/** Matches `## Log`, but not a comment such as `# Source: phone`. */
const HASH_TITLE = /^##? ?[^\s\d#][^\d:]*$/;

export interface Table {
  /** A section's title as written, with its leading `#` characters. */
  title: string;
  /** The header cells as `toKeywordText` returns them. */
  headers: string[];
  rows: CsvRow[];
}

type Indexes<Field extends string> = Partial<Record<Field, number>>;
/** The header of each field, as a pattern for a whole entry of `Table.headers`. */
type Headers<Field extends string> = Record<Field, string>;
export type Cells<Field extends string> = Partial<Record<Field, string>> & { line: number };

function createTable([headerRow, ...rows]: CsvRow[], title = ''): Table {
  return { title, headers: headerRow?.cells.map(toKeywordText) ?? [], rows };
}

export function findHeader({ headers }: Table, pattern: string): string | undefined {
  return headers.find((header) => new RegExp(`^(${pattern})$`).test(header));
}

/** Returns the table under the first row with all of `requiredHeaders`. */
export function findTable(rows: CsvRow[], requiredHeaders: string[]): Table | undefined {
  const headerIndex = rows
    .slice(0, LEADING_ROW_COUNT)
    .findIndex((row) => requiredHeaders.every((header) => findHeader(createTable([row]), header)));
  return headerIndex < 0 ? undefined : createTable(rows.slice(headerIndex));
}

function countValues({ cells }: CsvRow): number {
  return cells.filter(Boolean).length;
}

/** Splits `rows` at each row whose only value matches `titlePattern`. */
export function splitSections(rows: CsvRow[], titlePattern = HASH_TITLE): Table[] {
  const sections: CsvRow[][] = [];
  for (const row of rows) {
    if (titlePattern.test(row.cells[0] ?? '') && countValues(row) === 1) sections.push([]);
    sections.at(-1)?.push(row);
  }
  return sections.map(([titleRow, ...bodyRows]) => {
    // A comment above the header has under half as many values as the widest row.
    const counts = bodyRows.slice(0, LEADING_ROW_COUNT).map(countValues);
    const headerIndex = counts.findIndex((count) => count >= Math.max(...counts) / 2);
    return createTable(bodyRows.slice(headerIndex), titleRow?.cells[0]);
  });
}

export function readRecord<Key extends string>(row: CsvRow, indexes: Indexes<Key>): Cells<Key> {
  const texts: Partial<Record<Key, string>> = {};
  for (const field in indexes) texts[field] = row.cells[indexes[field] ?? -1] ?? '';
  return Object.assign(texts, { line: row.line });
}

/** Reads each field from the first column with its header. */
export function readRecords<Key extends string>(table: Table, headers: Headers<Key>): Cells<Key>[] {
  const indexes: Indexes<Key> = {};
  for (const field in headers) {
    const header = findHeader(table, headers[field]);
    if (header) indexes[field] = table.headers.indexOf(header);
  }
  return table.rows.map((row) => readRecord(row, indexes));
}

/** Returns the reader of a format that is one table, recognised by `requiredHeaders`. */
export function createTableReader(
  format: FormatReader['format'],
  requiredHeaders: string[],
  readRows: (table: Table) => SourceRow[],
): FormatReader {
  return {
    format,
    matchesFormat: (rows) => findTable(rows, requiredHeaders) !== undefined,
    readRows: (rows) => readRows(findTable(rows, requiredHeaders) ?? createTable([])),
  };
}
