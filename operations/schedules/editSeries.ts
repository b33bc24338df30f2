import { replaceFinance, requireCarProfile, updateTerm } from '@/database/cars';
import { requireSeries } from '@/database/costSeries';
import { runTransaction } from '@/database/transaction';
import type { SeriesChanges } from '@/domain/schedules/seriesForm';
import type { AppContext } from '../appContext';
import { changeSeries, restartSeries, stopSeries } from './changeSeries';

/** Applies `changes` to later occurrences, and a contract payment's amount to its contract. */
export function editSeries(context: AppContext, seriesId: string, changes: SeriesChanges): void {
  const { database } = context;
  runTransaction(database, () => {
    changeSeries(context, seriesId, (series) => ({ ...series, ...changes }));
    const { carId, isContractPayment, amountCents } = requireSeries(database, seriesId);
    if (!isContractPayment) return;
    const { finance } = requireCarProfile(database, carId);
    if (finance) replaceFinance(database, carId, { ...finance, monthlyPayment: amountCents });
    else updateTerm(database, carId, { monthlyFeeCents: amountCents });
  });
}

/** Applies `changes`, then stops a running series or restarts a stopped one. */
export function editAndToggleSeries(
  context: AppContext,
  seriesId: string,
  changes: SeriesChanges,
): void {
  runTransaction(context.database, () => {
    editSeries(context, seriesId, changes);
    if (requireSeries(context.database, seriesId).stoppedAt === null) stopSeries(context, seriesId);
    else restartSeries(context, seriesId);
  });
}
