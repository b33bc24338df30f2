import { resetBackupState, updateBackupState } from '@/database/backupState';
import { selectAttachmentPaths } from '@/database/attachmentPaths';
import type { Database } from '@/database/connection';
import { updateSettings } from '@/database/settings';
import { MAX_SNAPSHOT_BYTES } from '@/domain/snapshot/snapshotFiles';
import type { AppContext } from '@/operations/appContext';
import { eraseAllData } from '@/operations/backup/eraseAllData';
import { renewSnapshot } from '@/operations/snapshot/renewSnapshot';
import { saveBackupChoice } from '@/operations/snapshot/saveBackupChoice';
import { SNAPSHOT_DIRECTORY } from '@/services/fileStore';

async function seedOwnSnapshot(context: AppContext): Promise<void> {
  await saveBackupChoice(context, 'snapshot');
  await renewSnapshot(context);
}

/** Reports two attachments as too large, so that the snapshot omits them. */
function seedPartialSnapshot(context: AppContext): Promise<void> {
  const { database, fileStore } = context;
  const largePaths = selectAttachmentPaths(database).slice(-2);
  const getSize = (path: string): number | null =>
    largePaths.includes(path) ? MAX_SNAPSHOT_BYTES : fileStore.getSize(path);
  return seedOwnSnapshot({ ...context, fileStore: { ...fileStore, getSize } });
}

async function seedForeignSnapshot(context: AppContext): Promise<void> {
  await seedPartialSnapshot(context);
  resetBackupState(context.database);
}

/** Points the table at an index page, so that reading it fails with SQLITE_CORRUPT. */
function corruptTable({ $client }: Database, tableName: string): void {
  $client.execSync(`
    pragma writable_schema = on;
    update sqlite_master
    set rootpage = (select rootpage from sqlite_master where name = 'readings_by_date')
    where name = '${tableName}';
    pragma writable_schema = reset`);
}

const SEEDERS: Record<string, (context: AppContext) => Promise<void>> = {
  on: seedOwnSnapshot,
  partial: seedPartialSnapshot,
  foreign: seedForeignSnapshot,
  async 'partial-and-foreign'(context) {
    await seedForeignSnapshot(context);
    await seedPartialSnapshot(context);
  },
  async 'new-phone'(context) {
    await seedForeignSnapshot(context);
    await eraseAllData(context);
  },
  damaged: ({ fileStore, generateId }) =>
    fileStore.writeBytes(
      `${SNAPSHOT_DIRECTORY}/${generateId()}.zip`,
      new TextEncoder().encode('PK'),
    ),
  async 'storage-full'(context) {
    context.fileStore.getAvailableBytes = () => 0;
    await saveBackupChoice(context, 'snapshot');
  },
  async corrupted(context) {
    await seedOwnSnapshot(context);
    updateSettings(context.database, { useLocation: false });
    corruptTable(context.database, 'import_answers');
  },
  'export-reminder': async ({ database }) =>
    updateBackupState(database, { choice: 'export', reminderStartAt: 0 }),
};

export const SNAPSHOT_STATES = Object.keys(SEEDERS);

/** Applies `state` to the stored data. `new-phone` leaves that data only in its snapshot. */
export async function seedSnapshot(context: AppContext, state: string): Promise<void> {
  const seedState = SEEDERS[state];
  if (!seedState)
    throw new Error(`Unknown snapshot: ${state} (expected one of ${SNAPSHOT_STATES.join(', ')})`);
  await seedState(context);
}
