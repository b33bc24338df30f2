import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { BACKUP_CHOICES, type Snapshot } from '@/domain/snapshot/backupState';

/**
 * Has one row, which its migration inserts. index.ts does not export it, because a restore replaces
 * every table there. Triggers on the record tables increase `revision`, so a migration that rebuilds
 * such a table must create its triggers again.
 */
export const backupState = sqliteTable('backup_state', {
  choice: text({ enum: BACKUP_CHOICES }),
  reminderStartAt: integer(),
  revision: integer().notNull(),
  exportedRevision: integer(),
  snapshot: text({ mode: 'json' }).$type<Snapshot>(),
  disposablePath: text(),
});
