import { selectEntry, upsertEntry } from '@/database/entries';
import { runTransaction } from '@/database/transaction';
import type { Repetition } from '@/domain/costSeries';
import type { Entry } from '@/domain/entry';
import { getToday, type AppContext } from '../appContext';
import { commitAttachments } from '../files/commitAttachments';
import { assertOdometerOrder } from '../odometer/checkOdometer';
import { refreshOdometerState } from '../odometer/odometerState';
import { runAtomically } from '../runAtomically';
import { startSeries } from '../series/startSeries';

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

/**
 * Adds an entry, or replaces the one with `draft.id`, together with its receipt, which may still
 * be staged. With `repetition`, the entry becomes the first occurrence of a new series.
 */
export function saveEntry(
  outerContext: AppContext,
  draft: Omit<Entry, 'id'> & { id?: string },
  repetition: Repetition | null = null,
): Promise<void> {
  const entry = { ...draft, id: draft.id ?? outerContext.generateId() };
  const previousPath = selectEntry(outerContext.database, entry.id)?.receiptPath;
  const attachmentChange = {
    paths: entry.receiptPath ? [entry.receiptPath] : [],
    previousPaths: previousPath ? [previousPath] : [],
  };
  return commitAttachments(outerContext, attachmentChange, (getStoredPath) =>
    runAtomically(outerContext, (context) => {
      const seriesId = repetition ? startSeries(context, entry, repetition) : entry.seriesId;
      const receiptPath = entry.receiptPath && getStoredPath(entry.receiptPath);
      writeEntry(context, { ...entry, seriesId, receiptPath });
    }),
  );
}
