import { deleteEntryRow } from '@/database/entries';
import { runTransaction } from '@/database/transaction';
import type { Entry } from '@/domain/entry';
import type { AppContext } from '../appContext';
import { discardFiles } from '../files/fileCleanup';
import { refreshOdometerState } from '../odometer/odometerState';

export async function deleteEntry(context: AppContext, entry: Entry): Promise<void> {
  runTransaction(context.database, (transaction) => {
    deleteEntryRow(transaction, entry.id);
    refreshOdometerState(transaction, entry.carId, [entry.odometer]);
  });
  if (entry.receiptPath) await discardFiles(context, [entry.receiptPath]);
}
