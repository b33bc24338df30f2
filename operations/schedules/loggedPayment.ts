import { selectSeriesEntries, selectSeriesList } from '@/database/costSeries';
import { isSamePayment } from '@/domain/contracts/contractPayment';
import type { Entry } from '@/domain/entries/entry';
import type { EntryValues } from '@/domain/schedules/occurrenceEdit';
import type { AppContext } from '../appContext';

/** Returns the payment of one of the car's series that the new `entry` would count twice. */
export function findLoggedPayment({ database }: AppContext, entry: EntryValues): Entry | undefined {
  if (entry.type !== 'payment') return undefined;
  return selectSeriesList(database, entry.carId)
    .flatMap(({ id }) => selectSeriesEntries(database, id))
    .find((loggedEntry) => isSamePayment(loggedEntry, entry));
}
