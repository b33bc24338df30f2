import { parseMonthCell } from './cells/dateCell';
import { listTypeWords } from './cells/typeWords';
import { HistoryFileError, MAX_TOTAL_ENTRY_COUNT } from './historyFileError';
import { isEntryType } from './importOptions';
import { profileColumns } from './mapping/columnProfile';
import type { LocatedTable } from './mapping/locateTable';
import { hasDateColumn } from './mapping/proposeColumns';
import type { Answer, Questionnaire } from './questions';
import { mapColumns, readSpreadsheetRows, type ColumnMapping } from './readers/spreadsheet';
import type { SourceSheet } from './sourceFile';
import type { SourceHistory } from './sourceRow';

function hasDates(sheet: SourceSheet): boolean {
  return sheet.format !== 'spreadsheet' || hasDateColumn(profileColumns(sheet.table));
}

/** True for `2024`, `Jan 2024` and `Fuel`. Any other name may be a car's, or that of a summary. */
function namesPartOfHistory(name: string): boolean {
  const typeWords = listTypeWords(name);
  const namesType = typeWords.length > 0 && typeWords.every((word) => isEntryType(word?.type));
  return namesType || /^(19|20)\d\d$/.test(name) || parseMonthCell(name) !== null;
}

/** Returns the sheets to read, each with the car that it belongs to. */
function chooseSheets(
  sheets: SourceSheet[],
  questionnaire: Questionnaire,
): [SourceSheet, Answer<'sheet'>][] {
  if (sheets.length === 1) return sheets.map((sheet) => [sheet, 'sharedCar']);
  const datedSheets = new Set(sheets.filter(hasDates));
  function proposeGrouping(sheet: SourceSheet): Answer<'sheet'> | null {
    if (!datedSheets.has(sheet)) return 'excluded';
    return datedSheets.size === 1 || namesPartOfHistory(sheet.name) ? 'sharedCar' : null;
  }
  return sheets.flatMap((sheet) => {
    const { answer } = questionnaire.askQuestion('sheet', sheet.name, () => ({
      subject: sheet.name,
      rowCount: (sheet.format === 'spreadsheet' ? sheet.table.dataRows : sheet.history.rows).length,
      proposal: proposeGrouping(sheet),
    }));
    return answer === 'excluded' ? [] : [[sheet, answer ?? 'ownCar']];
  });
}

/** Returns the rows of the chosen sheets. Sheets with the same headers share one column mapping. */
export function readSheets(
  sheets: SourceSheet[],
  questionnaire: Questionnaire,
): Required<SourceHistory> {
  const chosenSheets = chooseSheets(sheets, questionnaire);
  const tables = chosenSheets.flatMap(([sheet]) =>
    sheet.format === 'spreadsheet' ? sheet.table : [],
  );
  const mappingsByHeaderKey = new Map<string, ColumnMapping>();

  function readTable(table: LocatedTable, sheetName: string | undefined): SourceHistory {
    let mapping = mappingsByHeaderKey.get(table.headerKey);
    if (!mapping) {
      const dataRows = tables.flatMap((other) =>
        other.headerKey === table.headerKey ? other.dataRows : [],
      );
      mapping = mapColumns({ ...table, dataRows }, sheetName, questionnaire);
      mappingsByHeaderKey.set(table.headerKey, mapping);
    }
    return { rows: readSpreadsheetRows(table, mapping) };
  }

  const history: Required<SourceHistory> = { rows: [], vehicles: [] };
  for (const [sheet, grouping] of chosenSheets) {
    const sheetName = sheets.length > 1 ? sheet.name : undefined;
    const { rows, vehicles = [] } =
      sheet.format === 'spreadsheet' ? readTable(sheet.table, sheetName) : sheet.history;
    const carName = grouping === 'ownCar' ? sheetName : undefined;
    for (const row of rows) {
      history.rows.push(
        sheetName ? { ...row, sheet: sheetName, carName: row.carName || carName } : row,
      );
    }
    history.vehicles = history.vehicles.concat(vehicles);
    if (history.rows.length > MAX_TOTAL_ENTRY_COUNT) throw new HistoryFileError('tooManyEntries');
  }
  return history;
}
