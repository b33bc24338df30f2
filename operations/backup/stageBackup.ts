import { listArchivedPaths } from '@/domain/backup/attachmentPaths';
import { BACKUP_JSON_NAME, type Backup } from '@/domain/backup/backup';
import { parseBackupJson } from '@/domain/backup/backupJson';
import { STAGING_DIRECTORY } from '@/services/fileStore';
import type { AppContext } from '../appContext';
import { discardFiles } from '../files/fileCleanup';
import { openArchive } from './openArchive';
import { createProgressReporter, scaleProgress, type ProgressOptions } from '../progress';

/** A fully validated backup. Pass it to `restoreBackup` or `discardStagedBackup`. */
export interface StagedBackup {
  backup: Backup;
  /** The staged copy of each attachment, by the path that the records reference. */
  stagedPaths: Map<string, string>;
}

const PROGRESS_AFTER = { loading: 0.15, parsing: 0.3 };

export function discardStagedBackup(
  context: AppContext,
  { stagedPaths }: StagedBackup,
): Promise<void> {
  return discardFiles(context, [...stagedPaths.values()]);
}

/**
 * Validates the picked archive and unpacks its files into the staging directory, without changing
 * stored data. Always deletes the file at `archivePath`, whose space the unpacked files then use.
 */
export async function stageBackup(
  context: AppContext,
  archivePath: string,
  options: ProgressOptions = {},
): Promise<StagedBackup> {
  const { fileStore } = context;
  const reportProgress = createProgressReporter(options);
  const reportLoading = scaleProgress(reportProgress, 0, PROGRESS_AFTER.loading);
  const reportUnpacking = scaleProgress(reportProgress, PROGRESS_AFTER.parsing, 1);

  const readEntry = await openArchive(fileStore, archivePath, reportLoading).finally(() =>
    discardFiles(context, [archivePath]),
  );
  const jsonBytes = await readEntry(BACKUP_JSON_NAME);
  await reportProgress(PROGRESS_AFTER.loading);
  const staged: StagedBackup = { backup: parseBackupJson(jsonBytes), stagedPaths: new Map() };

  try {
    const paths = listArchivedPaths(staged.backup);
    for (const [index, path] of paths.entries()) {
      await reportUnpacking(index / paths.length);
      const stagedPath = `${STAGING_DIRECTORY}/${context.generateId()}`;
      staged.stagedPaths.set(path, stagedPath);
      await fileStore.writeBytes(stagedPath, await readEntry(path));
    }
    await reportProgress(1);
    return staged;
  } catch (error) {
    await discardStagedBackup(context, staged);
    throw error;
  }
}
