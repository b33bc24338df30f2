import { insertEntries } from '@/database/entries';
import { runTransaction } from '@/database/transaction';
import { ENTRY_DEFAULTS } from '@/domain/entries/entry';
import type { AppContext } from '@/operations/appContext';
import { rebuildOdometerState } from '@/operations/odometer/odometerState';
import type { EntrySeed } from './entrySeeds';

export function seedEntries(context: AppContext, carId: string, seeds: EntrySeed[]): void {
  const entries = seeds.map((seed) => ({
    ...ENTRY_DEFAULTS,
    id: context.generateId(),
    carId,
    currency: 'EUR',
    ...seed,
  }));
  runTransaction(context.database, () => {
    insertEntries(context.database, entries);
    rebuildOdometerState(context.database, carId);
  });
}
