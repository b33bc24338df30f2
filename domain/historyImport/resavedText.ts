import { detectDelimiter, LEADING_ROW_COUNT } from './csvRows';

const SPREADSHEET_DELIMITERS = [';', ','];

function createQuotedCellPattern(delimiter: string): RegExp {
  return new RegExp(`(^|[${delimiter}])"([^"]*(?:""[^"]*)*)"(?=$|[${delimiter}])`, 'gm');
}

/** True when every quote encloses a cell or is doubled inside one, as a spreadsheet writes it. */
export function hasStandardQuoting(text: string, delimiter: string): boolean {
  return !text.replace(createQuotedCellPattern(delimiter), '').includes('"');
}

function unquoteCells(text: string, delimiter: string): string {
  return text.replace(createQuotedCellPattern(delimiter), '$1$2').replaceAll('""', '"');
}

/** A spreadsheet appends delimiters to the header and other short rows, up to the widest row. */
function removePadding(text: string, delimiter: string): string {
  const [firstLine = ''] = text.split('\n', 1);
  const padding = new RegExp(`(^|[^${delimiter}])${delimiter}+$`, 'gm');
  return firstLine.endsWith(delimiter) ? text.replace(padding, '$1') : text;
}

/**
 * A spreadsheet splits a file at its own locale's delimiter, even when the file uses another, and
 * saves the fragments as cells. Returns the original text of such a file.
 */
export function restoreResavedText(text: string): string {
  const leadingText = text.split('\n', LEADING_ROW_COUNT).join('\n');
  const foreignDelimiter = SPREADSHEET_DELIMITERS.find(
    (delimiter) =>
      detectDelimiter(unquoteCells(leadingText, delimiter)) !== delimiter &&
      hasStandardQuoting(text, delimiter),
  );
  if (!foreignDelimiter) return text;
  return unquoteCells(removePadding(text, foreignDelimiter), foreignDelimiter);
}
