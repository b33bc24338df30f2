import { and, desc, eq, lte, sql } from 'drizzle-orm';
import { compareDates, type CalendarDate } from '@/domain/calendarDate';
import { CHARGING_LOCATIONS } from '@/domain/entries/entry';
import { UNIT_PRICE_DECIMAL_COUNT } from '@/domain/entries/entryForm';
import type { RecentFill } from '@/domain/entries/recentFills';
import { calculateUnitPrice, type RememberedPrice } from '@/domain/entries/fillPricing';
import type { Database } from '../connection';
import { selectLoggedFuels } from '../fills';
import { entries } from '../schema';

const RECENT_FILL_COUNT = 10;

/** Returns the last ten fills of each fuel of the car, newest first. */
export function selectRecentFills(
  database: Database,
  carId: string,
  today: CalendarDate,
): RecentFill[] {
  const { date, fullTank, amountCents, currency, chargingLocation } = entries;
  return selectLoggedFuels(database, carId)
    .flatMap((fuel) =>
      database
        .select({ date, fullTank, amountCents, currency, chargingLocation })
        .from(entries)
        .where(and(eq(entries.carId, carId), eq(entries.fuel, fuel), lte(date, today)))
        .orderBy(desc(date), desc(sql`rowid`))
        .limit(RECENT_FILL_COUNT)
        .all()
        .map((fill) => ({ ...fill, carId, fuel })),
    )
    .sort((first, second) => compareDates(second.date, first.date));
}

/** Returns the last price per kWh at each location in `currency`, whichever car was charged. */
export function selectChargingPrices(
  database: Database,
  currency: string,
  today: CalendarDate,
): RememberedPrice[] {
  const { amountCents, quantity, unitPrice } = entries;
  return CHARGING_LOCATIONS.flatMap((chargingLocation) => {
    const [lastPrice] = database
      .select({ amountCents, quantity, unitPrice })
      .from(entries)
      .where(
        and(
          eq(entries.chargingLocation, chargingLocation),
          eq(entries.currency, currency),
          lte(entries.date, today),
        ),
      )
      .orderBy(desc(entries.date), desc(sql`rowid`))
      .limit(RECENT_FILL_COUNT)
      .all()
      .flatMap((charge) => calculateUnitPrice(charge) ?? []);
    if (!lastPrice) return [];
    const roundedPrice = Number(lastPrice.toFixed(UNIT_PRICE_DECIMAL_COUNT));
    return [{ fuel: 'electric', chargingLocation, currency, unitPrice: roundedPrice }];
  });
}
