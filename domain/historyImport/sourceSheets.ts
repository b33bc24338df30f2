import { parseMonthCell } from './cells/dateCell';
import { HistoryFileError, MAX_TOTAL_ENTRY_COUNT } from './historyFileError';
import { findHeaderEntryType } from './mapping/headerKind';
import { proposeColumns } from './mapping/proposeColumns';
import type { Answer, Questionnaire } from './questions';
import { readSpreadsheetRows, type ColumnMapping } from './readers/spreadsheet';
import type { SourceSheet } from './sourceFile';
import type { SourceRow } from './sourceRow';

type Spreadsheet = Extract<SourceSheet, { format: 'spreadsheet' }>;

function hasDate(columns: Pick<ColumnMapping[number], 'role'>[]): boolean {
  const roles = columns.map(({ role }) => role);
  return roles.includes('date') || (roles.includes('month') && roles.includes('year'));
}

/** `2024`, `Jan 2024` and `Fuel` are parts of one history. Another name may be a car or a summary. */
function proposeGrouping(sheet: SourceSheet, datedSheets: SourceSheet[]): Answer<'sheet'> | null {
  if (!datedSheets.includes(sheet)) return 'excluded';
  const isPeriod = /^(19|20)\d\d$/.test(sheet.name) || parseMonthCell(sheet.name);
  return isPeriod || findHeaderEntryType(sheet.name) || !datedSheets[1] ? 'sharedCar' : null;
}

/** Asks what each column holds. Sheets with the same headers share their questions. */
function mapColumns(
  sheet: Spreadsheet,
  sheets: SourceSheet[],
  questionnaire: Questionnaire,
): ColumnMapping {
  const { headerKey, headerRow } = sheet;
  const source = sheets.length > 1 ? sheet.name : undefined;
  const tables = sheets.filter((other): other is Spreadsheet => 'headerKey' in other);
  const rows = tables.flatMap((other) => (other.headerKey === headerKey ? other.rows : []));
  const mapping = proposeColumns(headerRow.cells, rows).map(({ column, role: proposal, hint }) => {
    const { index, header, texts: samples } = column;
    const draft = { id: `${headerKey}:${index}`, subject: header, source, samples, hint, proposal };
    return { index, header, role: questionnaire.askQuestion('column', draft).answer };
  });
  if (!hasDate(mapping)) questionnaire.askQuestion('missingDate', { id: headerKey, source });
  return mapping;
}

/** Returns the rows of the sheets that the user has not excluded. */
export function readSheets(sheets: SourceSheet[], questionnaire: Questionnaire): SourceRow[] {
  const mappings: Record<string, ColumnMapping> = {};
  function readSheet(sheet: SourceSheet): SourceRow[] {
    if (sheet.format !== 'spreadsheet') return sheet.rows;
    const mapping = (mappings[sheet.headerKey] ??= mapColumns(sheet, sheets, questionnaire));
    return readSpreadsheetRows(sheet, mapping);
  }
  if (sheets.length === 1) return sheets.flatMap(readSheet);

  const datedSheets = sheets.filter(
    (sheet) =>
      !('headerRow' in sheet) || hasDate(proposeColumns(sheet.headerRow.cells, sheet.rows)),
  );
  const rows: SourceRow[] = [];
  for (const sheet of sheets) {
    const { name } = sheet;
    const proposal = proposeGrouping(sheet, datedSheets);
    const draft = { id: name, subject: name, rowCount: sheet.rows.length, proposal };
    const { answer } = questionnaire.askQuestion('sheet', draft);
    const carName = answer === 'sharedCar' ? undefined : name;
    for (const row of answer === 'excluded' ? [] : readSheet(sheet))
      rows.push({ ...row, sheet: name, carName: row.carName || carName });
    if (rows.length > MAX_TOTAL_ENTRY_COUNT) throw new HistoryFileError('tooManyEntries');
  }
  return rows;
}
