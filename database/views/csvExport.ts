import { and, eq, sql } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entries/entry';
import type { Database } from '../connection';
import { entryColumns, matchVisibleEntries } from '../entries';
import { entries } from '../schema';

/** Returns the visible entries of one car, or of all cars when `carId` is null, oldest first. */
export function selectEntriesForExport(
  database: Database,
  carId: string | null,
  today: CalendarDate,
): Entry[] {
  return database
    .select(entryColumns)
    .from(entries)
    .where(and(carId === null ? undefined : eq(entries.carId, carId), matchVisibleEntries(today)))
    .orderBy(entries.date, sql`rowid`)
    .all();
}
