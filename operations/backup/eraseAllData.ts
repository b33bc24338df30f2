import { deleteAllRows, purgeDeletedContent } from '@/database/backup';
import { resetBackupState } from '@/database/backupState';
import { insertSettingsIfMissing } from '@/database/settings';
import { runTransaction } from '@/database/transaction';
import { createDefaultSettings } from '@/domain/settings/settings';
import {
  ATTACHMENT_DIRECTORY,
  EXPORT_DIRECTORY,
  QUARANTINE_DIRECTORY,
  STAGING_DIRECTORY,
  type FileStore,
} from '@/services/fileStore';
import type { AppContext } from '../appContext';
import { deleteOwnSnapshots } from '../snapshot/snapshotOwnership';

const ERASED_DIRECTORIES = [
  ATTACHMENT_DIRECTORY,
  STAGING_DIRECTORY,
  EXPORT_DIRECTORY,
  QUARANTINE_DIRECTORY,
];

interface EraseResult {
  /** Failures after the rows were deleted. Erasing again repeats those steps. */
  cleanupErrors: unknown[];
}

async function deleteAllFiles(fileStore: FileStore): Promise<void> {
  const paths = ERASED_DIRECTORIES.flatMap((directory) => fileStore.listFiles(directory));
  await Promise.all(paths.map((path) => fileStore.deleteFile(path)));
}

async function eraseRowsAndFiles(context: AppContext): Promise<EraseResult> {
  const { attachmentPicker, database, fileStore, locale, reminderScheduler } = context;
  // The snapshot is deleted first, so that an interruption cannot leave it to be backed up.
  await deleteOwnSnapshots(context);
  runTransaction(database, () => {
    deleteAllRows(database);
    resetBackupState(database);
    insertSettingsIfMissing(database, createDefaultSettings(locale));
  });

  // Files are deleted before the purge, which needs free space.
  const cleanupSteps: (() => void | Promise<void>)[] = [
    () => reminderScheduler.cancelAllReminders(),
    () => deleteAllFiles(fileStore),
    () => attachmentPicker.deleteCachedFiles(),
    () => purgeDeletedContent(database),
  ];
  const cleanupErrors: unknown[] = [];
  for (const runStep of cleanupSteps) {
    try {
      await runStep();
    } catch (error) {
      cleanupErrors.push(error);
    }
  }
  return { cleanupErrors };
}

/** Returns the app to its first run, and keeps a foreign snapshot. Rejects only when no row was erased. */
export function eraseAllData(context: AppContext): Promise<EraseResult> {
  return context.fileMutex.runExclusively(() => eraseRowsAndFiles(context));
}
