import type { FuelType } from '../cars/car';
import { isVin, normalizeVin } from '../cars/vin';
import { MAX_CAR_NAME_LENGTH } from '../limits';
import { toCarNameKey } from './carNameKey';
import { HistoryFileError, MAX_HISTORY_CAR_COUNT } from './historyFileError';
import type { ImportedCar, ImportedEntry } from './parsedHistory';
import type { Questionnaire } from './questions';
import type { SourceRow, SourceVehicle } from './sourceRow';
import { truncateText } from './truncateText';

export interface SourceCar extends SourceVehicle {
  name: string;
  rows: SourceRow[];
}

/** A file's only car name also covers its unnamed rows. With several, each name is a question. */
export function groupRowsByCar(
  rows: SourceRow[],
  vehicles: SourceVehicle[],
  questionnaire: Questionnaire,
): SourceCar[] {
  const names = new Set(rows.map(({ carName = '' }) => carName));
  const keysByName = new Map(Array.from(names, (name) => [name, toCarNameKey(name)]));
  const carCount = new Set([...keysByName.values()].filter(Boolean)).size;
  if (carCount > MAX_HISTORY_CAR_COUNT) throw new HistoryFileError('tooManyCars');
  const namedRow = rows.find(({ carName }) => carName);
  const onlyName = carCount === 1 && namedRow?.carName !== namedRow?.sheet ? namedRow?.carName : '';

  const carsByKey = new Map<string, SourceCar>();
  for (const row of rows) {
    const ownName = row.carName || onlyName || '';
    // The car of a whole sheet has been asked about already.
    const isOpen = carCount > 1 && row.carName !== undefined && ownName !== row.sheet;
    const grouping = isOpen
      ? questionnaire.askAboutValue('car', ownName, row.headers?.carName, () => 'ownCar')
      : 'ownCar';
    const name = grouping === 'sharedCar' ? '' : ownName;
    const key = keysByName.get(name) ?? '';
    const car = carsByKey.get(key) ?? {
      ...vehicles.find((vehicle) => vehicle.name === name),
      name,
      rows: [],
    };
    car.rows.push(
      grouping === 'excluded' ? { line: row.line, sheet: row.sheet, skipReason: grouping } : row,
    );
    carsByKey.set(key, car);
  }
  return [...carsByKey.values()];
}

function inferFuelType(entries: ImportedEntry[]): FuelType {
  const fuels = new Set(entries.filter(({ type }) => type === 'fill').map(({ fuel }) => fuel));
  if (fuels.has('electric')) return fuels.size > 1 ? 'hybrid' : 'electric';
  if (fuels.has('lpg')) return 'lpg';
  return fuels.has('diesel') ? 'diesel' : 'petrol';
}

/** Keeps only the details that the Car Editor would accept. */
export function readCarDetails(
  { make = '', model = '', year = '', vin = '', fuelType }: SourceCar,
  entries: ImportedEntry[],
): Pick<ImportedCar, 'make' | 'model' | 'year' | 'vin' | 'fuelType'> {
  return {
    make: truncateText(make, MAX_CAR_NAME_LENGTH) || null,
    model: truncateText(model, MAX_CAR_NAME_LENGTH) || null,
    year: /^(19|20)\d\d$/.test(year) ? Number(year) : null,
    vin: isVin(vin) ? normalizeVin(vin) : null,
    fuelType: fuelType ?? inferFuelType(entries),
  };
}
