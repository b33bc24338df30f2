import { requireCarProfile, updateCar } from '@/database/cars';
import type { Database } from '@/database/connection';
import { selectSeriesList, upsertSeries } from '@/database/costSeries';
import { deleteMilestonesOfKind, insertMilestones } from '@/database/milestones';
import { runTransaction } from '@/database/transaction';
import type { CalendarDate } from '@/domain/calendarDate';
import { getManualStopDate } from '@/domain/costSeries';
import { createMilestone } from '@/domain/milestone';
import { getToday, type AppContext } from '../appContext';
import { stopCarSeries } from '../series/changeSeries';
import { createDueEntries } from '../series/createDueEntries';
import { syncTermMilestones } from './termMilestones';

function backdateManualStops(database: Database, carId: string, paidOffAt: CalendarDate): void {
  for (const series of selectSeriesList(database, carId)) {
    if (series.stoppedAt === null) continue;
    upsertSeries(database, {
      ...series,
      stoppedAt: getManualStopDate(series.stoppedAt, paidOffAt),
    });
  }
}

/** Makes a financed car owned and stops its payments. Does nothing for any other car. */
export function markPaidOff(context: AppContext, carId: string): void {
  const { database } = context;
  runTransaction(database, () => {
    if (requireCarProfile(database, carId).car.ownership !== 'financed') return;
    const today = getToday(context);
    updateCar(database, carId, { ownership: 'owned', paidOffAt: today, wasFinanced: true });
    insertMilestones(database, [createMilestone(carId, 'paidOff', today)]);
    syncTermMilestones(context, carId);
    backdateManualStops(database, carId, today);
    stopCarSeries(context, carId, 'payment');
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
      const wasStoppedByPayOff = series.type === 'payment' && series.stoppedAt === paidOffAt;
      if (wasStoppedByPayOff) upsertSeries(database, { ...series, stoppedAt: null });
    }
    createDueEntries(context);
  });
}
