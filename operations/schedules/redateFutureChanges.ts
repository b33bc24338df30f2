import { selectCars } from '@/database/cars';
import { selectSeriesList } from '@/database/costSeries';
import { runTransaction } from '@/database/transaction';
import type { Car } from '@/domain/cars/car';
import {
  hasFutureChange,
  isAheadOfClock,
  moveChangesToToday,
} from '@/domain/schedules/futureChanges';
import type { SeriesPlan } from '@/domain/schedules/seriesPlan';
import { getToday, type AppContext } from '../appContext';
import { changeOwnership, PAY_OFF } from '../cars/changeOwnership';
import { hasFutureOutcome, redateOutcomes } from '../outcomes/redateOutcomes';
import { applySeriesPlan, planSeriesChange } from './reconcileSeries';

interface RedatingPlan {
  /** The cars with a pay-off, an outcome or a change to a series that is dated in the future. */
  cars: Car[];
  seriesPlans: SeriesPlan[];
}

/** Returns what `redateFutureChanges` would write. */
export function planRedating(context: AppContext): RedatingPlan {
  const today = getToday(context);
  const seriesPlans = selectSeriesList(context.database)
    .filter((series) => hasFutureChange(series, today))
    .map((series) => planSeriesChange(context, series, moveChangesToToday(series, today)));
  const cars = selectCars(context.database).filter(
    ({ id, paidOffAt }) =>
      isAheadOfClock(paidOffAt, today) ||
      hasFutureOutcome(context, id) ||
      seriesPlans.some(({ series }) => series.carId === id),
  );
  return { cars, seriesPlans };
}

/**
 * Makes each stop, restart, new price, pay-off and outcome dated in the future take effect today.
 * The user must confirm today's date first, because a clock that is behind gives the same state.
 */
export function redateFutureChanges(context: AppContext): void {
  const today = getToday(context);
  runTransaction(context.database, () => {
    for (const { id } of selectCars(context.database)) redateOutcomes(context, id, today);
    const { cars, seriesPlans } = planRedating(context);
    for (const plan of seriesPlans) applySeriesPlan(context, plan);
    for (const { id, paidOffAt } of cars) {
      if (isAheadOfClock(paidOffAt, today)) changeOwnership(context, id, PAY_OFF);
    }
  });
}
