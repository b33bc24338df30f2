import { selectInsights, type Insights } from '@/database/views/insights';
import type { DateRange, DateWindow } from '@/domain/insights/dateWindow';
import { getToday, type AppContext } from '@/operations/appContext';

/** Defaults to every car and all time. */
export function loadInsights(
  context: AppContext,
  { carId, range }: { carId?: string; range?: DateRange } = {},
): Insights {
  const dateWindow: DateWindow = range ? { kind: 'custom', range } : { kind: 'allTime' };
  return selectInsights(context.database, { carId: carId ?? null, dateWindow }, getToday(context));
}
