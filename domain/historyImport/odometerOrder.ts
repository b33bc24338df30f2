import { compareDates } from '../calendarDate';
import { MAX_DISTANCE } from '../limits';
import { findOdometerConflict, isOdometerJump, type OdometerPoint } from '../odometer/odometer';
import {
  createRowIssue,
  type CarRecords,
  type ImportedEntry,
  type ImportedReading,
  type RowIssue,
  type WarningReason,
} from './parsedHistory';

/** Fewer disagreeing readings can be typing errors in the right car's history. */
const MIN_MISMATCH_COUNT = 3;

export interface CheckedRecords extends CarRecords {
  warnings: RowIssue<WarningReason>[];
}

/** A reading of the file, and the car's own point that it cannot follow or precede. */
export interface OdometerMismatch {
  importedPoint: OdometerPoint;
  storedPoint: OdometerPoint;
}

/** Points of one day are ordered by odometer, so they never conflict. */
export function comparePoints(first: OdometerPoint, second: OdometerPoint): number {
  return compareDates(first.date, second.date) || first.odometer - second.odometer;
}

/** Returns the readings and the entries that have an odometer, earliest first. */
export function listPoints({ entries, readings }: CarRecords): ImportedReading[] {
  const entryPoints = entries.filter(
    (entry): entry is ImportedEntry & OdometerPoint => entry.odometer !== null,
  );
  return [...readings, ...entryPoints].sort(comparePoints);
}

/** Binary search for the length of the prefix of `items` that satisfies `isInPrefix`. */
function findPartitionIndex<Item>(items: Item[], isInPrefix: (item: Item) => boolean): number {
  let startIndex = 0;
  let endIndex = items.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (isInPrefix(items[middleIndex] as Item)) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return startIndex;
}

/** Returns a longest non-decreasing subsequence of `readings`, in O(n log n). */
function findOrderedReadings(readings: ImportedReading[]): Set<ImportedReading> {
  // tails[n] ends the subsequence of length n + 1 that has the lowest last odometer.
  const tails: ImportedReading[] = [];
  const predecessors = new Map<ImportedReading, ImportedReading | undefined>();
  for (const reading of readings) {
    const index = findPartitionIndex(tails, ({ odometer }) => odometer <= reading.odometer);
    predecessors.set(reading, tails[index - 1]);
    tails[index] = reading;
  }
  const orderedReadings = new Set<ImportedReading>();
  for (let reading = tails.at(-1); reading; reading = predecessors.get(reading)) {
    orderedReadings.add(reading);
  }
  return orderedReadings;
}

/** Removes `points`. An entry among them loses only its odometer. */
export function dropPoints(
  records: CheckedRecords,
  points: ImportedReading[],
  reason: WarningReason,
): CheckedRecords {
  if (points.length === 0) return records;
  const droppedPoints = new Set<object>(points);
  const warnings = points.map((point) => createRowIssue(point, reason, String(point.odometer)));
  return {
    entries: records.entries.map((entry) =>
      droppedPoints.has(entry) ? { ...entry, odometer: null } : entry,
    ),
    readings: records.readings.filter((reading) => !droppedPoints.has(reading)),
    purchase: records.purchase,
    warnings: records.warnings.concat(warnings),
  };
}

/** Removes the fewest points that restore the order, and all but the highest reading of a day. */
export function dropUnorderedPoints(records: CheckedRecords): CheckedRecords {
  const points = listPoints(records);
  const orderedPoints = findOrderedReadings(points);
  const unorderedPoints = points.filter((point) => !orderedPoints.has(point));
  const orderedRecords = dropPoints(records, unorderedPoints, 'odometerOutOfOrder');
  const supersededReadings = [...orderedRecords.readings]
    .sort(comparePoints)
    .filter(({ date }, index, readings) => date === readings[index + 1]?.date);
  return dropPoints(orderedRecords, supersededReadings, 'secondReading');
}

/** Returns the stored point that rules `point` out. `storedPoints` are earliest first. */
function findConflictingPoint(
  { date, odometer }: OdometerPoint,
  storedPoints: OdometerPoint[],
): OdometerPoint | undefined {
  const previousPoint =
    storedPoints[findPartitionIndex(storedPoints, (point) => point.date < date) - 1];
  const nextPoint = storedPoints[findPartitionIndex(storedPoints, (point) => point.date <= date)];
  return findOdometerConflict(odometer, { previousPoint, nextPoint })?.conflictingPoint;
}

/** Returns the neighbouring stored point that is implausibly far from `point`. */
function findDistantPoint(
  point: OdometerPoint,
  storedPoints: OdometerPoint[],
): OdometerPoint | undefined {
  const index = findPartitionIndex(
    storedPoints,
    (storedPoint) => comparePoints(storedPoint, point) < 0,
  );
  const [previousPoint, nextPoint] = [storedPoints[index - 1], storedPoints[index]];
  if (previousPoint && isOdometerJump(previousPoint, point)) return previousPoint;
  return nextPoint && isOdometerJump(point, nextPoint) ? nextPoint : undefined;
}

/** Returns the latest mismatch when `records` look like the history of another car. */
export function findOdometerMismatch(
  records: CarRecords,
  storedPoints: OdometerPoint[],
): OdometerMismatch | undefined {
  const points = listPoints(records);
  const mismatches = points.flatMap((importedPoint) => {
    const storedPoint =
      findConflictingPoint(importedPoint, storedPoints) ??
      findDistantPoint(importedPoint, storedPoints);
    return storedPoint ? { importedPoint, storedPoint } : [];
  });
  const isOtherCar =
    mismatches.length >= MIN_MISMATCH_COUNT || mismatches.length > points.length / 2;
  return isOtherCar ? mismatches.at(-1) : undefined;
}

/** Removes the points that the entry editor would reject against `storedPoints`. */
export function dropConflictingPoints(
  records: CheckedRecords,
  storedPoints: OdometerPoint[],
): CheckedRecords {
  const conflictingPoints = listPoints(records).filter(
    (point) => point.odometer > MAX_DISTANCE || findConflictingPoint(point, storedPoints),
  );
  return dropPoints(records, conflictingPoints, 'odometerConflict');
}

/** No later reading exposes a typing error in the latest one, which becomes the car's odometer. */
export function checkLatestPoint(records: CarRecords): RowIssue<WarningReason>[] {
  const points = listPoints(records);
  const latestPoint = points.at(-1);
  const previousPoint = points.findLast(({ line }) => line !== latestPoint?.line);
  const isJump = previousPoint && latestPoint && isOdometerJump(previousPoint, latestPoint);
  return isJump ? [createRowIssue(latestPoint, 'odometerJump', String(latestPoint.odometer))] : [];
}
