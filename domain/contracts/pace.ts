import type { AllowanceStatus } from '../allowance/allowanceStatus';
import { addCalendarDays, clampDate, countDaysBetween, type CalendarDate } from '../calendarDate';
import { interpolateOdometer, type OdometerPoint } from '../odometer/odometer';
import { getOverrunDistance } from './overrun';
import { countNoLeapDays, getEffectiveEndDate } from './termCalendar';

export const DAYS_PER_WEEK = 7;
const RECENT_DAYS = 90;
const MAX_SAMPLE_COUNT = 36;
const MIN_PACE_DIFFERENCE_RATIO = 0.1;

/** The date at which the allowance is measured: that of the latest reading, clamped to the term. */
export function getReadingDate({ car, term }: AllowanceStatus): CalendarDate {
  return clampDate(car.odometerUpdatedAt, term.startDate, getEffectiveEndDate(term));
}

/** Returns the distance per `dayCount` days that finishes inside the cap, rounded down. */
export function calculateAllowedDistance(status: AllowanceStatus, dayCount: number): number {
  const remainingDays = countDaysBetween(getReadingDate(status), getEffectiveEndDate(status.term));
  const remainingDistance = Math.max(0, status.remainingDistance);
  return Math.floor((remainingDistance * dayCount) / Math.max(remainingDays, dayCount));
}

function calculateDailyPace(status: AllowanceStatus): number | null {
  const elapsedDays = countNoLeapDays(status.term.startDate, getReadingDate(status));
  return elapsedDays > 0 ? status.usedDistance / elapsedDays : null;
}

/** Returns null when no day has elapsed. */
export function calculateWeeklyPace(status: AllowanceStatus): number | null {
  const dailyPace = calculateDailyPace(status);
  return dailyPace === null ? null : Math.round(dailyPace * DAYS_PER_WEEK);
}

/** Returns null unless the cap is still ahead and would be reached within the term. */
export function calculateCapDate(status: AllowanceStatus): CalendarDate | null {
  const dailyPace = calculateDailyPace(status);
  if (!dailyPace || status.remainingDistance <= 0 || getOverrunDistance(status) <= 0) return null;
  return addCalendarDays(getReadingDate(status), Math.floor(status.remainingDistance / dailyPace));
}

/**
 * Returns the dates at whose start the plan needs the odometer: evenly spaced ones for its chart,
 * and the first of the 90 days of the recent pace.
 */
export function listPlanSampleDates(status: AllowanceStatus): CalendarDate[] {
  const { startDate } = status.term;
  const readingDate = getReadingDate(status);
  const dayCount = countDaysBetween(startDate, readingDate) + 1;
  const sampleCount = Math.min(dayCount, MAX_SAMPLE_COUNT);
  const chartDates = Array.from({ length: sampleCount }, (_, index) =>
    addCalendarDays(startDate, Math.floor((index * dayCount) / sampleCount)),
  );
  return [...chartDates, addCalendarDays(readingDate, 1 - RECENT_DAYS)];
}

/**
 * Returns the weekly pace of the 90 days up to the latest reading, or null when it is within 10%
 * of the overall pace. `points` run from the start of the term, earliest first.
 */
export function calculateRecentWeeklyPace(
  status: AllowanceStatus,
  points: OdometerPoint[],
): number | null {
  const windowStart = addCalendarDays(getReadingDate(status), -RECENT_DAYS);
  const overallPace = calculateWeeklyPace(status);
  if (windowStart < status.term.startDate || overallPace === null) return null;

  const recentDistance = status.car.odometer - interpolateOdometer(points, windowStart);
  const recentPace = Math.round((recentDistance / RECENT_DAYS) * DAYS_PER_WEEK);
  const paceDifference = Math.abs(recentPace - overallPace);
  return paceDifference > overallPace * MIN_PACE_DIFFERENCE_RATIO ? recentPace : null;
}
