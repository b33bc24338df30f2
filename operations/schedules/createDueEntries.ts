import { selectSeriesList } from '@/database/costSeries';
import { runTransaction } from '@/database/transaction';
import { mergeEntryChanges } from '@/domain/schedules/seriesPlan';
import type { AppContext } from '../appContext';
import { applySeriesPlan, planSeriesChange } from './reconcileSeries';

/** Creates every due entry exactly once, in one transaction. Returns their count. */
export function createDueEntries(context: AppContext): number {
  return runTransaction(context.database, () => {
    const plans = selectSeriesList(context.database)
      .map((series) => planSeriesChange(context, series, series))
      .filter(({ additions }) => additions.length > 0);
    for (const plan of plans) applySeriesPlan(context, plan);
    return mergeEntryChanges(plans).additions.length;
  });
}
