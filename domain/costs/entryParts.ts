import { monthsInYear } from 'date-fns/constants';
import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  type CalendarDate,
} from '../calendarDate';
import { countElapsedMonths } from '../contracts/termCalendar';
import type { CostSeries } from '../schedules/costSeries';
import { sumBy } from '../sumBy';
import { countCoveredMonths, createPart, type CostPart, type EntryTotal } from './costPart';

/** A shorter history of entries says too little about a usual month. */
export const MIN_HISTORY_MONTHS = 3;

/** The dates of a car's entries of one type that belong to no series. */
export interface OneOffDates {
  firstDate: CalendarDate | null;
  /** Up to three, latest first. */
  latestDates: CalendarDate[];
}

export interface EntryHistory {
  totals: EntryTotal[];
  seriesList: CostSeries[];
  oneOffDates: Record<'fill' | 'insurance' | 'tax', OneOffDates>;
  /** The day from which entries are known. */
  startDate: CalendarDate;
  lastDate: CalendarDate;
}

interface Coverage {
  startDate: CalendarDate;
  monthCount: number;
}

function getSeriesCoverage(total: EntryTotal, { seriesList }: EntryHistory): Coverage | null {
  const series = seriesList.find(({ id }) => id === total.seriesId);
  if (!series) return null;
  const periodMonths = series.frequency === 'yearly' ? monthsInYear : 1;
  return { startDate: series.startDate, monthCount: total.entryCount * periodMonths };
}

/** A premium covers a year, unless the last three are evenly spaced instalments. */
function getPremiumCoverage(
  { firstDate, latestDates }: OneOffDates,
  entryCount: number,
): Coverage | null {
  const [latestDate, secondDate, thirdDate] = latestDates;
  if (!firstDate || !latestDate) return null;
  const lastGap = secondDate ? Math.round(countElapsedMonths(secondDate, latestDate)) : 0;
  const previousGap =
    secondDate && thirdDate ? Math.round(countElapsedMonths(thirdDate, secondDate)) : 0;
  const isInstalment = lastGap > 0 && lastGap < monthsInYear && lastGap === previousGap;
  const spanMonths =
    Math.round(countElapsedMonths(firstDate, latestDate)) + (isInstalment ? lastGap : monthsInYear);
  return { startDate: firstDate, monthCount: Math.min(spanMonths, entryCount * monthsInYear) };
}

/** Counts the months in the union of the periods that the entries of `type` paid for. */
function countPremiumMonths(type: 'insurance' | 'tax', history: EntryHistory): number {
  const totals = history.totals.filter((total) => total.type === type);
  const oneOffCount = sumBy(totals, ({ seriesId, entryCount }) => (seriesId ? 0 : entryCount));
  const intervals = [
    getPremiumCoverage(history.oneOffDates[type], oneOffCount),
    ...totals.map((total) => getSeriesCoverage(total, history)),
  ]
    .filter((coverage) => coverage !== null)
    .map(({ startDate, monthCount }) => {
      const start = countElapsedMonths(history.startDate, startDate);
      return { start, end: start + monthCount };
    })
    .sort((first, second) => first.start - second.start);

  let monthCount = 0;
  let coveredUntil = -Infinity;
  for (const { start, end } of intervals) {
    monthCount += Math.max(0, end - Math.max(start, coveredUntil));
    coveredUntil = Math.max(coveredUntil, end);
  }
  return monthCount;
}

/** Fuel is bought all the time, so a late first fill means that the earlier ones were not logged. */
export function getFuelStartDate({ oneOffDates, startDate }: EntryHistory): CalendarDate {
  const { firstDate } = oneOffDates.fill;
  const isLate = firstDate !== null && firstDate > addCalendarMonths(startDate, MIN_HISTORY_MONTHS);
  return isLate ? firstDate : startDate;
}

/**
 * The latest fill is assumed to last as long as the one before it. If none follows within three
 * months of that, the later ones were not logged.
 */
export function getFuelEndDate({ oneOffDates, lastDate }: EntryHistory): CalendarDate {
  const [latestDate, previousDate] = oneOffDates.fill.latestDates;
  if (!latestDate || !previousDate) return lastDate;
  const nextDate = addCalendarDays(latestDate, countDaysBetween(previousDate, latestDate));
  return addCalendarMonths(nextDate, MIN_HISTORY_MONTHS) < lastDate ? nextDate : lastDate;
}

function createEntryPart(total: EntryTotal, history: EntryHistory): CostPart {
  const { type } = total;
  const { startDate, lastDate } = history;
  if (type === 'insurance' || type === 'tax')
    return createPart(type, total, countPremiumMonths(type, history));
  if (type === 'fill')
    return createPart(
      type,
      total,
      countCoveredMonths(getFuelStartDate(history), getFuelEndDate(history)),
    );

  const monthCount = countCoveredMonths(startDate, lastDate);
  const coverage = getSeriesCoverage(total, history);
  if (!coverage) return createPart(type, total, Math.max(monthCount, MIN_HISTORY_MONTHS));
  // A series' latest entry also pays for time that is still to come.
  const elapsedMonthCount = countCoveredMonths(coverage.startDate, lastDate);
  return createPart(type, total, monthCount * Math.max(1, coverage.monthCount / elapsedMonthCount));
}

/** Returns one part for each of `history.totals`. */
export function listEntryParts(history: EntryHistory): CostPart[] {
  return history.totals.map((total) => createEntryPart(total, history));
}
