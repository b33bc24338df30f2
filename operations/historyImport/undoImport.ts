import {
  countImportedReadings,
  deleteImportedRows,
  hasOtherCarRecords,
  selectCarImports,
  selectImportedEntries,
  type ImportedIds,
} from '@/database/carImports';
import { deleteCarRow, requireCarProfile, updateCar } from '@/database/cars';
import { runTransaction } from '@/database/transaction';
import { EMPTY_PURCHASE, type Car } from '@/domain/cars/car';
import type { Entry } from '@/domain/entries/entry';
import {
  createEntryFingerprint,
  listFilledFields,
  type CarImport,
} from '@/domain/historyImport/carImport';
import { convertDistance } from '@/domain/units';
import type { AppContext } from '../appContext';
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
}

/** Counts the imported entries that still exist and have changed, other than by a unit conversion. */
function countEditedEntries(
  { entryFingerprints, unit }: CarImport,
  entriesById: Map<string, Entry>,
  car: Car,
): number {
  return entryFingerprints.filter(([id, importedChecksum, importedOdometer]) => {
    const entry = entriesById.get(id);
    if (!entry) return false;
    const [, checksum, odometer] = createEntryFingerprint(entry);
    const expectedOdometer =
      importedOdometer && Math.round(convertDistance(importedOdometer, unit, car.unit));
    return checksum !== importedChecksum || odometer !== expectedOdometer;
  }).length;
}

export function planUndo({ database }: AppContext, importId: string): UndoPlan {
  const carImports = selectCarImports(database, importId);
  const ids: ImportedIds = {
    entryIds: carImports.flatMap(({ entryFingerprints }) => entryFingerprints.map(([id]) => id)),
    readingIds: carImports.flatMap(({ readingIds }) => readingIds),
  };
  const entries = selectImportedEntries(database, ids);
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const readingCount = countImportedReadings(database, ids);
  const plan: UndoPlan = {
    ...ids,
    entries,
    readingCount,
    editedEntryCount: 0,
    removedCars: [],
    keptCars: [],
  };

  for (const carImport of carImports) {
    const { carId, createdCarFields, purchasePriceCents } = carImport;
    const { car } = requireCarProfile(database, carId);
    plan.editedEntryCount += countEditedEntries(carImport, entriesById, car);
    const wasCreated = createdCarFields !== null;
    const hasNewDetails = listFilledFields(car).some((field) => !createdCarFields?.includes(field));
    if (wasCreated && !hasNewDetails && !hasOtherCarRecords(database, carId, ids)) {
      plan.removedCars.push(car);
      // A reading that became the car's initial one goes only with the car.
      plan.readingCount += carImport.readingCount - carImport.readingIds.length;
    } else {
      const losesPrice =
        purchasePriceCents !== null && purchasePriceCents === car.purchasePriceCents;
      plan.keptCars.push({ car, wasCreated, losesPrice });
    }
  }
  return plan;
}

/** Removes what the import added, in one transaction. The remembered answers stay. */
export async function undoImport(context: AppContext, importId: string): Promise<void> {
  const { database } = context;
  const { entries } = runTransaction(database, () => {
    const plan = planUndo(context, importId);
    deleteImportedRows(database, importId, plan);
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
