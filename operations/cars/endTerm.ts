import { replaceFinance, requireTermProfile, updateCar } from '@/database/cars';
import { runTransaction } from '@/database/transaction';
import type { TermProfile } from '@/domain/cars/car';
import type { TermOutcome } from '@/domain/contracts/termEndForm';
import type { OdometerAnswer } from '@/domain/odometer/odometerCheck';
import { getToday, type AppContext } from '../appContext';
import { saveReading } from '../odometer/saveReading';
import { stopCarSeries } from '../schedules/changeSeries';
import { findContractSeries, syncContractSeries } from '../schedules/syncContractSeries';
import { markPaidOff } from './payOff';
import { replaceTerm } from './replaceTerm';
import { setCarArchived } from './setCarArchived';

function extendTerm(
  context: AppContext,
  { car, term, finance }: TermProfile,
  { endDate, capDistance }: TermOutcome & { kind: 'extended' },
): void {
  const { database } = context;
  replaceTerm(database, car.id, {
    ...term,
    endDate,
    capDistance,
    overrunAcceptedUntil: null,
    acceptedOverrunDistance: null,
  });
  if (finance) replaceFinance(database, car.id, { ...finance, endDate });
  const series = findContractSeries(database, car.id);
  const firstPaymentDate = series?.stoppedAt === null ? series.startDate : null;
  syncContractSeries(context, car.id, firstPaymentDate);
}

function buyCar(context: AppContext, { car }: TermProfile): void {
  if (car.ownership === 'financed') {
    markPaidOff(context, car.id);
    return;
  }
  updateCar(context.database, car.id, { ownership: 'owned' });
  stopCarSeries(context, car.id, 'payment');
}

/** Records what happened at the end of the car's term. Throws `OdometerConflictError`. */
export function endTerm(
  context: AppContext,
  carId: string,
  outcome: TermOutcome,
  odometerAnswer?: OdometerAnswer,
): void {
  runTransaction(context.database, () => {
    const profile = requireTermProfile(context.database, carId);
    switch (outcome.kind) {
      case 'returned':
        saveReading(
          context,
          { carId, date: getToday(context), odometer: outcome.odometer },
          odometerAnswer,
        );
        return setCarArchived(context, carId, true);
      case 'extended':
        return extendTerm(context, profile, outcome);
      case 'bought':
        return buyCar(context, profile);
    }
  });
}
