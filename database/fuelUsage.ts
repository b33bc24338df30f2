import { and, desc, eq } from 'drizzle-orm';
import type { FillFuel } from '@/domain/entries/entry';
import { calculateMedian } from '@/domain/median';
import type { Database } from './connection';
import { entries } from './schema';

const RECENT_FILL_COUNT = 10;

/** Returns the median quantity of the car's last ten fills of `fuel`; null when none has one. */
export function selectMedianFillLitres(
  database: Database,
  carId: string,
  fuel: FillFuel,
): number | null {
  const recentFills = database
    .select({ quantity: entries.quantity })
    .from(entries)
    .where(and(eq(entries.carId, carId), eq(entries.fuel, fuel)))
    .orderBy(desc(entries.date))
    .limit(RECENT_FILL_COUNT)
    .all();
  const quantities = recentFills.map((fill) => fill.quantity).filter((litres) => litres !== null);
  return calculateMedian(quantities);
}
