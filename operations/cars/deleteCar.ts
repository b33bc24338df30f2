import { selectAttachmentPaths } from '@/database/attachmentPaths';
import { deleteCarRow } from '@/database/cars';
import { runTransaction } from '@/database/transaction';
import type { AppContext } from '../appContext';
import { discardAttachments } from '../fileCleanup';

/** Deletes the rows first, so that an interruption leaves only unreferenced files. */
export async function deleteCar(context: AppContext, carId: string): Promise<void> {
  const { database } = context;
  const obsoletePaths = runTransaction(database, () => {
    const previousPaths = selectAttachmentPaths(database);
    deleteCarRow(database, carId);
    const remainingPaths = new Set(selectAttachmentPaths(database));
    return previousPaths.filter((path) => !remainingPaths.has(path));
  });
  await discardAttachments(context, obsoletePaths);
}
