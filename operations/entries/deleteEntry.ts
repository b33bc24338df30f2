import {
  deleteSeriesRow,
  requireSeries,
  selectContractSeries,
  selectSeriesEntries,
  upsertSeries,
} from '@/database/costSeries';
import { deleteEntryRow } from '@/database/entries';
import { runTransaction } from '@/database/transaction';
import { addCalendarDays, getMonthKey } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entries/entry';
import type { CostSeries } from '@/domain/schedules/costSeries';
import type { OccurrenceScope } from '@/domain/schedules/occurrenceEdit';
import { skipMonths, stopAfter } from '@/domain/schedules/seriesRevision';
import type { AppContext } from '../appContext';
import { discardAttachments } from '../fileCleanup';
import { refreshOdometerState } from '../odometer/odometerState';
import { planSeriesChange } from '../schedules/reconcileSeries';

/** Deletes `entries` with their receipts, and calls `updateSeries` in the same transaction. */
export async function deleteEntries(
  context: AppContext,
  entries: Entry[],
  updateSeries: () => void,
): Promise<void> {
  const { database } = context;
  runTransaction(database, () => {
    for (const { id, carId, odometer } of entries) {
      deleteEntryRow(database, id);
      if (odometer !== null) refreshOdometerState(context, carId, [odometer]);
    }
    updateSeries();
  });
  const receiptPaths = entries.flatMap(({ receiptPath }) => receiptPath ?? []);
  await discardAttachments(context, receiptPaths);
}

/** Returns what `deleteEntry` would delete. */
export function listDeletedEntries(
  { database }: AppContext,
  entry: Entry,
  scope: OccurrenceScope,
): Entry[] {
  if (scope === 'one' || entry.seriesId === null) return [entry];
  const seriesEntries = selectSeriesEntries(database, entry.seriesId);
  return scope === 'all' ? seriesEntries : seriesEntries.filter(({ date }) => date >= entry.date);
}

/** A payment without a `seriesId` can be the reason why the contract's series skips its month. */
function findAffectedSeries({ database }: AppContext, entry: Entry): CostSeries | null {
  if (entry.seriesId !== null) return requireSeries(database, entry.seriesId);
  return entry.type === 'payment' ? selectContractSeries(database, entry.carId) : null;
}

/** Keeps the series from logging the deleted entries again. */
function recordDeletion(context: AppContext, entry: Entry, scope: OccurrenceScope): void {
  const { database } = context;
  const series = findAffectedSeries(context, entry);
  if (!series) return;
  const endsSeries = scope !== 'one' && entry.seriesId !== null;
  if (endsSeries && selectSeriesEntries(database, series.id).length === 0)
    return deleteSeriesRow(database, series.id);

  const revisedSeries = endsSeries ? stopAfter(series, addCalendarDays(entry.date, -1)) : series;
  const vacatedMonths = planSeriesChange(context, series, revisedSeries)
    .additions.map(({ date }) => getMonthKey(date))
    .filter((month) => month === getMonthKey(entry.date));
  upsertSeries(database, skipMonths(revisedSeries, vacatedMonths));
}

/** For an entry of a series, `later` also stops the series and `all` deletes it. */
export function deleteEntry(
  context: AppContext,
  entry: Entry,
  scope: OccurrenceScope = 'one',
): Promise<void> {
  const entries = listDeletedEntries(context, entry, scope);
  return deleteEntries(context, entries, () => recordDeletion(context, entry, scope));
}
