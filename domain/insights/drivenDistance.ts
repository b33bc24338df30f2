import { addCalendarDays, clampDate } from '../calendarDate';
import { interpolateOdometer, type OdometerPoint } from '../odometer/odometer';
import type { DateRange } from './dateWindow';

interface RangeCoverage {
  /** The days from the first to the last odometer point, inclusive. */
  coveredRange: DateRange | null;
  uncoveredRanges: DateRange[];
}

/** `points` are of one car, earliest first. Distance is spread evenly between two points. */
export function calculateDrivenDistance(
  points: OdometerPoint[],
  { startDate, endDate }: DateRange,
): number {
  const startOdometer = interpolateOdometer(points, addCalendarDays(startDate, -1));
  return interpolateOdometer(points, endDate) - startOdometer;
}

/** `points` are of one car, earliest first. */
export function splitRangeByCoverage(
  points: OdometerPoint[],
  { startDate, endDate }: DateRange,
): RangeCoverage {
  const firstDate = points[0]?.date;
  const lastDate = points.at(-1)?.date;
  if (!firstDate || !lastDate || firstDate > endDate || lastDate < startDate) {
    return { coveredRange: null, uncoveredRanges: [{ startDate, endDate }] };
  }
  return {
    coveredRange: {
      startDate: clampDate(firstDate, startDate, endDate),
      endDate: clampDate(lastDate, startDate, endDate),
    },
    uncoveredRanges: [
      { startDate, endDate: addCalendarDays(firstDate, -1) },
      { startDate: addCalendarDays(lastDate, 1), endDate },
    ].filter((range) => range.startDate <= range.endDate),
  };
}
