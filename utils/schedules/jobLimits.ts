import type { TFunction } from 'i18next';
import { roundEstimatedDistance } from '@/domain/odometer/odometerEstimate';
import type { DistanceUnit } from '@/domain/units';
import type { NumberFormatters } from '../numberFormat';

/** `15,000 km or 12 months`, or the only limit that is not null. */
export function joinJobLimits(first: string | null, second: string | null, t: TFunction): string {
  return first && second ? t('service.either', { first, second }) : (first ?? second ?? '');
}

/** `about 86,700 km` when `isEstimated`; otherwise the exact distance. */
export function formatJobDistance(
  distance: number,
  unit: DistanceUnit,
  isEstimated: boolean,
  t: TFunction,
  { formatDistance }: NumberFormatters,
): string {
  if (!isEstimated) return formatDistance(distance, unit);
  return t('service.aboutDistance', {
    distance: formatDistance(roundEstimatedDistance(distance), unit),
  });
}
