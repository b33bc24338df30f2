import { requireCarProfile, selectCars, updateCar, updateTerm } from '@/database/cars';
import type { Database } from '@/database/connection';
import { deleteDistanceMilestones, insertMilestones } from '@/database/milestones';
import {
  selectCrossingDates,
  selectEarliestPoint,
  selectLatestPoint,
  selectPointAtOrAbove,
  selectPointBefore,
  selectPointBelow,
  selectPointsBetween,
  type PointScope,
} from '@/database/odometerPoints';
import { runTransaction } from '@/database/transaction';
import { getAllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { getEarliestDate, type CalendarDate } from '@/domain/calendarDate';
import type { Car } from '@/domain/cars/car';
import { limitOverrunAcceptance } from '@/domain/contracts/overrun';
import { MAX_DATE, MAX_DISTANCE } from '@/domain/limits';
import type { OdometerPoint } from '@/domain/odometer/odometer';
import { createMilestone, listMilestoneDistances } from '@/domain/story/milestone';
import { getToday, type AppContext } from '../appContext';
import { ignoreUnorderedReadings, restoreIgnoredReadings } from './ignoredReadings';

/** `start` is exclusive and `end` inclusive. */
interface OdometerRange {
  start: number;
  end: number;
}

/** Returns the latest usable point, allowing for rows that were dated by a wrong clock. */
function findCurrentPoint(database: Database, car: Car, today: CalendarDate): OdometerPoint {
  const scope = { carId: car.id, today };
  const latestPoint = selectLatestPoint(database, scope);
  if (!latestPoint) {
    // Every row is in the future, but a car needs an odometer.
    const { odometer } = selectEarliestPoint(database, { ...scope, today: MAX_DATE }) ?? car;
    return { odometer, date: getEarliestDate([car.odometerUpdatedAt, today]) };
  }
  // An entry saved with a future date can be below `previousPoint`, and must not lower the odometer.
  const previousPoint = selectPointBefore(database, scope, latestPoint.date);
  return previousPoint && previousPoint.odometer > latestPoint.odometer
    ? previousPoint
    : latestPoint;
}

function writeOdometerState(
  database: Database,
  car: Car,
  today: CalendarDate,
  ranges: OdometerRange[],
): void {
  const scope = { carId: car.id, today };
  const currentPoint = findCurrentPoint(database, car, today);
  const earliestPoint = selectEarliestPoint(database, scope) ?? currentPoint;
  updateCar(database, car.id, {
    odometer: currentPoint.odometer,
    odometerUpdatedAt: currentPoint.date,
  });

  for (const { start, end } of ranges) {
    deleteDistanceMilestones(database, car.id, start, end);
    const distances = listMilestoneDistances(
      Math.max(start, earliestPoint.odometer),
      Math.min(end, currentPoint.odometer),
    );
    const dates = selectCrossingDates(database, scope, distances);
    const milestones = distances.map((distance, index) =>
      createMilestone(car.id, 'distance', dates[index] ?? currentPoint.date, distance),
    );
    insertMilestones(database, milestones);
  }
}

/** An overrun that was accepted for a mistyped odometer must not cover a later, real one. */
function correctOverrunAcceptance(database: Database, scope: PointScope, previousCar: Car): void {
  const { odometer, odometerUpdatedAt: date } = previousCar;
  const points = selectPointsBetween(database, { ...scope, today: MAX_DATE }, date, date);
  const isCorrection = !points.some((point) => point.odometer === odometer);
  const status = getAllowanceStatus(requireCarProfile(database, scope.carId), scope.today);
  if (isCorrection && status) updateTerm(database, scope.carId, limitOverrunAcceptance(status));
}

/**
 * Updates what follows from a car's points: its odometer, its ignored readings, an accepted overrun,
 * and the distance milestones between the neighbours of each value in `changedOdometers`, which are
 * the values that the surrounding transaction added or removed.
 */
export function refreshOdometerState(
  context: AppContext,
  carId: string,
  changedOdometers: (number | null | undefined)[],
): void {
  const odometers = new Set(changedOdometers.filter((value) => typeof value === 'number'));
  if (odometers.size === 0) return;
  const { database } = context;
  const scope = { carId, today: getToday(context) };
  const { car, term } = requireCarProfile(database, carId);
  for (const odometer of restoreIgnoredReadings(database, carId)) odometers.add(odometer);

  const ranges = [...odometers].map((odometer) => ({
    start: selectPointBelow(database, scope, odometer)?.odometer ?? 0,
    end: selectPointAtOrAbove(database, scope, odometer + 1)?.odometer ?? MAX_DISTANCE,
  }));
  writeOdometerState(database, car, scope.today, ranges);
  if (term?.overrunAcceptedUntil) correctOverrunAcceptance(database, scope, car);
}

/** Recomputes the car's ignored readings, odometer and distance milestones, after a bulk write. */
export function rebuildOdometerState(context: AppContext, carId: string): void {
  const { database } = context;
  const today = getToday(context);
  restoreIgnoredReadings(database, carId);
  ignoreUnorderedReadings(database, { carId, today });
  const { car } = requireCarProfile(database, carId);
  writeOdometerState(database, car, today, [{ start: 0, end: MAX_DISTANCE }]);
}

/**
 * Rebuilds the state of each car whose latest point changed with the date: a future row became due,
 * or the clock was set back. Returns true when there was such a car.
 */
export function syncOdometersWithClock(context: AppContext): boolean {
  const { database } = context;
  const today = getToday(context);
  const outdatedCars = selectCars(database).filter(
    (car) => selectLatestPoint(database, { carId: car.id, today })?.date !== car.odometerUpdatedAt,
  );
  for (const { id } of outdatedCars)
    runTransaction(database, () => rebuildOdometerState(context, id));
  return outdatedCars.length > 0;
}
