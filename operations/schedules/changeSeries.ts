import { requireSeries, selectSeriesList, upsertSeries } from '@/database/costSeries';
import { runTransaction } from '@/database/transaction';
import { resumeSeries, type CostSeries } from '@/domain/schedules/costSeries';
import type { EntryType } from '@/domain/entries/entry';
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
  changeSeries(context, seriesId, (series) => ({
    ...series,
    stoppedAt: getToday(context),
    isStoppedByPayOff: false,
  }));
}

export function restartSeries(context: AppContext, seriesId: string): void {
  changeSeries(context, seriesId, (series) => resumeSeries(series, getToday(context)));
}

/** Stops and returns the car's running series: those of `type`, or all. Call it in a transaction. */
export function stopCarSeries(context: AppContext, carId: string, type?: EntryType): CostSeries[] {
  const { database } = context;
  createDueEntries(context);
  const stoppedSeriesList = selectSeriesList(database, carId)
    .filter((series) => series.stoppedAt === null && (type === undefined || series.type === type))
    .map((series) => ({ ...series, stoppedAt: getToday(context), isStoppedByPayOff: false }));
  for (const series of stoppedSeriesList) upsertSeries(database, series);
  return stoppedSeriesList;
}
