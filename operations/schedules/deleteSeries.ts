import { deleteSeriesRow, selectSeriesEntries } from '@/database/costSeries';
import type { Entry } from '@/domain/entries/entry';
import { getToday, type AppContext } from '../appContext';
import { deleteEntries } from '../entries/deleteEntry';

type SeriesDeletion = 'keepEntries' | 'deleteEntries';

/** An entry dated after today is not due yet, so it never outlives its series. */
export function listEntriesDeletedWithSeries(
  context: AppContext,
  seriesId: string,
  deletion: SeriesDeletion,
): Entry[] {
  const today = getToday(context);
  return selectSeriesEntries(context.database, seriesId).filter(
    ({ date }) => deletion === 'deleteEntries' || date > today,
  );
}

export function deleteSeries(
  context: AppContext,
  seriesId: string,
  deletion: SeriesDeletion,
): Promise<void> {
  const entries = listEntriesDeletedWithSeries(context, seriesId, deletion);
  return deleteEntries(context, entries, () => deleteSeriesRow(context.database, seriesId));
}
