import type { AllowancePlan } from '@/database/views/allowancePlan';
import { clampDate, type CalendarDate } from '@/domain/calendarDate';
import { getExpectedDistance } from '@/domain/contracts/overrun';
import { calculateCapDate, getReadingDate } from '@/domain/contracts/pace';
import { getEffectiveEndDate } from '@/domain/contracts/termCalendar';

/** Leaves room for the latest reading's dot at the edges. */
const INSET = 7;

interface PlanChartGeometry {
  capY: number;
  todayX: number;
  latestX: number;
  latestY: number;
  evenPacePath: string;
  readingsPath: string;
  /** Null when there is no projection. */
  projectionPath: string | null;
  /** The area between the cap and a projection above it; otherwise null. */
  excessPath: string | null;
}

export function calculatePlanChartGeometry(
  { status, points }: AllowancePlan,
  today: CalendarDate,
  size: { width: number; height: number },
): PlanChartGeometry {
  const { term, usedDistance } = status;
  const { startDate, capDistance } = term;
  const endDate = getEffectiveEndDate(term);
  const readingDate = getReadingDate(status);
  const expectedDistance = getExpectedDistance(status);
  const maxDistance = Math.max(capDistance, expectedDistance);
  const startTime = Date.parse(startDate);
  const duration = Date.parse(endDate) - startTime;

  const getX = (date: CalendarDate): number =>
    INSET + ((Date.parse(date) - startTime) / duration) * (size.width - 2 * INSET);
  const getY = (distance: number): number =>
    INSET + (1 - distance / maxDistance) * (size.height - 2 * INSET);
  const getPoint = (date: CalendarDate, distance: number): string =>
    `${getX(date).toFixed(1)} ${getY(distance).toFixed(1)}`;
  const buildPath = (coordinates: string[]): string => `M${coordinates.join('L')}`;

  const hasProjection =
    !status.renewsMonthly && status.projectedDistance !== null && readingDate < endDate;
  const excessStartDate = calculateCapDate(status) ?? readingDate;
  const excessCorners = [
    getPoint(excessStartDate, capDistance),
    getPoint(excessStartDate, Math.max(capDistance, usedDistance)),
    getPoint(endDate, expectedDistance),
    getPoint(endDate, capDistance),
  ];
  return {
    capY: getY(capDistance),
    todayX: getX(clampDate(today, startDate, endDate)),
    latestX: getX(readingDate),
    latestY: getY(usedDistance),
    evenPacePath: buildPath([getPoint(startDate, 0), getPoint(endDate, capDistance)]),
    readingsPath: buildPath(
      points.map(({ date, odometer }) => getPoint(date, odometer - term.startOdometer)),
    ),
    projectionPath: hasProjection
      ? buildPath([getPoint(readingDate, usedDistance), getPoint(endDate, expectedDistance)])
      : null,
    excessPath: hasProjection && expectedDistance > capDistance ? buildPath(excessCorners) : null,
  };
}
