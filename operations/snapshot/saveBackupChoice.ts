import { updateBackupState } from '@/database/backupState';
import type { BackupChoice } from '@/domain/snapshot/backupState';
import type { AppContext } from '../appContext';
import { deleteOwnSnapshots } from './snapshotOwnership';

/** Deletes the snapshot before it stores another choice, so that none outlives the switch. */
export function saveBackupChoice(context: AppContext, choice: BackupChoice): Promise<void> {
  return context.fileMutex.runExclusively(async () => {
    if (choice !== 'snapshot') await deleteOwnSnapshots(context);
    updateBackupState(context.database, { choice, reminderStartAt: context.clock.getTime() });
  });
}
