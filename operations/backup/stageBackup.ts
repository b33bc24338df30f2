import { listArchivedPaths } from '@/domain/backup/attachmentPaths';
import { BACKUP_JSON_NAME, type Backup } from '@/domain/backup/backup';
import { parseBackupJson } from '@/domain/backup/backupJson';
import type { AppServices } from '@/services/appServices';
import { getToday } from '../appContext';
import { discardFiles } from '../fileCleanup';
import { generateStagingPath } from '../filePaths';
import { openArchive } from './openArchive';
import { createProgressReporter, scaleProgress, type ProgressOptions } from '../progress';

/** A fully validated backup. Pass it to `restoreBackup` or `discardStagedBackup`. */
export interface StagedBackup {
  backup: Backup;
  /** The staged copy of each attachment, by the path that the records reference. */
  stagedPaths: Map<string, string>;
  /** Set when the archive is a snapshot, which the restore then adopts. */
  snapshotPath?: string;
}

const PROGRESS_AFTER = { readingJson: 0.1, parsingJson: 0.2 };

export function discardStagedBackup(
  services: AppServices,
  { stagedPaths }: StagedBackup,
): Promise<void> {
  return discardFiles(services, [...stagedPaths.values()]);
}

/**
 * Validates the picked archive and unpacks its files into the staging directory, without changing
 * stored data. Always deletes the file at `archivePath`.
 */
export async function stageBackup(
  services: AppServices,
  archivePath: string,
  options: ProgressOptions = {},
): Promise<StagedBackup> {
  const { fileStore } = services;
  const reportProgress = createProgressReporter(options);
  const reportUnpacking = scaleProgress(reportProgress, PROGRESS_AFTER.parsingJson, 1);
  const stagedPaths = new Map<string, string>();
  try {
    await reportProgress(0);
    const readEntry = await openArchive(fileStore, archivePath);
    const jsonBytes = await readEntry(BACKUP_JSON_NAME);
    await reportProgress(PROGRESS_AFTER.readingJson);
    const backup = parseBackupJson(jsonBytes, getToday(services));

    const paths = listArchivedPaths(backup);
    for (const [index, path] of paths.entries()) {
      await reportUnpacking(index / paths.length);
      const stagedPath = generateStagingPath(services);
      stagedPaths.set(path, stagedPath);
      await fileStore.writeBytes(stagedPath, await readEntry(path));
    }
    await reportProgress(1);
    return { backup, stagedPaths };
  } catch (error) {
    await discardFiles(services, [...stagedPaths.values()]);
    throw error;
  } finally {
    await discardFiles(services, [archivePath]);
  }
}
