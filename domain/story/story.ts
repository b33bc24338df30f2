import { getMonthStart, type CalendarDate } from '../calendarDate';
import type { Car } from '../cars/car';
import type { CostSeries } from '../schedules/costSeries';
import type { Entry } from '../entries/entry';
import type { Consumption } from '../entries/fuelEconomy';
import type { Milestone } from './milestone';
import { MIN_DATE } from '../limits';
import type { OdometerReading } from '../odometer/odometer';

type StoryCar = Pick<Car, 'name' | 'unit' | 'ownership' | 'fuelType'>;

export interface EntryItem {
  kind: 'entry';
  record: Entry;
  car: StoryCar;
  /** Null unless the entry is a fill that ends a measurable interval. */
  consumption: Consumption | null;
  /** Null unless the entry belongs to a repeating cost. */
  frequency: CostSeries['frequency'] | null;
}

export interface ReadingItem {
  kind: 'reading';
  record: OdometerReading;
  car: StoryCar;
}

export interface MilestoneItem {
  kind: 'milestone';
  record: Milestone;
  car: StoryCar;
}

export type StoryItem = EntryItem | ReadingItem | MilestoneItem;

export interface MonthTotal {
  monthStart: CalendarDate;
  currency: string;
  amountCents: number;
}

/** A page starts after the first `offset` items of `date`. */
export interface StoryCursor {
  date: CalendarDate;
  offset: number;
}

export interface StoryPage {
  /** Newest first. */
  items: StoryItem[];
  /** Whole-month totals for the months of `items`, including their entries on other pages. */
  monthTotals: MonthTotal[];
  /** Null on the last page. */
  nextCursor: StoryCursor | null;
}

export type StoryRow =
  | { type: 'month'; key: string; monthStart: CalendarDate; totals: MonthTotal[] }
  | { type: 'item'; key: string; item: StoryItem; isFirst: boolean; isLast: boolean };

/** Why an item that Story lists is left out of Insights. */
type ExclusionReason = 'futureDate' | 'earlyDate' | 'ignoredReading';

export function getExclusionReason(
  { kind, record }: StoryItem,
  today: CalendarDate,
): ExclusionReason | null {
  if (record.date > today) return 'futureDate';
  if (record.date < MIN_DATE) return 'earlyDate';
  return kind === 'reading' && record.isIgnored ? 'ignoredReading' : null;
}

function findMonthTotals(pages: StoryPage[], monthStart: CalendarDate): MonthTotal[] {
  const isInMonth = (total: MonthTotal): boolean => total.monthStart === monthStart;
  const page = pages.find(({ monthTotals }) => monthTotals.some(isInMonth));
  return page?.monthTotals.filter(isInMonth) ?? [];
}

/** Flattens `pages` into list rows, with one header per month even when it spans pages. */
export function buildStoryRows(pages: StoryPage[]): StoryRow[] {
  const items = pages.flatMap((page) => page.items);
  const monthStarts = items.map(({ record }) => getMonthStart(record.date));
  const rows: StoryRow[] = [];
  for (const [index, item] of items.entries()) {
    const monthStart = getMonthStart(item.record.date);
    const isFirst = monthStarts[index - 1] !== monthStart;
    const isLast = monthStarts[index + 1] !== monthStart;
    if (isFirst) {
      const totals = findMonthTotals(pages, monthStart);
      rows.push({ type: 'month', key: monthStart, monthStart, totals });
    }
    rows.push({ type: 'item', key: `${item.kind}:${item.record.id}`, item, isFirst, isLast });
  }
  return rows;
}
