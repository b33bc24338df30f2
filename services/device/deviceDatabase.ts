import {
  openDatabaseAsync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';

type BufferedResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

type Execute = (statement: SQLiteStatement) => SQLiteExecuteSyncResult<unknown>;

interface BufferedStatement {
  executeSync: (parameters: SQLiteBindParams) => BufferedResult;
  executeForRawResultSync: (parameters: SQLiteBindParams) => BufferedResult;
  finalizeSync: () => void;
}

/**
 * Drizzle runs a statement once and never finalizes it, and nor does the garbage collector, so each
 * query would keep its native memory until the app exits. The first run therefore finalizes it.
 * Later runs share one native statement, which the caller finalizes, or else `closeSync` does.
 */
function prepareStatement(connection: SQLiteDatabase, source: string): BufferedStatement {
  let statement: SQLiteStatement | null = null;
  let isFirstRun = true;

  function finalizeSync(): void {
    const openStatement = statement;
    statement = null;
    openStatement?.finalizeSync();
  }

  function runStatement(execute: Execute): BufferedResult {
    statement ??= connection.prepareSync(source);
    try {
      const result = execute(statement);
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0] ?? null,
      };
    } finally {
      if (isFirstRun) finalizeSync();
      isFirstRun = false;
    }
  }

  return {
    finalizeSync,
    executeSync: (parameters) => runStatement((prepared) => prepared.executeSync(parameters)),
    executeForRawResultSync: (parameters) =>
      runStatement((prepared) => prepared.executeForRawResultSync(parameters)),
  };
}

/** Returns the part of `SQLiteDatabase` that the app and Drizzle call. */
export async function openDeviceDatabase(fileName: string): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync(fileName);
  const client = {
    closeSync: () => connection.closeSync(),
    execSync: (source: string) => connection.execSync(source),
    prepareSync: (source: string) => prepareStatement(connection, source),
  };
  return client as unknown as SQLiteDatabase;
}
