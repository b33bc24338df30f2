import {
  clearScheduledServicesFrom,
  selectLoggedService,
  upsertServiceInterval,
} from '@/database/serviceIntervals';
import { runTransaction } from '@/database/transaction';
import { getLastService, type ServiceInterval } from '@/domain/schedules/serviceInterval';
import type { AppContext } from '../appContext';

/** The baseline is the last scheduled service, so any later one becomes a repair. */
export function saveServiceInterval({ database }: AppContext, interval: ServiceInterval): void {
  runTransaction(database, () => {
    const { carId, baselineDate, baselineOdometer } = interval;
    const lastService = getLastService(interval, selectLoggedService(database, carId));
    const contradictsBaseline =
      lastService.date !== baselineDate || lastService.odometer !== baselineOdometer;
    if (contradictsBaseline) clearScheduledServicesFrom(database, carId, baselineDate);
    upsertServiceInterval(database, interval);
  });
}
