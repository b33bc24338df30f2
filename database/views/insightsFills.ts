import { and, between, eq, isNotNull, lt, max, sql } from 'drizzle-orm';
import { compareDates, type CalendarDate } from '@/domain/calendarDate';
import type { Car } from '@/domain/cars/car';
import type { FillFuel } from '@/domain/entries/entry';
import { getQuantityUnit } from '@/domain/entries/fillFuel';
import type { ChargeSubtotal } from '@/domain/insights/chargingShares';
import type { DateRange } from '@/domain/insights/dateWindow';
import type { FillHistory } from '@/domain/insights/fillHistory';
import type { Database } from '../connection';
import { matchEconomyFills } from '../fills';
import { entries } from '../schema';

type FillValues = [
  rowId: number,
  date: CalendarDate,
  odometer: number | null,
  quantity: number | null,
  fullTank: number,
  missedPreviousFill: number,
  amountCents: number | null,
  foreignCurrency: string | null,
];

/**
 * Reads thousands of fills, so it selects only indexed columns, as arrays, and sorts them in
 * JavaScript. Drizzle's row mapping or SQLite's sorter would each double the duration. It reads
 * `usualCurrency` as null, because a string costs more to decode than any other value.
 */
export function selectFillHistory(
  database: Database,
  car: Car,
  fuel: FillFuel,
  { startDate, endDate }: DateRange,
  usualCurrency: string,
  today: CalendarDate,
): FillHistory {
  const previousFill = database
    .select({ date: max(entries.date) })
    .from(entries)
    .where(and(eq(entries.carId, car.id), eq(entries.fuel, fuel), lt(entries.date, startDate)))
    .get();
  const series = { carId: car.id, fuel, today };
  const rows = database.values<FillValues>(sql`
    select rowid, date, odometer, quantity, full_tank, missed_previous_fill, amount_cents,
      nullif(currency, ${usualCurrency})
    from ${entries}
    where ${matchEconomyFills(series, previousFill?.date ?? startDate, endDate)}`);
  const fills = rows.map((row) => ({
    rowId: row[0],
    date: row[1],
    odometer: row[2],
    quantity: row[3],
    fullTank: row[4] === 1,
    missedPreviousFill: row[5] === 1,
    amountCents: row[6],
    currency: row[7] ?? usualCurrency,
  }));
  fills.sort(
    (first, second) => compareDates(first.date, second.date) || first.rowId - second.rowId,
  );
  return { car, fuel, quantityUnit: getQuantityUnit(fuel), fills };
}

export function selectChargeSubtotals(
  database: Database,
  carId: string,
  { startDate, endDate }: DateRange,
): ChargeSubtotal[] {
  const { chargingLocation, currency, amountCents, quantity } = entries;
  return database
    .select({
      chargingLocation,
      currency,
      amountCents: sql<number | null>`sum(${amountCents})`,
      quantity: sql<number>`sum(${quantity})`,
    })
    .from(entries)
    .where(
      and(
        eq(entries.carId, carId),
        eq(entries.fuel, 'electric'),
        between(entries.date, startDate, endDate),
        isNotNull(quantity),
      ),
    )
    .groupBy(chargingLocation, currency, sql`${amountCents} > 0`)
    .all();
}
