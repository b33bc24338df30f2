import type { AppContext } from '@/operations/appContext';
import { restoreBackup } from '@/operations/backup/restoreBackup';
import { stageSnapshot } from '@/operations/snapshot/readSnapshot';
import { seedSnapshot } from '@/dev/scenarios/seedSnapshot';
import { SNAPSHOT_DIRECTORY } from '@/services/fileStore';
import { createBackupSourceContext } from './backupData';
import { createTestContext, type TestContext } from './testContext';

export function listSnapshotPaths({ fileStore }: AppContext): string[] {
  return fileStore.listFiles(SNAPSHOT_DIRECTORY);
}

/** The data of `seedBackupData`, with the switch on and its snapshot written. */
export async function createSnapshotContext(): Promise<TestContext> {
  const context = await createBackupSourceContext();
  await seedSnapshot(context, 'on');
  return context;
}

/** A new installation to which the system restored the snapshot directory of `source`. */
export async function createNewInstallation(source: AppContext): Promise<TestContext> {
  const context = await createTestContext();
  for (const path of listSnapshotPaths(source))
    context.fileStore.files.set(path, await source.fileStore.readBytes(path));
  return context;
}

export async function restoreSnapshot(
  context: AppContext,
  path = listSnapshotPaths(context)[0] ?? '',
): Promise<void> {
  await restoreBackup(context, await stageSnapshot(context, path));
}
