import { getLatestPoint } from '../odometer/odometer';
import { calculateAllowance, type Allowance, type CappedTerm } from './allowance';
import {
  addCalendarDays,
  addCalendarMonths,
  countFullMonthsBetween,
  type CalendarDate,
} from '../calendarDate';
import type { Car, CarProfile, Ownership, Term } from '../cars/car';
import type { TermDates } from '../contracts/termCalendar';

const CONTRACT_OWNERSHIP_TYPES: Ownership[] = ['leased', 'subscription', 'financed'];

type TermPhase = 'notStarted' | 'active' | 'ended';

/** The allowance of a capped car at its latest reading. */
export interface AllowanceStatus extends Allowance {
  car: Car;
  /** For a monthly subscription, `endDate` and `capDistance` run to the next renewal. */
  term: Term & CappedTerm;
  renewsMonthly: boolean;
  phase: TermPhase;
}

/** Returns the term unless the ownership suspends it, as paying off or buying the car does. */
export function getActiveTerm({ car, term }: CarProfile): Term | null {
  return CONTRACT_OWNERSHIP_TYPES.includes(car.ownership) ? term : null;
}

export function hasDistanceCap(profile: CarProfile): boolean {
  const term = getActiveTerm(profile);
  return term !== null && term.capDistance !== null;
}

function resolveCappedTerm(term: Term, today: CalendarDate): (Term & CappedTerm) | null {
  const { startDate, endDate, capDistance } = term;
  if (capDistance === null) return null;
  if (endDate !== null) return { ...term, endDate, capDistance };
  const startedMonthCount = Math.max(0, countFullMonthsBetween(startDate, today)) + 1;
  return {
    ...term,
    endDate: addCalendarMonths(startDate, startedMonthCount),
    capDistance: capDistance * startedMonthCount,
  };
}

function getTermPhase(term: TermDates, today: CalendarDate): TermPhase {
  if (today < term.startDate) return 'notStarted';
  return today > term.endDate ? 'ended' : 'active';
}

/** Returns null for a car without a distance cap. */
export function getAllowanceStatus(
  profile: CarProfile,
  today: CalendarDate,
): AllowanceStatus | null {
  const activeTerm = getActiveTerm(profile);
  const term = activeTerm && resolveCappedTerm(activeTerm, today);
  if (!term) return null;
  const { car } = profile;
  return {
    ...calculateAllowance(term, getLatestPoint(car)),
    car,
    term,
    renewsMonthly: activeTerm.endDate === null,
    phase: getTermPhase(term, today),
  };
}

/** A monthly subscription that is returned on its renewal day does not gain that month's allowance. */
export function getReturnAllowanceStatus(
  profile: CarProfile,
  returnDate: CalendarDate,
): AllowanceStatus | null {
  return getAllowanceStatus(profile, addCalendarDays(returnDate, -1));
}
