import {
  deleteSeriesRow,
  selectHiddenSeriesEntries,
  selectSeriesEntries,
} from '@/database/costSeries';
import type { Entry } from '@/domain/entries/entry';
import { getToday, type AppContext } from '../appContext';
import { deleteEntries } from '../entries/deleteEntry';

type SeriesDeletion = 'keepEntries' | 'deleteEntries';

/** A hidden entry is not due yet, so it is always deleted with its series. */
export function listEntriesDeletedWithSeries(
  context: AppContext,
  seriesId: string,
  deletion: SeriesDeletion,
): Entry[] {
  return deletion === 'deleteEntries'
    ? selectSeriesEntries(context.database, seriesId)
    : selectHiddenSeriesEntries(context.database, seriesId, getToday(context));
}

export function deleteSeries(
  context: AppContext,
  seriesId: string,
  deletion: SeriesDeletion,
): Promise<void> {
  const entries = listEntriesDeletedWithSeries(context, seriesId, deletion);
  return deleteEntries(context, entries, () => deleteSeriesRow(context.database, seriesId));
}
