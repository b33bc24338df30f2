import { getActiveTerm } from '../allowance/allowanceStatus';
import { getLatestDate, type CalendarDate } from '../calendarDate';
import type { CarProfile } from '../cars/car';
import type { ContractProfile } from '../contracts/contractPayment';
import { MIN_DATE } from '../limits';
import { findDisposal, type CarOutcome, type OutcomeKind } from './outcome';

/** A car as it was before the outcome that is being saved. */
export interface OutcomeBase {
  profile: CarProfile;
  outcomes: CarOutcome[];
}

function isSellable({ car }: ContractProfile): boolean {
  return car.ownership === 'owned' || car.ownership === 'financed';
}

export function listOutcomeKinds({ profile, outcomes }: OutcomeBase): OutcomeKind[] {
  if (findDisposal(outcomes)) return [];
  const kinds: OutcomeKind[] = [];
  const term = getActiveTerm(profile);
  if (term) kinds.push('returned');
  if (term?.endDate) kinds.push('extended');
  if (term) kinds.push('bought');
  if (isSellable(profile)) kinds.push('sold');
  return kinds;
}

/** Returns the earliest date for the next outcome. A date after `today` is no bound. */
export function getMinOutcomeDate(
  { profile: { car, term }, outcomes }: OutcomeBase,
  today: CalendarDate,
): CalendarDate {
  const dates = [car.purchaseDate, term?.startDate, car.paidOffAt, outcomes.at(-1)?.date];
  const pastDates = dates.flatMap((date) => (date && date <= today ? date : []));
  return getLatestDate([MIN_DATE, ...pastDates]);
}

/** Returns `profile` with the ownership and term that it had before `outcome`. */
export function getPreviousProfile(
  profile: CarProfile,
  { kind, previousState }: CarOutcome,
): CarProfile {
  const { car, term, finance } = profile;
  if (kind === 'bought')
    return { ...profile, car: { ...car, ownership: previousState.ownership, paidOffAt: null } };
  if (!term || !previousState.term) return profile;
  return {
    car,
    term: { ...term, ...previousState.term },
    finance: finance && { ...finance, endDate: previousState.term.endDate },
  };
}

function isConsistent({ kind, previousState }: CarOutcome, profile: ContractProfile): boolean {
  const { car, term } = profile;
  if (kind === 'sold') return car.archived && isSellable(profile);
  if (!term) return false;
  if (kind === 'returned') return car.archived && car.ownership !== 'owned';
  if (kind === 'bought') return car.ownership === 'owned';
  const previousEndDate = previousState.term?.endDate;
  if (!previousEndDate || !term.endDate) return false;
  return term.startDate < previousEndDate && previousEndDate < term.endDate;
}

/** Lists the outcomes that cannot have happened to the car in `profile`. */
export function listContradictedOutcomes(
  outcomes: CarOutcome[],
  profile: ContractProfile,
): CarOutcome[] {
  return outcomes.filter((outcome) => !isConsistent(outcome, profile));
}
