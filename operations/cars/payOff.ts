import { requireCarProfile, updateCar } from '@/database/cars';
import { selectSeriesList, upsertSeries } from '@/database/costSeries';
import { deleteMilestonesOfKind, insertMilestones } from '@/database/milestones';
import { runTransaction } from '@/database/transaction';
import { createMilestone } from '@/domain/story/milestone';
import { getToday, type AppContext } from '../appContext';
import { stopCarSeries } from '../schedules/changeSeries';
import { createDueEntries } from '../schedules/createDueEntries';
import { syncTermMilestones } from './termMilestones';

/** Makes a financed car owned and stops its payments. Does nothing for any other car. */
export function markPaidOff(context: AppContext, carId: string): void {
  const { database } = context;
  runTransaction(database, () => {
    if (requireCarProfile(database, carId).car.ownership !== 'financed') return;
    const today = getToday(context);
    updateCar(database, carId, { ownership: 'owned', paidOffAt: today, wasFinanced: true });
    insertMilestones(database, [createMilestone(carId, 'paidOff', today)]);
    syncTermMilestones(context, carId);
    for (const series of stopCarSeries(context, carId, 'payment')) {
      upsertSeries(database, { ...series, isStoppedByPayOff: true });
    }
  });
}

/** Reverses `markPaidOff`, and creates the payments that have fallen due since. */
export function undoPaidOff(context: AppContext, carId: string): void {
  const { database } = context;
  runTransaction(database, () => {
    const { paidOffAt, archived } = requireCarProfile(database, carId).car;
    if (paidOffAt === null) return;
    updateCar(database, carId, { ownership: 'financed', paidOffAt: null });
    deleteMilestonesOfKind(database, carId, 'paidOff');
    syncTermMilestones(context, carId);
    if (archived) return;
    for (const series of selectSeriesList(database, carId)) {
      if (series.isStoppedByPayOff && series.stoppedAt === paidOffAt) {
        upsertSeries(database, { ...series, stoppedAt: null, isStoppedByPayOff: false });
      }
    }
    createDueEntries(context);
  });
}
