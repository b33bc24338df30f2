import { getYear, type CalendarDate } from '@/domain/calendarDate';
import { preventLineBreaks } from './text';

const DATE_STYLES = {
  /** 6 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 6 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Wednesday 6 January */
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan 2027 */
  shortMonthYear: { month: 'short', year: 'numeric' },
  /** January */
  month: { month: 'long' },
  /** Jan */
  shortMonth: { month: 'short' },
  /** J */
  narrowMonth: { month: 'narrow' },
  /** 09:32 */
  time: { hour: '2-digit', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const MS_PER_MINUTE = 60_000;

// Cached formatters are fixed to UTC, so they stay correct when the phone changes time zone.
const formatCache = new Map<string, Intl.DateTimeFormat>();

function formatInUtc(locale: string, style: DateStyle, instant: number): string {
  const cacheKey = `${locale}:${style}`;
  const format =
    formatCache.get(cacheKey) ??
    new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    });
  formatCache.set(cacheKey, format);
  return format.format(instant);
}

export interface DateFormatters {
  /** Without `style`, the date never wraps, and has a year only when it is not the current one. */
  formatCalendarDate: (date: CalendarDate, style?: Exclude<DateStyle, 'time'>) => string;
  /** Formats epoch milliseconds as the local hour and minute. */
  formatTime: (instant: number) => string;
}

export function createDateFormatters(locale: string, today: CalendarDate): DateFormatters {
  return {
    formatCalendarDate(date, style) {
      if (style) return formatInUtc(locale, style, Date.parse(date));
      const defaultStyle = getYear(date) === getYear(today) ? 'dayMonth' : 'dayMonthYear';
      return preventLineBreaks(formatInUtc(locale, defaultStyle, Date.parse(date)));
    },
    formatTime(instant) {
      const offsetMs = new Date(instant).getTimezoneOffset() * MS_PER_MINUTE;
      return formatInUtc(locale, 'time', instant - offsetMs);
    },
  };
}
