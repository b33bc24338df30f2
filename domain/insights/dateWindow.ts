import {
  addCalendarDays,
  addCalendarMonths,
  getEarliestDate,
  getLatestDate,
  getMonthStart,
  type CalendarDate,
} from '../calendarDate';

export const WINDOW_KINDS = [
  'oneMonth',
  'threeMonths',
  'twelveMonths',
  'allTime',
  'custom',
] as const;
export type WindowKind = (typeof WINDOW_KINDS)[number];

/** Both dates are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export type DateWindow =
  { kind: Exclude<WindowKind, 'custom'> } | { kind: 'custom'; range: DateRange };

/** `monthCount` includes the current month. */
export function getRecentMonthsRange(today: CalendarDate, monthCount: number): DateRange {
  return { startDate: addCalendarMonths(getMonthStart(today), 1 - monthCount), endDate: today };
}

/** All time starts in the month of the earliest of `recordDates`, and 12 months no earlier. */
export function getWindowRange(
  dateWindow: DateWindow,
  today: CalendarDate,
  recordDates: CalendarDate[],
): DateRange {
  const firstDate = getEarliestDate([today, ...recordDates]);
  const allTimeRange = { startDate: getMonthStart(firstDate), endDate: today };
  switch (dateWindow.kind) {
    case 'oneMonth':
      // A calendar month would be almost empty in its first days.
      return { startDate: addCalendarDays(addCalendarMonths(today, -1), 1), endDate: today };
    case 'threeMonths':
      return getRecentMonthsRange(today, 3);
    case 'twelveMonths': {
      const range = getRecentMonthsRange(today, 12);
      const isHistoryShorter = recordDates.length > 0 && firstDate > range.startDate;
      return isHistoryShorter ? allTimeRange : range;
    }
    case 'allTime':
      return allTimeRange;
    case 'custom':
      return dateWindow.range;
  }
}

/** Moves the end date too when it would precede `startDate`. */
export function setRangeStart({ endDate }: DateRange, startDate: CalendarDate): DateRange {
  return { startDate, endDate: getLatestDate([startDate, endDate]) };
}

/** Moves the start date too when it would follow `endDate`. */
export function setRangeEnd({ startDate }: DateRange, endDate: CalendarDate): DateRange {
  return { startDate: getEarliestDate([startDate, endDate]), endDate };
}
