import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { SQLiteBindValue } from 'expo-sqlite';
import type { Database } from './connection';

/** Keeps each statement far below SQLite's limit of 32,766 parameters. */
const BATCH_ROW_COUNT = 250;

type Row = Record<string, unknown>;

interface Column {
  name: string;
  getValue: (row: Row) => SQLiteBindValue;
}

interface InsertPlan {
  tableName: string;
  /** The columns with the same value in every row, which is bound once per batch. */
  constantColumns: { name: string; value: SQLiteBindValue }[];
  variableColumns: Column[];
}

function planInsert(table: SQLiteTable, tableName: string, rows: Row[]): InsertPlan {
  const plan: InsertPlan = { tableName, constantColumns: [], variableColumns: [] };
  const [firstRow = {}] = rows;
  for (const [key, column] of Object.entries(getTableColumns(table))) {
    const name = toSnakeCase(column.name);
    const getValue = (row: Row): SQLiteBindValue => {
      const value = row[key] ?? null;
      return value === null ? null : (column.mapToDriverValue(value) as SQLiteBindValue);
    };
    const value = getValue(firstRow);
    // The identity comparison avoids serializing a JSON value that the rows share.
    const hasSameValue = (row: Row): boolean =>
      row[key] === firstRow[key] || getValue(row) === value;
    if (rows.every(hasSameValue)) plan.constantColumns.push({ name, value });
    else plan.variableColumns.push({ name, getValue });
  }
  return plan;
}

/** Each tuple has the form `(?1,?2,?,?)`, in which the numbered parameters are the constants. */
function createInsertSource(plan: InsertPlan, rowCount: number): string {
  const { tableName, constantColumns, variableColumns } = plan;
  const columnNames = [...constantColumns, ...variableColumns].map(({ name }) => `"${name}"`);
  const parameters = [
    ...constantColumns.map((_column, index) => `?${index + 1}`),
    ...variableColumns.map(() => '?'),
  ];
  const tuples = Array<string>(rowCount).fill(`(${parameters.join()})`);
  return `insert into "${tableName}" (${columnNames.join()}) values ${tuples.join()}`;
}

function listParameterValues(plan: InsertPlan, rows: Row[]): SQLiteBindValue[] {
  const values = plan.constantColumns.map(({ value }) => value);
  for (const row of rows) {
    for (const { getValue } of plan.variableColumns) values.push(getValue(row));
  }
  return values;
}

/** `rows.length` must be a multiple of `batchRowCount`. */
function insertBatches(
  database: Database,
  plan: InsertPlan,
  rows: Row[],
  batchRowCount: number,
): void {
  if (rows.length === 0) return;
  const statement = database.$client.prepareSync(createInsertSource(plan, batchRowCount));
  try {
    for (let index = 0; index < rows.length; index += batchRowCount)
      statement.executeSync(listParameterValues(plan, rows.slice(index, index + batchRowCount)));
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
  const plan = planInsert(table, tableName, rows);
  const remainderCount = rows.length % BATCH_ROW_COUNT;
  const remainderIndex = rows.length - remainderCount;
  insertBatches(database, plan, rows.slice(0, remainderIndex), BATCH_ROW_COUNT);
  insertBatches(database, plan, rows.slice(remainderIndex), remainderCount);
}
