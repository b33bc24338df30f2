import { clampDate } from '../calendarDate';
import type { OdometerPoint } from '../odometer/odometer';
import {
  countElapsedMonths,
  countNoLeapDays,
  countTermMonths,
  getEffectiveEndDate,
  type TermDates,
} from '../contracts/termCalendar';

/** `endDate` is after `startDate`, and `capDistance` is the total for the term. */
export interface CappedTerm extends TermDates {
  capDistance: number;
  startOdometer: number;
}

/** Whole numbers in the car's unit. */
export interface Allowance {
  usedDistance: number;
  earnedDistance: number;
  /** Earned minus used: positive is ahead, negative is behind. */
  rolloverDistance: number;
  /** Negative once the cap is exceeded. */
  remainingDistance: number;
  /** The distance at the end of the term at the pace so far; null when no day has elapsed. */
  projectedDistance: number | null;
}

/** Compares earned and used distance at the date of `reading`, clamped to the term. */
export function calculateAllowance(term: CappedTerm, reading: OdometerPoint): Allowance {
  const endDate = getEffectiveEndDate(term);
  const readingDate = clampDate(reading.date, term.startDate, endDate);
  const monthlyAllowance = term.capDistance / countTermMonths(term);
  const earnedDistance = Math.round(
    monthlyAllowance * countElapsedMonths(term.startDate, readingDate),
  );
  const usedDistance = Math.max(0, reading.odometer - term.startOdometer);
  const elapsedDays = countNoLeapDays(term.startDate, readingDate);
  const totalDays = countNoLeapDays(term.startDate, endDate);
  return {
    usedDistance,
    earnedDistance,
    rolloverDistance: earnedDistance - usedDistance,
    remainingDistance: term.capDistance - usedDistance,
    projectedDistance:
      elapsedDays > 0 ? Math.round((usedDistance / elapsedDays) * totalDays) : null,
  };
}
