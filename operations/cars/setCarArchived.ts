import { updateCar } from '@/database/cars';
import type { AppContext } from '../appContext';
import { runAtomically } from '../runAtomically';
import { stopCarSeries } from '../series/changeSeries';

/** Archiving stops the car's repeating costs. Unarchiving does not resume them. */
export function setCarArchived(outerContext: AppContext, carId: string, archived: boolean): void {
  runAtomically(outerContext, (context) => {
    updateCar(context.database, carId, { archived });
    if (archived) stopCarSeries(context, carId);
  });
}
