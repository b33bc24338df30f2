import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { getMonthStart, type CalendarDate } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entries/entry';
import type { Consumption } from '@/domain/entries/fuelEconomy';
import {
  compareStoryItems,
  type EntryItem,
  type MilestoneItem,
  type ReadingItem,
  type StoryItem,
} from '@/domain/story/story';
import type { StoryFilter } from '@/domain/story/storyFilter';
import type { Database } from '../connection';
import { entryColumns } from '../entries';
import { selectConsumptionByFillId, type FillSeriesKey } from '../fills';
import { cars, costSeries, entries, milestones, odometerReadings } from '../schema';
import { matchEntries, matchMilestones, matchReadings } from './storyConditions';

interface FillRange extends FillSeriesKey {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

const carColumns = {
  name: cars.name,
  unit: cars.unit,
  ownership: cars.ownership,
  fuelType: cars.fuelType,
};

/**
 * Returns one range per series and month, so that search results years apart do not read every
 * fill between them. `pageEntries` are newest first.
 */
function listFillRanges(pageEntries: Entry[], today: CalendarDate): FillRange[] {
  const ranges = new Map<string, FillRange>();
  for (const { carId, fuel, date } of pageEntries) {
    if (fuel === null) continue;
    const rangeKey = `${carId}:${fuel}:${getMonthStart(date)}`;
    const endDate = ranges.get(rangeKey)?.endDate ?? date;
    ranges.set(rangeKey, { carId, fuel, today, startDate: date, endDate });
  }
  return [...ranges.values()];
}

function selectPageConsumption(
  database: Database,
  pageEntries: Entry[],
  today: CalendarDate,
): Map<string, Consumption> {
  return new Map(
    listFillRanges(pageEntries, today).flatMap(({ startDate, endDate, ...series }) => [
      ...selectConsumptionByFillId(database, series, startDate, endDate),
    ]),
  );
}

function selectEntryItems(
  database: Database,
  filter: StoryFilter,
  dates: CalendarDate[],
): EntryItem[] {
  const rows = database
    .select({ record: entryColumns, car: carColumns, frequency: costSeries.frequency })
    .from(entries)
    .innerJoin(cars, eq(cars.id, entries.carId))
    .leftJoin(costSeries, eq(costSeries.id, entries.seriesId))
    .where(and(matchEntries(filter), inArray(entries.date, dates)))
    .orderBy(desc(entries.date), desc(sql`${entries}.rowid`))
    .all();
  const pageEntries = rows.map(({ record }) => record);
  const consumptionByFillId = selectPageConsumption(database, pageEntries, filter.today);
  return rows.map((row) => ({
    ...row,
    kind: 'entry',
    consumption: consumptionByFillId.get(row.record.id) ?? null,
  }));
}

function selectReadingItems(
  database: Database,
  filter: StoryFilter,
  dates: CalendarDate[],
): ReadingItem[] {
  return database
    .select({ record: odometerReadings, car: carColumns })
    .from(odometerReadings)
    .innerJoin(cars, eq(cars.id, odometerReadings.carId))
    .where(and(matchReadings(filter), inArray(odometerReadings.date, dates)))
    .all()
    .map((row) => ({ ...row, kind: 'reading' }));
}

function selectMilestoneItems(
  database: Database,
  filter: StoryFilter,
  dates: CalendarDate[],
): MilestoneItem[] {
  return database
    .select({ record: milestones, car: carColumns })
    .from(milestones)
    .innerJoin(cars, eq(cars.id, milestones.carId))
    .where(and(matchMilestones(filter), inArray(milestones.date, dates)))
    .all()
    .map((row) => ({ ...row, kind: 'milestone' }));
}

/** Returns the entries, readings and milestones on `dates` that match `filter`, newest first. */
export function selectStoryItems(
  database: Database,
  filter: StoryFilter,
  dates: CalendarDate[],
): StoryItem[] {
  return [
    ...selectEntryItems(database, filter, dates),
    ...selectReadingItems(database, filter, dates),
    ...selectMilestoneItems(database, filter, dates),
  ].sort(compareStoryItems);
}
