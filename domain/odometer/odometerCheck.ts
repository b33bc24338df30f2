import type { TermDraft } from '../cars/car';
import type { DistanceUnit } from '../units';
import {
  isOdometerJump,
  type OdometerConflict,
  type OdometerPoint,
  type StoredPoint,
} from './odometer';

/** A stored point, or the start date and start odometer of a term. */
type ReferencePoint = StoredPoint | (OdometerPoint & { source: 'termStart' });

interface PointComparison {
  unit: DistanceUnit;
  /** The point being saved. */
  point: OdometerPoint;
  otherPoint: ReferencePoint;
}

/**
 * A point that may be saved, but is probably a typing error.
 * - `jump`: it is too far from `otherPoint` for the days between them.
 * - `outOfOrder`: it is above `otherPoint`, a later reading, so only one of them can be used.
 * - `unchanged`: it is a full fill at the odometer of `otherPoint`, a fill of another day.
 */
export interface OdometerAnomaly extends PointComparison {
  kind: 'jump' | 'outOfOrder' | 'unchanged';
}

/**
 * Both answers save the point. `confirm` also keeps using the other point if their order allows
 * it; `discardOther` declares the other point wrong.
 */
export type OdometerAnswer = 'confirm' | 'discardOther';

/** What to ask before `point` is saved as a reading. */
export interface ReadingCheck {
  unit: DistanceUnit;
  point: OdometerPoint;
  anomaly: OdometerAnomaly | null;
  /** The readings of the same day that it replaces, unless it plausibly continues them. */
  replacedPoints: OdometerPoint[];
}

export class OdometerConflictError extends Error {
  readonly kind: OdometerConflict['kind'];
  readonly comparison: PointComparison;

  constructor(kind: OdometerConflict['kind'], comparison: PointComparison) {
    const { point, otherPoint } = comparison;
    super(`odometer ${point.odometer} conflicts with ${otherPoint.odometer} on ${otherPoint.date}`);
    this.kind = kind;
    this.comparison = comparison;
  }
}

export function getTermStartPoint({ startDate, startOdometer }: TermDraft): ReferencePoint {
  return { source: 'termStart', date: startDate, odometer: startOdometer };
}

/** True when `point` is above the start odometer before the term, or implausibly far above it later. */
export function isJumpFromTermStart(term: TermDraft, point: OdometerPoint): boolean {
  if (point.odometer <= term.startOdometer) return false;
  return point.date < term.startDate || isOdometerJump(getTermStartPoint(term), point);
}

export function isBelowTermStart(term: TermDraft, point: OdometerPoint): boolean {
  return point.date >= term.startDate && point.odometer < term.startOdometer;
}
