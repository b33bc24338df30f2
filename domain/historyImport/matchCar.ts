import { toCarNameKey } from './carNameKey';
import type { GetEntryKey } from './duplicateEntries';
import type { StoredCarHistory } from './importPlan';
import type { ImportedCar } from './parsedHistory';
import { convertDistance, DISTANCE_UNITS } from '../units';

/** Fewer shared records between two cars of a household can be a coincidence. */
const MIN_IDENTIFYING_RECORD_COUNT = 3;

/** Lists the cars that have a record, by the record's key. */
function indexRecords(storedCars: StoredCarHistory[], getKey: GetEntryKey): Map<string, number[]> {
  const carIndexesByKey = new Map<string, number[]>();
  storedCars.forEach(({ car, entries, readings }, carIndex) => {
    const readingKeys = readings.map(({ date, odometer }) => `${date} ${odometer} ${car.unit}`);
    for (const key of [...entries.map(getKey), ...readingKeys]) {
      const carIndexes = carIndexesByKey.get(key) ?? [];
      if (carIndexes.at(-1) !== carIndex) carIndexes.push(carIndex);
      carIndexesByKey.set(key, carIndexes);
    }
  });
  return carIndexesByKey;
}

function listRecordKeys({ entries, readings, unit }: ImportedCar, getKey: GetEntryKey): string[] {
  const readingKeys = DISTANCE_UNITS.flatMap((storedUnit) =>
    readings.map(
      ({ date, odometer }) =>
        `${date} ${Math.round(convertDistance(odometer, unit, storedUnit))} ${storedUnit}`,
    ),
  );
  return [...entries.map(getKey), ...readingKeys];
}

/**
 * Returns a function that finds the stored car which a file's car most likely is. The car that
 * already has its records comes first, so that a repeated import adds nothing.
 */
export function createCarMatcher(
  storedCars: StoredCarHistory[],
  getKey: GetEntryKey,
): (importedCar: ImportedCar) => StoredCarHistory | undefined {
  const carIndexesByKey = indexRecords(storedCars, getKey);
  const activeCars = storedCars.filter(({ car }) => !car.archived);

  return (importedCar) => {
    const { name, entries, readings } = importedCar;
    const candidates = storedCars.map((stored) => ({
      stored,
      hasSameName: toCarNameKey(stored.car.name) === toCarNameKey(name),
      sharedCount: 0,
    }));
    for (const key of listRecordKeys(importedCar, getKey)) {
      for (const carIndex of carIndexesByKey.get(key) ?? []) {
        const candidate = candidates[carIndex];
        if (candidate) candidate.sharedCount += 1;
      }
    }
    const [closest] = candidates.sort(
      (first, second) =>
        second.sharedCount - first.sharedCount ||
        Number(second.hasSameName) - Number(first.hasSameName),
    );
    if (!closest || closest.sharedCount > (entries.length + readings.length) / 2)
      return closest?.stored;
    const namesake = candidates.find(({ hasSameName }) => hasSameName);
    if (namesake) return namesake.stored;
    if (closest.sharedCount >= MIN_IDENTIFYING_RECORD_COUNT) return closest.stored;
    return name === '' && activeCars.length === 1 ? activeCars[0] : undefined;
  };
}
