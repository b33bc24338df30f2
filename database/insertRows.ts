import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './connection';

/** Keeps each statement far below SQLite's limit of 32,766 parameters. */
const BATCH_ROW_COUNT = 50;

/** The value of every column of every row, by parameter index. */
type DriverValues = Record<number, unknown>;
type BatchInsert = (values: DriverValues) => void;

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
  return (values) => statement.run(values);
}

function toDriverValues(table: SQLiteTable, rows: Record<string, unknown>[]): DriverValues {
  const columnsByKey = Object.entries(getTableColumns(table));
  const values: DriverValues = {};
  let parameterIndex = 0;
  for (const row of rows) {
    for (const [key, column] of columnsByKey) {
      const value = row[key] ?? null;
      values[parameterIndex] = value === null ? null : column.mapToDriverValue(value);
      parameterIndex += 1;
    }
  }
  return values;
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
  let insertBatch: BatchInsert | undefined;
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    const batch = rows.slice(index, index + BATCH_ROW_COUNT);
    if (!insertBatch || batch.length < BATCH_ROW_COUNT)
      insertBatch = prepareBatchInsert(database, table, batch.length);
    insertBatch(toDriverValues(table, batch));
  }
}
