import type { TFunction } from 'i18next';
import type { AllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { getExpectedDistance, isEarlyEstimate } from '@/domain/contracts/overrun';
import { calculateAllowedDistance } from '@/domain/contracts/pace';
import { calculateSettlement } from '@/domain/contracts/settlement';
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

/** Describes the overrun and its cost, plus the daily distance that avoids it when that is above 0. */
export function describeOverrun(
  status: AllowanceStatus,
  t: TFunction,
  formatters: Formatters,
): string {
  const cost = describeCost(status, t, formatters);
  const dailyDistance = calculateAllowedDistance(status, 1);
  if (dailyDistance === 0) return cost;
  const distance = formatters.formatDistance(dailyDistance, status.car.unit);
  return `${cost} ${t('attention.dailyAdvice', { distance })}`;
}
