import { getDayOfMonth, isOnDayOfMonth, type CalendarDate } from '../calendarDate';
import { createSeries, type CostSeries } from '../schedules/costSeries';
import {
  changeRule,
  changeRuleInScope,
  getRuleChanges,
  resumeSeries,
  type ChangeScope,
} from '../schedules/seriesRevision';
import { getContractPayment, getPaymentSchedule, type ContractProfile } from './contractPayment';

/** A contract, and the date from which its payments are logged. Null logs none. */
export interface PaymentRequest {
  profile: ContractProfile;
  firstPaymentDate: CalendarDate | null;
}

/** Returns null when `request` logs no payment. */
export function createContractSeries(
  id: string,
  { profile, firstPaymentDate }: PaymentRequest,
): CostSeries | null {
  const payment = getContractPayment(profile);
  if (!payment || firstPaymentDate === null || profile.car.archived) return null;
  const { dayOfMonth, endDate } = getPaymentSchedule(profile, payment, firstPaymentDate);
  const series = createSeries(
    id,
    { ...payment, carId: profile.car.id, type: 'payment', note: null, date: firstPaymentDate },
    { frequency: 'monthly', endDate },
  );
  return { ...series, dayOfMonth, isContractPayment: true };
}

/** Makes the series follow its contract. New dates apply to every payment, whatever the `scope`. */
export function reviseContractSeries(
  storedSeries: CostSeries,
  { profile, firstPaymentDate }: PaymentRequest,
  scope: ChangeScope,
  today: CalendarDate,
): CostSeries {
  const stoppedAt = storedSeries.stoppedAt ?? today;
  const payment = getContractPayment(profile);
  if (!payment) return { ...storedSeries, stoppedAt };

  const startDate = firstPaymentDate ?? storedSeries.startDate;
  const { dayOfMonth, endDate } = getPaymentSchedule(profile, payment, startDate);
  // A day that was chosen in the series editor stays until the contract's own day changes.
  const keepsChosenDay =
    !isOnDayOfMonth(storedSeries.startDate, storedSeries.dayOfMonth) &&
    getDayOfMonth(startDate) === getDayOfMonth(storedSeries.startDate);
  const dayChanges = keepsChosenDay ? {} : getRuleChanges(storedSeries, { dayOfMonth });
  const repricedSeries = changeRuleInScope(storedSeries, payment, scope, today);
  const series = { ...changeRule(repricedSeries, dayChanges, null), startDate, endDate };

  if (firstPaymentDate === null) return { ...series, stoppedAt, isSuspended: false };
  if (profile.car.archived || series.stoppedAt === null) return series;
  return resumeSeries(series, scope, today);
}

/** Returns null when the user has turned logging off. A suspended series is still turned on. */
export function getFirstPaymentDate(series: CostSeries | null): CalendarDate | null {
  if (!series) return null;
  return series.stoppedAt === null || series.isSuspended ? series.startDate : null;
}
