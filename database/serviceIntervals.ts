import { and, desc, eq, sql } from 'drizzle-orm';
import type { OdometerPoint } from '@/domain/odometer';
import {
  calculateNextService,
  type NextService,
  type ServiceInterval,
} from '@/domain/serviceInterval';
import type { Database } from './connection';
import { selectEarliestPoint, selectPointOnOrBefore, selectPointScope } from './odometerPoints';
import { entries, serviceIntervals } from './schema';

export function selectServiceInterval(database: Database, carId: string): ServiceInterval | null {
  return (
    database.select().from(serviceIntervals).where(eq(serviceIntervals.carId, carId)).get() ?? null
  );
}

export function upsertServiceInterval(database: Database, interval: ServiceInterval): void {
  database
    .insert(serviceIntervals)
    .values(interval)
    .onConflictDoUpdate({ target: serviceIntervals.carId, set: interval })
    .run();
}

export function deleteServiceInterval(database: Database, carId: string): void {
  database.delete(serviceIntervals).where(eq(serviceIntervals.carId, carId)).run();
}

/** Returns the latest scheduled service. One without an odometer takes the last value known then. */
export function selectLoggedService(database: Database, carId: string): OdometerPoint | null {
  const service = database
    .select({ date: entries.date, odometer: entries.odometer })
    .from(entries)
    // A literal, because SQLite does not match a partial index against a bound parameter.
    .where(and(eq(entries.carId, carId), sql`${entries.isScheduledService} = 1`))
    .orderBy(desc(entries.date))
    .limit(1)
    .get();
  if (!service) return null;
  const { date, odometer } = service;
  if (odometer !== null) return { date, odometer };
  const scope = selectPointScope(database, carId);
  const nearestPoint =
    selectPointOnOrBefore(database, scope, date) ?? selectEarliestPoint(database, scope);
  return { date, odometer: nearestPoint?.odometer ?? 0 };
}

/** Returns the next service of every car that has an interval, archived ones included. */
export function selectNextServices(database: Database): NextService[] {
  const intervals = database.select().from(serviceIntervals).all();
  return intervals.map((interval) =>
    calculateNextService(interval, selectLoggedService(database, interval.carId)),
  );
}
