import { monthsInYear } from 'date-fns/constants';
import { calculateAllowance } from '../allowance/allowance';
import type { AllowanceStatus } from '../allowance/allowanceStatus';
import {
  addCalendarDays,
  addCalendarMonths,
  countFullMonthsBetween,
  type CalendarDate,
} from '../calendarDate';
import { interpolateOdometer, type OdometerPoint } from '../odometer/odometer';
import { getReadingDate } from './pace';
import { countTermMonths } from './termCalendar';

/** Whole numbers in the car's unit, as of the latest reading. */
export interface ContractYear {
  /** One-based. */
  yearNumber: number;
  usedDistance: number;
  /** The year's share of the cap, which is smaller in a last, partial year. */
  allowedDistance: number;
  /** What earlier years left unused; negative when they used more than their share. */
  carriedDistance: number;
  /** True when the odometer at the start of the year is interpolated. */
  isEstimated: boolean;
}

/** A reading on an anniversary closes the year before it. */
function countCompletedYears(status: AllowanceStatus): number {
  const previousDay = addCalendarDays(getReadingDate(status), -1);
  const monthCount = Math.max(0, countFullMonthsBetween(status.term.startDate, previousDay));
  return Math.floor(monthCount / monthsInYear);
}

export function getContractYearStart(status: AllowanceStatus): CalendarDate {
  return addCalendarMonths(status.term.startDate, countCompletedYears(status) * monthsInYear);
}

/**
 * Returns the contract year of the latest reading, or null for a term of up to one year or without
 * an end. `points` run from the start of the term, earliest first.
 */
export function calculateContractYear(
  status: AllowanceStatus,
  points: OdometerPoint[],
): ContractYear | null {
  const { term } = status;
  if (status.renewsMonthly || countTermMonths(term) <= monthsInYear) return null;
  const yearNumber = countCompletedYears(status) + 1;
  const startDate = getContractYearStart(status);
  const endDate = addCalendarMonths(term.startDate, yearNumber * monthsInYear);
  const odometer =
    yearNumber === 1 ? term.startOdometer : Math.round(interpolateOdometer(points, startDate));
  const allowanceAtStart = calculateAllowance(term, { date: startDate, odometer });
  const allowanceAtEnd = calculateAllowance(term, { date: endDate, odometer });
  return {
    yearNumber,
    usedDistance: status.usedDistance - allowanceAtStart.usedDistance,
    allowedDistance: allowanceAtEnd.earnedDistance - allowanceAtStart.earnedDistance,
    carriedDistance: allowanceAtStart.rolloverDistance,
    isEstimated: !points.some(({ date }) => date === startDate),
  };
}
