import { replaceFinance, requireCarProfile, updateCar } from '@/database/cars';
import { selectContractSeries } from '@/database/costSeries';
import { scaleDistances } from '@/database/scaleDistances';
import { runTransaction } from '@/database/transaction';
import type { CalendarDate } from '@/domain/calendarDate';
import { getLatestModelYear, type CarDraft, type CarProfile } from '@/domain/cars/car';
import { resolveCarEdit } from '@/domain/cars/carChanges';
import type { OdometerAnswer } from '@/domain/odometer/odometerCheck';
import { assertRecordDate, assertSupportedDates } from '@/domain/recordDate';
import { convertDistance } from '@/domain/units';
import { getToday, type AppContext } from '../appContext';
import { saveCarOdometer } from '../odometer/carOdometer';
import { rebuildOdometerState } from '../odometer/odometerState';
import { deleteContradictedOutcomes } from '../outcomes/deleteContradictedOutcomes';
import {
  planContractSeries,
  syncContractSeries,
  type ContractSeriesPlan,
  type PaymentAnswer,
} from '../schedules/syncContractSeries';
import { addCar } from './addCar';
import { changeOwnership } from './changeOwnership';
import { correctFillFuels } from './correctFillFuels';
import { replaceTerm } from './replaceTerm';
import { syncTermMilestones } from './termMilestones';

/** Constant, so that two answers with the same effect on a new car give equal plans. */
const UNSAVED_CAR_ID = 'unsaved';

export interface CarSaveRequest {
  /** Absent for a new car. */
  carId?: string;
  draft: CarDraft;
  /** The date from which the contract payment repeats, if it does. */
  firstPaymentDate?: CalendarDate | null;
  /** What a changed contract does to the logged payments. Defaults to `future`. */
  paymentAnswer?: PaymentAnswer;
  /** When the unit changes: true converts stored distances, false only relabels them. */
  convertsDistances?: boolean;
  /** Resolves the anomaly that `checkCarOdometer` reports. */
  odometerAnswer?: OdometerAnswer;
}

function writeDraft(context: AppContext, profile: CarProfile, draft: CarDraft): void {
  const { database } = context;
  const carId = profile.car.id;
  const { term, finance, odometer, ownership, ...carFields } = draft;
  updateCar(database, carId, carFields);
  correctFillFuels(database, carId, profile.car.fuelType, draft.fuelType);
  replaceTerm(database, carId, term);
  replaceFinance(database, carId, finance);
  // `syncContractSeries` resumes the payments, once it has applied the edited contract to them.
  if (ownership !== profile.car.ownership)
    changeOwnership(context, carId, { ownership, resumption: 'none' });
  else syncTermMilestones(database, carId, getToday(context));
  deleteContradictedOutcomes(database, carId);
}

function editCar(context: AppContext, carId: string, request: CarSaveRequest): void {
  const { database } = context;
  const profile = requireCarProfile(database, carId);
  const draft = resolveCarEdit(request.draft, profile, request.convertsDistances ?? false);
  if (request.convertsDistances) {
    scaleDistances(database, carId, convertDistance(1, profile.car.unit, draft.unit));
    rebuildOdometerState(context, carId);
  }
  writeDraft(context, profile, draft);
  saveCarOdometer(context, carId, draft.odometer, request.odometerAnswer);
}

function listContractDates(
  contract: CarDraft | CarProfile | null,
): (CalendarDate | null | undefined)[] {
  return [contract?.term?.startDate, contract?.term?.endDate, contract?.finance?.endDate];
}

function assertRequestIsValid(
  context: AppContext,
  { carId, draft, firstPaymentDate }: CarSaveRequest,
): void {
  const today = getToday(context);
  const storedProfile = carId ? requireCarProfile(context.database, carId) : null;
  const storedSeries = carId ? selectContractSeries(context.database, carId) : null;
  assertSupportedDates(
    [...listContractDates(draft), firstPaymentDate],
    [...listContractDates(storedProfile), storedSeries?.startDate],
  );
  if (draft.year !== null && draft.year > getLatestModelYear(today))
    throw new Error(`Model year is after next year: ${draft.year}`);
  if (draft.purchaseDate)
    assertRecordDate(draft.purchaseDate, today, storedProfile?.car.purchaseDate ?? undefined);
  const endDate = draft.finance?.endDate;
  if (firstPaymentDate && endDate && firstPaymentDate > endDate)
    throw new Error(`firstPaymentDate ${firstPaymentDate} is after the finance endDate ${endDate}`);
}

/** Takes the stored profile, whose distances are in one unit even after a conversion. */
function assertStartIsReached({ car, term }: CarProfile): void {
  if (term && term.startOdometer > car.odometer)
    throw new Error(`startOdometer ${term.startOdometer} is above the odometer ${car.odometer}`);
}

/** Returns what `saveCar` would do to the contract's payments, given `answer`. */
export function planCarPayments(
  context: AppContext,
  { carId, draft, firstPaymentDate = null }: CarSaveRequest,
  answer: PaymentAnswer,
): ContractSeriesPlan | null {
  const { id, archived } = carId
    ? requireCarProfile(context.database, carId).car
    : { id: UNSAVED_CAR_ID, archived: false };
  const { ownership, term, finance } = draft;
  const profile = { car: { id, archived, ownership }, term, finance };
  return planContractSeries(context, { profile, firstPaymentDate }, answer);
}

/** Adds or edits a car with its contract. Returns its ID. Throws `OdometerConflictError`. */
export function saveCar(context: AppContext, request: CarSaveRequest): string {
  assertRequestIsValid(context, request);
  return runTransaction(context.database, () => {
    if (request.carId) editCar(context, request.carId, request);
    const carId = request.carId ?? addCar(context, request.draft);
    if (request.draft.term) assertStartIsReached(requireCarProfile(context.database, carId));
    syncContractSeries(context, carId, request.firstPaymentDate ?? null, request.paymentAnswer);
    return carId;
  });
}
