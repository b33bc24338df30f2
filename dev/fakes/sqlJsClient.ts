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
  /** As on a device, the first run finalizes the statement, and the caller does after later runs. */
  function prepareSync(source: string): object {
    let statement: Statement | null = null;
    let isFirstRun = true;

    function finalizeSync(): void {
      statement?.free();
      statement = null;
    }

    function readRows<Row>(parameters: SqlValue[], readRow: (prepared: Statement) => Row): Row[] {
      onStatement?.(source);
      if (statement) statement.bind(parameters);
      else statement = database.prepare(source, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(readRow(statement));
        return rows;
      } finally {
        if (isFirstRun) finalizeSync();
        isFirstRun = false;
      }
    }

    return {
      finalizeSync,
      executeSync(parameters: SqlValue[]) {
        const rows = readRows(parameters, (prepared) => prepared.getAsObject());
        return {
          changes: database.getRowsModified(),
          getAllSync: () => rows,
          getFirstSync: () => rows[0] ?? null,
        };
      },
      executeForRawResultSync(parameters: SqlValue[]) {
        const rows = readRows(parameters, (prepared) => prepared.get());
        return { getAllSync: () => rows };
      },
    };
  }

  const client = {
    prepareSync,
    execSync(source: string) {
      onStatement?.(source);
      database.run(source);
    },
  };
  return client as unknown as SQLiteDatabase;
}
