import { selectBackupState, updateBackupState } from '@/database/backupState';
import { MAX_SNAPSHOT_BYTES } from '@/domain/snapshot/snapshotFiles';
import { SNAPSHOT_DIRECTORY, STAGING_DIRECTORY, sumFileSizes } from '@/services/fileStore';
import type { AppContext } from '../appContext';
import { discardFiles } from '../fileCleanup';
import { packSnapshot } from './packSnapshot';
import { deleteDisposableSnapshot, listForeignSnapshots } from './snapshotOwnership';

async function replaceSnapshot(context: AppContext): Promise<void> {
  const { database, fileStore } = context;
  await deleteDisposableSnapshot(context);
  const { choice, revision, snapshot: previousSnapshot } = selectBackupState(database);
  if (choice !== 'snapshot') return;

  const fileName = `${context.generateId()}.zip`;
  const stagedPath = `${STAGING_DIRECTORY}/${fileName}`;
  const path = `${SNAPSHOT_DIRECTORY}/${fileName}`;
  const maxBytes = MAX_SNAPSHOT_BYTES - sumFileSizes(fileStore, listForeignSnapshots(context));
  try {
    const contents = await packSnapshot(context, stagedPath, maxBytes);
    // The path is recorded before the file exists, so that the file never appears to be foreign.
    updateBackupState(database, { disposablePath: path });
    await fileStore.moveFile(stagedPath, path);
    updateBackupState(database, {
      snapshot: { ...contents, path, revision },
      disposablePath: previousSnapshot?.path ?? null,
    });
  } finally {
    await discardFiles(context, [stagedPath]);
    await deleteDisposableSnapshot(context);
  }
}

/**
 * Writes a new snapshot, unless the driver keeps none. A move cannot overwrite atomically, so the
 * complete archive moves in under a new name and the previous one is deleted last.
 */
export function renewSnapshot(context: AppContext): Promise<void> {
  return context.fileMutex.runExclusively(() => replaceSnapshot(context));
}
