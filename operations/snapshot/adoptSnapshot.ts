import { selectBackupState, updateBackupState } from '@/database/backupState';
import type { Backup } from '@/domain/backup/backup';
import { countFilesByKind } from '@/domain/snapshot/snapshotFiles';
import type { AppContext } from '../appContext';
import { hasAttachment } from '../recovery/quarantine';

/**
 * Makes the restored snapshot at `path` this database's own. A snapshot exists only by the driver's
 * choice, so that choice carries over, unless the driver has made another on this phone. Call it in
 * the transaction of the restore, with no `disposablePath` stored.
 */
export function adoptSnapshot(context: AppContext, path: string, backup: Backup): void {
  const { database } = context;
  const { choice, snapshot: previousSnapshot } = selectBackupState(database);
  if (path === previousSnapshot?.path) return;
  if (choice === 'export' || choice === 'none') {
    updateBackupState(database, { disposablePath: path });
    return;
  }
  const omittedPaths = backup.missingPaths.filter((filePath) => hasAttachment(context, filePath));
  const omittedCounts = countFilesByKind(backup.records, omittedPaths);
  updateBackupState(database, {
    choice: 'snapshot',
    snapshot: { path, createdAt: backup.createdAt, revision: null, omittedCounts },
    disposablePath: previousSnapshot?.path ?? null,
  });
}
