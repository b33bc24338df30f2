import { BACKUP_MIME_TYPE } from '@/domain/backup/backup';
import { EXPORT_DIRECTORY, QUARANTINE_DIRECTORY } from '@/services/fileStore';
import type { AppContext } from '../appContext';
import { packArchive } from '../backup/packBackup';
import { createProgressReporter } from '../progress';

const ARCHIVE_PATH = `${EXPORT_DIRECTORY}/Leeway-set-aside.zip`;

/** Shares the quarantined files as one ZIP file, which is not a backup. */
export async function shareQuarantine(context: AppContext): Promise<void> {
  const { externalApps, fileMutex, fileStore } = context;
  await fileMutex.runExclusively(async () => {
    const sources = fileStore.listFiles(QUARANTINE_DIRECTORY).map((path) => ({
      name: path.slice(QUARANTINE_DIRECTORY.length + 1),
      size: fileStore.getSize(path) ?? 0,
      readBytes: () => fileStore.readBytes(path),
    }));
    await fileStore.deleteFile(ARCHIVE_PATH);
    await packArchive(context, sources, ARCHIVE_PATH, createProgressReporter({}));
  });
  await externalApps.shareFile(ARCHIVE_PATH, BACKUP_MIME_TYPE);
}
