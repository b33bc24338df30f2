import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import type { OdometerReading } from '@/domain/odometer/odometer';
import type { Database } from './connection';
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

/** Returns the car's non-initial reading on `date`. There is at most one. */
export function selectUpdateOnDate(
  database: Database,
  carId: string,
  date: CalendarDate,
): OdometerReading | null {
  return selectFirstReading(
    database,
    eq(readings.carId, carId),
    eq(readings.isInitial, false),
    eq(readings.date, date),
  );
}

export function isOnlyReading(database: Database, { id, carId }: OdometerReading): boolean {
  return selectFirstReading(database, eq(readings.carId, carId), ne(readings.id, id)) === null;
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
