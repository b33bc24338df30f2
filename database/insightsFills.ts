import { sql } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Car } from '@/domain/car';
import type { DateRange } from '@/domain/insights/dateWindow';
import type { FillHistory } from '@/domain/insights/economy';
import type { QuantityUnit } from '@/domain/units';
import type { Database } from './connection';
import { matchEconomyFills } from './fills';
import { entries } from './schema';

type FillValues = [CalendarDate, number | null, number | null, number, number];

/** Reads arrays, because over thousands of fills Drizzle's row mapping takes longer than the query. */
export function selectFillHistory(
  database: Database,
  car: Car,
  quantityUnit: QuantityUnit,
  { startDate, endDate }: DateRange,
): FillHistory {
  const rows = database.values<FillValues>(sql`
    select date, odometer, quantity, full_tank, missed_previous_fill from ${entries}
    where ${matchEconomyFills({ carId: car.id, quantityUnit }, startDate, endDate)}
    order by date, rowid`);
  const fills = rows.map(([date, odometer, quantity, fullTank, missedPreviousFill]) => ({
    date,
    odometer,
    quantity,
    fullTank: fullTank === 1,
    missedPreviousFill: missedPreviousFill === 1,
  }));
  return { car, quantityUnit, fills };
}
