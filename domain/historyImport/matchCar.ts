import { convertDistance, DISTANCE_UNITS } from '../units';
import { toCarNameKey } from './carNameKey';
import type { GetKey } from './duplicateEntries';
import type { StoredCarHistory } from './importPlan';
import { countRecords, type ImportedCar } from './parsedHistory';

/** Fewer shared records between two cars of a household can be a coincidence. */
const MIN_IDENTIFYING_RECORD_COUNT = 3;

/** Finds the stored car which a file's car most likely is. */
type CarMatcher = (importedCar: ImportedCar) => StoredCarHistory | undefined;

/** The car that already has the file's records comes first, so that a repeat adds nothing. */
export function createCarMatcher(storedCars: StoredCarHistory[], getKey: GetKey): CarMatcher {
  const activeCars = storedCars.filter(({ car }) => !car.archived);
  const carsByKey = new Map<string, StoredCarHistory[]>();
  for (const stored of storedCars) {
    const keys = new Set(stored.entries.map(getKey));
    for (const row of stored.readings) keys.add(`${row.date} ${row.odometer} ${stored.car.unit}`);
    for (const key of keys) carsByKey.set(key, [...(carsByKey.get(key) ?? []), stored]);
  }

  return (importedCar) => {
    const { name, unit, entries, readings } = importedCar;
    const keys = entries.map(getKey);
    for (const carUnit of DISTANCE_UNITS) {
      for (const { date, odometer } of readings)
        keys.push(`${date} ${Math.round(convertDistance(odometer, unit, carUnit))} ${carUnit}`);
    }
    const sameNameCar = storedCars.find(({ car }) => toCarNameKey(car.name) === toCarNameKey(name));
    // `sameNameCar` is inserted first, so that it is selected in a tie.
    const counts = new Map([[sameNameCar, 0]]);
    for (const key of keys) {
      for (const car of carsByKey.get(key) ?? []) counts.set(car, (counts.get(car) ?? 0) + 1);
    }
    const [closest, count] = [...counts].reduce((best, next) => (next[1] > best[1] ? next : best));
    if (count > countRecords(importedCar) / 2) return closest;
    const onlyCar = name === '' && activeCars.length === 1 ? activeCars[0] : undefined;
    return sameNameCar ?? (count >= MIN_IDENTIFYING_RECORD_COUNT ? closest : onlyCar);
  };
}
