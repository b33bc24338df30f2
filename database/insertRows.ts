import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './connection';

/** Keeps each statement far below SQLite's limit of 32,766 parameters. */
const BATCH_ROW_COUNT = 50;

/** Takes the driver values of every column of every row, in order. */
type BatchInsert = (values: unknown[]) => void;

function prepareBatchInsert(database: Database, table: SQLiteTable, rowCount: number): BatchInsert {
  const columns = Object.values(getTableColumns(table));
  const tuples = Array.from({ length: rowCount }, (_, rowIndex) =>
    columns.map((_column, columnIndex) =>
      sql.placeholder(String(rowIndex * columns.length + columnIndex)),
    ),
  );
  const statement = database
    .insert(table)
    .select(sql`values ${sql.join(tuples, sql`, `)}`)
    .prepare();
  return (values) => statement.run(Object.fromEntries(values.entries()));
}

/**
 * Inserts any number of rows, including none. Call it inside a transaction. Batches share one
 * statement, because Drizzle takes longer to build a statement than SQLite takes to run it.
 */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): void {
  const columnsByKey = Object.entries(getTableColumns(table));
  const toDriverValues = (row: Record<string, unknown>): unknown[] =>
    columnsByKey.map(([key, column]) => {
      const value = row[key] ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    });

  let insertBatch: BatchInsert | undefined;
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    const batch = rows.slice(index, index + BATCH_ROW_COUNT);
    if (!insertBatch || batch.length < BATCH_ROW_COUNT)
      insertBatch = prepareBatchInsert(database, table, batch.length);
    insertBatch(batch.flatMap(toDriverValues));
  }
}
