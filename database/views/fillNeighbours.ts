import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { FillFuel } from '@/domain/entries/entry';
import type { DraftFill, FillNeighbours } from '@/domain/entries/fillAnomaly';
import type { Database } from '../connection';
import { entries } from '../schema';

/** Enough to hold five public charges among daily ones at home. */
const EARLIER_FILL_COUNT = 150;
const LATER_FILL_COUNT = 10;

export interface DraftPosition {
  /** The stored entry that the draft replaces. */
  id?: string;
  carId: string;
  fuel: FillFuel;
  date: CalendarDate;
}

/** Within its day, an edited fill keeps its insertion order and a new one comes last. */
export function selectFillNeighbours(
  database: Database,
  draft: DraftPosition,
  today: CalendarDate,
): FillNeighbours {
  const { date, odometer, quantity, fullTank, missedPreviousFill } = entries;
  const { amountCents, currency, chargingLocation } = entries;
  const draftRowId = sql`coalesce(
    (select rowid from entries where id = ${draft.id ?? null}), ${Number.MAX_SAFE_INTEGER})`;
  const selectFills = (condition: SQL, order: typeof asc, fillCount: number): DraftFill[] =>
    database
      .select({
        date,
        odometer,
        quantity,
        fullTank,
        missedPreviousFill,
        amountCents,
        currency,
        chargingLocation,
      })
      .from(entries)
      .where(and(eq(entries.carId, draft.carId), eq(entries.fuel, draft.fuel), condition))
      .orderBy(order(date), order(sql`rowid`))
      .limit(fillCount)
      .all();
  const isEarlier = sql`(date, rowid) < (${draft.date}, ${draftRowId})`;
  const isLater = sql`(date, rowid) > (${draft.date}, ${draftRowId}) and date <= ${today}`;
  return {
    earlierFills: selectFills(isEarlier, desc, EARLIER_FILL_COUNT).reverse(),
    laterFills: selectFills(isLater, asc, LATER_FILL_COUNT),
  };
}
