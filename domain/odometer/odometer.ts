import { countDaysBetween, type CalendarDate } from '../calendarDate';

const PLAUSIBLE_BASE_DISTANCE = 2_000;
const PLAUSIBLE_DAILY_DISTANCE = 250;

/** An odometer value on a date, from an entry or a reading. */
export interface OdometerPoint {
  date: CalendarDate;
  odometer: number;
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
interface OdometerNeighbours {
  previousPoint: OdometerPoint | undefined;
  nextPoint: OdometerPoint | undefined;
}

export interface OdometerConflict {
  kind: 'lowerThanEarlier' | 'higherThanLater';
  conflictingPoint: OdometerPoint;
}

export class OdometerConflictError extends Error {
  readonly conflict: OdometerConflict;

  constructor(odometer: number, conflict: OdometerConflict) {
    const { date, odometer: conflictingOdometer } = conflict.conflictingPoint;
    super(`odometer ${odometer} conflicts with ${conflictingOdometer} on ${date}`);
    this.conflict = conflict;
  }
}

export function findOdometerConflict(
  odometer: number,
  { previousPoint, nextPoint }: OdometerNeighbours,
): OdometerConflict | null {
  if (previousPoint && odometer < previousPoint.odometer) {
    return { kind: 'lowerThanEarlier', conflictingPoint: previousPoint };
  }
  if (nextPoint && odometer > nextPoint.odometer) {
    return { kind: 'higherThanLater', conflictingPoint: nextPoint };
  }
  return null;
}

/** True when the increase is large enough to be a typing error. */
export function isOdometerJump(previousPoint: OdometerPoint, point: OdometerPoint): boolean {
  const elapsedDays = countDaysBetween(previousPoint.date, point.date);
  const plausibleDistance = PLAUSIBLE_BASE_DISTANCE + PLAUSIBLE_DAILY_DISTANCE * elapsedDays;
  return point.odometer - previousPoint.odometer > plausibleDistance;
}

/**
 * Returns the odometer at the end of `date`. `points` are earliest first, and the result is
 * constant outside their span.
 */
export function interpolateOdometer(points: OdometerPoint[], date: CalendarDate): number {
  const previousIndex = points.findLastIndex((point) => point.date <= date);
  const previousPoint = points[previousIndex];
  const nextPoint = points[previousIndex + 1];
  if (!previousPoint || !nextPoint) return (previousPoint ?? nextPoint)?.odometer ?? 0;
  const elapsedDays = countDaysBetween(previousPoint.date, date);
  const totalDays = countDaysBetween(previousPoint.date, nextPoint.date);
  const distance = nextPoint.odometer - previousPoint.odometer;
  return previousPoint.odometer + (distance * elapsedDays) / totalDays;
}
