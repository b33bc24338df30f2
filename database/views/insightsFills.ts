import { sql } from 'drizzle-orm';
import { compareDates, type CalendarDate } from '@/domain/calendarDate';
import type { Car } from '@/domain/cars/car';
import type { FillFuel } from '@/domain/entries/entry';
import { getQuantityUnit } from '@/domain/entries/fillFuel';
import type { DateRange } from '@/domain/insights/dateWindow';
import type { FillHistory } from '@/domain/insights/economy';
import type { Database } from '../connection';
import { matchEconomyFills } from '../fills';
import { entries } from '../schema';

type FillValues = [number, CalendarDate, number | null, number | null, number, number];

/**
 * Reads thousands of fills, so it selects only indexed columns, as arrays, and sorts them in
 * JavaScript. Drizzle's row mapping or SQLite's sorter would each double the duration.
 */
export function selectFillHistory(
  database: Database,
  car: Car,
  fuel: FillFuel,
  { startDate, endDate }: DateRange,
): FillHistory {
  const rows = database.values<FillValues>(sql`
    select rowid, date, odometer, quantity, full_tank, missed_previous_fill from ${entries}
    where ${matchEconomyFills({ carId: car.id, fuel }, startDate, endDate)}`);
  const fills = rows.map((row) => ({
    rowId: row[0],
    date: row[1],
    odometer: row[2],
    quantity: row[3],
    fullTank: row[4] === 1,
    missedPreviousFill: row[5] === 1,
  }));
  fills.sort(
    (first, second) => compareDates(first.date, second.date) || first.rowId - second.rowId,
  );
  return { car, quantityUnit: getQuantityUnit(fuel), fills };
}
