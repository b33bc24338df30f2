import { selectSeriesList, upsertSeries } from '@/database/costSeries';
import { insertEntries } from '@/database/entries';
import { runTransaction } from '@/database/transaction';
import type { CalendarDate } from '@/domain/calendarDate';
import { listDueDates, type CostSeries } from '@/domain/schedules/costSeries';
import { ENTRY_DEFAULTS, type Entry } from '@/domain/entries/entry';
import { getToday, type AppContext } from '../appContext';

function createSeriesEntry(series: CostSeries, id: string, date: CalendarDate): Entry {
  const { id: seriesId, carId, type, amountCents, currency, note } = series;
  return { ...ENTRY_DEFAULTS, id, date, seriesId, carId, type, amountCents, currency, note };
}

/** Creates every due entry exactly once, in one transaction. Returns their count. */
export function createDueEntries(context: AppContext): number {
  const { database, generateId } = context;
  const today = getToday(context);
  return runTransaction(database, () => {
    let entryCount = 0;
    for (const series of selectSeriesList(database)) {
      const dueDates = listDueDates(series, today);
      if (dueDates.length === 0) continue;
      const dueEntries = dueDates.map((date) => createSeriesEntry(series, generateId(), date));
      const nextOccurrenceIndex = series.nextOccurrenceIndex + dueEntries.length;
      insertEntries(database, dueEntries);
      upsertSeries(database, { ...series, nextOccurrenceIndex });
      entryCount += dueEntries.length;
    }
    return entryCount;
  });
}
