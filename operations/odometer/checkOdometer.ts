import type { Database } from '@/database/connection';
import {
  selectPointBefore,
  selectPointOnOrBefore,
  selectPointScope,
  selectUpperBoundPoint,
} from '@/database/odometerPoints';
import {
  findOdometerConflict,
  isOdometerJump,
  OdometerConflictError,
  type OdometerConflict,
  type OdometerPoint,
} from '@/domain/odometer/odometer';

/** A point about to be saved. `id` is set when it replaces a stored entry or reading. */
export interface CandidatePoint extends OdometerPoint {
  id?: string;
  carId: string;
}

export function detectOdometerConflict(
  database: Database,
  point: CandidatePoint,
): OdometerConflict | null {
  const scope = selectPointScope(database, point.carId, point.id);
  return findOdometerConflict(point.odometer, {
    previousPoint: selectPointBefore(database, scope, point.date),
    nextPoint: selectUpperBoundPoint(database, scope, point.date),
  });
}

export function assertOdometerOrder(database: Database, point: CandidatePoint): void {
  const conflict = detectOdometerConflict(database, point);
  if (conflict) throw new OdometerConflictError(point.odometer, conflict);
}

/** Returns the preceding point when the increase from it needs confirmation; otherwise null. */
export function findJumpOrigin(database: Database, point: CandidatePoint): OdometerPoint | null {
  const scope = selectPointScope(database, point.carId, point.id);
  const previousPoint = selectPointOnOrBefore(database, scope, point.date);
  if (!previousPoint || previousPoint.id === scope.initialReadingId) return null;
  return isOdometerJump(previousPoint, point) ? previousPoint : null;
}
