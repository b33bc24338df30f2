import {
  addCalendarDays,
  addCalendarMonths,
  countFullMonthsBetween,
  getMonthEnd,
  type CalendarDate,
} from '../calendarDate';
import type { EntryType } from '../entries/entry';

export const SERIES_FREQUENCIES = ['monthly', 'yearly'] as const;
type SeriesFrequency = (typeof SERIES_FREQUENCIES)[number];

/** A repeating cost. Occurrence 0 falls on `startDate`. */
export interface CostSeries {
  id: string;
  carId: string;
  type: EntryType;
  amountCents: number;
  currency: string;
  note: string | null;
  frequency: SeriesFrequency;
  startDate: CalendarDate;
  /** The last date, inclusive, on which an occurrence may fall. */
  endDate: CalendarDate | null;
  /** Earlier occurrences are never created again, even when their entries are deleted. */
  nextOccurrenceIndex: number;
  /** True for the lease, subscription or finance payment that the Car Editor manages. */
  isContractPayment: boolean;
  stoppedAt: CalendarDate | null;
  /** True when undoing the pay-off of the day `stoppedAt` resumes the series. */
  isStoppedByPayOff: boolean;
}

const MONTHS_PER_OCCURRENCE: Record<SeriesFrequency, number> = { monthly: 1, yearly: 12 };

export type Repetition = Pick<CostSeries, 'frequency' | 'endDate'>;

type SeriesSchedule = Pick<CostSeries, 'frequency' | 'startDate'>;

/** Counts from `startDate`, so that a series on the 31st returns to it after a shorter month. */
export function getOccurrenceDate(
  { frequency, startDate }: SeriesSchedule,
  occurrenceIndex: number,
): CalendarDate {
  return addCalendarMonths(startDate, occurrenceIndex * MONTHS_PER_OCCURRENCE[frequency]);
}

/** Counts the occurrences on or before `date`. The result is also the index of the next one. */
function countOccurrencesThrough(
  { frequency, startDate }: SeriesSchedule,
  date: CalendarDate,
): number {
  if (date < startDate) return 0;
  return Math.floor(countFullMonthsBetween(startDate, date) / MONTHS_PER_OCCURRENCE[frequency]) + 1;
}

/** Returns null when the series is stopped or has passed its end date. */
export function getNextOccurrenceDate(series: CostSeries): CalendarDate | null {
  const date = getOccurrenceDate(series, series.nextOccurrenceIndex);
  const hasEnded = series.endDate !== null && date > series.endDate;
  return series.stoppedAt !== null || hasEnded ? null : date;
}

/** Lists the dates, up to `today`, for which no entry has been created yet. */
export function listDueDates(
  series: SeriesSchedule & Pick<CostSeries, 'endDate' | 'nextOccurrenceIndex' | 'stoppedAt'>,
  today: CalendarDate,
): CalendarDate[] {
  if (series.stoppedAt !== null) return [];
  const lastDate = series.endDate !== null && series.endDate < today ? series.endDate : today;
  const dueCount = Math.max(
    0,
    countOccurrencesThrough(series, lastDate) - series.nextOccurrenceIndex,
  );
  return Array.from({ length: dueCount }, (_, offset) =>
    getOccurrenceDate(series, series.nextOccurrenceIndex + offset),
  );
}

/** Restarts a stopped series from `today`, skipping the occurrences since it was stopped. */
export function resumeSeries(series: CostSeries, today: CalendarDate): CostSeries {
  if (series.stoppedAt === null) return series;
  const pastOccurrenceCount = countOccurrencesThrough(series, addCalendarDays(today, -1));
  return {
    ...series,
    stoppedAt: null,
    nextOccurrenceIndex: Math.max(series.nextOccurrenceIndex, pastOccurrenceCount),
  };
}

/**
 * Changes `startDate` without repeating a calendar month that already has its entry. A series
 * whose index was reset by an earlier change continues from `lastEntryDate`.
 */
export function rescheduleSeries(
  series: CostSeries,
  startDate: CalendarDate,
  lastEntryDate: CalendarDate | null,
): CostSeries {
  const rescheduledSeries = { ...series, startDate };
  const lastOccurrenceIndex = series.nextOccurrenceIndex - 1;
  const lastCreatedDate =
    lastOccurrenceIndex < 0 ? lastEntryDate : getOccurrenceDate(series, lastOccurrenceIndex);
  if (lastCreatedDate === null) return rescheduledSeries;
  return {
    ...rescheduledSeries,
    nextOccurrenceIndex: countOccurrencesThrough(rescheduledSeries, getMonthEnd(lastCreatedDate)),
  };
}
