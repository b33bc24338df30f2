import {
  countImportedReadings,
  deleteImportedRows,
  hasOtherCarRecords,
  selectCarImports,
  selectImportedEntries,
  selectOriginalEntries,
  type ImportedIds,
} from '@/database/carImports';
import { deleteCarRow, requireCarProfile, updateCar } from '@/database/cars';
import { selectEarliestPoint } from '@/database/odometerPoints';
import {
  deleteReadingRow,
  isOnlyReading,
  selectInitialReading,
  upsertReading,
} from '@/database/odometerReadings';
import { runTransaction } from '@/database/transaction';
import { EMPTY_PURCHASE, type Car } from '@/domain/cars/car';
import type { Entry } from '@/domain/entries/entry';
import { listFilledFields } from '@/domain/historyImport/carImport';
import type { OdometerReading } from '@/domain/odometer/odometer';
import { getToday, type AppContext } from '../appContext';
import { discardAttachments } from '../fileCleanup';
import { rebuildOdometerState } from '../odometer/odometerState';

/** What is left of an import, and what undoing it does. */
export interface UndoPlan extends ImportedIds {
  entries: Entry[];
  editedEntryCount: number;
  readingCount: number;
  /** Cars that the import created, and to which nothing was added since. */
  removedCars: Car[];
  keptCars: { car: Car; wasCreated: boolean; losesPrice: boolean }[];
  /** The initial readings that the file gave to created cars which stay. */
  initialReadings: OdometerReading[];
}

export function planUndo({ database }: AppContext, importId: string): UndoPlan {
  const carImports = selectCarImports(database, importId);
  const entries = carImports.flatMap((carImport) => selectImportedEntries(database, carImport));
  const ids: ImportedIds = {
    entryIds: entries.map(({ id }) => id),
    readingIds: carImports.flatMap(({ readingIds }) => readingIds),
  };
  const originalsById = selectOriginalEntries(database);
  const readingCount = countImportedReadings(database, ids);
  const plan: UndoPlan = {
    ...ids,
    entries,
    readingCount,
    editedEntryCount: ids.entryIds.filter((id) => originalsById.has(id)).length,
    removedCars: [],
    keptCars: [],
    initialReadings: [],
  };

  for (const carImport of carImports) {
    const { carId, createdCarFields, purchasePriceCents } = carImport;
    const { car } = requireCarProfile(database, carId);
    // `readingIds` lacks a reading that became the car's initial one.
    plan.readingCount += carImport.readingCount - carImport.readingIds.length;
    const wasCreated = createdCarFields !== null;
    const hasNewDetails = listFilledFields(car).some((field) => !createdCarFields?.includes(field));
    if (wasCreated && !hasNewDetails && !hasOtherCarRecords(database, carId, ids)) {
      plan.removedCars.push(car);
    } else {
      const losesPrice =
        purchasePriceCents !== null && purchasePriceCents === car.purchasePriceCents;
      plan.keptCars.push({ car, wasCreated, losesPrice });
      const reading = wasCreated && selectInitialReading(database, carId);
      // An odometer that the user typed in the preview has the date of the import.
      if (reading && reading.date < carImport.date) plan.initialReadings.push(reading);
    }
  }
  return plan;
}

/** A car needs a reading, so its only one moves to the earliest point that is left, if any. */
function removeInitialReading(context: AppContext, reading: OdometerReading): void {
  const { database } = context;
  const isRequired = isOnlyReading(database, reading);
  deleteReadingRow(database, reading.id);
  if (!isRequired) return;
  const scope = { carId: reading.carId, today: getToday(context) };
  const { date, odometer } = selectEarliestPoint(database, scope) ?? reading;
  upsertReading(database, { ...reading, date, odometer });
}

/** Removes what the import added, in one transaction. The remembered answers stay. */
export async function undoImport(context: AppContext, importId: string): Promise<void> {
  const { database } = context;
  const { entries } = runTransaction(database, () => {
    const plan = planUndo(context, importId);
    deleteImportedRows(database, importId, plan);
    for (const reading of plan.initialReadings) removeInitialReading(context, reading);
    // An entry may have been moved to another car.
    const affectedCarIds = new Set(plan.entries.map(({ carId }) => carId));
    for (const { car, losesPrice } of plan.keptCars) {
      if (losesPrice) updateCar(database, car.id, EMPTY_PURCHASE);
      affectedCarIds.add(car.id);
    }
    for (const { id } of plan.removedCars) {
      deleteCarRow(database, id);
      affectedCarIds.delete(id);
    }
    for (const carId of affectedCarIds) rebuildOdometerState(context, carId);
    return plan;
  });
  await discardAttachments(
    context,
    entries.flatMap(({ receiptPath }) => receiptPath ?? []),
  );
}
