import { requireCarProfile } from '@/database/cars';
import type { Database } from '@/database/connection';
import { selectEntry, upsertEntry } from '@/database/entries';
import {
  selectAdjacentPoints,
  selectFillAtSameOdometer,
  selectOtherDayNeighbours,
  type PointScope,
} from '@/database/odometerPoints';
import { setReadingIgnored } from '@/database/odometerReadings';
import { getActiveTerm } from '@/domain/allowance/allowanceStatus';
import type { CarProfile } from '@/domain/cars/car';
import type { Entry } from '@/domain/entries/entry';
import { inferFuel } from '@/domain/entries/fillFuel';
import {
  findOdometerConflict,
  isOdometerJump,
  type OdometerPoint,
} from '@/domain/odometer/odometer';
import {
  getTermStartPoint,
  isBelowTermStart,
  isJumpFromTermStart,
  OdometerConflictError,
  type OdometerAnomaly,
  type OdometerAnswer,
} from '@/domain/odometer/odometerCheck';
import { getToday, type AppContext } from '../appContext';

/** A point may contradict one later reading, and nothing else. Throws `OdometerConflictError`. */
function checkOrder(
  database: Database,
  scope: PointScope,
  profile: CarProfile,
  point: OdometerPoint,
): OdometerAnomaly | null {
  const { unit } = profile.car;
  const neighbours = selectOtherDayNeighbours(database, scope, point.date);
  const conflict = findOdometerConflict(point.odometer, neighbours);
  if (!conflict) return null;
  const otherPoint = conflict.conflictingPoint;
  const comparison = { unit, point, otherPoint };
  if (conflict.kind === 'higherThanLater' && otherPoint.source === 'reading') {
    const excludedIds = [...(scope.excludedIds ?? []), otherPoint.id];
    const remainingNeighbours = selectOtherDayNeighbours(
      database,
      { ...scope, excludedIds },
      point.date,
    );
    if (!findOdometerConflict(point.odometer, remainingNeighbours)) {
      return { kind: 'outOfOrder', ...comparison };
    }
  }
  throw new OdometerConflictError(conflict.kind, comparison);
}

function assertNotBelowTermStart(profile: CarProfile, point: OdometerPoint): void {
  const term = getActiveTerm(profile);
  if (!term || !isBelowTermStart(term, point)) return;
  const otherPoint = getTermStartPoint(term);
  throw new OdometerConflictError('lowerThanEarlier', {
    unit: profile.car.unit,
    point,
    otherPoint,
  });
}

function findJump(
  database: Database,
  scope: PointScope,
  profile: CarProfile,
  point: OdometerPoint,
): OdometerAnomaly | null {
  const { unit } = profile.car;
  const adjacentPoints = selectAdjacentPoints(database, scope, point);
  const otherPoint = adjacentPoints.find((adjacentPoint) => isOdometerJump(adjacentPoint, point));
  if (otherPoint) return { kind: 'jump', unit, point, otherPoint };

  const term = getActiveTerm(profile);
  if (!term || !isJumpFromTermStart(term, point)) return null;
  // A neighbour with the same jump was confirmed when it was saved.
  if (adjacentPoints.some((adjacentPoint) => isJumpFromTermStart(term, adjacentPoint))) return null;
  return { kind: 'jump', unit, point, otherPoint: getTermStartPoint(term) };
}

/**
 * Returns what is implausible about `point` once it replaces the rows in `replacedIds`, or null.
 * Throws `OdometerConflictError` when it cannot be saved.
 */
export function checkPoint(
  context: AppContext,
  profile: CarProfile,
  point: OdometerPoint,
  replacedIds: string[],
): OdometerAnomaly | null {
  const { database } = context;
  const scope = { carId: profile.car.id, today: getToday(context), excludedIds: replacedIds };
  const orderAnomaly = checkOrder(database, scope, profile, point);
  assertNotBelowTermStart(profile, point);
  return orderAnomaly ?? findJump(database, scope, profile, point);
}

/** Applies `checkPoint` to an entry, unless it has no odometer or its stored point is unchanged. */
export function checkEntryOdometer(
  context: AppContext,
  entry: Omit<Entry, 'id'> & { id?: string },
): OdometerAnomaly | null {
  const { database } = context;
  const { id, carId, date, odometer } = entry;
  const storedEntry = id ? selectEntry(database, id) : null;
  const isUnchanged =
    storedEntry?.carId === carId && storedEntry.date === date && storedEntry.odometer === odometer;
  if (odometer === null || isUnchanged) return null;

  const profile = requireCarProfile(database, carId);
  const point = { date, odometer };
  const excludedIds = id ? [id] : [];
  const anomaly = checkPoint(context, profile, point, excludedIds);
  if (anomaly || !entry.fullTank || !entry.quantityUnit) return anomaly;
  const fuel = entry.fuel ?? inferFuel(profile.car.fuelType, entry.quantityUnit);
  const scope = { carId, today: getToday(context), excludedIds };
  const otherPoint = selectFillAtSameOdometer(database, scope, { ...point, fuel });
  return otherPoint ? { kind: 'unchanged', unit: profile.car.unit, point, otherPoint } : null;
}

/**
 * Discards the anomaly's other point if `answer` requires it: a reading is ignored, and an entry
 * loses its odometer. Throws `OdometerConflictError` for an unanswered `outOfOrder` anomaly.
 */
export function resolveAnomaly(
  database: Database,
  anomaly: OdometerAnomaly,
  answer: OdometerAnswer | undefined,
): void {
  const { kind, otherPoint } = anomaly;
  if (kind === 'outOfOrder' && !answer) throw new OdometerConflictError('higherThanLater', anomaly);
  if (kind !== 'outOfOrder' && answer !== 'discardOther') return;
  if (otherPoint.source === 'reading') setReadingIgnored(database, otherPoint.id, true);
  const entry = otherPoint.source === 'entry' && selectEntry(database, otherPoint.id);
  if (entry) upsertEntry(database, { ...entry, odometer: null });
}
