import { eq, sql } from 'drizzle-orm';
import type { ServiceJob } from '@/domain/schedules/serviceJob';
import type { Database } from './connection';
import { serviceJobs } from './schema';

/** Returns the jobs of one car, or those of all cars, in insertion order. */
export function selectServiceJobs(database: Database, carId?: string): ServiceJob[] {
  return database
    .select()
    .from(serviceJobs)
    .where(carId ? eq(serviceJobs.carId, carId) : undefined)
    .orderBy(sql`rowid`)
    .all();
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
