import type { Database } from '@/database/connection';
import {
  selectAdjacentPoints,
  selectOtherDayNeighbours,
  type PointScope,
} from '@/database/odometerPoints';
import {
  selectIgnoredReadings,
  selectReadingsUntil,
  setReadingIgnored,
} from '@/database/odometerReadings';
import { MAX_DATE } from '@/domain/limits';
import {
  findOdometerConflict,
  isOdometerJump,
  type OdometerReading,
} from '@/domain/odometer/odometer';

/** Future points count here, or a clock that is set back would restore a reading permanently. */
function fitsNeighbours(database: Database, reading: OdometerReading): boolean {
  const scope = { carId: reading.carId, today: MAX_DATE };
  const neighbours = selectOtherDayNeighbours(database, scope, reading.date);
  if (findOdometerConflict(reading.odometer, neighbours)) return false;
  const adjacentPoints = selectAdjacentPoints(database, scope, reading);
  return !adjacentPoints.some((point) => isOdometerJump(point, reading));
}

/** Uses each ignored reading again that nothing contradicts any more. Returns their odometers. */
export function restoreIgnoredReadings(database: Database, carId: string): number[] {
  const restoredOdometers: number[] = [];
  for (const reading of selectIgnoredReadings(database, carId)) {
    if (!fitsNeighbours(database, reading)) continue;
    setReadingIgnored(database, reading.id, false);
    restoredOdometers.push(reading.odometer);
  }
  return restoredOdometers;
}

/**
 * Ignores each reading that alone breaks the order: a car's initial reading below imported history,
 * or one saved under a wrong clock. Of two readings that contradict only each other, the later
 * is ignored.
 */
export function ignoreUnorderedReadings(database: Database, scope: PointScope): void {
  for (const { id, date, odometer } of selectReadingsUntil(database, scope.carId, scope.today)) {
    const neighbours = selectOtherDayNeighbours(database, { ...scope, excludedIds: [id] }, date);
    const { previousPoint, nextPoint } = neighbours;
    const areNeighboursOrdered =
      (previousPoint?.odometer ?? 0) <= (nextPoint?.odometer ?? Infinity);
    if (areNeighboursOrdered && findOdometerConflict(odometer, neighbours)) {
      setReadingIgnored(database, id, true);
    }
  }
}
