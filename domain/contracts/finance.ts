import {
  addCalendarMonths,
  countFullMonthsBetween,
  getDayOfMonth,
  isOnDayOfMonth,
  type CalendarDate,
} from '../calendarDate';
import type { CarProfile, Finance } from '../cars/car';
import type { TermDates } from './termCalendar';

/** Returns null for a paid-off car, which keeps its finance record. */
export function getActiveFinance({ car, finance }: CarProfile): Finance | null {
  return car.ownership === 'financed' ? finance : null;
}

/** Counts the monthly payments after `today`, the last of which falls on `endDate`. */
export function countRemainingPayments(endDate: CalendarDate, today: CalendarDate): number {
  if (endDate <= today) return 0;
  // Payments fall on the anniversaries of `endDate`, so the months are counted backwards from it.
  return -countFullMonthsBetween(endDate, today);
}

/** Finance is paid in arrears: no payment falls on `startDate`, and the last is on `endDate`. */
export function getFirstFinancePaymentDate({ startDate, endDate }: TermDates): CalendarDate {
  if (isOnDayOfMonth(endDate, getDayOfMonth(startDate))) return addCalendarMonths(startDate, 1);
  const laterPaymentCount = countRemainingPayments(endDate, startDate) - 1;
  return addCalendarMonths(endDate, -laterPaymentCount);
}
