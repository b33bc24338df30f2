import {
  addCalendarDays,
  addCalendarMonths,
  getEarliestDate,
  getMonthKey,
  type CalendarDate,
} from '../calendarDate';
import { getRuleInMonth, type CostSeries } from './costSeries';
import { MAX_DATE } from '../limits';
import { changeRule, endPausesBy, getFirstOpenMonth } from './seriesRevision';

/** Allows one day, by which a change of time zone can set the date back. */
export function isAheadOfClock(date: CalendarDate | null, today: CalendarDate): boolean {
  return date !== null && date > addCalendarDays(today, 1);
}

/** True when the series was stopped, restarted or changed while the clock showed a later date. */
export function hasFutureChange(series: CostSeries, today: CalendarDate): boolean {
  // A change from now on takes effect in the following month at the latest.
  const lastEffectiveMonth = getMonthKey(addCalendarMonths(addCalendarDays(today, 1), 1));
  return (
    isAheadOfClock(series.stoppedAt, today) ||
    series.pauses.some(({ beforeDate }) => isAheadOfClock(beforeDate, today)) ||
    series.earlierRules.some(({ beforeMonth }) => beforeMonth > lastEffectiveMonth)
  );
}

/** Returns the series as it would be had every change dated after `today` been made on `today`. */
export function moveChangesToToday(series: CostSeries, today: CalendarDate): CostSeries {
  const latestRule = getRuleInMonth(series, getMonthKey(MAX_DATE));
  const stoppedAt = series.stoppedAt && getEarliestDate([series.stoppedAt, today]);
  const redatedSeries = { ...endPausesBy(series, today), stoppedAt };
  return changeRule(redatedSeries, latestRule, getFirstOpenMonth(redatedSeries, today));
}
