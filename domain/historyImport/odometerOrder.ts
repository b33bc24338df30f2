import { compareDates } from '../calendarDate';
import { MAX_DISTANCE } from '../limits';
import { findOdometerConflict, isOdometerJump, type OdometerPoint } from '../odometer/odometer';
import type { ImportedEntry, RowIssue, WarningReason } from './parsedHistory';

type EntryWithReading = ImportedEntry & OdometerPoint;

/** A car's stored points, earliest first. The initial reading is never an upper bound. */
export interface OdometerBounds {
  lowerBounds: OdometerPoint[];
  upperBounds: OdometerPoint[];
}

export interface CheckedEntries {
  entries: ImportedEntry[];
  warnings: RowIssue<WarningReason>[];
}

/** Points of one day are ordered by odometer, so they never conflict. */
export function comparePoints(first: OdometerPoint, second: OdometerPoint): number {
  return compareDates(first.date, second.date) || first.odometer - second.odometer;
}

/** Returns the entries that have an odometer, earliest first. */
export function listReadings(entries: ImportedEntry[]): EntryWithReading[] {
  return entries
    .filter((entry): entry is EntryWithReading => entry.odometer !== null)
    .sort(comparePoints);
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
function findOrderedReadings(readings: EntryWithReading[]): Set<EntryWithReading> {
  // tails[n] ends the subsequence of length n + 1 that has the lowest last odometer.
  const tails: EntryWithReading[] = [];
  const predecessors = new Map<EntryWithReading, EntryWithReading | undefined>();
  for (const reading of readings) {
    const index = findPartitionIndex(tails, ({ odometer }) => odometer <= reading.odometer);
    predecessors.set(reading, tails[index - 1]);
    tails[index] = reading;
  }
  const orderedReadings = new Set<EntryWithReading>();
  for (let reading = tails.at(-1); reading; reading = predecessors.get(reading)) {
    orderedReadings.add(reading);
  }
  return orderedReadings;
}

function createWarning(
  { line, odometer }: ImportedEntry,
  reason: WarningReason,
): RowIssue<WarningReason> {
  return { line, reason, value: String(odometer) };
}

function dropReadings(
  entries: ImportedEntry[],
  readings: ImportedEntry[],
  reason: WarningReason,
): CheckedEntries {
  const droppedReadings = new Set(readings);
  return {
    entries: entries.map((entry) =>
      droppedReadings.has(entry) ? { ...entry, odometer: null } : entry,
    ),
    warnings: readings.map((reading) => createWarning(reading, reason)),
  };
}

/** Removes the fewest readings that restore the order. Their entries keep everything else. */
export function dropUnorderedReadings(entries: ImportedEntry[]): CheckedEntries {
  const readings = listReadings(entries);
  const orderedReadings = findOrderedReadings(readings);
  const unorderedReadings = readings.filter((reading) => !orderedReadings.has(reading));
  return dropReadings(entries, unorderedReadings, 'odometerOutOfOrder');
}

/** Removes the readings that the entry editor would reject against the car's stored points. */
export function dropConflictingReadings(
  entries: ImportedEntry[],
  { lowerBounds, upperBounds }: OdometerBounds,
): CheckedEntries {
  const conflictingReadings = listReadings(entries).filter(({ date, odometer }) => {
    const previousPoint =
      lowerBounds[findPartitionIndex(lowerBounds, (point) => point.date < date) - 1];
    const nextPoint = upperBounds[findPartitionIndex(upperBounds, (point) => point.date <= date)];
    return odometer > MAX_DISTANCE || findOdometerConflict(odometer, { previousPoint, nextPoint });
  });
  return dropReadings(entries, conflictingReadings, 'odometerConflict');
}

/** No later reading exposes a typing error in the latest one, which becomes the car's odometer. */
export function checkLatestReading(entries: ImportedEntry[]): RowIssue<WarningReason>[] {
  const readings = listReadings(entries);
  const latestReading = readings.at(-1);
  const previousReading = readings.findLast(({ line }) => line !== latestReading?.line);
  const isJump = previousReading && latestReading && isOdometerJump(previousReading, latestReading);
  return isJump ? [createWarning(latestReading, 'odometerJump')] : [];
}
