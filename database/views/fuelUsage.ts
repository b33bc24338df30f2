import { and, desc, eq, lte } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { FillFuel } from '@/domain/entries/entry';
import { calculateMedian } from '@/domain/median';
import type { Database } from '../connection';
import { entries } from '../schema';

const RECENT_FILL_COUNT = 10;

/** Returns the median quantity of the car's last ten fills of `fuel`; null when none has one. */
export function selectMedianFillLitres(
  database: Database,
  carId: string,
  fuel: FillFuel,
  today: CalendarDate,
): number | null {
  const recentFills = database
    .select({ quantity: entries.quantity })
    .from(entries)
    .where(and(eq(entries.carId, carId), eq(entries.fuel, fuel), lte(entries.date, today)))
    .orderBy(desc(entries.date))
    .limit(RECENT_FILL_COUNT)
    .all();
  const quantities = recentFills.map((fill) => fill.quantity).filter((litres) => litres !== null);
  return calculateMedian(quantities);
}
