import { replaceFinance, requireTermProfile } from '@/database/cars';
import { selectContractSeries } from '@/database/costSeries';
import { runTransaction } from '@/database/transaction';
import type { TermProfile } from '@/domain/cars/car';
import { getFirstPaymentDate } from '@/domain/contracts/contractSeries';
import { getExactCapPeriod } from '@/domain/contracts/distanceCap';
import type { TermOutcome } from '@/domain/contracts/termEndForm';
import type { OdometerAnswer } from '@/domain/odometer/odometerCheck';
import { mergeEntryChanges, type EntryChanges } from '@/domain/schedules/seriesPlan';
import { getToday, type AppContext } from '../appContext';
import { saveReading } from '../odometer/saveReading';
import { planContractSeries, syncContractSeries } from '../schedules/syncContractSeries';
import {
  changeOwnership,
  PAY_OFF,
  planOwnershipChange,
  type OwnershipChange,
} from './changeOwnership';
import { replaceTerm } from './replaceTerm';

function extendContract(
  { car, term, finance }: TermProfile,
  { endDate, capDistance }: TermOutcome & { kind: 'extended' },
): TermProfile {
  const extendedTerm = {
    ...term,
    endDate,
    capDistance,
    overrunAcceptedUntil: null,
    acceptedOverrunDistance: null,
  };
  return {
    car,
    term: { ...extendedTerm, capPeriod: getExactCapPeriod(extendedTerm) },
    finance: finance && { ...finance, endDate },
  };
}

function getOwnershipChange({ car }: TermProfile, kind: 'returned' | 'bought'): OwnershipChange {
  if (kind === 'returned') return { archived: true };
  return car.ownership === 'financed' ? PAY_OFF : { ownership: 'owned' };
}

/** Returns what `endTerm` would do to the entries of the car's repeating costs. */
export function planTermOutcome(
  context: AppContext,
  carId: string,
  outcome: TermOutcome,
): EntryChanges {
  const profile = requireTermProfile(context.database, carId);
  if (outcome.kind !== 'extended')
    return mergeEntryChanges(
      planOwnershipChange(context, carId, getOwnershipChange(profile, outcome.kind)),
    );
  const firstPaymentDate = getFirstPaymentDate(selectContractSeries(context.database, carId));
  const request = { profile: extendContract(profile, outcome), firstPaymentDate };
  return mergeEntryChanges([planContractSeries(context, request, 'future') ?? {}]);
}

/** Records what happened at the end of the car's term. Throws `OdometerConflictError`. */
export function endTerm(
  context: AppContext,
  carId: string,
  outcome: TermOutcome,
  odometerAnswer?: OdometerAnswer,
): void {
  const { database } = context;
  runTransaction(database, () => {
    const profile = requireTermProfile(database, carId);
    if (outcome.kind === 'extended') {
      const { term, finance } = extendContract(profile, outcome);
      replaceTerm(database, carId, term);
      replaceFinance(database, carId, finance);
      syncContractSeries(
        context,
        carId,
        getFirstPaymentDate(selectContractSeries(database, carId)),
      );
      return;
    }
    if (outcome.kind === 'returned') {
      const finalReading = { carId, date: getToday(context), odometer: outcome.odometer };
      saveReading(context, finalReading, odometerAnswer);
    }
    changeOwnership(context, carId, getOwnershipChange(profile, outcome.kind));
  });
}
