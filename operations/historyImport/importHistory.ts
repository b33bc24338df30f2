import { requireCarProfile } from '@/database/cars';
import { insertEntries } from '@/database/entries';
import { selectInitialReading, upsertReading } from '@/database/odometerReadings';
import { runTransaction } from '@/database/transaction';
import { ENTRY_DEFAULTS } from '@/domain/entries/entry';
import { assignFuel } from '@/domain/entries/fillFuel';
import type { ExistingCarImport } from '@/domain/historyImport/importPlan';
import type { NewCar } from '@/domain/historyImport/newCarForm';
import { listReadings } from '@/domain/historyImport/odometerOrder';
import type { ImportedEntry } from '@/domain/historyImport/parsedHistory';
import type { AppContext } from '../appContext';
import { addCar } from '../cars/addCar';
import { rebuildOdometerState } from '../odometer/odometerState';

interface ImportRequest {
  newCars: NewCar[];
  existingCars: ExistingCarImport[];
}

/**
 * The initial reading repeats the earliest imported one, on its date. Dated today, it would
 * imply a distance of 0 since the last entry.
 */
function addImportedCar(context: AppContext, { entries, odometer, ...details }: NewCar): string {
  const [earliestReading] = listReadings(entries);
  const carId = addCar(context, {
    ...details,
    plate: null,
    ownership: 'owned',
    odometer: earliestReading?.odometer ?? odometer ?? 0,
    term: null,
    finance: null,
  });
  const initialReading = selectInitialReading(context.database, carId);
  if (initialReading && earliestReading) {
    upsertReading(context.database, { ...initialReading, date: earliestReading.date });
  }
  return carId;
}

function addEntries(context: AppContext, carId: string, entries: ImportedEntry[]): void {
  const { fuelType } = requireCarProfile(context.database, carId).car;
  const records = entries.map((entry) =>
    assignFuel({ ...ENTRY_DEFAULTS, id: context.generateId(), carId, ...entry }, fuelType),
  );
  insertEntries(context.database, records);
  rebuildOdometerState(context, carId);
}

/** Adds the cars and entries in one transaction. Returns the existing cars' IDs, then the new ones. */
export function importHistory(
  context: AppContext,
  { newCars, existingCars }: ImportRequest,
): string[] {
  return runTransaction(context.database, () => {
    const targets = [
      ...existingCars.map(({ car, entries }) => ({ carId: car.id, entries })),
      ...newCars.map((car) => ({ carId: addImportedCar(context, car), entries: car.entries })),
    ];
    for (const { carId, entries } of targets) addEntries(context, carId, entries);
    return targets.map(({ carId }) => carId);
  });
}
