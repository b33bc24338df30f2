import { and, lte, sql } from 'drizzle-orm';
import {
  getEarliestDate,
  getMonthEnd,
  getMonthStart,
  type CalendarDate,
} from '@/domain/calendarDate';
import type { MonthTotal, StoryCursor, StoryPage } from '@/domain/story/story';
import { addMatchingCars, type StoryFilter } from '@/domain/story/storyFilter';
import { selectCars } from '../cars';
import type { Database } from '../connection';
import { matchVisibleEntries } from '../entries';
import { selectSettings } from '../settings';
import { matchEntries, matchMilestones, matchReadings } from './storyConditions';
import { selectStoryItems, type StoryItemKey } from './storyItems';

const PAGE_ITEM_COUNT = 30;

/**
 * Returns the keys of one page, newest first, by merging three date indexes. A day lists its
 * milestones, then entries without an odometer, then the rest by descending odometer. The addition
 * of a car comes last.
 */
function selectItemKeys(
  database: Database,
  filter: StoryFilter,
  cursor: StoryCursor | null,
): StoryItemKey[] {
  const isFromCursor = cursor === null ? undefined : lte(sql`date`, cursor.date);
  return database.all(sql`
    select 'entry' as itemKind, id, date, iif(odometer is null, 1, 2) as day_rank, odometer,
      -rowid as tie_order
    from entries where ${and(matchEntries(filter), matchVisibleEntries(filter.today), isFromCursor)}
    union all select 'reading', id, date, 2, odometer, rowid
    from odometer_readings where ${and(matchReadings(filter), isFromCursor) ?? sql`true`}
    union all select 'milestone', id, date, iif(kind = 'added', 3, 0), distance, rowid
    from milestones where ${and(matchMilestones(filter), isFromCursor)}
    order by date desc, day_rank, odometer desc, itemKind, tie_order
    limit ${PAGE_ITEM_COUNT} offset ${cursor?.offset ?? 0}`);
}

/** Sums whole months, from the month of `startDate` to that of `endDate`. */
function selectMonthTotals(
  database: Database,
  filter: StoryFilter,
  startDate: CalendarDate,
  endDate: CalendarDate,
): MonthTotal[] {
  const lastDate = getEarliestDate([getMonthEnd(endDate), filter.today]);
  return database.all(sql`
    select month || '-01' as monthStart, currency, sum(amount_cents) as amountCents from entries
    where date between ${getMonthStart(startDate)} and ${lastDate} and amount_cents > 0
      and ${matchEntries(filter) ?? sql`true`}
    group by month, currency
    order by month desc, currency = ${selectSettings(database).currency} desc, currency`);
}

/** Returns the page that starts at `cursor`, or the first page when it is null. */
export function selectStoryPage(
  database: Database,
  { searchTerms, ...scope }: StoryFilter,
  cursor: StoryCursor | null,
): StoryPage {
  const cars = searchTerms.length > 0 ? selectCars(database) : [];
  const filter = { ...scope, searchTerms: addMatchingCars(searchTerms, cars) };
  const keys = selectItemKeys(database, filter, cursor);
  const newestDate = keys.at(0)?.date;
  const oldestDate = keys.at(-1)?.date;
  if (!newestDate || !oldestDate) return { items: [], monthTotals: [], nextCursor: null };
  const previousOffset = cursor?.date === oldestDate ? cursor.offset : 0;
  const offset = previousOffset + keys.filter(({ date }) => date === oldestDate).length;
  return {
    items: selectStoryItems(database, keys, filter.today),
    monthTotals: selectMonthTotals(database, filter, oldestDate, newestDate),
    nextCursor: keys.length === PAGE_ITEM_COUNT ? { date: oldestDate, offset } : null,
  };
}
