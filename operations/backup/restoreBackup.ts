import { crc32 } from '@exodus/bytes/crc.js';
import { selectAttachmentPaths } from '@/database/attachmentPaths';
import { deleteAllRows, insertBackupRecords } from '@/database/backup';
import { selectCars } from '@/database/cars';
import { dropStagedEntries, replaceEntries, stageEntries } from '@/database/replaceEntries';
import { insertSettingsIfMissing } from '@/database/settings';
import { runTransaction } from '@/database/transaction';
import { listAttachmentPaths, replaceAttachmentPaths } from '@/domain/backup/attachmentPaths';
import type { Backup } from '@/domain/backup/backup';
import { MAX_DATE } from '@/domain/limits';
import type { FileStore } from '@/services/fileStore';
import type { AppContext } from '../appContext';
import { syncTermMilestones } from '../cars/termMilestones';
import { discardFiles } from '../fileCleanup';
import { generateAttachmentPath } from '../filePaths';
import { rebuildOdometerState } from '../odometer/odometerState';
import { createDueEntries } from '../schedules/createDueEntries';
import {
  createProgressReporter,
  scaleProgress,
  yieldToUi,
  type ProgressOptions,
} from '../progress';
import { reclaimAttachments } from '../recovery/quarantine';
import { adoptSnapshot } from '../snapshot/adoptSnapshot';
import { deleteDisposableSnapshot } from '../snapshot/snapshotOwnership';
import { discardStagedBackup, type StagedBackup } from './stageBackup';

const PROGRESS_AFTER_FILES = 0.6;
const PROGRESS_AFTER_ENTRIES = 0.8;

/** An unreadable file counts as different, so that it cannot block the restore that replaces it. */
async function hasSameContent(
  fileStore: FileStore,
  path: string,
  otherPath: string,
): Promise<boolean> {
  if (fileStore.getSize(path) !== fileStore.getSize(otherPath)) return false;
  try {
    return crc32(await fileStore.readBytes(path)) === crc32(await fileStore.readBytes(otherPath));
  } catch {
    return false;
  }
}

/** The file may hold values that were derived on another date, or edited. */
function rebuildDerivedRows(context: AppContext): void {
  for (const { id } of selectCars(context.database)) {
    rebuildOdometerState(context, id);
    // The date on which a term was closed is not stored, so its milestones stay as they are.
    syncTermMilestones(context.database, id, MAX_DATE);
  }
}

function replaceRows(context: AppContext, backup: Backup, snapshotPath?: string): void {
  const { records, settings } = backup;
  runTransaction(context.database, () => {
    replaceEntries(context.database, () => {
      deleteAllRows(context.database);
      insertBackupRecords(context.database, records);
    });
    insertSettingsIfMissing(context.database, settings);
    rebuildDerivedRows(context);
    createDueEntries(context);
    if (snapshotPath) adoptSnapshot(context, snapshotPath, backup);
  });
}

async function replaceData(
  context: AppContext,
  { backup, stagedPaths, snapshotPath }: StagedBackup,
  options: ProgressOptions,
): Promise<void> {
  const { database, fileStore } = context;
  const reportProgress = createProgressReporter(options);
  const reportFileProgress = scaleProgress(reportProgress, 0, PROGRESS_AFTER_FILES);
  const reportEntryProgress = scaleProgress(
    reportProgress,
    PROGRESS_AFTER_FILES,
    PROGRESS_AFTER_ENTRIES,
  );
  const addedPaths = new Map<string, string>();
  try {
    await deleteDisposableSnapshot(context);
    const oldPaths = new Set(selectAttachmentPaths(database));
    for (const [index, [path, stagedPath]] of [...stagedPaths].entries()) {
      await reportFileProgress(index / stagedPaths.size);
      if (await hasSameContent(fileStore, path, stagedPath)) continue;
      const isPathInUse = oldPaths.has(path) || fileStore.getSize(path) !== null;
      const targetPath = isPathInUse ? generateAttachmentPath(context, path) : path;
      addedPaths.set(path, targetPath);
      await fileStore.moveFile(stagedPath, targetPath);
    }
    const records = replaceAttachmentPaths(backup.records, addedPaths);
    await stageEntries(database, records.entries, reportEntryProgress);
    await reportEntryProgress(1);
    // The spinner must be mounted before the transaction blocks JavaScript.
    await yieldToUi();

    const newPaths = new Set(listAttachmentPaths(records));
    // Read again, because a save may have added a file since `oldPaths` was read.
    const obsoletePaths = selectAttachmentPaths(database).filter((path) => !newPaths.has(path));
    replaceRows(context, { ...backup, records }, snapshotPath);
    // The next launch repeats whichever of these fails.
    await Promise.allSettled([
      discardFiles(context, obsoletePaths),
      reclaimAttachments(context),
      deleteDisposableSnapshot(context),
    ]);
  } catch (error) {
    // Nothing rejects after `replaceRows`, so the transaction has not been committed.
    await discardFiles(context, [...addedPaths.values()]);
    dropStagedEntries(database);
    throw error;
  }
}

/**
 * Replaces all stored data, or rejects and replaces none. No stored file is overwritten: the new
 * files are added first, one transaction replaces the rows, and the old files are deleted last.
 */
export async function restoreBackup(
  context: AppContext,
  staged: StagedBackup,
  options: ProgressOptions = {},
): Promise<void> {
  try {
    await context.fileMutex.runExclusively(() => replaceData(context, staged, options));
  } finally {
    await discardStagedBackup(context, staged);
  }
}
