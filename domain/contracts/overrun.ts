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

export function createOverrunAcceptance(
  status: AllowanceStatus,
  today: CalendarDate,
): Pick<Term, 'overrunAcceptedUntil' | 'acceptedOverrunDistance'> {
  return {
    overrunAcceptedUntil: addCalendarMonths(today, ACCEPTANCE_MONTHS),
    acceptedOverrunDistance: getOverrunDistance(status),
  };
}

/** An acceptance lapses on its date, or when the overrun has grown by 2% of the cap. */
export function isOverrunAccepted(status: AllowanceStatus, today: CalendarDate): boolean {
  const { overrunAcceptedUntil, acceptedOverrunDistance, capDistance } = status.term;
  if (overrunAcceptedUntil === null || acceptedOverrunDistance === null) return false;
  const addedDistance = getOverrunDistance(status) - acceptedOverrunDistance;
  return today < overrunAcceptedUntil && addedDistance < capDistance * ACCEPTANCE_MARGIN_RATIO;
}
