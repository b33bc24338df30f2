import { selectBackupState, updateBackupState } from '@/database/backupState';
import { SNAPSHOT_DIRECTORY } from '@/services/fileStore';
import type { AppContext } from '../appContext';

/** Returns the snapshots that another database wrote. Only the driver restores or discards them. */
export function listForeignSnapshots({ database, fileStore }: AppContext): string[] {
  const { snapshot, disposablePath } = selectBackupState(database);
  return fileStore
    .listFiles(SNAPSHOT_DIRECTORY)
    .filter((path) => path !== snapshot?.path && path !== disposablePath);
}

export async function deleteDisposableSnapshot({ database, fileStore }: AppContext): Promise<void> {
  const { disposablePath } = selectBackupState(database);
  if (disposablePath === null) return;
  await fileStore.deleteFile(disposablePath);
  updateBackupState(database, { disposablePath: null });
}

/** Call it while holding `fileMutex`, so that no renewal adds a snapshot afterwards. */
export async function deleteOwnSnapshots(context: AppContext): Promise<void> {
  await deleteDisposableSnapshot(context);
  const { snapshot } = selectBackupState(context.database);
  if (snapshot === null) return;
  await context.fileStore.deleteFile(snapshot.path);
  updateBackupState(context.database, { snapshot: null });
}

export async function discardForeignSnapshot(context: AppContext, path: string): Promise<void> {
  if (listForeignSnapshots(context).includes(path)) await context.fileStore.deleteFile(path);
}
