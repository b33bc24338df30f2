import type { BackupState } from '@/domain/snapshot/backupState';
import type { Database } from './connection';
import { backupState } from './schema/backupState';

export function selectBackupState(database: Database): BackupState {
  const row = database.select().from(backupState).get();
  if (!row) throw new Error('The backup_state table has no row');
  return row;
}

export function updateBackupState(database: Database, changes: Partial<BackupState>): void {
  database.update(backupState).set(changes).run();
}

export function resetBackupState(database: Database): void {
  updateBackupState(database, {
    choice: null,
    reminderStartAt: null,
    exportedRevision: null,
    snapshot: null,
    disposablePath: null,
  });
}
