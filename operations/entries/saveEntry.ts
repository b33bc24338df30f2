import { selectEntry, upsertEntry } from '@/database/entries';
import { runTransaction } from '@/database/transaction';
import type { Entry } from '@/domain/entry';
import { getToday, type AppContext } from '../appContext';
import { assertOdometerOrder } from '../odometer/checkOdometer';
import { refreshOdometerState } from '../odometer/odometerState';

/** Inserts or replaces the entry's row and updates the derived odometer state. Throws `OdometerConflictError`. */
export function writeEntry(context: AppContext, entry: Entry): void {
  if (entry.date > getToday(context)) throw new Error(`Entry date is in the future: ${entry.date}`);
  runTransaction(context.database, (transaction) => {
    const { odometer } = entry;
    if (odometer !== null) assertOdometerOrder(transaction, { ...entry, odometer });
    const previousEntry = selectEntry(transaction, entry.id);
    upsertEntry(transaction, entry);
    if (previousEntry)
      refreshOdometerState(transaction, previousEntry.carId, [previousEntry.odometer]);
    refreshOdometerState(transaction, entry.carId, [odometer]);
  });
}
