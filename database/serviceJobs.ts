import { eq, sql } from 'drizzle-orm';
import type { ServiceJob } from '@/domain/schedules/serviceJob';
import type { Database } from './connection';
import { CAR_ID, prepareQuery } from './preparedQuery';
import { serviceJobs } from './schema';

const queryJobs = prepareQuery((database) =>
  database
    .select()
    .from(serviceJobs)
    .where(sql`${CAR_ID} is null or car_id = ${CAR_ID}`)
    .orderBy(sql`rowid`),
);

/** Returns the jobs of one car, or those of all cars, in insertion order. */
export function selectServiceJobs(database: Database, carId?: string): ServiceJob[] {
  return queryJobs(database, { carId: carId ?? null });
}

export function upsertServiceJob(database: Database, job: ServiceJob): void {
  database
    .insert(serviceJobs)
    .values(job)
    .onConflictDoUpdate({ target: serviceJobs.id, set: job })
    .run();
}

/** Entries keep the job's key, and with it their title. */
export function deleteServiceJob(database: Database, jobId: string): void {
  database.delete(serviceJobs).where(eq(serviceJobs.id, jobId)).run();
}
