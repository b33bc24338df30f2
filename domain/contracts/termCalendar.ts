import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  countFullMonthsBetween,
  getYear,
  isCalendarDate,
  type CalendarDate,
} from '../calendarDate';

export interface TermDates {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Full months between anniversaries of `startDate`, plus the elapsed share of the current one. */
export function countElapsedMonths(startDate: CalendarDate, date: CalendarDate): number {
  const fullMonthCount = countFullMonthsBetween(startDate, date);
  const monthStart = addCalendarMonths(startDate, fullMonthCount);
  const monthEnd = addCalendarMonths(startDate, fullMonthCount + 1);
  return (
    fullMonthCount + countDaysBetween(monthStart, date) / countDaysBetween(monthStart, monthEnd)
  );
}

/** A term that ends the day before a monthly anniversary counts to that anniversary. */
export function getEffectiveEndDate({ startDate, endDate }: TermDates): CalendarDate {
  const nextDay = addCalendarDays(endDate, 1);
  const lastAnniversary = addCalendarMonths(startDate, countFullMonthsBetween(startDate, nextDay));
  return lastAnniversary === nextDay ? nextDay : endDate;
}

/** Fractional when the term does not end on an anniversary. */
export function countTermMonths(term: TermDates): number {
  return countElapsedMonths(term.startDate, getEffectiveEndDate(term));
}

/** The NL/365 day count, which omits 29 February so that every year has the same weight. */
export function countNoLeapDays(startDate: CalendarDate, endDate: CalendarDate): number {
  let leapDayCount = 0;
  for (let year = getYear(startDate); year <= getYear(endDate); year += 1) {
    const leapDay = `${year}-02-29`;
    if (leapDay > startDate && leapDay <= endDate && isCalendarDate(leapDay)) leapDayCount += 1;
  }
  return countDaysBetween(startDate, endDate) - leapDayCount;
}

export function getTermHalfwayDate(term: TermDates): CalendarDate {
  const halfMonthCount = countTermMonths(term) / 2;
  if (Number.isInteger(halfMonthCount)) return addCalendarMonths(term.startDate, halfMonthCount);
  const totalDays = countDaysBetween(term.startDate, getEffectiveEndDate(term));
  return addCalendarDays(term.startDate, Math.floor(totalDays / 2));
}
