import { ensureString } from 'ensure-string';
import JSZip from 'jszip';
import { unzipFile } from '../unzipFile';
import { detectDelimiter, parseCsvRows, parseLeadingRows, type CsvRow } from './csvRows';
import { HistoryFileError, MAX_HISTORY_FILE_BYTES } from './historyFileError';
import { locateTable, type LocatedTable } from './mapping/locateTable';
import { drivvoReader } from './readers/drivvo';
import { fuelioReader } from './readers/fuelio';
import { fuellyReaders } from './readers/fuelly';
import { leewayReader } from './readers/leeway';
import { lubeLoggerReader } from './readers/lubeLogger';
import { roadTripReader } from './readers/roadTrip';
import { simplyAutoReader } from './readers/simplyAuto';
import { spritmonitorReader } from './readers/spritmonitor';
import { readWorkbook, WORKBOOK_ENTRY_NAME } from './readers/workbook';
import { restoreResavedText } from './resavedText';
import type { FormatReader, SourceRow } from './sourceRow';

const FORMAT_READERS = [
  leewayReader,
  roadTripReader,
  simplyAutoReader,
  fuelioReader,
  drivvoReader,
  ...fuellyReaders,
  spritmonitorReader,
  lubeLoggerReader,
];

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04].join();
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0].join();
/** Entries of binary Excel, OpenDocument and Numbers workbooks, which are ZIP archives too. */
const UNSUPPORTED_WORKBOOK_ENTRY = /^(xl\/|content\.xml$|Index\/)/;
/** Excludes hidden entries, such as those that macOS adds to an archive. */
const CSV_ENTRY = /(^|\/)[^./][^/]*\.csv$/i;

/** `name` is empty for a CSV file. */
export type SourceSheet =
  | { name: string; format: FormatReader['format']; rows: SourceRow[] }
  | ({ name: string; format: 'spreadsheet' } & LocatedTable);

/** The part of reading a file that no answer changes. */
export interface SourceFile {
  /** At least one. */
  sheets: SourceSheet[];
  /** Equal for files of one app, and for spreadsheets with the same headers. */
  headerKey: string;
}

function findReader(leadingRows: CsvRow[]): FormatReader | undefined {
  return FORMAT_READERS.find(({ matchesFormat }) => matchesFormat(leadingRows));
}

/** Returns null when `rows` hold no history. */
function createSheet(name: string, rows: CsvRow[], reader?: FormatReader): SourceSheet | null {
  const sourceRows = reader?.readRows(rows) ?? [];
  if (reader) return sourceRows[0] ? { name, format: reader.format, rows: sourceRows } : null;
  const table = locateTable(rows);
  return table && { name, format: 'spreadsheet', ...table };
}

function readCsvSheet(bytes: Uint8Array): SourceSheet {
  // SQLite would end a text value at a NUL character.
  const text = restoreResavedText(ensureString(bytes).replace(/\r\n?/g, '\n').replaceAll('\0', ''));
  const delimiter = detectDelimiter(text);
  const reader = findReader(parseLeadingRows(text, delimiter));
  const rows = parseCsvRows(reader?.unescapeText?.(text, delimiter) ?? text, delimiter);
  const sheet = createSheet('', rows, reader);
  if (!sheet) throw new HistoryFileError(reader || rows.length < 2 ? 'noRows' : 'noTable');
  const malformedRow = rows.find(({ hasUnclosedQuote }) => hasUnclosedQuote);
  if (malformedRow) throw new HistoryFileError('unclosedQuote', { line: malformedRow.line });
  return sheet;
}

async function readArchiveSheets(bytes: Uint8Array): Promise<SourceSheet[]> {
  try {
    const archive = await JSZip.loadAsync(bytes);
    if (archive.file(WORKBOOK_ENTRY_NAME)) {
      const sheets = await readWorkbook(archive);
      return sheets.flatMap(({ name, rows }) => createSheet(name, rows, findReader(rows)) ?? []);
    }
    if (archive.file(UNSUPPORTED_WORKBOOK_ENTRY).length > 0) throw new HistoryFileError('workbook');
    const [entry, ...otherEntries] = archive.file(CSV_ENTRY);
    if (!entry || otherEntries.length > 0) throw new HistoryFileError('archiveContent');
    const csvBytes = await unzipFile(entry, MAX_HISTORY_FILE_BYTES);
    if (!csvBytes) throw new HistoryFileError('tooLarge');
    return [readCsvSheet(csvBytes)];
  } catch (error) {
    if (error instanceof HistoryFileError) throw error;
    throw new HistoryFileError('damagedArchive', { cause: error });
  }
}

/** Reads a CSV file, a zipped one or a workbook. Rejects with `HistoryFileError`. */
export async function readSourceFile(bytes: Uint8Array): Promise<SourceFile> {
  if (bytes.length > MAX_HISTORY_FILE_BYTES) throw new HistoryFileError('tooLarge');
  const signature = bytes.subarray(0, 4).join();
  if (signature === XLS_SIGNATURE) throw new HistoryFileError('workbook');
  const isArchive = signature === ZIP_SIGNATURE;
  const sheets = isArchive ? await readArchiveSheets(bytes) : [readCsvSheet(bytes)];
  if (sheets.length === 0) throw new HistoryFileError('noTable');
  const headerKeys = sheets.map((sheet) => ('headerKey' in sheet ? sheet.headerKey : sheet.format));
  return { sheets, headerKey: [...new Set(headerKeys)].sort().join() };
}
