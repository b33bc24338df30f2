import {
  addCalendarDays,
  clampDate,
  countDaysBetween,
  countFullMonthsBetween,
  getMonthEnd,
  type CalendarDate,
} from '../calendarDate';
import type { DateRange } from './dateWindow';

/** Up to this length, monthly periods would give only one or two bars. */
const MAX_WEEKLY_DAY_COUNT = 31;
/** More monthly bars than this are too thin to read or touch on a phone. */
const MAX_MONTHLY_PERIOD_COUNT = 48;

export type PeriodUnit = 'week' | 'month' | 'year';

/** A date range divided into consecutive periods. The first and the last can be partial. */
export interface Timeline extends DateRange {
  periodUnit: PeriodUnit;
  periods: DateRange[];
}

function choosePeriodUnit({ startDate, endDate }: DateRange): PeriodUnit {
  if (countDaysBetween(startDate, endDate) < MAX_WEEKLY_DAY_COUNT) return 'week';
  return countFullMonthsBetween(startDate, endDate) < MAX_MONTHLY_PERIOD_COUNT ? 'month' : 'year';
}

function getPeriodEnd(startDate: CalendarDate, periodUnit: PeriodUnit): CalendarDate {
  switch (periodUnit) {
    case 'week':
      return addCalendarDays(startDate, 6);
    case 'month':
      return getMonthEnd(startDate);
    case 'year':
      return `${startDate.slice(0, 4)}-12-31`;
  }
}

export function createTimeline(range: DateRange): Timeline {
  const periodUnit = choosePeriodUnit(range);
  const periods: DateRange[] = [];
  let { startDate } = range;
  while (startDate <= range.endDate) {
    const endDate = clampDate(getPeriodEnd(startDate, periodUnit), startDate, range.endDate);
    periods.push({ startDate, endDate });
    startDate = addCalendarDays(endDate, 1);
  }
  return { ...range, periodUnit, periods };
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
