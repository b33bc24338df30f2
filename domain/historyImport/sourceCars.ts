import type { FuelType } from '../cars/car';
import { isVin, normalizeVin } from '../cars/vin';
import { MAX_CAR_NAME_LENGTH } from '../limits';
import { truncateText } from '../truncateText';
import { toCarNameKey } from './carNameKey';
import { HistoryFileError, MAX_HISTORY_CAR_COUNT } from './historyFileError';
import type { CarDetails, ImportedEntry } from './parsedHistory';
import type { Questionnaire } from './questions';
import type { SourceRow } from './sourceRow';

interface SourceCar {
  name: string;
  rows: SourceRow[];
}

/** A file's only car name also covers its unnamed rows. With several, each name is a question. */
export function groupRowsByCar(rows: SourceRow[], questionnaire: Questionnaire): SourceCar[] {
  const names = new Set(rows.map(({ carName = '' }) => carName));
  const keysByName = new Map(Array.from(names, (name) => [name, toCarNameKey(name)]));
  const carCount = new Set([...keysByName.values()].filter(Boolean)).size;
  if (carCount > MAX_HISTORY_CAR_COUNT) throw new HistoryFileError('tooManyCars');
  // A car that is named after its sheet has been asked about already.
  const firstName = rows.find(({ carName, sheet }) => carName && carName !== sheet)?.carName;

  const carsByKey = new Map<string, SourceCar>();
  for (const row of rows) {
    const { line, sheet, carName, headers } = row;
    const ownName = carName || (carCount === 1 && firstName) || '';
    const needsQuestion = carCount > 1 && carName !== undefined && carName !== sheet;
    const grouping =
      needsQuestion && questionnaire.askValue('car', ownName, headers?.carName, 'ownCar');
    const name = grouping === 'sharedCar' ? '' : ownName;
    const key = keysByName.get(name) ?? '';
    const car = carsByKey.get(key) ?? { name, rows: [] };
    car.rows.push(grouping === 'excluded' ? { line, sheet, skipReason: grouping } : row);
    carsByKey.set(key, car);
  }
  return [...carsByKey.values()];
}

function inferFuelType(entries: ImportedEntry[]): FuelType {
  const fuels = new Set(entries.filter(({ type }) => type === 'fill').map(({ fuel }) => fuel));
  if (fuels.has('electric')) return fuels.size > 1 ? 'hybrid' : 'electric';
  return (['lpg', 'diesel'] as const).find((fuel) => fuels.has(fuel)) ?? 'petrol';
}

/** Keeps only the details that the Car Editor would accept. */
export function readCarDetails({ name, rows }: SourceCar, entries: ImportedEntry[]): CarDetails {
  const vehicle = rows.find((row) => row.vehicle)?.vehicle;
  const { make = '', model = '', year = '', vin = '', fuelType } = vehicle ?? {};
  return {
    name,
    make: truncateText(make, MAX_CAR_NAME_LENGTH) || null,
    model: truncateText(model, MAX_CAR_NAME_LENGTH) || null,
    year: /^(19|20)\d\d$/.test(year) ? Number(year) : null,
    vin: isVin(vin) ? normalizeVin(vin) : null,
    fuelType: fuelType ?? inferFuelType(entries),
  };
}
