import { addCalendarDays, countFullMonthsBetween, type CalendarDate } from './calendarDate';

/** Counts the monthly payments after `today`, the last of which falls on `endDate`. */
export function countRemainingPayments(endDate: CalendarDate, today: CalendarDate): number {
  if (endDate <= today) return 0;
  return countFullMonthsBetween(addCalendarDays(today, 1), endDate) + 1;
}
