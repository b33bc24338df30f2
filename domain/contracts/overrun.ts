import type { AllowanceStatus } from '../allowance/allowanceStatus';
import { addCalendarMonths, countDaysBetween, type CalendarDate } from '../calendarDate';
import type { Term } from '../cars/car';

const EARLY_ESTIMATE_DAYS = 30;
const ACCEPTANCE_MONTHS = 6;
const ACCEPTANCE_MARGIN_RATIO = 0.02;

/** The distance to compare with the cap. A monthly subscription has no end to project to. */
export function getExpectedDistance({
  renewsMonthly,
  usedDistance,
  projectedDistance,
}: AllowanceStatus): number {
  return renewsMonthly ? usedDistance : (projectedDistance ?? usedDistance);
}

/** Zero or negative when the car is expected to stay inside its cap. */
export function getOverrunDistance(status: AllowanceStatus): number {
  return getExpectedDistance(status) - status.term.capDistance;
}

export function isEarlyEstimate({ term, car }: AllowanceStatus): boolean {
  return countDaysBetween(term.startDate, car.odometerUpdatedAt) <= EARLY_ESTIMATE_DAYS;
}

type OverrunAcceptance = Pick<Term, 'overrunAcceptedUntil' | 'acceptedOverrunDistance'>;

export function createOverrunAcceptance(
  status: AllowanceStatus,
  today: CalendarDate,
): OverrunAcceptance {
  return {
    overrunAcceptedUntil: addCalendarMonths(today, ACCEPTANCE_MONTHS),
    acceptedOverrunDistance: getOverrunDistance(status),
  };
}

/** Lowers an acceptance to the current overrun, and removes it when there is no overrun. */
export function limitOverrunAcceptance(status: AllowanceStatus): OverrunAcceptance {
  const { overrunAcceptedUntil, acceptedOverrunDistance } = status.term;
  const distance = Math.min(acceptedOverrunDistance ?? 0, getOverrunDistance(status));
  if (distance <= 0) return { overrunAcceptedUntil: null, acceptedOverrunDistance: null };
  return { overrunAcceptedUntil, acceptedOverrunDistance: distance };
}

/**
 * An acceptance lapses on its date, or when the overrun has grown by 2% of the cap. One that was
 * given after `today`, by a wrong clock, does not apply.
 */
export function isOverrunAccepted(status: AllowanceStatus, today: CalendarDate): boolean {
  const { overrunAcceptedUntil, acceptedOverrunDistance, capDistance } = status.term;
  if (overrunAcceptedUntil === null || acceptedOverrunDistance === null) return false;
  if (overrunAcceptedUntil > addCalendarMonths(today, ACCEPTANCE_MONTHS)) return false;
  const addedDistance = getOverrunDistance(status) - acceptedOverrunDistance;
  return today < overrunAcceptedUntil && addedDistance < capDistance * ACCEPTANCE_MARGIN_RATIO;
}
