import { and, desc, eq, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { OdometerReading } from '@/domain/odometer/odometer';
import type { Database } from './connection';
import { insertRows } from './insertRows';
import { odometerReadings as readings } from './schema';

function selectFirstReading(database: Database, ...conditions: SQL[]): OdometerReading | null {
  const condition = and(...conditions);
  return database.select().from(readings).where(condition).limit(1).get() ?? null;
}

export function selectReading(database: Database, readingId: string): OdometerReading | null {
  return selectFirstReading(database, eq(readings.id, readingId));
}

export function selectInitialReading(database: Database, carId: string): OdometerReading | null {
  return selectFirstReading(database, eq(readings.carId, carId), eq(readings.isInitial, true));
}

/** Returns the car's readings that match `condition`, latest first. */
function selectReadings(database: Database, carId: string, condition: SQL): OdometerReading[] {
  return database
    .select()
    .from(readings)
    .where(and(eq(readings.carId, carId), condition))
    .orderBy(desc(readings.date))
    .all();
}

export function selectReadingsOnDate(
  database: Database,
  carId: string,
  date: CalendarDate,
): OdometerReading[] {
  return selectReadings(database, carId, eq(readings.date, date));
}

/** Returns the readings up to `endDate`, inclusive, latest first. */
export function selectReadingsUntil(
  database: Database,
  carId: string,
  endDate: CalendarDate,
): OdometerReading[] {
  return selectReadings(database, carId, lte(readings.date, endDate));
}

/** Compares with a literal, so that SQLite can use the partial index. */
export function selectIgnoredReadings(database: Database, carId: string): OdometerReading[] {
  return selectReadings(database, carId, sql`${readings.isIgnored} = 1`);
}

export function setReadingIgnored(database: Database, readingId: string, isIgnored: boolean): void {
  database.update(readings).set({ isIgnored }).where(eq(readings.id, readingId)).run();
}

export function isOnlyReading(database: Database, { id, carId }: OdometerReading): boolean {
  return selectFirstReading(database, eq(readings.carId, carId), ne(readings.id, id)) === null;
}

export function insertReadings(database: Database, newReadings: OdometerReading[]): void {
  insertRows(database, readings, newReadings);
}

export function upsertReading(database: Database, reading: OdometerReading): void {
  database
    .insert(readings)
    .values(reading)
    .onConflictDoUpdate({ target: readings.id, set: reading })
    .run();
}

export function deleteReadingRow(database: Database, readingId: string): void {
  database.delete(readings).where(eq(readings.id, readingId)).run();
}
