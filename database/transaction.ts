import type { Database } from './connection';

export type Synchronous<Result> = Result extends PromiseLike<unknown> ? never : Result;

/**
 * Runs `callback` atomically; inside another transaction it uses a savepoint. An async callback
 * is a type error, because Drizzle would commit at its first `await`.
 */
export function runTransaction<Result>(
  database: Database,
  callback: (transaction: Database) => Synchronous<Result>,
): Result {
  return database.transaction(callback);
}
