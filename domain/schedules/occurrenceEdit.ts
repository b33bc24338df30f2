import {
  addCalendarDays,
  countFullMonthsBetween,
  getEarliestDate,
  getMonthKey,
  getMonthStart,
} from '../calendarDate';
import type { Entry } from '../entries/entry';
import {
  getRecurrenceDay,
  getRuleInMonth,
  type CostSeries,
  type Occurrence,
  type SeriesRule,
} from './costSeries';
import { changeRule, getRuleChanges, pauseBetween, shiftStart } from './seriesRevision';

/** The entries of its series that an edit or a deletion applies to, as in a calendar. */
export const OCCURRENCE_SCOPES = ['one', 'later', 'all'] as const;
export type OccurrenceScope = (typeof OCCURRENCE_SCOPES)[number];

export type EntryValues = Pick<Entry, keyof Occurrence>;

/** Returns null for an entry that cannot repeat: a fill, or one without a positive amount. */
export function toOccurrence(entry: EntryValues): Occurrence | null {
  const { carId, type, amountCents, currency, note, date } = entry;
  if (type === 'fill' || !amountCents) return null;
  return { carId, type, amountCents, currency, note, date };
}

function getDayChanges(
  series: CostSeries,
  previousEntry: EntryValues,
  entry: EntryValues,
): Partial<SeriesRule> {
  const { frequency } = getRuleInMonth(series, getMonthKey(previousEntry.date));
  return getRuleChanges(
    getRecurrenceDay(frequency, previousEntry.date),
    getRecurrenceDay(frequency, entry.date),
  );
}

/** False when the edit can apply only to its own entry. A contract sets its type, car and dates. */
export function canPropagateEdit(
  series: CostSeries,
  previousEntry: EntryValues,
  entry: EntryValues,
): boolean {
  const occurrence = toOccurrence(entry);
  if (!occurrence) return false;
  const changesCost = Object.keys(getRuleChanges(previousEntry, occurrence)).length > 0;
  const changesCar = entry.carId !== previousEntry.carId;
  if (series.isContractPayment) return changesCost && entry.type === 'payment' && !changesCar;
  return changesCost || changesCar || entry.date !== previousEntry.date;
}

/** Applies the values that the edit changed to the other occurrences in `scope`. */
export function propagateEdit(
  series: CostSeries,
  previousEntry: EntryValues,
  entry: EntryValues,
  scope: OccurrenceScope,
): CostSeries {
  const occurrence = toOccurrence(entry);
  if (scope === 'one' || !occurrence || !canPropagateEdit(series, previousEntry, entry))
    return series;
  const costChanges = getRuleChanges(previousEntry, occurrence);
  if (series.isContractPayment)
    return changeRule(
      series,
      costChanges,
      scope === 'all' ? null : getMonthKey(previousEntry.date),
    );

  const changes = { ...costChanges, ...getDayChanges(series, previousEntry, entry) };
  const previousMonthStart = getMonthStart(previousEntry.date);
  const monthStart = getMonthStart(entry.date);
  const { carId } = entry;
  if (scope === 'all') {
    const monthShift = countFullMonthsBetween(previousMonthStart, monthStart);
    return { ...shiftStart(changeRule(series, changes, null), monthShift), carId };
  }

  const firstMonth = getMonthKey(getEarliestDate([monthStart, previousMonthStart]));
  const revisedSeries = changeRule(series, changes, firstMonth);
  // A series belongs to one car, so the entries that stay with the previous car leave it.
  const startsAtEntry = carId !== series.carId || firstMonth <= getMonthKey(series.startDate);
  if (startsAtEntry) return { ...revisedSeries, carId, startDate: entry.date };
  return pauseBetween(revisedSeries, addCalendarDays(previousMonthStart, -1), monthStart);
}
