import { requireCarProfile } from '@/database/cars';
import { requireSeries, selectSeriesEntries } from '@/database/costSeries';
import { getMonthKey } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entries/entry';
import { assertSupportedDates } from '@/domain/recordDate';
import {
  areCostsEqual,
  createSeries,
  getRuleInMonth,
  isScheduledEntry,
  type CostSeries,
  type Repetition,
} from '@/domain/schedules/costSeries';
import {
  propagateEdit,
  toOccurrence,
  type EntryValues,
  type OccurrenceScope,
} from '@/domain/schedules/occurrenceEdit';
import type { SeriesPlan } from '@/domain/schedules/seriesPlan';
import { skipMonths, unskipMonths } from '@/domain/schedules/seriesRevision';
import type { AppContext } from '../appContext';
import { planSeriesChange } from './reconcileSeries';

/** An entry with exactly the scheduled values follows its series, even after an earlier edit. */
function adoptEntry(plan: SeriesPlan, entry: EntryValues): SeriesPlan {
  const series = unskipMonths(plan.series, [getMonthKey(entry.date)]);
  return isScheduledEntry(series, entry) ? { ...plan, series } : plan;
}

function assertCarIsActive({ database }: AppContext, carId: string): void {
  if (requireCarProfile(database, carId).car.archived)
    throw new Error(`Cannot repeat a cost on the archived car with carId: ${carId}`);
}

/** True when `entry`, and none of `otherEntries`, is the entry that the series logs in its month. */
function holdsOccurrence(series: CostSeries, entry: Entry, otherEntries: Entry[]): boolean {
  const hasDuplicate = otherEntries.some(
    (other) => other.date === entry.date && isScheduledEntry(series, other),
  );
  return isScheduledEntry(series, entry) && !hasDuplicate;
}

function hasSeriesCost(series: CostSeries, entry: EntryValues): boolean {
  return areCostsEqual(getRuleInMonth(series, getMonthKey(entry.date)), entry);
}

/** Lists those of `otherEntries` in `scope` that differ from `series` exactly as `entry` does. */
function listMatchingEntries(
  series: CostSeries,
  entry: Entry,
  otherEntries: Entry[],
  scope: OccurrenceScope,
): Entry[] {
  if (scope === 'one' || hasSeriesCost(series, entry)) return [];
  return otherEntries
    .filter((other) => areCostsEqual(other, entry) && !hasSeriesCost(series, other))
    .filter(({ date }) => scope === 'all' || date > entry.date);
}

/** Plans a series whose first occurrence is `entry`, which the caller writes. */
export function planNewSeries(
  context: AppContext,
  entry: EntryValues,
  repetition: Repetition,
): SeriesPlan {
  const occurrence = toOccurrence(entry);
  if (!occurrence)
    throw new Error(`Cannot repeat type: ${entry.type} with amountCents: ${entry.amountCents}`);
  assertCarIsActive(context, entry.carId);
  assertSupportedDates([repetition.endDate]);
  const series = createSeries(context.generateId(), occurrence, repetition);
  const plan = planSeriesChange(context, series, skipMonths(series, [getMonthKey(entry.date)]));
  return adoptEntry(plan, entry);
}

/**
 * Plans what replacing `previousEntry` with `entry`, which the caller writes, does to the rest of
 * its series. Returns null when it belongs to none.
 */
export function planOccurrenceEdit(
  context: AppContext,
  previousEntry: Entry,
  entry: EntryValues,
  scope: OccurrenceScope,
): SeriesPlan | null {
  if (previousEntry.seriesId === null) return null;
  const storedSeries = requireSeries(context.database, previousEntry.seriesId);
  const series = propagateEdit(storedSeries, previousEntry, entry, scope);
  const changesCar = series.carId !== storedSeries.carId;
  if (changesCar) assertCarIsActive(context, series.carId);

  const leavesEarlierEntries = changesCar && scope === 'later';
  const entries = selectSeriesEntries(context.database, series.id)
    .filter(({ id }) => id !== previousEntry.id)
    .filter(({ date }) => !leavesEarlierEntries || date > previousEntry.date);
  // When the schedule moves with the entry, the entry becomes the occurrence of its new month.
  const movesSchedule = series !== storedSeries && !series.isContractPayment;
  const heldMonths = holdsOccurrence(storedSeries, previousEntry, entries)
    ? [getMonthKey(movesSchedule ? entry.date : previousEntry.date)]
    : [];
  // When `entry` is reset to the series' cost, so are the entries that had its previous cost.
  const adoptedEntries = hasSeriesCost(series, entry)
    ? listMatchingEntries(storedSeries, previousEntry, entries, scope)
    : [];
  const adoptedMonths = adoptedEntries.map(({ date }) => getMonthKey(date));
  const plannedSeries = skipMonths(unskipMonths(series, adoptedMonths), heldMonths);
  const plan = planSeriesChange(context, storedSeries, plannedSeries, { entries, adoptedEntries });
  return adoptEntry(plan, entry);
}
