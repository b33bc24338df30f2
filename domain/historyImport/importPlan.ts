import type { Car } from '../cars/car';
import { MAX_DISTANCE } from '../limits';
import type { OdometerPoint, OdometerReading } from '../odometer/odometer';
import { sumBy } from '../sumBy';
import { convertDistance } from '../units';
import {
  createKeyGetter,
  listLoggedPayments,
  listNewEntries,
  type GetKey,
  type StoredEntry,
} from './duplicateEntries';
import { HistoryFileError, MAX_TOTAL_ENTRY_COUNT } from './historyFileError';
import { createCarMatcher } from './matchCar';
import {
  dropPoints,
  dropUnorderedPoints,
  findConflictingPoint,
  findMismatch,
  listPoints,
  type CheckedRecords,
  type OdometerMismatch,
} from './odometerOrder';
import { countRecords, type ImportedCar, type ParsedHistory } from './parsedHistory';
import { createRowIssue, mergeRowIssues } from './rowIssue';

export interface StoredCarHistory {
  car: Car;
  entries: StoredEntry[];
  readings: OdometerReading[];
  /** Earliest first. `isFromSetup` marks the reading and the term start typed with the car. */
  points: (OdometerPoint & { isFromSetup: boolean })[];
}

/** A null `carId` is a new car. `trustsFileReadings` keeps the readings despite a mismatch. */
type ImportTarget = Readonly<{ carId: string | null; trustsFileReadings?: boolean }>;
/** By the car's name in the file. */
export type ImportTargets = ReadonlyMap<string, ImportTarget>;

/** The records that the car lacks, in its unit. */
interface CarPlan extends CheckedRecords {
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
  existingCars: CarPlan[];
  /** Entries, readings and prices that are added. */
  recordCount: number;
  duplicateCount: number;
}

function convertCar(car: ImportedCar, { unit }: Car): ImportedCar {
  if (car.unit === unit) return car;
  const convertRow = <Row extends { odometer: number | null }>(row: Row): Row => ({
    ...row,
    odometer: row.odometer && Math.round(convertDistance(row.odometer, car.unit, unit)),
  });
  const lists = { entries: car.entries.map(convertRow), readings: car.readings.map(convertRow) };
  return { ...car, ...lists, unit, purchase: car.purchase && convertRow(car.purchase) };
}

/** A car has one price, and one reading a day besides its initial one. Neither is ever replaced. */
function listNewRecords(stored: StoredCarHistory, sources: ImportedCar[], getKey: GetKey): CarPlan {
  const { car } = stored;
  const cars = sources.map((source) => convertCar(source, car));
  const fileEntries = cars.flatMap((source) => source.entries);
  const newEntries = listNewEntries(fileEntries, stored.entries, getKey);
  const loggedPayments = listLoggedPayments(newEntries, fileEntries, stored.entries);
  const entries = newEntries.filter((entry) => !loggedPayments.includes(entry));
  const updates = stored.readings.filter(({ isInitial }) => !isInitial);
  const updateDates = new Set(updates.map(({ date }) => date));
  const initial = stored.readings.find(({ isInitial }) => isInitial);
  const readings = cars
    .flatMap((source) => source.readings.filter(({ date }) => !updateDates.has(date)))
    .filter(({ date, odometer }) => date !== initial?.date || odometer !== initial.odometer);
  const purchases = cars.flatMap((source) => source.purchase ?? []);
  const otherPrices = purchases.filter(({ amountCents }) => amountCents !== car.purchasePriceCents);
  const purchase = car.purchasePriceCents === null ? (otherPrices.shift() ?? null) : null;
  const warnings = [
    ...otherPrices.map((row) => createRowIssue(row, 'secondPurchase' as const)),
    ...loggedPayments.map((row) => createRowIssue(row, 'loggedPayment' as const)),
  ];
  const newCount = countRecords({ entries, readings, purchase }) + warnings.length;
  const duplicateCount = sumBy(cars, countRecords) - newCount;
  return { car, entries, readings, purchase, warnings, duplicateCount };
}

/** Removes from `plan` the points that do not fit the car's own, and sets its `mismatch`. */
function fitPoints(plan: CarPlan, stored: StoredCarHistory, trustsFileReadings = false): CarPlan {
  const carPoints = stored.points.filter(({ isFromSetup }) => !(isFromSetup && trustsFileReadings));
  const points = listPoints(plan);
  // A car that has most of the file is its car, whatever is wrong with the other rows.
  const isConfirmed = trustsFileReadings || plan.duplicateCount > countRecords(plan);
  plan.mismatch = isConfirmed ? undefined : findMismatch(points, carPoints);
  const conflictingPoints = points.filter(
    (row) => plan.mismatch || row.odometer > MAX_DISTANCE || findConflictingPoint(row, carPoints),
  );
  dropPoints(plan, conflictingPoints, 'odometerConflict');
  // Each imported car is in order, but two that share a target need not be.
  dropUnorderedPoints(plan);
  return plan;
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
  const getKey = createKeyGetter(history.questions);
  const matchCar = createCarMatcher(storedCars, getKey);
  const targets = new Map(chosenTargets);
  const mismatchedCars = new Map<string, Car>();
  for (const car of history.cars.filter(({ name }) => !targets.has(name))) {
    const stored = storedCars.length > 0 ? matchCar(car) : undefined;
    const mismatch = stored && fitPoints(listNewRecords(stored, [car], getKey), stored).mismatch;
    if (mismatch) mismatchedCars.set(car.name, stored.car);
    targets.set(car.name, { carId: stored && !mismatch ? stored.car.id : null });
  }

  const newCars = history.cars.filter(({ name }) => targets.get(name)?.carId === null);
  const existingCars = storedCars.flatMap((stored) => {
    const cars = history.cars.filter(({ name }) => targets.get(name)?.carId === stored.car.id);
    const isTrusted = cars.some(({ name }) => targets.get(name)?.trustsFileReadings);
    return cars[0] ? fitPoints(listNewRecords(stored, cars, getKey), stored, isTrusted) : [];
  });
  const recordCount = sumBy([...newCars, ...existingCars], countRecords);
  const storedCount = sumBy(storedCars, (car) => car.entries.length + car.readings.length);
  if (recordCount > 0 && storedCount + recordCount > MAX_TOTAL_ENTRY_COUNT)
    throw new HistoryFileError('tooManyEntries');
  const duplicateCount = sumBy(existingCars, (plan) => plan.duplicateCount);
  const carWarnings = existingCars.flatMap(({ warnings }) => warnings);
  const rowWarnings = mergeRowIssues(carWarnings.concat(recordCount ? history.rowWarnings : []));
  const counts = { recordCount, duplicateCount };
  return { ...counts, targets, mismatchedCars, newCars, existingCars, rowWarnings };
}
