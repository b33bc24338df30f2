import {
  addCalendarMonths,
  getDateInMonth,
  getDayOfMonth,
  getLatestDate,
  getMonthKey,
  getMonthOfYear,
  listMonthKeys,
  type CalendarDate,
  type MonthKey,
} from '../calendarDate';
import type { Entry, EntryType } from '../entries/entry';

export const SERIES_FREQUENCIES = ['monthly', 'yearly'] as const;

/** The values that an entry takes from its series. */
export const COST_FIELDS = ['type', 'amountCents', 'currency', 'note'] as const;

/** What a series charges, and on which day. */
export interface SeriesRule {
  type: EntryType;
  amountCents: number;
  currency: string;
  note: string | null;
  frequency: (typeof SERIES_FREQUENCIES)[number];
  /** 1 to 31. A shorter month uses its last day. */
  dayOfMonth: number;
  /** 1 to 12. Only a yearly rule reads it. */
  monthOfYear: number | null;
}

/** The rule that applied until a change took effect in `beforeMonth`. */
export interface EarlierRule extends SeriesRule {
  beforeMonth: MonthKey;
}

/** A period without occurrences. Both bounds are exclusive. */
export interface SeriesPause {
  afterDate: CalendarDate;
  beforeDate: CalendarDate;
}

/**
 * A repeating cost. It determines every entry that it has ever logged, at most one per month, and
 * holds no cursor, so its entries can be reconciled with it after any change and on any date.
 */
export interface CostSeries extends SeriesRule {
  id: string;
  carId: string;
  /** No occurrence falls before the month of this date. */
  startDate: CalendarDate;
  /** The last date, inclusive, on which an occurrence may fall. */
  endDate: CalendarDate | null;
  /** True for the lease, subscription or finance payment that the Car Editor manages. */
  isContractPayment: boolean;
  /** No occurrence falls after this date. */
  stoppedAt: CalendarDate | null;
  /** True when a change of ownership stopped the series, so that undoing it resumes the series. */
  isSuspended: boolean;
  /** In ascending order of `beforeMonth`. */
  earlierRules: EarlierRule[];
  pauses: SeriesPause[];
  /** Ascending. The months whose entry the user edited, deleted or logged in another series. */
  skippedMonths: MonthKey[];
}

export type Repetition = Pick<CostSeries, 'frequency' | 'endDate'>;

export interface Occurrence extends Pick<CostSeries, 'carId' | (typeof COST_FIELDS)[number]> {
  date: CalendarDate;
}

/** Returns the rule fields with which an occurrence falls on `date`. */
export function getRecurrenceDay(
  frequency: SeriesRule['frequency'],
  date: CalendarDate,
): Pick<SeriesRule, 'dayOfMonth' | 'monthOfYear'> {
  return {
    dayOfMonth: getDayOfMonth(date),
    monthOfYear: frequency === 'yearly' ? getMonthOfYear(date) : null,
  };
}

export function createSeries(
  id: string,
  { carId, type, amountCents, currency, note, date }: Occurrence,
  { frequency, endDate }: Repetition,
): CostSeries {
  return {
    ...getRecurrenceDay(frequency, date),
    id,
    carId,
    type,
    amountCents,
    currency,
    note,
    frequency,
    startDate: date,
    endDate,
    isContractPayment: false,
    stoppedAt: null,
    isSuspended: false,
    earlierRules: [],
    pauses: [],
    skippedMonths: [],
  };
}

export function getRuleInMonth(series: CostSeries, month: MonthKey): SeriesRule {
  const { type, amountCents, currency, note, frequency, dayOfMonth, monthOfYear } =
    series.earlierRules.find(({ beforeMonth }) => month < beforeMonth) ?? series;
  return { type, amountCents, currency, note, frequency, dayOfMonth, monthOfYear };
}

/** False after the series has ended or stopped, and during a pause. */
export function isRunningOn(series: CostSeries, date: CalendarDate): boolean {
  if (series.endDate !== null && date > series.endDate) return false;
  if (series.stoppedAt !== null && date > series.stoppedAt) return false;
  return !series.pauses.some(({ afterDate, beforeDate }) => date > afterDate && date < beforeDate);
}

export function findOccurrence(series: CostSeries, month: MonthKey): Occurrence | null {
  if (month < getMonthKey(series.startDate) || series.skippedMonths.includes(month)) return null;
  const { frequency, dayOfMonth, monthOfYear, ...cost } = getRuleInMonth(series, month);
  const date = getDateInMonth(month, dayOfMonth);
  if (frequency === 'yearly' && getMonthOfYear(date) !== monthOfYear) return null;
  return isRunningOn(series, date) ? { ...cost, carId: series.carId, date } : null;
}

/** Lists the occurrences on or before `lastDate`, earliest first. */
export function listOccurrences(series: CostSeries, lastDate: CalendarDate): Occurrence[] {
  return listMonthKeys(series.startDate, lastDate)
    .flatMap((month) => findOccurrence(series, month) ?? [])
    .filter(({ date }) => date <= lastDate);
}

/** Long enough to contain an occurrence of a yearly rule, whichever its day. */
const LOOKAHEAD_MONTHS = 13;

/** Returns null when no occurrence follows `today`. */
export function getNextOccurrenceDate(
  series: CostSeries,
  today: CalendarDate,
): CalendarDate | null {
  const resumeDates = [series.startDate, ...series.pauses.map(({ beforeDate }) => beforeDate)];
  const latestDate = getLatestDate([today, ...resumeDates]);
  for (const month of listMonthKeys(today, addCalendarMonths(latestDate, LOOKAHEAD_MONTHS))) {
    const occurrence = findOccurrence(series, month);
    if (occurrence && occurrence.date > today) return occurrence.date;
  }
  return null;
}

type Cost = Pick<Entry, (typeof COST_FIELDS)[number]>;

export function areCostsEqual(first: Cost, second: Cost): boolean {
  return COST_FIELDS.every((field) => first[field] === second[field]);
}

/** True when `entry` is exactly what the series logs in its month, and so was not edited by hand. */
export function isScheduledEntry(
  series: CostSeries,
  entry: Pick<Entry, keyof Occurrence>,
): boolean {
  const occurrence = findOccurrence(series, getMonthKey(entry.date));
  if (occurrence?.date !== entry.date || occurrence.carId !== entry.carId) return false;
  return areCostsEqual(occurrence, entry);
}
