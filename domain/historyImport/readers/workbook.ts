import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import JSZip from 'jszip';
import readXlsxFile from 'read-excel-file/universal';
import { sumBy } from '../../sumBy';
import { unzipFile } from '../../unzipFile';
import type { CsvRow } from '../csvRows';
import {
  HistoryFileError,
  MAX_HISTORY_FILE_BYTES,
  MAX_HISTORY_ROW_COUNT,
} from '../historyFileError';
import { appendCurrencies, listStyleCurrencies } from './workbookCurrencies';

export const WORKBOOK_ENTRY_NAME = 'xl/workbook.xml';
const STYLES_ENTRY_NAME = 'xl/styles.xml';
/** Cells, shared text and number formats. Macros, charts and pictures are never unpacked. */
const CONTENT_ENTRY = /^xl\/(_rels\/workbook\.xml\.rels|(worksheets\/)?(?!calcChain)[^/]+\.xml)$/;
/** A row's or cell's reference, such as `r="B7"`, and the slash that ends an empty element. */
const REFERENCE_ATTRIBUTE = /\sr\s*=\s*["']([A-Z]*)(\d+)["'][^>/]{0,400}(\/?)/g;
const MAX_GRID_CELL_COUNT = 10_000_000;
const LETTER_COUNT = 26;

interface WorkbookSheet {
  name: string;
  rows: CsvRow[];
}

/** `A` is 1 and `AA` is 27. */
function parseColumnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * LETTER_COUNT + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
}

/** read-excel-file allocates every cell up to the farthest value, which can be billions. */
function countGridCells(xml: string): number {
  let lastRowNumber = 0;
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters, digits, emptyMarker] of xml.matchAll(REFERENCE_ATTRIBUTE)) {
    lastRowNumber = Math.max(lastRowNumber, Number(digits));
    if (!letters || emptyMarker) continue;
    rowCount = lastRowNumber;
    columnCount = Math.max(columnCount, parseColumnNumber(letters));
  }
  return Math.max(lastRowNumber, rowCount * columnCount);
}

/** Returns the XML of each content entry by name. Rejects when it exceeds a size limit. */
async function unpackWorkbook(archive: JSZip): Promise<Map<string, string>> {
  const xmlByName = new Map<string, string>();
  let remainingByteCount = MAX_HISTORY_FILE_BYTES;
  let gridCellCount = 0;
  for (const entry of archive.file(CONTENT_ENTRY)) {
    const bytes = await unzipFile(entry, remainingByteCount);
    if (!bytes) throw new HistoryFileError('tooLarge');
    remainingByteCount -= bytes.length;
    const xml = utf8toStringLoose(bytes);
    gridCellCount += countGridCells(xml);
    if (gridCellCount > MAX_GRID_CELL_COUNT) throw new HistoryFileError('tooManyRows');
    xmlByName.set(entry.name, xml);
  }
  return xmlByName;
}

/** Does not compress: for a large deflated entry read-excel-file starts a `Worker`, which Hermes lacks. */
function repackWorkbook(xmlByName: Map<string, string>): Promise<ArrayBuffer> {
  const styleCurrencies = listStyleCurrencies(xmlByName.get(STYLES_ENTRY_NAME) ?? '');
  const archive = new JSZip();
  for (const [name, xml] of xmlByName)
    archive.file(name, utf8fromStringLoose(appendCurrencies(xml, styleCurrencies)));
  return archive.generateAsync({ type: 'arraybuffer', compression: 'STORE' });
}

/** `text` is a stored number, followed by any currency that `appendCurrencies` has added. */
function formatNumber(text: string): string {
  const [digits, currencyLabel = ''] = text.trim().split(/\s+/);
  const number = Number(Number(digits).toPrecision(15));
  // A fourth decimal keeps 1.234 from being read as a thousand.
  return `${String(number).replace(/\.\d{3}$/, '$&0')} ${currencyLabel}`;
}

/** Returns the text that a CSV file would hold, in a form that has only one reading. */
function formatCell(value: unknown): string {
  // Dates arrive as UTC instants.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if (typeof value === 'string') return value.replaceAll('\0', '').trim();
  return typeof value === 'boolean' ? String(value) : '';
}

/** Reads every sheet of an .xlsx or .xlsm file. A formula gives its last calculated value. */
export async function readWorkbook(archive: JSZip): Promise<WorkbookSheet[]> {
  const content = await repackWorkbook(await unpackWorkbook(archive));
  const parsedSheets = await readXlsxFile(content, { parseNumber: formatNumber });
  const sheets = parsedSheets.map(({ sheet, data }) => ({
    name: formatCell(sheet),
    rows: data
      .map((values, index) => ({ line: index + 1, cells: values.map(formatCell) }))
      .filter(({ cells }) => cells.some(Boolean)),
  }));
  // Header rows do not count towards the limit.
  const rowCount = sumBy(sheets, ({ rows }) => rows.length - 1);
  if (rowCount > MAX_HISTORY_ROW_COUNT) throw new HistoryFileError('tooManyRows');
  return sheets;
}
