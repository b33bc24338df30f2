import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SQLiteBindValue } from 'expo-sqlite';
import type { Database } from './connection';

/** Keeps each statement far below SQLite's limit of 32,766 parameters. */
const BATCH_ROW_COUNT = 250;

type Row = Record<string, unknown>;

function createInsertSource(table: SQLiteTable, tableName: string, rowCount: number): string {
  const columns = Object.values(getTableColumns(table));
  const columnNames = columns.map(({ name }) => `"${toSnakeCase(name)}"`);
  const tuple = `(${columns.map(() => '?').join()})`;
  const tuples = Array<string>(rowCount).fill(tuple);
  return `insert into "${tableName}" (${columnNames.join()}) values ${tuples.join()}`;
}

function toDriverValues(table: SQLiteTable, rows: Row[]): SQLiteBindValue[] {
  const columnsByKey = Object.entries(getTableColumns(table));
  const values: SQLiteBindValue[] = [];
  for (const row of rows) {
    for (const [key, column] of columnsByKey) {
      const value = row[key] ?? null;
      values.push(value === null ? null : (column.mapToDriverValue(value) as SQLiteBindValue));
    }
  }
  return values;
}

/** `rows.length` must be a multiple of `batchRowCount`. */
function insertBatches(
  database: Database,
  table: SQLiteTable,
  tableName: string,
  rows: Row[],
  batchRowCount: number,
): void {
  if (rows.length === 0) return;
  const statement = database.$client.prepareSync(
    createInsertSource(table, tableName, batchRowCount),
  );
  try {
    for (let index = 0; index < rows.length; index += batchRowCount)
      statement.executeSync(toDriverValues(table, rows.slice(index, index + batchRowCount)));
  } finally {
    statement.finalizeSync();
  }
}

/**
 * Inserts any number of rows, including none. Call it inside a transaction. Batches share one
 * prepared statement, because building and compiling it takes longer than running it.
 * `tableName` may name another table that has the columns of `table`.
 */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: Table['$inferInsert'][],
  tableName: string = getTableName(table),
): void {
  const remainderCount = rows.length % BATCH_ROW_COUNT;
  const remainderIndex = rows.length - remainderCount;
  insertBatches(database, table, tableName, rows.slice(0, remainderIndex), BATCH_ROW_COUNT);
  insertBatches(database, table, tableName, rows.slice(remainderIndex), remainderCount);
}
