import { applyCellLabels } from './cells/cellLabels';
import { createFileContext, type ParseSettings } from './fileContext';
import type { ImportDefaults } from './importOptions';
import { checkLatestPoint, dropUnorderedPoints, type CheckedRecords } from './odometerOrder';
import { orderEntries } from './orderEntries';
import { countRecords, type ImportedCar, type ParsedHistory } from './parsedHistory';
import { Questionnaire, type ImportAnswers } from './questions';
import { createRowIssue, mergeRowIssues } from './rowIssue';
import { RowParser } from './rowParser';
import { groupRowsByCar, readCarDetails } from './sourceCars';
import { readSourceFile, type SourceFile } from './sourceFile';
import { readSheets } from './sourceSheets';

const BATCH_ROW_COUNT = 1_000;
const METRIC_DEFAULTS: ImportDefaults = {
  dateOrder: 'dayFirst',
  decimalSeparator: '.',
  distanceUnit: 'km',
  fuelUnit: 'L',
  gallonUnit: 'usGal',
  currency: 'EUR',
};

interface ParseEnvironment extends Partial<Pick<ParseSettings, 'defaults' | 'today'>> {
  /** Receives a value up to 1, and is awaited, so that it can yield to the event loop. */
  reportProgress?: (progress: number) => Promise<void>;
}

/** The largest purchase is the car's price. */
function collectRecords({ entries, readings, purchases }: RowParser): CheckedRecords {
  purchases.sort((first, second) => second.amountCents - first.amountCents);
  const purchase = purchases[0] ?? null;
  const warnings = purchases.slice(1).map((row) => createRowIssue(row, 'secondPurchase' as const));
  const records: CheckedRecords = { entries: orderEntries(entries), readings, purchase, warnings };
  dropUnorderedPoints(records);
  return records;
}

/**
 * Resolves to the proposed reading of another app's export, a CSV file or a workbook. `overrides`
 * answers the result's `questions` by key, as in `{ currency: 'GBP' }`. A caller that changes
 * answers passes the `SourceFile`, so that it is unpacked once. Rejects with `HistoryFileError`.
 */
export async function parseHistoryFile(
  file: Uint8Array | SourceFile,
  overrides: ImportAnswers = {},
  { defaults = METRIC_DEFAULTS, today, reportProgress }: ParseEnvironment = {},
): Promise<ParsedHistory> {
  const { sheets } = 'sheets' in file ? file : await readSourceFile(file);
  const questionnaire = new Questionnaire(overrides);
  const rows = readSheets(sheets, questionnaire).map(applyCellLabels);
  const context = createFileContext(rows, { questionnaire, defaults, today });

  const cars: ImportedCar[] = [];
  const warningLists = [context.rowWarnings];
  let rowCount = 0;
  for (const car of groupRowsByCar(rows, questionnaire)) {
    const parser = new RowParser(context, car.rows.find((row) => row.distanceUnit)?.distanceUnit);
    for (const row of car.rows) {
      parser.parseRow(row);
      rowCount += 1;
      if (rowCount % BATCH_ROW_COUNT === 0) await reportProgress?.(rowCount / rows.length);
    }
    const { warnings, ...records } = collectRecords(parser);
    warningLists.push(warnings, checkLatestPoint(records));
    const unit = parser.unit ?? defaults.distanceUnit;
    cars.push({ ...readCarDetails(car, records.entries), ...records, unit });
  }
  const questions = [...questionnaire.questionsByKey.values()];
  return {
    format: (sheets.length === 1 && sheets[0]?.format) || 'spreadsheet',
    cars: cars.filter(countRecords),
    skippedRows: mergeRowIssues(context.skippedRows),
    rowWarnings: mergeRowIssues(warningLists.flat()),
    questions,
    unresolvedQuestions: questions.filter(({ answer }) => answer === null),
  };
}
