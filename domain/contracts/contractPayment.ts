import {
  addCalendarDays,
  getDateInMonth,
  getDayOfMonth,
  getMonthEnd,
  getMonthKey,
  getMonthStart,
  isOnDayOfMonth,
  type CalendarDate,
} from '../calendarDate';
import { isRented, type Car, type FinanceDraft, type TermDraft } from '../cars/car';
import type { Entry } from '../entries/entry';
import type { CostSeries } from '../schedules/costSeries';

/** The part of a stored or drafted car that determines its payments. */
export interface ContractProfile {
  car: Pick<Car, 'id' | 'ownership' | 'archived'>;
  term: TermDraft | null;
  finance: FinanceDraft | null;
}

type ContractPayment = Pick<CostSeries, 'amountCents' | 'currency' | 'endDate'>;

/**
 * Returns the car's monthly payment, if it has one. A lease or subscription is paid in advance,
 * so no fee falls on its end date; the last finance payment does.
 */
export function getContractPayment({
  car,
  term,
  finance,
}: ContractProfile): ContractPayment | null {
  if (car.ownership === 'financed') {
    if (!finance?.monthlyPayment) return null;
    return {
      amountCents: finance.monthlyPayment,
      currency: finance.currency,
      endDate: finance.endDate,
    };
  }
  if (!isRented(car.ownership) || !term?.monthlyFeeCents) return null;
  return {
    amountCents: term.monthlyFeeCents,
    currency: term.currency,
    endDate: term.endDate && addCalendarDays(term.endDate, -1),
  };
}

/** A first payment on 28 February may stand for a later day, which the finance dates then show. */
function getPaymentDay({ term, finance }: ContractProfile, firstPaymentDate: CalendarDate): number {
  const endDate = finance?.endDate;
  if (!endDate) return getDayOfMonth(firstPaymentDate);
  const sharedDay = [term?.startDate ?? endDate, endDate]
    .map(getDayOfMonth)
    .find((day) => isOnDayOfMonth(firstPaymentDate, day) && isOnDayOfMonth(endDate, day));
  return sharedDay ?? getDayOfMonth(firstPaymentDate);
}

/**
 * Returns the day and the end of the payments from `firstPaymentDate`. The end is that of the last
 * payment's month, so that paying on another day never changes the number of payments.
 */
export function getPaymentSchedule(
  profile: ContractProfile,
  { endDate }: ContractPayment,
  firstPaymentDate: CalendarDate,
): Pick<CostSeries, 'dayOfMonth' | 'endDate'> {
  const dayOfMonth = getPaymentDay(profile, firstPaymentDate);
  if (endDate === null) return { dayOfMonth, endDate };
  const paysInEndMonth = getDateInMonth(getMonthKey(endDate), dayOfMonth) <= endDate;
  return {
    dayOfMonth,
    endDate: paysInEndMonth ? getMonthEnd(endDate) : addCalendarDays(getMonthStart(endDate), -1),
  };
}

/** An archived car repeats nothing, and a contract payment needs its contract. */
export function canSeriesRun(series: CostSeries, profile: ContractProfile): boolean {
  if (profile.car.archived) return false;
  return !series.isContractPayment || getContractPayment(profile) !== null;
}

type Payment = Pick<Entry, 'date' | 'type' | 'amountCents'>;

/** True for payments of one month within a factor of two, which excludes a deposit or a small fee. */
export function isSamePayment(first: Payment, second: Payment): boolean {
  if (first.type !== 'payment' || second.type !== 'payment') return false;
  if (getMonthKey(first.date) !== getMonthKey(second.date)) return false;
  const amounts = [first.amountCents ?? 0, second.amountCents ?? 0];
  return Math.max(...amounts) < 2 * Math.min(...amounts);
}
