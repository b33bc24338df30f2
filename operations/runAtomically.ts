import { runTransaction, type Synchronous } from '@/database/transaction';
import type { AppContext } from './appContext';

/** Runs several operations as one transaction, by passing them a context that holds it. */
export function runAtomically<Result>(
  context: AppContext,
  callback: (transactionContext: AppContext) => Synchronous<Result>,
): Result {
  return runTransaction<Result>(context.database, (database) => callback({ ...context, database }));
}
