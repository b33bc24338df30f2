import type { SQLiteDatabase } from 'expo-sqlite';
import type { Database, SqlValue, Statement } from 'sql.js';

/**
 * Implements, over sql.js, the part of expo-sqlite's `SQLiteDatabase` that the app and Drizzle call.
 * `onStatement` is called before each statement runs.
 */
export function createSqlJsClient(
  database: Database,
  onStatement?: (source: string) => void,
): SQLiteDatabase {
  function readRows<Row>(
    source: string,
    parameters: SqlValue[],
    readRow: (statement: Statement) => Row,
  ): Row[] {
    onStatement?.(source);
    const statement = database.prepare(source, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(readRow(statement));
      return rows;
    } finally {
      statement.free();
    }
  }

  const client = {
    execSync(source: string) {
      onStatement?.(source);
      database.run(source);
    },
    prepareSync: (source: string) => ({
      executeSync(parameters: SqlValue[]) {
        const rows = readRows(source, parameters, (statement) => statement.getAsObject());
        return {
          changes: database.getRowsModified(),
          getAllSync: () => rows,
          getFirstSync: () => rows[0] ?? null,
        };
      },
      executeForRawResultSync(parameters: SqlValue[]) {
        const rows = readRows(source, parameters, (statement) => statement.get());
        return { getAllSync: () => rows };
      },
    }),
  };
  return client as unknown as SQLiteDatabase;
}
