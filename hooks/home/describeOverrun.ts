import type { TFunction } from 'i18next';
import type { AllowanceStatus } from '@/domain/allowance/allowanceStatus';
import type { CalendarDate } from '@/domain/calendarDate';
import { getExpectedDistance, isEarlyEstimate } from '@/domain/contracts/overrun';
import { calculateAllowedDistance } from '@/domain/contracts/pace';
import { calculateSettlement } from '@/domain/contracts/settlement';
import { isReadingStale } from '@/domain/odometer/staleReading';
import type { Formatters } from '../useFormatters';

function describeExcess(
  status: AllowanceStatus,
  t: TFunction,
  { formatDistance }: Formatters,
): string {
  const { car, renewsMonthly, remainingDistance, projectedDistance } = status;
  if (renewsMonthly || projectedDistance === null)
    return t('allowance.over', { distance: formatDistance(-remainingDistance, car.unit) });
  const distance = formatDistance(projectedDistance, car.unit);
  return t(isEarlyEstimate(status) ? 'attention.earlyProjection' : 'attention.projection', {
    distance,
  });
}

function describeCost(status: AllowanceStatus, t: TFunction, formatters: Formatters): string {
  const excess = describeExcess(status, t, formatters);
  const { chargeCents } = calculateSettlement(status.term, getExpectedDistance(status));
  if (chargeCents === null) return `${excess}.`;
  if (chargeCents === 0) return t('attention.withinTolerance', { excess });
  return t('attention.withCost', {
    excess,
    cost: formatters.formatEstimate(chargeCents, status.term.currency),
  });
}

/**
 * Describes the overrun and its cost. It adds the date of a stale reading, or else the daily
 * distance that avoids the overrun when that is above 0.
 */
export function describeOverrun(
  status: AllowanceStatus,
  today: CalendarDate,
  t: TFunction,
  formatters: Formatters,
): string {
  const cost = describeCost(status, t, formatters);
  if (isReadingStale(status.car, today)) {
    const date = formatters.formatCalendarDate(status.car.odometerUpdatedAt);
    return `${cost} ${t('attention.fromReading', { date })}`;
  }
  const dailyDistance = calculateAllowedDistance(status, 1);
  if (dailyDistance === 0) return cost;
  const distance = formatters.formatDistance(dailyDistance, status.car.unit);
  return `${cost} ${t('attention.dailyAdvice', { distance })}`;
}
