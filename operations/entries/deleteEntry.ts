import { deleteEntryRow } from '@/database/entries';
import { runTransaction } from '@/database/transaction';
import type { Entry } from '@/domain/entries/entry';
import type { AppContext } from '../appContext';
import { discardAttachments } from '../fileCleanup';
import { refreshOdometerState } from '../odometer/odometerState';

export async function deleteEntry(context: AppContext, entry: Entry): Promise<void> {
  const { database } = context;
  runTransaction(database, () => {
    deleteEntryRow(database, entry.id);
    refreshOdometerState(context, entry.carId, [entry.odometer]);
  });
  if (entry.receiptPath) await discardAttachments(context, [entry.receiptPath]);
}
