import { and, desc, eq, gte, sql, type SQL } from 'drizzle-orm';
import type { CalendarDate } from '@/domain/calendarDate';
import { MAX_DATE } from '@/domain/limits';
import type { OdometerPoint } from '@/domain/odometer/odometer';
import {
  calculateNextService,
  type NextService,
  type ServiceInterval,
} from '@/domain/schedules/serviceInterval';
import type { Database } from './connection';
import { selectEarliestPoint, selectPointOnOrBefore } from './odometerPoints';
import { entries, serviceJobs } from './schema';

/** Compares with a literal, so that SQLite can use the partial index. */
function matchScheduledServices(carId: string): SQL {
  return sql`${entries.carId} = ${carId} and ${entries.jobKeys} <> '[]'`;
}

/** Returns the interval of one car, or those of all cars. */
export function selectServiceIntervals(database: Database, carId?: string): ServiceInterval[] {
  const condition = carId ? eq(serviceJobs.carId, carId) : undefined;
  return database.select().from(serviceJobs).where(condition).all() as ServiceInterval[];
}

export function selectServiceInterval(database: Database, carId: string): ServiceInterval | null {
  return selectServiceIntervals(database, carId)[0] ?? null;
}

export function upsertServiceInterval(database: Database, interval: ServiceInterval): void {
  database
    .insert(serviceJobs)
    .values({ ...interval, id: interval.carId, jobKey: 'general' })
    .onConflictDoUpdate({ target: serviceJobs.id, set: interval })
    .run();
}

export function deleteServiceInterval(database: Database, carId: string): void {
  database.delete(serviceJobs).where(eq(serviceJobs.carId, carId)).run();
}

/** Turns the car's scheduled services from `startDate` on into ordinary service entries. */
export function clearScheduledServicesFrom(
  database: Database,
  carId: string,
  startDate: CalendarDate,
): void {
  database
    .update(entries)
    .set({ jobKeys: [] })
    .where(and(matchScheduledServices(carId), gte(entries.date, startDate)))
    .run();
}

/** Returns the latest scheduled service. A missing odometer is the last one known on its date. */
export function selectLoggedService(database: Database, carId: string): OdometerPoint | null {
  const service = database
    .select({ date: entries.date, odometer: entries.odometer })
    .from(entries)
    .where(matchScheduledServices(carId))
    .orderBy(desc(entries.date))
    .limit(1)
    .get();
  if (!service) return null;
  const { date, odometer } = service;
  if (odometer !== null) return { date, odometer };
  const scope = { carId, today: MAX_DATE };
  const nearestPoint =
    selectPointOnOrBefore(database, scope, date) ?? selectEarliestPoint(database, scope);
  return { date, odometer: nearestPoint?.odometer ?? 0 };
}

/** Returns the next service of one car, or of every car, that has an interval. */
export function selectNextServices(database: Database, carId?: string): NextService[] {
  return selectServiceIntervals(database, carId).map((interval) =>
    calculateNextService(interval, selectLoggedService(database, interval.carId)),
  );
}
