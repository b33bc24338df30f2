import type { AppServices } from '@/services/appServices';
import { createAppContext, type AppContext } from './appContext';
import { deleteTemporaryFiles, deleteUnreferencedAttachments } from './fileCleanup';

/** Opens the database and removes the files that an interrupted operation left behind. */
export async function launchApp(services: AppServices): Promise<AppContext> {
  const context = await createAppContext(services);
  // A failed cleanup must not block access to the data, and the next launch repeats it.
  await Promise.allSettled([deleteTemporaryFiles(context), deleteUnreferencedAttachments(context)]);
  return context;
}
