import { getMonthEnd, getMonthStart, getYear, type CalendarDate } from '@/domain/calendarDate';
import type { DateRange } from '@/domain/insights/dateWindow';
import type { Timeline } from '@/domain/insights/timeline';
import type { DateFormatters } from '../dateFormat';

type FormatDate = DateFormatters['formatCalendarDate'];

const MAX_SHORT_MONTH_COUNT = 6;
const MAX_NARROW_MONTH_COUNT = 13;
const MAX_MONTH_YEAR_COUNT = 48;

interface PeriodLabelStyle {
  /** The space that one label needs at the default text size, in points. */
  minWidth: number;
  /** Labels are a multiple of this many months apart. Defaults to 1. */
  strideStep?: number;
  formatPeriod: (period: DateRange) => string;
}

function formatYear({ startDate }: DateRange): string {
  return String(getYear(startDate));
}

function joinLabels(startLabel: string, endLabel: string): string {
  return startLabel === endLabel ? startLabel : `${startLabel} – ${endLabel}`;
}

/** Names months when the range consists of whole months up to `today`, and days otherwise. */
export function formatDateRange(
  { startDate, endDate }: DateRange,
  today: CalendarDate,
  formatDate: FormatDate,
): string {
  const isWholeMonths =
    startDate === getMonthStart(startDate) &&
    (endDate === getMonthEnd(endDate) || endDate === today);
  if (startDate === endDate) return formatDate(startDate, 'dayMonthYear');
  if (isWholeMonths) {
    return joinLabels(
      formatDate(startDate, 'shortMonthYear'),
      formatDate(endDate, 'shortMonthYear'),
    );
  }
  const startStyle = getYear(startDate) === getYear(endDate) ? 'dayMonth' : 'dayMonthYear';
  return joinLabels(formatDate(startDate, startStyle), formatDate(endDate, 'dayMonthYear'));
}

export function getPeriodLabelStyle(
  { periods }: Timeline,
  formatDate: FormatDate,
): PeriodLabelStyle {
  const hasYearPeriods = periods.some(
    ({ startDate, endDate }) => getMonthStart(endDate) > startDate,
  );
  if (hasYearPeriods) return { minWidth: 44, formatPeriod: formatYear };
  if (periods.length <= MAX_SHORT_MONTH_COUNT) {
    return { minWidth: 30, formatPeriod: ({ startDate }) => formatDate(startDate, 'shortMonth') };
  }
  if (periods.length <= MAX_NARROW_MONTH_COUNT) {
    return { minWidth: 12, formatPeriod: ({ startDate }) => formatDate(startDate, 'narrowMonth') };
  }
  if (periods.length > MAX_MONTH_YEAR_COUNT) {
    return { minWidth: 44, formatPeriod: formatYear, strideStep: 12 };
  }
  return { minWidth: 70, formatPeriod: ({ startDate }) => formatDate(startDate, 'shortMonthYear') };
}
