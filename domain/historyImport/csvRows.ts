import Papa from 'papaparse';
import { isDateText } from './cells/dateCell';
import { HistoryFileError, MAX_HISTORY_ROW_COUNT } from './historyFileError';

const DELIMITERS = [',', ';', '\t', '|'];
const LEADING_TEXT_LENGTH = 32_768;
export const LEADING_ROW_COUNT = 60;

export interface CsvRow {
  /** The one-based line on which the row starts. */
  line: number;
  /** Trimmed. At least one is not empty. */
  cells: string[];
  /** True when a misplaced quote has merged cells or lines. */
  hasUnclosedQuote?: boolean;
}

/**
 * Repairs two kinds of invalid quoting that papaparse would misread: spaces before an opening
 * quote, and a number after a closing quote, as in Drivvo's `"Filled tank completely" 2`.
 */
function repairQuotedCells(text: string, delimiter: string): string {
  const quotedCell = new RegExp(
    `(^|[${delimiter}]) *"([^"]*(?:""[^"]*)*)"( \\d(?=[${delimiter}]))?`,
    'gm',
  );
  return / "|" \d/.test(text) ? text.replace(quotedCell, '$1"$2$3"') : text;
}

/** `text` has `\n` line endings. Blank rows are left out. */
export function parseCsvRows(text: string, delimiter: string, maxRowCount = Infinity): CsvRow[] {
  const rows: CsvRow[] = [];
  let line = 1;
  Papa.parse<string[]>(repairQuotedCells(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      const content = data.join('');
      const lineCount = content.includes('\n') ? content.split('\n').length : 1;
      const hasMergedCells = lineCount > 1 || content.includes(`${delimiter}"`);
      const hasUnclosedQuote = errors.some(
        ({ code }) => code === 'MissingQuotes' || hasMergedCells,
      );
      if (content.trim())
        rows.push({ line, cells: data.map((cell) => cell.trim()), hasUnclosedQuote });
      // The header row does not count towards the limit.
      if (rows.length - 1 > MAX_HISTORY_ROW_COUNT) throw new HistoryFileError('tooManyRows');
      if (rows.length === maxRowCount) parser.abort();
      line += lineCount;
    },
  });
  return rows;
}

export function parseLeadingRows(text: string, delimiter: string): CsvRow[] {
  return parseCsvRows(text.slice(0, LEADING_TEXT_LENGTH), delimiter, LEADING_ROW_COUNT);
}

/**
 * Returns the delimiter that isolates a date in the most rows, or else yields the most cells.
 * Papaparse's own detection compares row lengths, and fails on title lines and decimal commas.
 */
export function detectDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = parseLeadingRows(text, delimiter).filter(({ cells }) => cells.length > 1);
    return {
      delimiter,
      datedRowCount: rows.filter(({ cells }) => cells.some(isDateText)).length,
      cellCount: rows.flatMap(({ cells }) => cells).length,
    };
  });
  candidates.sort(
    (first, second) =>
      second.datedRowCount - first.datedRowCount || second.cellCount - first.cellCount,
  );
  return candidates[0]?.delimiter ?? ',';
}
