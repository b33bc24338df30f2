import { findPartitionIndex } from '../binarySearch';
import {
  comparePoints,
  findOdometerConflict,
  isOdometerJump,
  type OdometerPoint,
} from '../odometer/odometer';
import type { CarRecords, ImportedEntry, ImportedReading } from './parsedHistory';
import { createRowIssue, type RowIssue, type WarningReason } from './rowIssue';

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

/** Returns the readings and the entries that have an odometer, earliest first. */
export function listPoints({ entries, readings }: CarRecords): ImportedReading[] {
  const rows: (ImportedEntry | ImportedReading)[] = [...readings, ...entries];
  return rows.filter((row): row is ImportedReading => row.odometer !== null).sort(comparePoints);
}

/** A subsequence of points, as a list that is linked from its last point to its first. */
interface PointChain {
  point: ImportedReading;
  previous: PointChain | undefined;
}

/** Returns the `points` outside a longest non-decreasing subsequence, in O(n log n). */
function findUnorderedPoints(points: ImportedReading[]): ImportedReading[] {
  // chains[n] is the subsequence of length n + 1 that has the lowest last odometer.
  const chains: PointChain[] = [];
  for (const point of points) {
    const index = findPartitionIndex(chains, (chain) => chain.point.odometer <= point.odometer);
    chains[index] = { point, previous: chains[index - 1] };
  }
  const unorderedPoints: ImportedReading[] = [];
  let chain = chains.at(-1);
  for (const point of [...points].reverse()) {
    if (point === chain?.point) chain = chain.previous;
    else unorderedPoints.push(point);
  }
  return unorderedPoints.reverse();
}

/** Removes `points` from `records`, with a warning. An entry loses only its odometer. */
export function dropPoints(
  records: CheckedRecords,
  points: ImportedReading[],
  reason: WarningReason,
): void {
  if (points.length === 0) return;
  const rows = new Set<object>(points);
  records.readings = records.readings.filter((row) => !rows.has(row));
  records.entries = records.entries.map((row) =>
    rows.has(row) ? { ...row, odometer: null } : row,
  );
  for (const row of points) records.warnings.push(createRowIssue(row, reason, `${row.odometer}`));
}

/** Removes the fewest points that restore the order, and all but the highest reading of a day. */
export function dropUnorderedPoints(records: CheckedRecords): void {
  const points = listPoints(records);
  if (points.some(({ odometer }, index) => odometer < (points[index - 1]?.odometer ?? 0)))
    dropPoints(records, findUnorderedPoints(points), 'odometerOutOfOrder');
  const readings = records.readings.sort(comparePoints);
  const lowerReadings = readings.filter(({ date }, index) => date === readings[index + 1]?.date);
  dropPoints(records, lowerReadings, 'secondReading');
}

/** Returns the one of `points`, which are earliest first, for which the entry editor would reject `point`. */
export function findConflictingPoint(
  point: OdometerPoint,
  points: OdometerPoint[],
): OdometerPoint | undefined {
  const previousPoint = points[findPartitionIndex(points, ({ date }) => date < point.date) - 1];
  const nextPoint = points[findPartitionIndex(points, ({ date }) => date <= point.date)];
  return findOdometerConflict(point.odometer, { previousPoint, nextPoint })?.conflictingPoint;
}

/** Returns the neighbour among `points` that is implausibly far from `point`. */
function findDistantPoint(
  point: OdometerPoint,
  points: OdometerPoint[],
): OdometerPoint | undefined {
  const index = findPartitionIndex(points, (other) => comparePoints(other, point) < 0);
  const [previousPoint, nextPoint] = [points[index - 1], points[index]];
  if (previousPoint && isOdometerJump(previousPoint, point)) return previousPoint;
  return nextPoint && isOdometerJump(point, nextPoint) ? nextPoint : undefined;
}

/** Returns the latest mismatch when `imported` and `stored` look like the points of two cars. */
export function findMismatch(
  imported: OdometerPoint[],
  stored: OdometerPoint[],
): OdometerMismatch | undefined {
  const mismatches = imported.flatMap((point) => {
    const storedPoint = findConflictingPoint(point, stored) ?? findDistantPoint(point, stored);
    return storedPoint ? { importedPoint: point, storedPoint } : [];
  });
  const count = mismatches.length;
  return count >= MIN_MISMATCH_COUNT || count > imported.length / 2 ? mismatches.at(-1) : undefined;
}

/** No later reading exposes a typing error in the latest one, which becomes the car's odometer. */
export function checkLatestPoint(records: CarRecords): RowIssue<WarningReason>[] {
  const points = listPoints(records);
  const latestPoint = points.at(-1);
  const previousPoint = points.findLast(({ line }) => line !== latestPoint?.line);
  const isJump = previousPoint && latestPoint && isOdometerJump(previousPoint, latestPoint);
  return isJump ? [createRowIssue(latestPoint, 'odometerJump', String(latestPoint.odometer))] : [];
}
