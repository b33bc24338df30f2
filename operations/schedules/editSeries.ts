import { requireCarProfile } from '@/database/cars';
import { requireSeries } from '@/database/costSeries';
import { runTransaction } from '@/database/transaction';
import { assertSupportedDates } from '@/domain/recordDate';
import { canRestartSeries, reviseSeries, type SeriesEdit } from '@/domain/schedules/seriesEdit';
import type { SeriesPlan } from '@/domain/schedules/seriesPlan';
import type { ChangeScope } from '@/domain/schedules/seriesRevision';
import { getToday, type AppContext } from '../appContext';
import { applySeriesPlan, copyPriceToContract, planSeriesChange } from './reconcileSeries';

/** Returns what `editSeries` would write. */
export function planSeriesEdit(
  context: AppContext,
  seriesId: string,
  edit: SeriesEdit,
  scope: ChangeScope,
): SeriesPlan {
  const today = getToday(context);
  const series = requireSeries(context.database, seriesId);
  assertSupportedDates([edit.endDate], [series.endDate]);
  const profile = requireCarProfile(context.database, series.carId);
  if (edit.command === 'restart' && !canRestartSeries(series, profile, today))
    throw new Error(`Cannot restart the cost series with seriesId: ${seriesId}`);
  return planSeriesChange(context, series, reviseSeries(series, edit, { profile, scope, today }));
}

/** Applies `edit` to the series and its entries, and a contract payment's amount to its contract. */
export function editSeries(
  context: AppContext,
  seriesId: string,
  edit: SeriesEdit,
  scope: ChangeScope = 'future',
): void {
  const { database } = context;
  runTransaction(database, () => {
    const plan = planSeriesEdit(context, seriesId, edit, scope);
    copyPriceToContract(database, plan.series);
    applySeriesPlan(context, plan);
  });
}
