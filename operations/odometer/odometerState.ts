import { updateCar } from '@/database/cars';
import type { Database } from '@/database/connection';
import { deleteDistanceMilestones, insertMilestones } from '@/database/milestones';
import {
  selectEarliestPoint,
  selectLatestPoint,
  selectPointAtOrAbove,
  selectPointBelow,
  selectPointScope,
  type PointScope,
} from '@/database/odometerPoints';
import { MAX_DISTANCE } from '@/domain/limits';
import { createMilestone, listMilestoneDistances } from '@/domain/story/milestone';

/** `start` is exclusive and `end` inclusive. */
interface OdometerRange {
  start: number;
  end: number;
}

function writeOdometerState(database: Database, scope: PointScope, ranges: OdometerRange[]): void {
  const { carId } = scope;
  const earliestPoint = selectEarliestPoint(database, scope);
  const latestPoint = selectLatestPoint(database, scope);
  if (!earliestPoint || !latestPoint) throw new Error(`No odometer reading for carId: ${carId}`);
  updateCar(database, carId, {
    odometer: latestPoint.odometer,
    odometerUpdatedAt: latestPoint.date,
  });

  for (const { start, end } of ranges) {
    deleteDistanceMilestones(database, carId, start, end);
    const distances = listMilestoneDistances(
      Math.max(start, earliestPoint.odometer),
      Math.min(end, latestPoint.odometer),
    );
    const milestones = distances.map((distance) => {
      const crossingPoint = selectPointAtOrAbove(database, scope, distance) ?? latestPoint;
      return createMilestone(carId, 'distance', crossingPoint.date, distance);
    });
    insertMilestones(database, milestones);
  }
}

/**
 * Updates the car's odometer, and the distance milestones between the neighbours of each value
 * in `changedOdometers`: the values that the surrounding transaction added or removed.
 */
export function refreshOdometerState(
  database: Database,
  carId: string,
  changedOdometers: (number | null | undefined)[],
): void {
  const odometers = new Set(changedOdometers.filter((value) => typeof value === 'number'));
  if (odometers.size === 0) return;
  const scope = selectPointScope(database, carId);
  // Any write can change whether the initial reading counts.
  if (scope.initialOdometer !== null) odometers.add(scope.initialOdometer);

  const ranges = [...odometers].map((odometer) => ({
    start: selectPointBelow(database, scope, odometer)?.odometer ?? 0,
    end: selectPointAtOrAbove(database, scope, odometer + 1)?.odometer ?? MAX_DISTANCE,
  }));
  writeOdometerState(database, scope, ranges);
}

/** Recomputes the car's odometer and all its distance milestones, after a bulk write. */
export function rebuildOdometerState(database: Database, carId: string): void {
  writeOdometerState(database, selectPointScope(database, carId), [
    { start: 0, end: MAX_DISTANCE },
  ]);
}
