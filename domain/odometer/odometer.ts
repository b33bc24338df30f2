import { findPartitionIndex } from '../binarySearch';
import { compareDates, countDaysBetween, type CalendarDate } from '../calendarDate';
import type { Car } from '../cars/car';

const PLAUSIBLE_BASE_DISTANCE = 2_000;
const PLAUSIBLE_DAILY_DISTANCE = 250;

/** An odometer value on a date, from an entry or a reading. */
export interface OdometerPoint {
  date: CalendarDate;
  odometer: number;
}

/** `id` is that of the entry or reading. */
export interface StoredPoint extends OdometerPoint {
  id: string;
  carId: string;
  source: 'entry' | 'reading';
}

export interface OdometerReading extends OdometerPoint {
  id: string;
  carId: string;
  /** True for the reading entered when the car was added. */
  isInitial: boolean;
  /** True while the reading is considered wrong. It is kept, but counts towards nothing. */
  isIgnored: boolean;
}

/** The closest points on an earlier and on a later day. */
export interface OdometerNeighbours<Point> {
  previousPoint: Point | undefined;
  nextPoint: Point | undefined;
}

export interface OdometerConflict<Point = OdometerPoint> {
  kind: 'lowerThanEarlier' | 'higherThanLater';
  conflictingPoint: Point;
}

/** Returns the latest usable point, which the car's row caches. */
export function getLatestPoint({ odometer, odometerUpdatedAt }: Car): OdometerPoint {
  return { date: odometerUpdatedAt, odometer };
}

/** Points of one day are ordered by odometer, so they never conflict. */
export function comparePoints(first: OdometerPoint, second: OdometerPoint): number {
  return compareDates(first.date, second.date) || first.odometer - second.odometer;
}

export function findOdometerConflict<Point extends OdometerPoint>(
  odometer: number,
  { previousPoint, nextPoint }: OdometerNeighbours<Point>,
): OdometerConflict<Point> | null {
  if (previousPoint && odometer < previousPoint.odometer) {
    return { kind: 'lowerThanEarlier', conflictingPoint: previousPoint };
  }
  if (nextPoint && odometer > nextPoint.odometer) {
    return { kind: 'higherThanLater', conflictingPoint: nextPoint };
  }
  return null;
}

/** True when the distance between the points, in either order, suggests a typing error. */
export function isOdometerJump(first: OdometerPoint, second: OdometerPoint): boolean {
  const elapsedDays = Math.abs(countDaysBetween(first.date, second.date));
  const plausibleDistance = PLAUSIBLE_BASE_DISTANCE + PLAUSIBLE_DAILY_DISTANCE * elapsedDays;
  return Math.abs(second.odometer - first.odometer) > plausibleDistance;
}

/**
 * Returns the odometer at the end of `date`. `points` are earliest first, and the result is
 * constant outside their span.
 */
export function interpolateOdometer(points: OdometerPoint[], date: CalendarDate): number {
  const previousIndex = findPartitionIndex(points, (point) => point.date <= date) - 1;
  const previousPoint = points[previousIndex];
  const nextPoint = points[previousIndex + 1];
  if (!previousPoint || !nextPoint) return (previousPoint ?? nextPoint)?.odometer ?? 0;
  const elapsedDays = countDaysBetween(previousPoint.date, date);
  const totalDays = countDaysBetween(previousPoint.date, nextPoint.date);
  const distance = nextPoint.odometer - previousPoint.odometer;
  return previousPoint.odometer + (distance * elapsedDays) / totalDays;
}
