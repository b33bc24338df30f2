import { sql } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { EntryTotal } from '@/domain/costs/costPart';
import type { Database } from './connection';
import { CAR_ID, prepareSql, TODAY } from './preparedQuery';

const NEGATED_ENTRIES = sql`
  select type, currency, coalesce(series_id, ''), -amount_cents, -1 from entries
  where amount_cents is not null`;

const queryTotals = prepareSql<EntryTotal>(sql`
  select type, currency, nullif(series_id, '') as seriesId,
    sum(amount_cents) as amountCents, sum(entry_count) as entryCount
  from (
    select type, currency, series_id, amount_cents, entry_count from entry_totals
    where car_id = ${CAR_ID}
    union all ${NEGATED_ENTRIES} and car_id = ${CAR_ID} and date > ${TODAY}
    union all ${NEGATED_ENTRIES} and id = ${sql.placeholder('excludedId')} and date <= ${TODAY}
  )
  group by type, currency, series_id having sum(entry_count) > 0`);

/**
 * Sums the car's entries up to `today`, except the one with `excludedId`, without reading them.
 * Triggers on `entries` maintain `entry_totals`, where an empty `series_id` stands for none.
 */
export function selectEntryTotals(
  database: Database,
  carId: string,
  today: CalendarDate,
  excludedId: string | null = null,
): EntryTotal[] {
  return queryTotals(database, { carId, today, excludedId });
}
