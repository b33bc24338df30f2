import type { AppServices } from '@/services/appServices';
import { createAppContext, type AppContext } from './appContext';
import { deleteTemporaryFiles, deleteUnreferencedAttachments } from './fileCleanup';
import { reclaimAttachments } from './recovery/quarantine';
import { deleteDisposableSnapshot } from './snapshot/snapshotOwnership';

/** Opens the database and completes the file steps of an interrupted operation. */
export async function launchApp(services: AppServices): Promise<AppContext> {
  const context = await createAppContext(services);
  // A failed cleanup must not block access to the data, and the next launch repeats it.
  await Promise.allSettled([
    deleteTemporaryFiles(context),
    deleteUnreferencedAttachments(context),
    deleteDisposableSnapshot(context),
    reclaimAttachments(context),
  ]);
  return context;
}
