import { detectDelimiter, parseCsvRows, parseLeadingRows } from './csvRows';
import { HistoryFileError } from './historyFileError';
import type { ColumnMapping } from './importOptions';
import type { HistoryFormat } from './parsedHistory';
import { drivvoReader } from './readers/drivvo';
import { fuelioReader } from './readers/fuelio';
import { fuellyFillReader, fuellyIosReader, fuellyServiceReader } from './readers/fuelly';
import { leewayReader } from './readers/leeway';
import { lubeLoggerFillReader, lubeLoggerServiceReader } from './readers/lubeLogger';
import { spreadsheetReader } from './readers/spreadsheet';
import { spritmonitorReader } from './readers/spritmonitor';
import type { SourceHistory } from './sourceRow';

const FORMAT_READERS = [
  leewayReader,
  fuelioReader,
  drivvoReader,
  fuellyFillReader,
  fuellyServiceReader,
  fuellyIosReader,
  spritmonitorReader,
  lubeLoggerFillReader,
  lubeLoggerServiceReader,
];

/** Recognises the format of `text` and runs its reader. */
export function readSourceHistory(
  text: string,
  columns?: ColumnMapping,
): SourceHistory & { format: HistoryFormat } {
  const delimiter = detectDelimiter(text);
  const leadingRows = parseLeadingRows(text, delimiter);
  const reader =
    FORMAT_READERS.find(({ matchesFormat }) => matchesFormat(leadingRows)) ?? spreadsheetReader;
  const csvRows = parseCsvRows(reader.unescapeText?.(text, delimiter) ?? text, delimiter);
  if (csvRows.length === 0) throw new HistoryFileError('noRows');

  // The reader runs first, so that `noTable` takes precedence over `unclosedQuote`.
  const history = reader.readHistory(csvRows, columns);
  const malformedRow = csvRows.find(({ hasUnclosedQuote }) => hasUnclosedQuote);
  if (malformedRow) throw new HistoryFileError('unclosedQuote', { line: malformedRow.line });
  if (history.rows.length === 0 && !history.columns) throw new HistoryFileError('noRows');
  return { ...history, format: reader.format };
}
