import { requireCarProfile } from '@/database/cars';
import { requireSeries, selectSeriesList, upsertSeries } from '@/database/costSeries';
import { runTransaction } from '@/database/transaction';
import { getManualStopDate, resumeSeries, type CostSeries } from '@/domain/costSeries';
import type { EntryType } from '@/domain/entry';
import { getToday, type AppContext } from '../appContext';
import { createDueEntries } from './createDueEntries';

/** Creates the due entries first, so that `applyChange` affects only later ones. */
export function changeSeries(
  context: AppContext,
  seriesId: string,
  applyChange: (series: CostSeries) => CostSeries,
): void {
  runTransaction(context.database, () => {
    createDueEntries(context);
    upsertSeries(context.database, applyChange(requireSeries(context.database, seriesId)));
    createDueEntries(context);
  });
}

export function stopSeries(context: AppContext, seriesId: string): void {
  changeSeries(context, seriesId, (series) => {
    const { paidOffAt } = requireCarProfile(context.database, series.carId).car;
    return { ...series, stoppedAt: getManualStopDate(getToday(context), paidOffAt) };
  });
}

export function restartSeries(context: AppContext, seriesId: string): void {
  changeSeries(context, seriesId, (series) => resumeSeries(series, getToday(context)));
}

/** Stops the car's series: those of `type`, or all. Call it inside a transaction. */
export function stopCarSeries(context: AppContext, carId: string, type?: EntryType): void {
  const { database } = context;
  const stoppedAt = getToday(context);
  createDueEntries(context);
  for (const series of selectSeriesList(database, carId)) {
    const matchesType = type === undefined || series.type === type;
    if (matchesType && series.stoppedAt === null) upsertSeries(database, { ...series, stoppedAt });
  }
}
