import {
  addCalendarMonths,
  countDaysBetween,
  getLatestDate,
  type CalendarDate,
} from '../calendarDate';
import { interpolateOdometer, type OdometerPoint } from './odometer';

const PACE_WINDOW_MONTHS = 12;
const MIN_PACE_DAYS = 30;

export function getPaceWindowStart(latestPoint: OdometerPoint): CalendarDate {
  return addCalendarMonths(latestPoint.date, -PACE_WINDOW_MONTHS);
}

/**
 * Returns the distance per day in the year up to the last of `points`, which are earliest first.
 * Returns null when they span under 30 days or no distance.
 */
export function calculateUsualPace(points: OdometerPoint[]): number | null {
  const earliestPoint = points.at(0);
  const latestPoint = points.at(-1);
  if (!earliestPoint || !latestPoint) return null;
  const windowStart = getPaceWindowStart(latestPoint);
  const startDate = getLatestDate([earliestPoint.date, windowStart]);
  const dayCount = countDaysBetween(startDate, latestPoint.date);
  const distance = latestPoint.odometer - interpolateOdometer(points, startDate);
  return dayCount >= MIN_PACE_DAYS && distance > 0 ? distance / dayCount : null;
}

/** Interpolates between `points`, and extrapolates outside their span when `dailyPace` is known. */
export function estimateOdometer(
  points: OdometerPoint[],
  dailyPace: number | null,
  date: CalendarDate,
): number {
  const daysBeforeSpan = Math.max(0, countDaysBetween(date, points.at(0)?.date ?? date));
  const daysAfterSpan = Math.max(0, countDaysBetween(points.at(-1)?.date ?? date, date));
  const extrapolatedDistance = (dailyPace ?? 0) * (daysAfterSpan - daysBeforeSpan);
  return Math.max(0, Math.round(interpolateOdometer(points, date) + extrapolatedDistance));
}

/** Rounds to hundreds for display, or up to tens below 100, so that it does not read as measured. */
export function roundEstimatedDistance(distance: number): number {
  return distance < 100 ? Math.ceil(distance / 10) * 10 : Math.round(distance / 100) * 100;
}
