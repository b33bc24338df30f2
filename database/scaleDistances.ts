import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from './connection';
import { cars, entries, odometerReadings, serviceJobs } from './schema';

/** Multiplies the distances in the car's purchase, entries, readings and service jobs by `factor`. */
export function scaleDistances(database: Database, carId: string, factor: number): void {
  const scaleColumn = (column: Column): SQL => sql`cast(round(${column} * ${factor}) as integer)`;
  database
    .update(cars)
    .set({ purchaseOdometer: scaleColumn(cars.purchaseOdometer) })
    .where(eq(cars.id, carId))
    .run();
  for (const table of [entries, odometerReadings]) {
    database
      .update(table)
      .set({ odometer: scaleColumn(table.odometer) })
      .where(eq(table.carId, carId))
      .run();
  }
  database
    .update(serviceJobs)
    .set({
      intervalDistance: scaleColumn(serviceJobs.intervalDistance),
      baselineOdometer: scaleColumn(serviceJobs.baselineOdometer),
    })
    .where(eq(serviceJobs.carId, carId))
    .run();
}
