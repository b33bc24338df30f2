import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './connection';

/** Keeps each statement far below SQLite's limit of 32,766 parameters. */
const BATCH_ROW_COUNT = 200;

/** Inserts any number of rows, including none. Call it inside a transaction. */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): void {
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    database
      .insert(table)
      .values(rows.slice(index, index + BATCH_ROW_COUNT))
      .run();
  }
}
