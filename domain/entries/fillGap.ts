import { convertDistance, type DistanceUnit } from '../units';
import type { Entry } from './entry';

const MAX_TANK_RANGE_KM = 2_000;
/** Per litre or kWh. It extends the range of an entry that holds a month's total. */
const MAX_KM_PER_QUANTITY_UNIT = 50;

type Fill = Pick<Entry, 'odometer' | 'quantity' | 'missedPreviousFill'>;

function measureGap(previousFill: Fill | undefined, fill: Fill, unit: DistanceUnit): number | null {
  const previousOdometer = previousFill?.odometer ?? null;
  if (previousOdometer === null || fill.odometer === null || fill.missedPreviousFill) return null;
  const distance = fill.odometer - previousOdometer;
  const rangeKm = Math.max(MAX_TANK_RANGE_KM, (fill.quantity ?? 0) * MAX_KM_PER_QUANTITY_UNIT);
  return convertDistance(distance, unit, 'km') > rangeKm ? distance : null;
}

/**
 * Returns the distance since the previous fill when `draft` cannot have covered it. Returns null
 * once `earlierFills`, oldest first, include such a fill, as those of a plug-in hybrid do.
 */
export function findFillGap(draft: Fill, earlierFills: Fill[], unit: DistanceUnit): number | null {
  const hasConfirmedGap = earlierFills.some(
    (fill, index) => measureGap(earlierFills[index - 1], fill, unit) !== null,
  );
  return hasConfirmedGap ? null : measureGap(earlierFills.at(-1), draft, unit);
}
