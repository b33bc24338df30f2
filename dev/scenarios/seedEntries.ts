import { requireCarProfile } from '@/database/cars';
import { insertEntries } from '@/database/entries';
import { runTransaction } from '@/database/transaction';
import { ENTRY_DEFAULTS } from '@/domain/entries/entry';
import { assignFuel } from '@/domain/entries/fillFuel';
import type { AppContext } from '@/operations/appContext';
import { rebuildOdometerState } from '@/operations/odometer/odometerState';
import type { EntrySeed } from './entrySeeds';

export function seedEntries(context: AppContext, carId: string, seeds: EntrySeed[]): void {
  const { fuelType } = requireCarProfile(context.database, carId).car;
  const entries = seeds.map((seed) =>
    assignFuel(
      {
        ...ENTRY_DEFAULTS,
        id: context.generateId(),
        carId,
        currency: 'EUR',
        ...seed,
      },
      fuelType,
    ),
  );
  runTransaction(context.database, () => {
    insertEntries(context.database, entries);
    rebuildOdometerState(context, carId);
  });
}
