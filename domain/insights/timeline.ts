import {
  addCalendarDays,
  clampDate,
  countDaysBetween,
  getMonthEnd,
  type CalendarDate,
} from '../calendarDate';
import type { DateRange } from './dateWindow';

/** A date range divided into calendar months. The first and the last can be partial. */
export interface Timeline extends DateRange {
  periods: DateRange[];
}

export function createTimeline(range: DateRange): Timeline {
  const periods: DateRange[] = [];
  let { startDate } = range;
  while (startDate <= range.endDate) {
    const endDate = clampDate(getMonthEnd(startDate), startDate, range.endDate);
    periods.push({ startDate, endDate });
    startDate = addCalendarDays(endDate, 1);
  }
  return { ...range, periods };
}

export function isDateInRange(date: CalendarDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

/** Returns the position of noon on `date`, on an axis where period `n` spans `n` to `n + 1`. */
export function getTimelinePosition(timeline: Timeline, date: CalendarDate): number {
  const periodIndex = timeline.periods.findIndex((period) => isDateInRange(date, period));
  const period = timeline.periods[periodIndex];
  if (!period) {
    throw new RangeError(`date ${date} is outside ${timeline.startDate} to ${timeline.endDate}`);
  }
  const dayCount = countDaysBetween(period.startDate, period.endDate) + 1;
  return periodIndex + (countDaysBetween(period.startDate, date) + 0.5) / dayCount;
}
