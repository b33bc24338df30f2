import { requireCarProfile } from '@/database/cars';
import type { Database } from '@/database/connection';
import { selectSeriesList, upsertSeries } from '@/database/costSeries';
import type { CalendarDate } from '@/domain/calendarDate';
import { getContractPayment } from '@/domain/contractPayment';
import { rescheduleSeries, resumeSeries, type CostSeries } from '@/domain/costSeries';
import { getToday, type AppContext } from '../appContext';
import { changeSeries, stopSeries } from './changeSeries';
import { createDueEntries } from './createDueEntries';

export function findContractSeries(database: Database, carId: string): CostSeries | null {
  return selectSeriesList(database, carId).find((series) => series.isContractPayment) ?? null;
}

/**
 * Makes the car's payment series match its stored contract, or stops it when `firstPaymentDate`
 * is null. A car keeps one such series, so that no month is created twice. Call it inside a transaction.
 */
export function syncContractSeries(
  context: AppContext,
  carId: string,
  firstPaymentDate: CalendarDate | null,
): void {
  const profile = requireCarProfile(context.database, carId);
  const payment = getContractPayment(profile);
  const storedSeries = findContractSeries(context.database, carId);

  if (!payment || firstPaymentDate === null || profile.car.archived) {
    if (storedSeries?.stoppedAt === null) stopSeries(context, storedSeries.id);
    return;
  }
  if (storedSeries) {
    changeSeries(context, storedSeries.id, (series) =>
      resumeSeries(
        rescheduleSeries({ ...series, ...payment }, firstPaymentDate),
        getToday(context),
      ),
    );
    return;
  }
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
  });
  createDueEntries(context);
}
