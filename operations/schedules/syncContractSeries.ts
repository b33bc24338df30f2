import { requireCarProfile } from '@/database/cars';
import type { Database } from '@/database/connection';
import { selectLastEntryDate, selectSeriesList, upsertSeries } from '@/database/costSeries';
import type { CalendarDate } from '@/domain/calendarDate';
import { getContractPayment } from '@/domain/contracts/contractPayment';
import { rescheduleSeries, resumeSeries, type CostSeries } from '@/domain/schedules/costSeries';
import { getToday, type AppContext } from '../appContext';
import { changeSeries } from './changeSeries';
import { createDueEntries } from './createDueEntries';

export function findContractSeries(database: Database, carId: string): CostSeries | null {
  return selectSeriesList(database, carId).find((series) => series.isContractPayment) ?? null;
}

function scheduleSeriesFrom(
  context: AppContext,
  series: CostSeries,
  firstPaymentDate: CalendarDate,
): CostSeries {
  const lastEntryDate = selectLastEntryDate(context.database, series.id);
  const rescheduledSeries = rescheduleSeries(series, firstPaymentDate, lastEntryDate);
  // Unlike a resumed contract, a new one includes the payments since `firstPaymentDate`.
  const isNewContract = rescheduledSeries.nextOccurrenceIndex === 0;
  if (isNewContract) return { ...rescheduledSeries, stoppedAt: null };
  return resumeSeries(rescheduledSeries, getToday(context));
}

/**
 * Makes the car's payment series match its stored contract, and stops it when `firstPaymentDate`
 * is null. A car keeps one such series, so that no month is created twice. Call it inside a
 * transaction.
 */
export function syncContractSeries(
  context: AppContext,
  carId: string,
  firstPaymentDate: CalendarDate | null,
): void {
  const profile = requireCarProfile(context.database, carId);
  const payment = getContractPayment(profile);
  const repeatsPayment = payment !== null && firstPaymentDate !== null && !profile.car.archived;
  const storedSeries = findContractSeries(context.database, carId);

  if (storedSeries) {
    changeSeries(context, storedSeries.id, (series) => {
      const updatedSeries = { ...series, ...payment };
      if (repeatsPayment) return scheduleSeriesFrom(context, updatedSeries, firstPaymentDate);
      return { ...updatedSeries, stoppedAt: series.stoppedAt ?? getToday(context) };
    });
  } else if (repeatsPayment) {
    upsertSeries(context.database, {
      ...payment,
      id: context.generateId(),
      carId,
      type: 'payment',
      note: null,
      frequency: 'monthly',
      startDate: firstPaymentDate,
      nextOccurrenceIndex: 0,
      isContractPayment: true,
      stoppedAt: null,
      isStoppedByPayOff: false,
    });
    createDueEntries(context);
  }
}
