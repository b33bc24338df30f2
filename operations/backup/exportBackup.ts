import { selectBackupState, updateBackupState } from '@/database/backupState';
import { updateSettings } from '@/database/settings';
import { runTransaction } from '@/database/transaction';
import { BACKUP_MIME_TYPE } from '@/domain/backup/backup';
import { EXPORT_DIRECTORY } from '@/services/fileStore';
import { getToday, type AppContext } from '../appContext';
import {
  createProgressReporter,
  scaleProgress,
  type ProgressOptions,
  type ReportProgress,
} from '../progress';
import { createBackup, listArchiveSources, packArchive } from './packBackup';
import { calculateArchiveSize } from './writeArchive';

interface ExportOptions extends ProgressOptions {
  includesReceipts?: boolean;
}

export interface ExportedBackup {
  fileName: string;
  path: string;
  /** In bytes. */
  size: number;
  includesReceipts: boolean;
  /** Referenced files that no longer exist, and are therefore not in the archive. */
  missingFileCount: number;
}

const PROGRESS_AFTER = { selecting: 0.1, serializing: 0.2 };

/** An earlier export is kept until the next launch, because its receiver may still be reading it. */
function findUnusedFileName(context: AppContext): string {
  const baseName = `Leeway-backup-${getToday(context)}`;
  for (let copyNumber = 1; ; copyNumber += 1) {
    const fileName = copyNumber === 1 ? `${baseName}.zip` : `${baseName}-${copyNumber}.zip`;
    if (context.fileStore.getSize(`${EXPORT_DIRECTORY}/${fileName}`) === null) return fileName;
  }
}

async function packExport(
  context: AppContext,
  includesReceipts: boolean,
  reportProgress: ReportProgress,
): Promise<ExportedBackup & { createdAt: number; revision: number }> {
  const { revision } = selectBackupState(context.database);
  const backup = createBackup(context, { includesReceipts });
  const { createdAt, missingPaths } = backup;
  await reportProgress(PROGRESS_AFTER.selecting);
  const settings = { ...backup.settings, lastExportAt: createdAt };
  const sources = listArchiveSources(context, { ...backup, settings });
  await reportProgress(PROGRESS_AFTER.serializing);

  const fileName = findUnusedFileName(context);
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  const reportWriting = scaleProgress(reportProgress, PROGRESS_AFTER.serializing, 1);
  await packArchive(context, sources, path, reportWriting);
  const size = calculateArchiveSize(sources);
  const missingFileCount = missingPaths.length;
  return { fileName, path, size, includesReceipts, missingFileCount, createdAt, revision };
}

/**
 * Writes the archive, opens the share sheet and records the export time. Rejects with
 * `BackupError`, before writing anything, when an import would refuse the archive.
 */
export async function exportBackup(
  context: AppContext,
  { includesReceipts = true, ...progressOptions }: ExportOptions = {},
): Promise<ExportedBackup> {
  const { database, externalApps, fileMutex } = context;
  const reportProgress = createProgressReporter(progressOptions);
  await reportProgress(0);
  const { createdAt, revision, ...exportedBackup } = await fileMutex.runExclusively(() =>
    packExport(context, includesReceipts, reportProgress),
  );
  await externalApps.shareFile(exportedBackup.path, BACKUP_MIME_TYPE);
  runTransaction(database, () => {
    updateSettings(database, { lastExportAt: createdAt });
    updateBackupState(database, { exportedRevision: revision, reminderStartAt: createdAt });
  });
  return exportedBackup;
}
