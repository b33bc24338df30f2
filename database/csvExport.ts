import { eq, sql } from 'drizzle-orm';
import type { Entry } from '@/domain/entries/entry';
import type { Database } from './connection';
import { entryColumns } from './entries';
import { entries } from './schema';

/** Returns the entries of one car, or of all cars when `carId` is null, oldest first. */
export function selectEntriesForExport(database: Database, carId: string | null): Entry[] {
  return database
    .select(entryColumns)
    .from(entries)
    .where(carId === null ? undefined : eq(entries.carId, carId))
    .orderBy(entries.date, sql`rowid`)
    .all();
}
