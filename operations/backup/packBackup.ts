import { selectBackupRecords } from '@/database/backup';
import { selectSettings } from '@/database/settings';
import {
  listArchivedPaths,
  listAttachmentPaths,
  removeReceiptPaths,
} from '@/domain/backup/attachmentPaths';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  BACKUP_JSON_NAME,
  MAX_BACKUP_BYTES,
  type Backup,
} from '@/domain/backup/backup';
import { BackupError } from '@/domain/backup/backupError';
import { serializeBackup } from '@/domain/backup/backupJson';
import { StorageFullError } from '@/services/fileStore';
import type { AppContext } from '../appContext';
import { discardFiles } from '../fileCleanup';
import type { ReportProgress } from '../progress';
import { calculateArchiveSize, writeArchive, type ArchiveSource } from './writeArchive';

/** Hold `fileMutex` from this call until `packArchive` settles, so that no listed file is deleted. */
export function createBackup(
  { appVersion, clock, database, fileStore }: AppContext,
  { includesReceipts }: Pick<Backup, 'includesReceipts'>,
): Backup {
  const storedRecords = selectBackupRecords(database);
  const records = includesReceipts ? storedRecords : removeReceiptPaths(storedRecords);
  return {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    appVersion,
    createdAt: clock.getTime(),
    includesReceipts,
    missingPaths: listAttachmentPaths(records).filter((path) => fileStore.getSize(path) === null),
    settings: selectSettings(database),
    records,
  };
}

/** The JSON file comes first. */
export function listArchiveSources(
  { fileStore }: AppContext,
  backup: Backup,
): [ArchiveSource, ...ArchiveSource[]] {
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

/** Writes the whole archive to `path`, or rejects and leaves no file. */
export async function packArchive(
  context: AppContext,
  sources: ArchiveSource[],
  path: string,
  reportProgress: ReportProgress,
): Promise<void> {
  const { fileStore } = context;
  const size = calculateArchiveSize(sources);
  if (size > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
  if (size > fileStore.getAvailableBytes()) throw new StorageFullError(path);
  try {
    await writeArchive(await fileStore.openWriter(path), sources, reportProgress);
  } catch (error) {
    await discardFiles(context, [path]);
    throw error;
  }
}
