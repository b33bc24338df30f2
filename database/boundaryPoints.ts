import { sql, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { OdometerPoint } from '@/domain/odometer/odometer';
import type { Database } from './connection';
import type { PointScope } from './odometerPoints';
import { entries, odometerReadings } from './schema';

function buildBoundaryQuery(
  table: typeof entries | typeof odometerReadings,
  isUsable: SQL,
  boundaryDates: CalendarDate[],
): SQL {
  const boundaries = sql`json_each(${JSON.stringify(boundaryDates)}) as boundary`;
  const pointRowIds = sql`select rowid from ${table} where ${isUsable}`;
  return sql`
    select date, odometer from ${table} where rowid in (
      select (${pointRowIds} and date < boundary.value order by date desc, odometer desc limit 1)
      from ${boundaries}
      union all
      select (${pointRowIds} and date >= boundary.value order by date, odometer limit 1)
      from ${boundaries}
    )`;
}

/**
 * Returns the last point before each of `boundaryDates` and the first on or after it, earliest
 * first. They suffice to interpolate the odometer at the start of each of those dates.
 */
export function selectBoundaryPoints(
  database: Database,
  { carId, today }: Pick<PointScope, 'carId' | 'today'>,
  boundaryDates: CalendarDate[],
): OdometerPoint[] {
  // The unary plus makes SQLite seek by the boundary date, and not by `today`.
  const isInScope = sql`car_id = ${carId} and +date <= ${today}`;
  const rows = database.values<[CalendarDate, number]>(sql`
    ${buildBoundaryQuery(entries, sql`${isInScope} and odometer is not null`, boundaryDates)}
    union all
    ${buildBoundaryQuery(odometerReadings, sql`${isInScope} and not is_ignored`, boundaryDates)}
    order by date, odometer`);
  return rows.map(([date, odometer]) => ({ date, odometer }));
}
