import { addCalendarDays, countDaysBetween, type CalendarDate } from '../calendarDate';
import type { OdometerPoint } from '../odometer';
import type { DateRange } from './dateWindow';

/** Returns the odometer at the end of `date`. It is constant outside the span of `points`. */
function interpolateOdometer(points: OdometerPoint[], date: CalendarDate): number {
  const previousPoint = points.findLast((point) => point.date <= date);
  const nextPoint = points.find((point) => point.date > date);
  if (!previousPoint || !nextPoint) return (previousPoint ?? nextPoint)?.odometer ?? 0;
  const elapsedDays = countDaysBetween(previousPoint.date, date);
  const totalDays = countDaysBetween(previousPoint.date, nextPoint.date);
  const distance = nextPoint.odometer - previousPoint.odometer;
  return previousPoint.odometer + (distance * elapsedDays) / totalDays;
}

/** `points` are of one car, earliest first. Distance is spread evenly between two points. */
export function calculateDrivenDistance(
  points: OdometerPoint[],
  { startDate, endDate }: DateRange,
): number {
  const startOdometer = interpolateOdometer(points, addCalendarDays(startDate, -1));
  return interpolateOdometer(points, endDate) - startOdometer;
}
