import { updateCar } from '@/database/cars';
import { runTransaction } from '@/database/transaction';
import type { AppContext } from '../appContext';
import { stopCarSeries } from '../schedules/changeSeries';
import { syncTermMilestones } from './termMilestones';

/** Archiving stops the car's repeating costs. Unarchiving does not resume them. */
export function setCarArchived(context: AppContext, carId: string, archived: boolean): void {
  runTransaction(context.database, () => {
    updateCar(context.database, carId, { archived });
    syncTermMilestones(context, carId);
    if (archived) stopCarSeries(context, carId);
  });
}
