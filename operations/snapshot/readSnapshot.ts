import { BACKUP_JSON_NAME } from '@/domain/backup/backup';
import { parseBackupJson } from '@/domain/backup/backupJson';
import { summarizeRecords, type DataSummary } from '@/domain/backup/dataSummary';
import type { AppServices } from '@/services/appServices';
import { getToday } from '../appContext';
import { openArchive } from '../backup/openArchive';
import { stageBackup, type StagedBackup } from '../backup/stageBackup';
import { discardFiles } from '../fileCleanup';
import { generateStagingPath } from '../filePaths';
import type { ProgressOptions } from '../progress';

interface SnapshotSummary extends DataSummary {
  /** Epoch milliseconds. */
  createdAt: number;
}

/** Reads only the records. Rejects with `BackupError`. */
export async function readSnapshotSummary(
  services: AppServices,
  snapshotPath: string,
): Promise<SnapshotSummary> {
  const readEntry = await openArchive(services.fileStore, snapshotPath);
  const backup = parseBackupJson(await readEntry(BACKUP_JSON_NAME), getToday(services));
  return { ...summarizeRecords(backup.records), createdAt: backup.createdAt };
}

/** Stages a copy, because `stageBackup` deletes its archive. */
export async function stageSnapshot(
  services: AppServices,
  snapshotPath: string,
  options?: ProgressOptions,
): Promise<StagedBackup> {
  const archivePath = generateStagingPath(services);
  try {
    await services.fileStore.copyFile(snapshotPath, archivePath);
  } catch (error) {
    await discardFiles(services, [archivePath]);
    throw error;
  }
  return { ...(await stageBackup(services, archivePath, options)), snapshotPath };
}
