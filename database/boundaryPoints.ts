import { sql, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { OdometerPoint } from '@/domain/odometer/odometer';
import type { Database } from './connection';
import { selectPointScope, type PointScope } from './odometerPoints';
import { entries, odometerReadings } from './schema';

function buildBoundaryQuery(
  table: typeof entries | typeof odometerReadings,
  { carId, excludedIds }: PointScope,
  boundaryDates: CalendarDate[],
): SQL {
  const boundaries = sql`json_each(${JSON.stringify(boundaryDates)}) as boundary`;
  const pointRowIds = sql`
    select rowid from ${table}
    where car_id = ${carId} and odometer is not null and id not in ${excludedIds}`;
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
  carId: string,
  boundaryDates: CalendarDate[],
): OdometerPoint[] {
  const scope = selectPointScope(database, carId);
  const rows = database.values<[CalendarDate, number]>(sql`
    ${buildBoundaryQuery(entries, scope, boundaryDates)}
    union all
    ${buildBoundaryQuery(odometerReadings, scope, boundaryDates)}
    order by date, odometer`);
  return rows.map(([date, odometer]) => ({ date, odometer }));
}
