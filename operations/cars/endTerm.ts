import { replaceFinance, requireTermProfile } from '@/database/cars';
import { selectContractSeries } from '@/database/costSeries';
import { runTransaction } from '@/database/transaction';
import type { TermProfile } from '@/domain/cars/car';
import { getFirstPaymentDate } from '@/domain/contracts/contractSeries';
import type { TermOutcome } from '@/domain/contracts/termEndForm';
import type { OdometerAnswer } from '@/domain/odometer/odometerCheck';
import { getToday, type AppContext } from '../appContext';
import { saveReading } from '../odometer/saveReading';
import { syncContractSeries } from '../schedules/syncContractSeries';
import { changeOwnership, PAY_OFF } from './changeOwnership';
import { replaceTerm } from './replaceTerm';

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
  const firstPaymentDate = getFirstPaymentDate(selectContractSeries(database, car.id));
  syncContractSeries(context, car.id, firstPaymentDate);
}

function buyCar(context: AppContext, { car }: TermProfile): void {
  changeOwnership(context, car.id, car.ownership === 'financed' ? PAY_OFF : { ownership: 'owned' });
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
        return changeOwnership(context, carId, { archived: true });
      case 'extended':
        return extendTerm(context, profile, outcome);
      case 'bought':
        return buyCar(context, profile);
    }
  });
}
