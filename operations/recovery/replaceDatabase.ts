import type { AppServices } from '@/services/appServices';
import { QUARANTINE_DIRECTORY } from '@/services/fileStore';
import { createAppContext } from '../appContext';
import { restoreBackup } from '../backup/restoreBackup';
import type { StagedBackup } from '../backup/stageBackup';
import type { ProgressOptions } from '../progress';

/**
 * Quarantines the unreadable database and its attachments, and creates a database that holds
 * `staged`, or nothing when that is null.
 */
export async function replaceDatabase(
  services: AppServices,
  staged: StagedBackup | null,
  options?: ProgressOptions,
): Promise<void> {
  await services.moveDatabase(`${QUARANTINE_DIRECTORY}/${services.generateId()}.db`);
  const context = await createAppContext(services);
  if (staged) await restoreBackup(context, staged, options);
}
