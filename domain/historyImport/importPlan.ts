import type { Car } from '../cars/car';
import { convertDistance, type DistanceUnit } from '../units';
import { toCarNameKey } from './carNameKey';
import { excludeStoredEntries, type EntryIdentity } from './duplicateEntries';
import { HistoryFileError, MAX_TOTAL_ENTRY_COUNT } from './historyFileError';
import {
  dropConflictingReadings,
  dropUnorderedReadings,
  type CheckedEntries,
  type OdometerBounds,
} from './odometerOrder';
import {
  mergeRowIssues,
  type ImportedCar,
  type ImportedEntry,
  type ParsedHistory,
} from './parsedHistory';

/** Fewer shared entries between two cars of a household can be a coincidence. */
const MIN_IDENTIFYING_DUPLICATE_COUNT = 3;

export interface StoredCarHistory extends OdometerBounds {
  car: Car;
  entries: EntryIdentity[];
}

/** The ID of the target car by the name in the file. Null stands for a new car. */
export type TargetCarIds = ReadonlyMap<string, string | null>;

export interface ExistingCarImport extends CheckedEntries {
  car: Car;
}

export interface ImportPlan extends Pick<ParsedHistory, 'rowWarnings'> {
  targetCarIds: TargetCarIds;
  newCars: ImportedCar[];
  /** Their entries are the new ones only, in the car's unit. */
  existingCars: ExistingCarImport[];
  entryCount: number;
  duplicateCount: number;
}

function countEntries(cars: { entries: unknown[] }[]): number {
  return cars.reduce((count, { entries }) => count + entries.length, 0);
}

/** The car that already has the entries comes first, so that a repeated import adds nothing. */
function suggestTargetCar(
  { name, entries }: ImportedCar,
  history: ParsedHistory,
  storedCars: StoredCarHistory[],
): Car | undefined {
  const candidates = storedCars.map(({ car, entries: storedEntries }) => ({
    car,
    hasSameName: toCarNameKey(car.name) === toCarNameKey(name),
    duplicateCount:
      entries.length - excludeStoredEntries(entries, storedEntries, history.assumedOptions).length,
  }));
  const [closestCandidate] = candidates.sort(
    (first, second) =>
      second.duplicateCount - first.duplicateCount ||
      Number(second.hasSameName) - Number(first.hasSameName),
  );
  if (!closestCandidate || closestCandidate.duplicateCount > entries.length / 2)
    return closestCandidate?.car;
  const sameNameCar = candidates.find(({ hasSameName }) => hasSameName)?.car;
  if (sameNameCar) return sameNameCar;
  if (closestCandidate.duplicateCount >= MIN_IDENTIFYING_DUPLICATE_COUNT)
    return closestCandidate.car;
  const activeCars = storedCars.filter(({ car }) => !car.archived);
  return name === '' && activeCars.length === 1 ? activeCars[0]?.car : undefined;
}

function convertEntries({ entries, unit }: ImportedCar, targetUnit: DistanceUnit): ImportedEntry[] {
  if (unit === targetUnit) return entries;
  return entries.map((entry) => ({
    ...entry,
    odometer: entry.odometer && Math.round(convertDistance(entry.odometer, unit, targetUnit)),
  }));
}

function planExistingCar(
  storedCar: StoredCarHistory,
  importedCars: ImportedCar[],
  history: ParsedHistory,
): ExistingCarImport {
  const { car } = storedCar;
  const entries = importedCars.flatMap((importedCar) => convertEntries(importedCar, car.unit));
  const newEntries = excludeStoredEntries(entries, storedCar.entries, history.assumedOptions);
  const boundsResult = dropConflictingReadings(newEntries, storedCar);
  // Each imported car is in order, but two that share a target need not be.
  const orderResult = dropUnorderedReadings(boundsResult.entries);
  return {
    car,
    entries: orderResult.entries,
    warnings: [...boundsResult.warnings, ...orderResult.warnings],
  };
}

/**
 * Decides what an import adds. A car that `chosenCarIds` omits gets a suggested target.
 * Throws `HistoryFileError` when the result would not fit in a backup.
 */
export function planImport(
  history: ParsedHistory,
  storedCars: StoredCarHistory[],
  chosenCarIds?: TargetCarIds,
): ImportPlan {
  const targetCarIds = new Map(chosenCarIds);
  for (const car of history.cars.filter(({ name }) => !targetCarIds.has(name))) {
    targetCarIds.set(car.name, suggestTargetCar(car, history, storedCars)?.id ?? null);
  }
  const listCarsWithTarget = (carId: string | null): ImportedCar[] =>
    history.cars.filter(({ name }) => targetCarIds.get(name) === carId);

  const newCars = listCarsWithTarget(null);
  const existingCars = storedCars
    .map((storedCar) => planExistingCar(storedCar, listCarsWithTarget(storedCar.car.id), history))
    .filter(({ entries }) => entries.length > 0);
  const newEntries = [...newCars, ...existingCars].flatMap(({ entries }) => entries);
  if (countEntries(storedCars) + newEntries.length > MAX_TOTAL_ENTRY_COUNT)
    throw new HistoryFileError('tooManyEntries');
  const newLines = new Set(newEntries.map(({ line }) => line));
  return {
    targetCarIds,
    newCars,
    existingCars,
    entryCount: newEntries.length,
    duplicateCount: countEntries(history.cars) - newEntries.length,
    rowWarnings: mergeRowIssues([
      ...history.rowWarnings.filter(({ line }) => newLines.has(line)),
      ...existingCars.flatMap(({ warnings }) => warnings),
    ]),
  };
}
