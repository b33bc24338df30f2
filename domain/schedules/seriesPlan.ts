import { getMonthKey, type CalendarDate, type MonthKey } from '../calendarDate';
import type { Entry } from '../entries/entry';
import {
  findOccurrence,
  isScheduledEntry,
  listOccurrences,
  type CostSeries,
  type Occurrence,
} from './costSeries';
import { skipMonths } from './seriesRevision';

/** What a write does to entries other than the one on screen. A question reports exactly this. */
export interface EntryChanges {
  additions: Occurrence[];
  updates: { previousEntry: Entry; entry: Entry }[];
  removals: Entry[];
}

export interface SeriesPlan extends EntryChanges {
  series: CostSeries;
  /** The entries that keep their values because the user edited them. */
  editedEntryCount: number;
  /** The due occurrences that are not logged because their month has another payment. */
  paidMonthCount: number;
}

interface ReconciliationInput {
  storedSeries: CostSeries;
  series: CostSeries;
  /** The stored entries of the series. */
  entries: Entry[];
  /** Those of `entries` that differ from `storedSeries`, and are to follow `series` anyway. */
  adoptedEntries: Entry[];
  /** The months in which nothing is added. */
  paidMonths: MonthKey[];
  today: CalendarDate;
}

/** A schedule never removes a receipt or a service job, nor removes or moves an odometer value. */
function isPinned(entry: Entry, occurrence: Occurrence | null): boolean {
  const keepsPoint = occurrence?.carId === entry.carId && occurrence.date === entry.date;
  if (entry.odometer !== null && !keepsPoint) return true;
  return !occurrence && (entry.receiptPath !== null || entry.jobKeys.length > 0);
}

/** Returns null also when the occurrence moves past `today`, since it is logged when it is due. */
function findEntryOccurrence(
  series: CostSeries,
  entry: Entry,
  today: CalendarDate,
): Occurrence | null {
  const occurrence = findOccurrence(series, getMonthKey(entry.date));
  const isPostponed = occurrence !== null && occurrence.date > today && entry.date <= today;
  return isPostponed ? null : occurrence;
}

/**
 * Plans the changes that take the entries of `storedSeries` to those of `series`. An entry dated
 * after `today` is kept while the series still has its occurrence, because the clock may be wrong.
 */
export function reconcileEntries(input: ReconciliationInput): SeriesPlan {
  const { storedSeries, series, entries, adoptedEntries, paidMonths, today } = input;
  const updates: EntryChanges['updates'] = [];
  const removals: Entry[] = [];
  const pinnedMonths: MonthKey[] = [];
  const loggedMonths = new Set<MonthKey>();
  let editedEntryCount = 0;

  for (const entry of entries) {
    if (!isScheduledEntry(storedSeries, entry) && !adoptedEntries.includes(entry)) {
      editedEntryCount += 1;
      if (entry.carId !== series.carId && entry.odometer === null)
        updates.push({ previousEntry: entry, entry: { ...entry, carId: series.carId } });
      continue;
    }
    const month = getMonthKey(entry.date);
    const occurrence = findEntryOccurrence(series, entry, today);
    loggedMonths.add(month);
    if (isPinned(entry, occurrence)) {
      pinnedMonths.push(month);
    } else if (!occurrence) {
      removals.push(entry);
    } else if (!isScheduledEntry(series, entry)) {
      const jobKeys = occurrence.type === 'service' ? entry.jobKeys : [];
      updates.push({ previousEntry: entry, entry: { ...entry, ...occurrence, jobKeys } });
    }
  }

  const dueOccurrences = listOccurrences(series, today).filter(
    ({ date }) => !loggedMonths.has(getMonthKey(date)),
  );
  const additions = dueOccurrences.filter(({ date }) => !paidMonths.includes(getMonthKey(date)));
  return {
    series: skipMonths(series, pinnedMonths),
    additions,
    updates,
    removals,
    editedEntryCount: editedEntryCount + pinnedMonths.length,
    paidMonthCount: dueOccurrences.length - additions.length,
  };
}

export function mergeEntryChanges(changesList: Partial<EntryChanges>[]): EntryChanges {
  return {
    additions: changesList.flatMap(({ additions = [] }) => additions),
    updates: changesList.flatMap(({ updates = [] }) => updates),
    removals: changesList.flatMap(({ removals = [] }) => removals),
  };
}

export function countEntryChanges({ additions, updates, removals }: EntryChanges): number {
  return additions.length + updates.length + removals.length;
}
