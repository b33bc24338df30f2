import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

/** A day without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

export function isCalendarDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  // A day past the end of its month is invalid or rolls over, depending on the engine.
  return new Date(text).getUTCDate() === Number(text.slice(8));
}

/** Returns the day of `instant` in the local time zone. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the local time zone. */
export function toLocalDate(date: CalendarDate): Date {
  // A date and time without an offset is parsed as local time.
  return new Date(`${date}T00:00:00`);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 February. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

/** Orders dates earliest first. */
export function compareDates(first: CalendarDate, second: CalendarDate): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** `dates` must not be empty. */
export function getEarliestDate(dates: CalendarDate[]): CalendarDate {
  return dates.reduce((earliestDate, date) => (date < earliestDate ? date : earliestDate));
}

/** `dates` must not be empty. */
export function getLatestDate(dates: CalendarDate[]): CalendarDate {
  return dates.reduce((latestDate, date) => (date > latestDate ? date : latestDate));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  // A date without a time is parsed as UTC, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Counts the monthly anniversaries of `startDate` up to `endDate`, inclusive. */
export function countFullMonthsBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  const monthCount = differenceInCalendarMonths(toLocalDate(endDate), toLocalDate(startDate));
  return addCalendarMonths(startDate, monthCount) > endDate ? monthCount - 1 : monthCount;
}

/** A month as `YYYY-MM`. String order is chronological order. */
export type MonthKey = string;

export function getMonthKey(date: CalendarDate): MonthKey {
  return date.slice(0, 7);
}

/** 1 to 12. */
export function getMonthOfYear(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

/** Clamps `dayOfMonth` to the last day of a shorter month. */
export function getDateInMonth(month: MonthKey, dayOfMonth: number): CalendarDate {
  const monthStart = `${month}-01`;
  const date = `${month}-${String(dayOfMonth).padStart(2, '0')}`;
  return clampDate(date, monthStart, getMonthEnd(monthStart));
}

/** The last day of a month stands for every later `dayOfMonth`. */
export function isOnDayOfMonth(date: CalendarDate, dayOfMonth: number): boolean {
  return getDateInMonth(getMonthKey(date), dayOfMonth) === date;
}

/** Includes the months of both dates. Empty when the month of `endDate` is the earlier one. */
export function listMonthKeys(startDate: CalendarDate, endDate: CalendarDate): MonthKey[] {
  const monthCount = differenceInCalendarMonths(toLocalDate(endDate), toLocalDate(startDate)) + 1;
  return Array.from({ length: monthCount }, (_, monthOffset) =>
    getMonthKey(addCalendarMonths(startDate, monthOffset)),
  );
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${getMonthKey(date)}-01`;
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return toCalendarDate(lastDayOfMonth(toLocalDate(date)));
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function clampDate(
  date: CalendarDate,
  minDate: CalendarDate,
  maxDate: CalendarDate,
): CalendarDate {
  if (date < minDate) return minDate;
  return date > maxDate ? maxDate : date;
}
