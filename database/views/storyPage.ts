import { and, between, desc, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import { getMonthEnd, getMonthStart, type CalendarDate } from '@/domain/calendarDate';
import type { MonthTotal, StoryPage } from '@/domain/story/story';
import { addMatchingCars, type StoryFilter } from '@/domain/story/storyFilter';
import { selectCars } from '../cars';
import type { Database } from '../connection';
import { entries, milestones, odometerReadings } from '../schema';
import { selectSettings } from '../settings';
import { matchEntries, matchMilestones, matchReadings } from './storyConditions';
import { selectStoryItems } from './storyItems';

const PAGE_ITEM_COUNT = 30;

/** Returns the date of each of the newest items before `beforeDate`, by merging three indexes. */
function selectItemDates(
  database: Database,
  filter: StoryFilter,
  beforeDate: CalendarDate | null,
): CalendarDate[] {
  const isBeforeCursor = beforeDate === null ? undefined : lt(sql`date`, beforeDate);
  const limitToPage = (condition: SQL | undefined): SQL | undefined =>
    and(condition, isBeforeCursor);
  const selection = database.select({ date: sql<CalendarDate>`date` });
  return selection
    .from(entries)
    .where(limitToPage(matchEntries(filter)))
    .unionAll(selection.from(odometerReadings).where(limitToPage(matchReadings(filter))))
    .unionAll(selection.from(milestones).where(limitToPage(matchMilestones(filter))))
    .orderBy(desc(sql`date`))
    .limit(PAGE_ITEM_COUNT)
    .all()
    .map(({ date }) => date);
}

/** Sums whole months, from the month of `startDate` to that of `endDate`. */
function selectMonthTotals(
  database: Database,
  filter: StoryFilter,
  startDate: CalendarDate,
  endDate: CalendarDate,
): MonthTotal[] {
  const monthStart = sql<CalendarDate>`date(${entries.date}, 'start of month')`;
  const amountCents = sql<number>`sum(${entries.amountCents})`;
  const isOwnCurrency = eq(entries.currency, selectSettings(database).currency);
  const isInMonths = between(entries.date, getMonthStart(startDate), getMonthEnd(endDate));
  // The unary plus makes SQLite seek by the months, and not by `today`.
  const isCounted = and(gt(entries.amountCents, 0), sql`+${entries.date} <= ${filter.today}`);
  return database
    .select({ monthStart, currency: entries.currency, amountCents })
    .from(entries)
    .where(and(matchEntries(filter), isInMonths, isCounted))
    .groupBy(monthStart, entries.currency)
    .orderBy(desc(monthStart), desc(isOwnCurrency), entries.currency)
    .all();
}

/**
 * Returns the newest items dated before `beforeDate`, or the first page when it is null. A page
 * extends past `PAGE_ITEM_COUNT` to the end of its oldest day, so a date suffices as the cursor.
 */
export function selectStoryPage(
  database: Database,
  { searchTerms, ...scope }: StoryFilter,
  beforeDate: CalendarDate | null,
): StoryPage {
  const cars = searchTerms.length > 0 ? selectCars(database) : [];
  const filter = { ...scope, searchTerms: addMatchingCars(searchTerms, cars) };
  const dates = selectItemDates(database, filter, beforeDate);
  const newestDate = dates.at(0);
  const oldestDate = dates.at(-1);
  if (!newestDate || !oldestDate) return { items: [], monthTotals: [], nextCursor: null };
  return {
    items: selectStoryItems(database, filter, dates),
    monthTotals: selectMonthTotals(database, filter, oldestDate, newestDate),
    nextCursor: dates.length === PAGE_ITEM_COUNT ? oldestDate : null,
  };
}
