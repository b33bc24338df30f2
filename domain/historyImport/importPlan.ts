import type { CalendarDate } from '../calendarDate';
import type { Car } from '../cars/car';
import type { OdometerPoint } from '../odometer/odometer';
import { convertDistance, type DistanceUnit } from '../units';
import {
  createEntryKeyGetter,
  excludeStoredEntries,
  type EntryIdentity,
  type GetEntryKey,
} from './duplicateEntries';
import { HistoryFileError, MAX_TOTAL_ENTRY_COUNT } from './historyFileError';
import { createCarMatcher } from './matchCar';
import {
  dropConflictingPoints,
  dropPoints,
  dropUnorderedPoints,
  findOdometerMismatch,
  listPoints,
  type CheckedRecords,
  type OdometerMismatch,
} from './odometerOrder';
import {
  countRecords,
  createRowIssue,
  mergeRowIssues,
  type CarRecords,
  type ImportedCar,
  type ParsedHistory,
} from './parsedHistory';

export interface StoredCarHistory {
  car: Car;
  entries: EntryIdentity[];
  readings: (OdometerPoint & { isInitial: boolean })[];
  /** Earliest first. `isFromSetup` marks the reading and the term start typed with the car. */
  points: (OdometerPoint & { isFromSetup: boolean })[];
}

export interface ImportTarget {
  /** Null for a new car. */
  carId: string | null;
  /** True when the user has said that the file's readings are right despite a mismatch. */
  trustsFileReadings?: boolean;
}

/** By the car's name in the file. */
export type ImportTargets = ReadonlyMap<string, ImportTarget>;

/** The records that the car lacks, in its unit. */
export interface ExistingCarImport extends CheckedRecords {
  car: Car;
  /** Set when the file's readings do not fit the car. The records then have no odometers. */
  mismatch?: OdometerMismatch;
  duplicateCount: number;
}

export interface ImportPlan extends Pick<ParsedHistory, 'rowWarnings'> {
  targets: ImportTargets;
  /** By the name in the file: the car that would be preselected if the readings fitted it. */
  mismatchedCars: ReadonlyMap<string, Car>;
  newCars: ImportedCar[];
  existingCars: ExistingCarImport[];
  /** Entries, readings and prices that are added. */
  recordCount: number;
  duplicateCount: number;
}

function sumCounts<Item>(items: Item[], getCount: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getCount(item), 0);
}

function convertRecords(car: ImportedCar, unit: DistanceUnit): CarRecords {
  if (car.unit === unit) return car;
  const convertOdometer = <Row extends { odometer: number | null }>(row: Row): Row => ({
    ...row,
    odometer: row.odometer && Math.round(convertDistance(row.odometer, car.unit, unit)),
  });
  return {
    entries: car.entries.map(convertOdometer),
    readings: car.readings.map(convertOdometer),
    purchase: car.purchase && convertOdometer(car.purchase),
  };
}

/** A car has one price, and one reading a day besides its initial one. Neither is ever replaced. */
function excludeStoredRecords(
  records: CarRecords[],
  stored: StoredCarHistory,
  getKey: GetEntryKey,
): CheckedRecords {
  const updateDates = new Set<CalendarDate>(
    stored.readings.flatMap(({ date, isInitial }) => (isInitial ? [] : date)),
  );
  const initialReading = stored.readings.find(({ isInitial }) => isInitial);
  const isStored = ({ date, odometer }: OdometerPoint): boolean =>
    updateDates.has(date) ||
    (date === initialReading?.date && odometer === initialReading.odometer);
  const { purchasePriceCents } = stored.car;
  const purchases = records.flatMap(({ purchase }) =>
    purchase && purchase.amountCents !== purchasePriceCents ? purchase : [],
  );
  const newPurchase = purchasePriceCents === null ? purchases.shift() : undefined;
  return {
    entries: excludeStoredEntries(
      records.flatMap(({ entries }) => entries),
      stored.entries,
      getKey,
    ),
    readings: records.flatMap(({ readings }) => readings).filter((reading) => !isStored(reading)),
    purchase: newPurchase ?? null,
    warnings: purchases.map((purchase) => createRowIssue(purchase, 'secondPurchase')),
  };
}

function planExistingCar(
  stored: StoredCarHistory,
  importedCars: ImportedCar[],
  getKey: GetEntryKey,
  trustsFileReadings = false,
): ExistingCarImport {
  const { car } = stored;
  const importedRecords = importedCars.map((importedCar) => convertRecords(importedCar, car.unit));
  const records = excludeStoredRecords(importedRecords, stored, getKey);
  const duplicateCount =
    sumCounts(importedCars, countRecords) - countRecords(records) - records.warnings.length;
  const points = stored.points.filter(({ isFromSetup }) => !(isFromSetup && trustsFileReadings));
  // A car that has most of the file is its car, whatever is wrong with the other rows.
  const isConfirmed = trustsFileReadings || duplicateCount > countRecords(records);
  const mismatch = isConfirmed ? undefined : findOdometerMismatch(records, points);
  const fittingRecords = mismatch
    ? dropPoints(records, listPoints(records), 'odometerConflict')
    : dropConflictingPoints(records, points);
  // Each imported car is in order, but two that share a target need not be.
  return { ...dropUnorderedPoints(fittingRecords), car, mismatch, duplicateCount };
}

/**
 * Decides what an import adds. A car that `chosenTargets` omits gets a suggested target.
 * Throws `HistoryFileError` when the result would not fit in a backup.
 */
export function planImport(
  history: ParsedHistory,
  storedCars: StoredCarHistory[],
  chosenTargets?: ImportTargets,
): ImportPlan {
  const getKey = createEntryKeyGetter(history.questions);
  const matchCar = createCarMatcher(storedCars, getKey);
  const targets = new Map(chosenTargets);
  const mismatchedCars = new Map<string, Car>();
  for (const importedCar of history.cars.filter(({ name }) => !targets.has(name))) {
    const stored = matchCar(importedCar);
    const isMismatched = stored && planExistingCar(stored, [importedCar], getKey).mismatch;
    if (isMismatched) mismatchedCars.set(importedCar.name, stored.car);
    targets.set(importedCar.name, { carId: stored && !isMismatched ? stored.car.id : null });
  }

  const listCarsWithTarget = (carId: string | null): ImportedCar[] =>
    history.cars.filter(({ name }) => targets.get(name)?.carId === carId);
  const newCars = listCarsWithTarget(null);
  const existingCars = storedCars.flatMap((stored) => {
    const importedCars = listCarsWithTarget(stored.car.id);
    const trustsFileReadings = importedCars.some(
      ({ name }) => targets.get(name)?.trustsFileReadings,
    );
    return importedCars.length > 0
      ? planExistingCar(stored, importedCars, getKey, trustsFileReadings)
      : [];
  });

  const recordCount = sumCounts([...newCars, ...existingCars], countRecords);
  const storedCount = sumCounts(
    storedCars,
    ({ entries, readings }) => entries.length + readings.length,
  );
  if (recordCount > 0 && storedCount + recordCount > MAX_TOTAL_ENTRY_COUNT)
    throw new HistoryFileError('tooManyEntries');
  return {
    targets,
    mismatchedCars,
    newCars,
    existingCars,
    recordCount,
    duplicateCount: sumCounts(existingCars, ({ duplicateCount }) => duplicateCount),
    rowWarnings: mergeRowIssues([
      ...(recordCount > 0 ? history.rowWarnings : []),
      ...existingCars.flatMap(({ warnings }) => warnings),
    ]),
  };
}
