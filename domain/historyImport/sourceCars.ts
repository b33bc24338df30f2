import type { FuelType } from '../cars/car';
import { MAX_CAR_NAME_LENGTH } from '../limits';
import { isVin, normalizeVin } from '../cars/vin';
import { toCarNameKey } from './carNameKey';
import { findFuelType } from './cells/keywords';
import { HistoryFileError, MAX_HISTORY_CAR_COUNT } from './historyFileError';
import type { ImportedCar, ImportedEntry } from './parsedHistory';
import type { SourceRow, SourceVehicle } from './sourceRow';
import { truncateText } from './truncateText';

export interface SourceCar extends SourceVehicle {
  name: string;
  rows: SourceRow[];
}

/** A file's only car name also covers its unnamed rows. */
export function groupRowsByCar(rows: SourceRow[], vehicles: SourceVehicle[] = []): SourceCar[] {
  const names = new Set(rows.map(({ carName = '' }) => carName));
  const keysByName = new Map(Array.from(names, (name) => [name, toCarNameKey(name)]));
  const keys = new Set([...keysByName.values()].filter(Boolean));
  if (keys.size > MAX_HISTORY_CAR_COUNT) throw new HistoryFileError('tooManyCars');
  const defaultName = keys.size === 1 ? [...names].find(Boolean) : undefined;

  const carsByKey = new Map<string | undefined, SourceCar>();
  for (const row of rows) {
    const name = row.carName || defaultName || '';
    const key = keysByName.get(name);
    const car = carsByKey.get(key) ?? {
      ...vehicles.find((vehicle) => vehicle.name === name),
      name,
      rows: [],
    };
    car.rows.push(row);
    carsByKey.set(key, car);
  }
  return [...carsByKey.values()];
}

function inferFuelType(rows: SourceRow[], entries: ImportedEntry[]): FuelType {
  const quantityUnits = new Set(entries.map(({ quantityUnit }) => quantityUnit));
  if (quantityUnits.has('kWh') && quantityUnits.has('L')) return 'hybrid';
  const namedFuelType = findFuelType(rows.find(({ fuelName }) => fuelName)?.fuelName);
  return namedFuelType ?? (quantityUnits.has('kWh') ? 'electric' : 'petrol');
}

/** Keeps only the details that the Car Editor would accept. */
export function readCarDetails(
  { make = '', model = '', year = '', vin = '', rows }: SourceCar,
  entries: ImportedEntry[],
): Pick<ImportedCar, 'make' | 'model' | 'year' | 'vin' | 'fuelType'> {
  return {
    make: truncateText(make, MAX_CAR_NAME_LENGTH) || null,
    model: truncateText(model, MAX_CAR_NAME_LENGTH) || null,
    year: /^(19|20)\d\d$/.test(year) ? Number(year) : null,
    vin: isVin(vin) ? normalizeVin(vin) : null,
    fuelType: inferFuelType(rows, entries),
  };
}
