import { requireCarProfile, updateCar } from '@/database/cars';
import { selectSeriesList } from '@/database/costSeries';
import { deleteMilestonesOfKind, insertMilestones } from '@/database/milestones';
import { runTransaction } from '@/database/transaction';
import { getActiveTerm } from '@/domain/allowance/allowanceStatus';
import { addCalendarDays, type CalendarDate } from '@/domain/calendarDate';
import type { Car, CarProfile, Ownership } from '@/domain/cars/car';
import { canSeriesRun } from '@/domain/contracts/contractPayment';
import type { CostSeries } from '@/domain/schedules/costSeries';
import type { SeriesPlan } from '@/domain/schedules/seriesPlan';
import { resumeSeries, stopAfter } from '@/domain/schedules/seriesRevision';
import { createMilestone } from '@/domain/story/milestone';
import { getToday, type AppContext } from '../appContext';
import { deleteContradictedOutcomes } from '../outcomes/deleteContradictedOutcomes';
import { applySeriesPlan, planSeriesChange } from '../schedules/reconcileSeries';
import { syncTermMilestones } from './termMilestones';

/** Whether suspended series log what they missed, continue from today, or stay stopped. */
export type Resumption = 'backfill' | 'future' | 'none';

/** An absent `ownership` or `archived` keeps the stored value. */
export interface OwnershipChange {
  ownership?: Ownership;
  archived?: boolean;
  /** Records `date` as the pay-off. Any other change of `ownership` deletes the pay-off. */
  isPayOff?: boolean;
  /** The last day on which a series that the change stops is still due. Defaults to today. */
  date?: CalendarDate;
  /** True when the term ends on `date`, so that a fee paid in advance is not due on that day. */
  endsTerm?: boolean;
  /** Defaults to `backfill`, which undoes the change that suspended them. */
  resumption?: Resumption;
}

export const PAY_OFF: OwnershipChange = { ownership: 'owned', isPayOff: true };

type OwnershipState = Pick<Car, 'ownership' | 'archived' | 'paidOffAt' | 'wasFinanced'>;

function getOwnershipState(car: Car, change: OwnershipChange, today: CalendarDate): OwnershipState {
  const { ownership = car.ownership, archived = car.archived, date = today } = change;
  const keptPayOffDate = ownership === car.ownership ? car.paidOffAt : null;
  const paidOffAt = change.isPayOff ? date : keptPayOffDate;
  const wasFinanced = ownership === 'financed' || paidOffAt !== null;
  return { ownership, archived, paidOffAt, wasFinanced };
}

/** Paying off or buying a car also ends the payment series that the user made. */
function isSeriesAllowed(series: CostSeries, profile: CarProfile): boolean {
  const isContractSettled =
    profile.car.paidOffAt !== null || (profile.term !== null && getActiveTerm(profile) === null);
  return canSeriesRun(series, profile) && !(series.type === 'payment' && isContractSettled);
}

/** Returns what `changeOwnership` would do to each series that it stops or resumes. */
export function planOwnershipChange(
  context: AppContext,
  carId: string,
  change: OwnershipChange,
): SeriesPlan[] {
  const today = getToday(context);
  const { date = today, resumption = 'backfill' } = change;
  const storedProfile = requireCarProfile(context.database, carId);
  const car = { ...storedProfile.car, ...getOwnershipState(storedProfile.car, change, today) };

  function reviseSeries(series: CostSeries): CostSeries | null {
    if (!isSeriesAllowed(series, { ...storedProfile, car })) {
      const isStopped = series.stoppedAt !== null && series.stoppedAt <= today;
      if (isStopped && !series.isSuspended) return null;
      const isAdvanceFee = series.isContractPayment && storedProfile.finance === null;
      const lastDate = change.endsTerm && isAdvanceFee ? addCalendarDays(date, -1) : date;
      return { ...stopAfter(series, lastDate), isSuspended: true };
    }
    if (!series.isSuspended) return null;
    if (resumption === 'none') return { ...series, isSuspended: false };
    return resumeSeries(series, resumption, today);
  }

  return selectSeriesList(context.database, carId).flatMap((storedSeries) => {
    const series = reviseSeries(storedSeries);
    return series ? planSeriesChange(context, storedSeries, series) : [];
  });
}

/**
 * The only write of a stored car's ownership, pay-off and archived state. Its milestones and
 * repeating costs follow, and the opposite change restores them.
 */
export function changeOwnership(context: AppContext, carId: string, change: OwnershipChange): void {
  const { database } = context;
  const today = getToday(context);
  runTransaction(database, () => {
    const { car } = requireCarProfile(database, carId);
    const state = getOwnershipState(car, change, today);
    for (const plan of planOwnershipChange(context, carId, change)) applySeriesPlan(context, plan);
    updateCar(database, carId, state);
    if (state.paidOffAt !== car.paidOffAt) {
      deleteMilestonesOfKind(database, carId, 'paidOff');
      if (state.paidOffAt)
        insertMilestones(database, [createMilestone(carId, 'paidOff', state.paidOffAt)]);
    }
    syncTermMilestones(database, carId, change.date ?? today);
    deleteContradictedOutcomes(database, carId);
  });
}
