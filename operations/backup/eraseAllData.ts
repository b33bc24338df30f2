import { deleteAllRows, purgeDeletedContent } from '@/database/backup';
import { insertSettingsIfMissing } from '@/database/settings';
import { runTransaction } from '@/database/transaction';
import { createDefaultSettings } from '@/domain/settings/settings';
import {
  ATTACHMENT_DIRECTORY,
  EXPORT_DIRECTORY,
  STAGING_DIRECTORY,
  type FileStore,
} from '@/services/fileStore';
import type { AppContext } from '../appContext';

interface EraseResult {
  /** Failures after the rows were deleted. Erasing again repeats those steps. */
  cleanupErrors: unknown[];
}

async function deleteAllFiles(fileStore: FileStore): Promise<void> {
  const paths = [ATTACHMENT_DIRECTORY, STAGING_DIRECTORY, EXPORT_DIRECTORY].flatMap((directory) =>
    fileStore.listFiles(directory),
  );
  await Promise.all(paths.map((path) => fileStore.deleteFile(path)));
}

/** Returns the app to its first run. Rejects only when nothing was erased. */
export async function eraseAllData({
  attachmentPicker,
  database,
  fileStore,
  locale,
  reminderScheduler,
}: AppContext): Promise<EraseResult> {
  runTransaction(database, () => {
    deleteAllRows(database);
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
