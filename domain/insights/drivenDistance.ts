import { addCalendarDays } from '../calendarDate';
import { interpolateOdometer, type OdometerPoint } from '../odometer';
import type { DateRange } from './dateWindow';

/** `points` are of one car, earliest first. Distance is spread evenly between two points. */
export function calculateDrivenDistance(
  points: OdometerPoint[],
  { startDate, endDate }: DateRange,
): number {
  const startOdometer = interpolateOdometer(points, addCalendarDays(startDate, -1));
  return interpolateOdometer(points, endDate) - startOdometer;
}
