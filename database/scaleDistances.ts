import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from './connection';
import { selectOutcomes, updateOutcome } from './outcomes';
import { cars, entries, odometerReadings, serviceJobs } from './schema';

function scaleOutcomes(database: Database, carId: string, factor: number): void {
  const scaleDistance = (distance: number): number => Math.round(distance * factor);
  for (const { id, previousState } of selectOutcomes(database, carId)) {
    const { term, readings, entryOdometer } = previousState;
    for (const reading of readings) reading.odometer = scaleDistance(reading.odometer);
    if (entryOdometer) entryOdometer.odometer = scaleDistance(entryOdometer.odometer);
    if (term) {
      term.capDistance &&= scaleDistance(term.capDistance);
      term.acceptedOverrunDistance &&= scaleDistance(term.acceptedOverrunDistance);
    }
    updateOutcome(database, id, { previousState });
  }
}

/** Multiplies the distances in the car's purchase, entries, readings, jobs and outcomes by `factor`. */
export function scaleDistances(database: Database, carId: string, factor: number): void {
  const scaleColumn = (column: Column): SQL => sql`cast(round(${column} * ${factor}) as integer)`;
  database
    .update(cars)
    .set({ purchaseOdometer: scaleColumn(cars.purchaseOdometer) })
    .where(eq(cars.id, carId))
    .run();
  scaleOutcomes(database, carId, factor);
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
