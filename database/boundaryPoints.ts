import { sql, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { OdometerPoint } from '@/domain/odometer/odometer';
import type { Database } from './connection';
import type { PointScope } from './odometerPoints';
import { CAR_ID, prepareSql, TODAY } from './preparedQuery';
import { entries, odometerReadings } from './schema';

function buildBoundaryQuery(table: typeof entries | typeof odometerReadings, isUsable: SQL): SQL {
  const boundaries = sql`json_each(${sql.placeholder('datesJson')}) as boundary`;
  // The unary plus makes SQLite seek by the boundary date, and not by `today`.
  const pointRowIds = sql`
    select rowid from ${table} where car_id = ${CAR_ID} and +date <= ${TODAY} and ${isUsable}`;
  return sql`
    select date, odometer from ${table} where rowid in (
      select (${pointRowIds} and date < boundary.value order by date desc, odometer desc limit 1)
      from ${boundaries}
      union all
      select (${pointRowIds} and date >= boundary.value order by date, odometer limit 1)
      from ${boundaries}
    )`;
}

const queryBoundaryPoints = prepareSql<OdometerPoint>(sql`
  ${buildBoundaryQuery(entries, sql`odometer is not null`)}
  union all
  ${buildBoundaryQuery(odometerReadings, sql`not is_ignored`)}
  order by date, odometer`);

/**
 * Returns the last point before each of `boundaryDates` and the first on or after it, earliest
 * first. They suffice to interpolate the odometer at the start of each of those dates.
 */
export function selectBoundaryPoints(
  database: Database,
  { carId, today }: Pick<PointScope, 'carId' | 'today'>,
  boundaryDates: CalendarDate[],
): OdometerPoint[] {
  return queryBoundaryPoints(database, { carId, today, datesJson: JSON.stringify(boundaryDates) });
}
