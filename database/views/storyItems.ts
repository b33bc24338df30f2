import { desc, eq, inArray } from 'drizzle-orm';
import { getMonthStart, type CalendarDate } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entries/entry';
import type { Consumption } from '@/domain/entries/fuelEconomy';
import type { EntryItem, MilestoneItem, ReadingItem, StoryItem } from '@/domain/story/story';
import type { Database } from '../connection';
import { entryColumns } from '../entries';
import { selectConsumptionByFillId, type FillSeriesKey } from '../fills';
import { cars, costSeries, entries, milestones, odometerReadings } from '../schema';

export interface StoryItemKey {
  itemKind: StoryItem['kind'];
  id: string;
  date: CalendarDate;
}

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

function selectEntryItems(database: Database, ids: string[], today: CalendarDate): EntryItem[] {
  const rows = database
    .select({ record: entryColumns, car: carColumns, frequency: costSeries.frequency })
    .from(entries)
    .innerJoin(cars, eq(cars.id, entries.carId))
    .leftJoin(costSeries, eq(costSeries.id, entries.seriesId))
    .where(inArray(entries.id, ids))
    .orderBy(desc(entries.date))
    .all();
  const pageEntries = rows.map(({ record }) => record);
  const consumptionByFillId = selectPageConsumption(database, pageEntries, today);
  return rows.map((row) => ({
    ...row,
    kind: 'entry',
    consumption: consumptionByFillId.get(row.record.id) ?? null,
  }));
}

function selectReadingItems(database: Database, ids: string[]): ReadingItem[] {
  return database
    .select({ record: odometerReadings, car: carColumns })
    .from(odometerReadings)
    .innerJoin(cars, eq(cars.id, odometerReadings.carId))
    .where(inArray(odometerReadings.id, ids))
    .all()
    .map((row) => ({ ...row, kind: 'reading' }));
}

function selectMilestoneItems(database: Database, ids: string[]): MilestoneItem[] {
  return database
    .select({ record: milestones, car: carColumns })
    .from(milestones)
    .innerJoin(cars, eq(cars.id, milestones.carId))
    .where(inArray(milestones.id, ids))
    .all()
    .map((row) => ({ ...row, kind: 'milestone' }));
}

/** Returns the items of `keys`, in their order. */
export function selectStoryItems(
  database: Database,
  keys: StoryItemKey[],
  today: CalendarDate,
): StoryItem[] {
  const ids = keys.map(({ id }) => id);
  const items = [
    ...selectEntryItems(database, ids, today),
    ...selectReadingItems(database, ids),
    ...selectMilestoneItems(database, ids),
  ];
  return keys.flatMap(({ itemKind, id }) =>
    items.filter(({ kind, record }) => kind === itemKind && record.id === id),
  );
}
