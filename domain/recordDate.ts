import type { ParseKeys } from 'i18next';
import type { CalendarDate } from './calendarDate';
import { MIN_DATE } from './limits';

/**
 * Returns the translation key of the error in the date of an entry or reading, or null. A record
 * may keep its `storedDate`, because it can be the clock that is wrong.
 */
export function validateRecordDate(
  date: CalendarDate,
  today: CalendarDate,
  storedDate?: CalendarDate,
): ParseKeys | null {
  if (date === storedDate) return null;
  if (date < MIN_DATE) return 'validation.dateTooEarly';
  return date > today ? 'validation.futureDate' : null;
}

export function assertRecordDate(
  date: CalendarDate,
  today: CalendarDate,
  storedDate?: CalendarDate,
): void {
  if (validateRecordDate(date, today, storedDate)) {
    throw new Error(`date ${date} is outside the range ${MIN_DATE} to ${today}`);
  }
}

type OptionalDate = CalendarDate | null | undefined;

/** Throws for any of `dates` before `MIN_DATE`, unless it is among `storedDates`. */
export function assertSupportedDates(
  dates: OptionalDate[],
  storedDates: OptionalDate[] = [],
): void {
  const earlyDate = dates.find((date) => date && date < MIN_DATE && !storedDates.includes(date));
  if (earlyDate) throw new Error(`date ${earlyDate} is before ${MIN_DATE}`);
}
