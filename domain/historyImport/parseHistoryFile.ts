import type { CalendarDate } from '../calendarDate';
import { applyCellLabels } from './cells/cellLabels';
import { extractText } from './extractText';
import type { ImportDefaults, ImportOptions } from './importOptions';
import { normalizeRow, type NormalizedRow } from './normalizeRow';
import { checkLatestReading, dropUnorderedReadings } from './odometerOrder';
import { orderEntries } from './orderEntries';
import { mergeRowIssues, type ImportedCar, type ParsedHistory } from './parsedHistory';
import { readSourceHistory } from './readSourceHistory';
import { restoreResavedText } from './resavedText';
import { resolveOptions } from './resolveOptions';
import type { RowContext } from './rowFields';
import { groupRowsByCar, readCarDetails, type SourceCar } from './sourceCars';

const BATCH_ROW_COUNT = 1_000;
/** The share of the work that is done when the text is decoded, and when it is split into rows. */
const DECODED_PROGRESS = 0.1;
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
  fileContext: Omit<RowContext, 'carUnit'>,
  reportBatch: (rowCount: number) => Promise<void>,
): Promise<ParsedCar> {
  const unit =
    sourceCar.rows.find((row) => row.distanceUnit)?.distanceUnit ?? fileContext.distanceUnit;
  const context = { ...fileContext, carUnit: unit };
  const rows: NormalizedRow[] = [];
  while (rows.length < sourceCar.rows.length) {
    const batch = sourceCar.rows.slice(rows.length, rows.length + BATCH_ROW_COUNT);
    rows.push(...batch.map((row) => normalizeRow(row, context)));
    await reportBatch(batch.length);
  }
  const { entries, warnings } = dropUnorderedReadings(orderEntries(rows));
  return {
    car: { ...readCarDetails(sourceCar, entries), name: sourceCar.name, unit, entries },
    skippedRows: rows.flatMap(({ skippedRow }) => skippedRow ?? []),
    rowWarnings: [
      ...rows.flatMap((row) => row.warnings),
      ...warnings,
      ...checkLatestReading(entries),
    ],
  };
}

/**
 * Reads another app's export or a spreadsheet under its best interpretation. `overrides` sets the
 * options that the result lists as `assumedOptions`. Rejects with `HistoryFileError`.
 */
export async function parseHistoryFile(
  bytes: Uint8Array,
  overrides: Partial<ImportOptions> = {},
  { defaults = METRIC_DEFAULTS, today, reportProgress }: ParseEnvironment = {},
): Promise<ParsedHistory> {
  const text = restoreResavedText(await extractText(bytes));
  await reportProgress?.(DECODED_PROGRESS);
  const source = readSourceHistory(text, overrides.columns);
  await reportProgress?.(SPLIT_PROGRESS);
  const rows = source.rows.map(applyCellLabels);
  const { options, assumedOptions } = resolveOptions(rows, overrides, defaults);

  let parsedRowCount = 0;
  async function reportBatch(rowCount: number): Promise<void> {
    parsedRowCount += rowCount;
    await reportProgress?.(SPLIT_PROGRESS + (1 - SPLIT_PROGRESS) * (parsedRowCount / rows.length));
  }

  const parsedCars: ParsedCar[] = [];
  for (const sourceCar of groupRowsByCar(rows, source.vehicles)) {
    parsedCars.push(await parseCar(sourceCar, { ...options, today }, reportBatch));
  }
  return {
    format: source.format,
    cars: parsedCars.map(({ car }) => car).filter(({ entries }) => entries.length > 0),
    skippedRows: mergeRowIssues(parsedCars.flatMap(({ skippedRows }) => skippedRows)),
    rowWarnings: mergeRowIssues(parsedCars.flatMap(({ rowWarnings }) => rowWarnings)),
    assumedOptions: source.columns
      ? { ...assumedOptions, columns: source.columns }
      : assumedOptions,
    columnSamples: source.columnSamples ?? [],
  };
}
