import { selectBackupRecords } from '@/database/backup';
import { selectSettings, updateSettings } from '@/database/settings';
import {
  listArchivedPaths,
  listAttachmentPaths,
  removeReceiptPaths,
} from '@/domain/backup/attachmentPaths';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  BACKUP_JSON_NAME,
  BACKUP_MIME_TYPE,
  MAX_BACKUP_BYTES,
  type Backup,
} from '@/domain/backup/backup';
import { BackupError } from '@/domain/backup/backupError';
import { serializeBackup } from '@/domain/backup/backupJson';
import { EXPORT_DIRECTORY, StorageFullError } from '@/services/fileStore';
import { getToday, type AppContext } from '../appContext';
import { discardFiles } from '../fileCleanup';
import { createProgressReporter, scaleProgress, type ProgressOptions } from '../progress';
import { calculateArchiveSize, writeArchive, type ArchiveSource } from './writeArchive';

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

function createBackup(
  { appVersion, clock, database, fileStore }: AppContext,
  includesReceipts: boolean,
): Backup {
  const createdAt = clock.getTime();
  const storedRecords = selectBackupRecords(database);
  const records = includesReceipts ? storedRecords : removeReceiptPaths(storedRecords);
  return {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    appVersion,
    createdAt,
    includesReceipts,
    missingPaths: listAttachmentPaths(records).filter((path) => fileStore.getSize(path) === null),
    settings: { ...selectSettings(database), lastExportAt: createdAt },
    records,
  };
}

function listArchiveSources({ fileStore }: AppContext, backup: Backup): ArchiveSource[] {
  const jsonBytes = serializeBackup(backup);
  const attachments = listArchivedPaths(backup).map((path) => ({
    name: path,
    size: fileStore.getSize(path) ?? 0,
    readBytes: () => fileStore.readBytes(path),
  }));
  return [
    { name: BACKUP_JSON_NAME, size: jsonBytes.length, readBytes: () => Promise.resolve(jsonBytes) },
    ...attachments,
  ];
}

/** An earlier export is kept until the next launch, because its receiver may still be reading it. */
function findUnusedFileName(context: AppContext): string {
  const baseName = `Leeway-backup-${getToday(context)}`;
  for (let copyNumber = 1; ; copyNumber += 1) {
    const fileName = copyNumber === 1 ? `${baseName}.zip` : `${baseName}-${copyNumber}.zip`;
    if (context.fileStore.getSize(`${EXPORT_DIRECTORY}/${fileName}`) === null) return fileName;
  }
}

/**
 * Writes the archive, opens the share sheet and records the export time. Rejects with
 * `BackupError`, before writing anything, when an import would refuse the archive.
 */
export async function exportBackup(
  context: AppContext,
  { includesReceipts = true, ...progressOptions }: ExportOptions = {},
): Promise<ExportedBackup> {
  const { database, externalApps, fileStore } = context;
  const reportProgress = createProgressReporter(progressOptions);
  await reportProgress(0);
  const backup = createBackup(context, includesReceipts);
  await reportProgress(PROGRESS_AFTER.selecting);
  const sources = listArchiveSources(context, backup);
  await reportProgress(PROGRESS_AFTER.serializing);

  const size = calculateArchiveSize(sources);
  const fileName = findUnusedFileName(context);
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  if (size > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
  if (size > fileStore.getAvailableBytes()) throw new StorageFullError(path);

  try {
    const reportWriting = scaleProgress(reportProgress, PROGRESS_AFTER.serializing, 1);
    await writeArchive(await fileStore.openWriter(path), sources, reportWriting);
  } catch (error) {
    await discardFiles(context, [path]);
    throw error;
  }
  await externalApps.shareFile(path, BACKUP_MIME_TYPE);
  updateSettings(database, { lastExportAt: backup.createdAt });
  return { fileName, path, size, includesReceipts, missingFileCount: backup.missingPaths.length };
}
