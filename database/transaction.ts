import { sql } from 'drizzle-orm';
import { getRootErrorMessage } from '@/utils/errors';
import type { Database } from './connection';

type Synchronous<Result> = Result extends PromiseLike<unknown> ? never : Result;

function rollBackSavepoint(database: Database): void {
  try {
    database.run(sql`rollback to atomic_write`);
    database.run(sql`release atomic_write`);
  } catch (error) {
    // On a full disk or an I/O error, SQLite rolls back the whole transaction itself.
    const isAlreadyRolledBack = getRootErrorMessage(error).includes('no such savepoint');
    if (!isAlreadyRolledBack) throw error;
  }
}

/**
 * Runs `callback` atomically. Calls may be nested, and the outermost one commits. An async
 * callback is a type error, because the commit would happen at its first `await`.
 *
 * Drizzle's `transaction` is not used, because it replaces SQLITE_FULL with a rollback error.
 */
export function runTransaction<Result>(
  database: Database,
  callback: () => Synchronous<Result>,
): Result {
  database.run(sql`savepoint atomic_write`);
  try {
    const result = callback();
    database.run(sql`release atomic_write`);
    return result;
  } catch (error) {
    rollBackSavepoint(database);
    throw error;
  }
}

/** Returns the result of `callback` and discards its writes. */
export function runAndRollBack<Result>(
  database: Database,
  callback: () => Synchronous<Result>,
): Result {
  database.run(sql`savepoint atomic_write`);
  try {
    return callback();
  } finally {
    rollBackSavepoint(database);
  }
}
