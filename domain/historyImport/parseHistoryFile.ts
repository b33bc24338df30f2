import type { CalendarDate } from '../calendarDate';
import { applyCellLabels } from './cells/cellLabels';
import { hasNonZeroDigit } from './cells/numberCell';
import { createFileContext, type FileContext } from './fileContext';
import type { ImportDefaults } from './importOptions';
import { normalizeRow, type NormalizedRow } from './normalizeRow';
import { checkLatestPoint, comparePoints, dropUnorderedPoints } from './odometerOrder';
import { orderEntries } from './orderEntries';
import {
  countRecords,
  createRowIssue,
  mergeRowIssues,
  type ImportedCar,
  type ParsedHistory,
} from './parsedHistory';
import { Questionnaire, type ImportAnswers } from './questions';
import { readDistanceUnit } from './rowFields';
import { groupRowsByCar, readCarDetails, type SourceCar } from './sourceCars';
import { readSourceFile, type SourceFile } from './sourceFile';
import { readSheets } from './sourceSheets';

const BATCH_ROW_COUNT = 1_000;
/** The share of the work that is done when the file is split into rows. */
const SPLIT_PROGRESS = 0.5;

const METRIC_DEFAULTS: ImportDefaults = {
  dateOrder: 'dayFirst',
  decimalSeparator: '.',
  distanceUnit: 'km',
  fuelUnit: 'L',
  gallonUnit: 'usGal',
  currency: 'EUR',
};

interface ParseEnvironment {
  defaults?: ImportDefaults;
  /** Rows after this date are skipped. Without it no date counts as future. */
  today?: CalendarDate;
  /** Receives a value from 0 to 1, and is awaited, so that it can yield to the event loop. */
  reportProgress?: (progress: number) => Promise<void>;
}

interface ParsedCar extends Pick<ParsedHistory, 'skippedRows' | 'rowWarnings'> {
  car: ImportedCar;
}

async function parseCar(
  sourceCar: SourceCar,
  context: FileContext,
  reportBatch: (rowCount: number) => Promise<void>,
): Promise<ParsedCar> {
  const unitRow =
    sourceCar.rows.find(({ distanceUnit }) => distanceUnit) ??
    sourceCar.rows.find(({ odometer }) => hasNonZeroDigit(odometer));
  const unit = unitRow ? readDistanceUnit(unitRow, context) : context.defaults.distanceUnit;
  const rows: NormalizedRow[] = [];
  while (rows.length < sourceCar.rows.length) {
    const batch = sourceCar.rows.slice(rows.length, rows.length + BATCH_ROW_COUNT);
    rows.push(...batch.map((row) => normalizeRow(row, unit, context)));
    await reportBatch(batch.length);
  }

  const listValues = <Key extends keyof NormalizedRow>(
    key: Key,
  ): NonNullable<NormalizedRow[Key]>[] =>
    rows.map((row) => row[key]).filter((value) => value !== undefined && value !== null);
  const [purchase = null, ...lesserPurchases] = listValues('purchase').sort(
    (first, second) => second.amountCents - first.amountCents,
  );
  const { warnings, ...records } = dropUnorderedPoints({
    entries: orderEntries(rows),
    readings: listValues('reading').sort(comparePoints),
    purchase,
    warnings: lesserPurchases.map((row) => createRowIssue(row, 'secondPurchase')),
  });
  const cellWarnings = listValues('warnings')
    .flat()
    .filter((warning) => warning !== undefined);
  return {
    car: { ...readCarDetails(sourceCar, records.entries), ...records, name: sourceCar.name, unit },
    skippedRows: listValues('skippedRow'),
    rowWarnings: [...cellWarnings, ...warnings, ...checkLatestPoint(records)],
  };
}

/** Interprets a file that has been read, so that a changed answer does not unpack it again. */
export async function parseSourceFile(
  { sheets }: SourceFile,
  answers: ImportAnswers = {},
  { defaults = METRIC_DEFAULTS, today, reportProgress }: ParseEnvironment = {},
): Promise<ParsedHistory> {
  const questionnaire = new Questionnaire(answers);
  const source = readSheets(sheets, questionnaire);
  await reportProgress?.(SPLIT_PROGRESS);
  const rows = source.rows.map(applyCellLabels);
  const context = createFileContext(rows, questionnaire, defaults, today);

  let parsedRowCount = 0;
  async function reportBatch(rowCount: number): Promise<void> {
    parsedRowCount += rowCount;
    await reportProgress?.(SPLIT_PROGRESS + (1 - SPLIT_PROGRESS) * (parsedRowCount / rows.length));
  }

  const parsedCars: ParsedCar[] = [];
  for (const sourceCar of groupRowsByCar(rows, source.vehicles, questionnaire)) {
    parsedCars.push(await parseCar(sourceCar, context, reportBatch));
  }
  const questions = questionnaire.listQuestions();
  return {
    format: (sheets.length === 1 && sheets[0]?.format) || 'spreadsheet',
    cars: parsedCars.map(({ car }) => car).filter(countRecords),
    skippedRows: mergeRowIssues(parsedCars.flatMap(({ skippedRows }) => skippedRows)),
    rowWarnings: mergeRowIssues(parsedCars.flatMap(({ rowWarnings }) => rowWarnings)),
    questions,
    unresolvedQuestions: questions.filter(({ answer }) => answer === null),
  };
}

/**
 * Resolves to the proposed reading of another app's export, a CSV file or a workbook. `overrides`
 * answers the result's `questions` by key, as in `{ currency: 'GBP' }`. Rejects with `HistoryFileError`.
 */
export async function parseHistoryFile(
  bytes: Uint8Array,
  overrides?: ImportAnswers,
  environment?: ParseEnvironment,
): Promise<ParsedHistory> {
  return parseSourceFile(await readSourceFile(bytes), overrides, environment);
}
