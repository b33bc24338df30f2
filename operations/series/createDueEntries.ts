import { selectSeriesList, upsertSeries } from '@/database/costSeries';
import { insertEntries } from '@/database/entries';
import { runTransaction } from '@/database/transaction';
import { listDueDates } from '@/domain/costSeries';
import { ENTRY_DEFAULTS } from '@/domain/entry';
import { getToday, type AppContext } from '../appContext';

/** Creates every due entry of every series, exactly once and in one transaction. Returns their count. */
export function createDueEntries(context: AppContext): number {
  const today = getToday(context);
  const { database } = context;
  return runTransaction(database, () => {
    let createdCount = 0;
    for (const series of selectSeriesList(database)) {
      const dueDates = listDueDates(series, today);
      if (dueDates.length === 0) continue;
      const { id: seriesId, carId, type, amountCents, currency, note } = series;
      const sharedFields = {
        ...ENTRY_DEFAULTS,
        seriesId,
        carId,
        type,
        amountCents,
        currency,
        note,
      };
      insertEntries(
        database,
        dueDates.map((date) => ({ ...sharedFields, id: context.generateId(), date })),
      );
      upsertSeries(database, {
        ...series,
        nextOccurrenceIndex: series.nextOccurrenceIndex + dueDates.length,
      });
      createdCount += dueDates.length;
    }
    return createdCount;
  });
}
