import { replaceFinance, requireCarProfile, requireTermProfile } from '@/database/cars';
import { selectContractSeries, selectSeriesList } from '@/database/costSeries';
import { selectEntry, upsertEntry } from '@/database/entries';
import { selectLatestTermMilestoneDate } from '@/database/milestones';
import { selectOtherDayNeighbours } from '@/database/odometerPoints';
import {
  deleteReadingRow,
  isOnlyReading,
  selectReading,
  selectReadingsOnDate,
  upsertReading,
} from '@/database/odometerReadings';
import { deleteOutcomeRow } from '@/database/outcomes';
import { getLatestDate, type CalendarDate } from '@/domain/calendarDate';
import type { Car, CarProfile } from '@/domain/cars/car';
import { getFirstPaymentDate } from '@/domain/contracts/contractSeries';
import { getExactCapPeriod } from '@/domain/contracts/distanceCap';
import { MAX_DATE } from '@/domain/limits';
import { findOdometerConflict } from '@/domain/odometer/odometer';
import type {
  CarOutcome,
  EntryOdometer,
  ExtendedTermFields,
  PreviousState,
} from '@/domain/outcomes/outcome';
import type { OutcomeDraft } from '@/domain/outcomes/outcomeForm';
import { getPreviousProfile } from '@/domain/outcomes/outcomeRules';
import type { AppContext } from '../appContext';
import { changeOwnership } from '../cars/changeOwnership';
import { replaceTerm } from '../cars/replaceTerm';
import { rebuildOdometerState } from '../odometer/odometerState';
import { syncContractSeries } from '../schedules/syncContractSeries';

function writeContract(context: AppContext, { car, term, finance }: CarProfile): void {
  const { database } = context;
  replaceTerm(database, car.id, term);
  replaceFinance(database, car.id, finance);
  syncContractSeries(context, car.id, getFirstPaymentDate(selectContractSeries(database, car.id)));
}

/** Returns the values that it overwrote. */
function extendTerm(
  context: AppContext,
  carId: string,
  draft: OutcomeDraft & { kind: 'extended' },
): ExtendedTermFields {
  const { car, term, finance } = requireTermProfile(context.database, carId);
  const { endDate, capDistance, capPeriod, overrunAcceptedUntil, acceptedOverrunDistance } = term;
  if (endDate === null || draft.endDate <= endDate)
    throw new Error(`endDate ${draft.endDate} is not after the term's endDate ${endDate}`);
  const extendedTerm = {
    ...term,
    endDate: draft.endDate,
    capDistance: draft.capDistance,
    overrunAcceptedUntil: null,
    acceptedOverrunDistance: null,
  };
  writeContract(context, {
    car,
    term: { ...extendedTerm, capPeriod: getExactCapPeriod(extendedTerm) },
    finance: finance && { ...finance, endDate: draft.endDate },
  });
  return { endDate, capDistance, capPeriod, overrunAcceptedUntil, acceptedOverrunDistance };
}

/** The day of archiving is not stored. Archiving on the returned day gives the same rows. */
function inferArchiveDate({ database }: AppContext, car: Car): CalendarDate {
  const suspensionDates = selectSeriesList(database, car.id).flatMap(
    ({ isSuspended, stoppedAt }) => (isSuspended && stoppedAt ? stoppedAt : []),
  );
  const milestoneDate = selectLatestTermMilestoneDate(database, car.id);
  const dates = suspensionDates.concat(milestoneDate ?? []);
  return dates.length > 0 ? getLatestDate(dates) : car.createdAt;
}

/** Changes the car, its contract and its repeating costs. Returns the values that it overwrote. */
export function applyOutcome(
  context: AppContext,
  carId: string,
  draft: OutcomeDraft,
): Omit<PreviousState, 'readings' | 'entryOdometer'> {
  const { car } = requireCarProfile(context.database, carId);
  const { ownership } = car;
  const archiveDate = car.archived ? inferArchiveDate(context, car) : null;
  if (draft.kind === 'extended')
    return { ownership, archiveDate, term: extendTerm(context, carId, draft) };

  const change =
    draft.kind === 'bought'
      ? ({ ownership: 'owned', isPayOff: ownership === 'financed' } as const)
      : { archived: true };
  changeOwnership(context, carId, { ...change, date: draft.date, endsTerm: true });
  return { ownership, archiveDate, term: null };
}

/** Does nothing when the entry was edited since, or another point now contradicts the odometer. */
function restoreEntryOdometer(
  { database }: AppContext,
  carId: string,
  { entryId, date, odometer }: EntryOdometer,
): void {
  const entry = selectEntry(database, entryId);
  if (entry?.carId !== carId || entry.date !== date || entry.odometer !== null) return;
  const neighbours = selectOtherDayNeighbours(database, { carId, today: MAX_DATE }, date);
  if (!findOdometerConflict(odometer, neighbours)) upsertEntry(database, { ...entry, odometer });
}

function restoreReadings(context: AppContext, outcome: CarOutcome): void {
  const { database } = context;
  const { carId, finalReadingId, previousState } = outcome;
  const finalReading = finalReadingId ? selectReading(database, finalReadingId) : null;
  if (!finalReading) return;
  if (previousState.readings.length === 0 && isOnlyReading(database, finalReading)) return;
  deleteReadingRow(database, finalReading.id);
  for (const reading of previousState.readings) {
    const isSuperseded = selectReadingsOnDate(database, carId, reading.date).some(
      ({ isInitial }) => isInitial === reading.isInitial,
    );
    if (!isSuperseded) upsertReading(database, { ...reading, carId });
  }
  if (previousState.entryOdometer)
    restoreEntryOdometer(context, carId, previousState.entryOdometer);
  rebuildOdometerState(context, carId);
}

/** Deletes the car's latest `outcome` and reverts all that it did, except its settlement and photos. */
export function revertOutcome(context: AppContext, outcome: CarOutcome): void {
  const { database } = context;
  const { carId, kind, previousState } = outcome;
  deleteOutcomeRow(database, outcome.id);
  if (kind === 'extended')
    return writeContract(context, getPreviousProfile(requireCarProfile(database, carId), outcome));
  if (kind === 'bought')
    return changeOwnership(context, carId, { ownership: previousState.ownership });

  changeOwnership(context, carId, { archived: false });
  if (previousState.archiveDate)
    changeOwnership(context, carId, { archived: true, date: previousState.archiveDate });
  restoreReadings(context, outcome);
}
