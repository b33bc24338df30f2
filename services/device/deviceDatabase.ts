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

/**
 * Returns the part of `SQLiteDatabase` that the app and Drizzle call, with each statement
 * finalized after it runs. Neither Drizzle nor the garbage collector finalizes a statement, so on
 * a plain connection each query would keep its native memory until the app exits.
 */
export async function openDeviceDatabase(fileName: string): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync(fileName);

  function runStatement(
    source: string,
    executeStatement: (statement: SQLiteStatement) => SQLiteExecuteSyncResult<unknown>,
  ): BufferedResult {
    const statement = connection.prepareSync(source);
    try {
      const result = executeStatement(statement);
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0] ?? null,
      };
    } finally {
      statement.finalizeSync();
    }
  }

  const client = {
    closeSync: () => connection.closeSync(),
    execSync: (source: string) => connection.execSync(source),
    prepareSync: (source: string) => ({
      executeSync: (parameters: SQLiteBindParams) =>
        runStatement(source, (statement) => statement.executeSync(parameters)),
      executeForRawResultSync: (parameters: SQLiteBindParams) =>
        runStatement(source, (statement) => statement.executeForRawResultSync(parameters)),
    }),
  };
  return client as unknown as SQLiteDatabase;
}
