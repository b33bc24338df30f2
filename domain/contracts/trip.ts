import type { AllowanceStatus } from '../allowance/allowanceStatus';
import { getExpectedDistance } from './overrun';
import { calculateSettlement, isWithinTolerance } from './settlement';

export type TripOutcome =
  /** `distance` is the rollover, the shortfall, what remains of the cap, or the added excess. */
  | { kind: 'ahead' | 'behind' | 'remaining' | 'excess' | 'freeExcess'; distance: number }
  | { kind: 'charge'; amountCents: number };

/** Treats `tripDistance` as additional to the usual pace. */
export function evaluateTrip(status: AllowanceStatus, tripDistance: number): TripOutcome {
  const expectedDistance = getExpectedDistance(status);
  const withoutTrip = calculateSettlement(status.term, expectedDistance);
  const withTrip = calculateSettlement(status.term, expectedDistance + tripDistance);
  const amountCents = (withTrip.chargeCents ?? 0) - (withoutTrip.chargeCents ?? 0);
  if (amountCents > 0) return { kind: 'charge', amountCents };
  if (withTrip.excessDistance > 0) {
    const kind = isWithinTolerance(status.term, withTrip.excessDistance) ? 'freeExcess' : 'excess';
    return { kind, distance: Math.min(tripDistance, withTrip.excessDistance) };
  }
  if (status.renewsMonthly || status.projectedDistance === null) {
    return { kind: 'remaining', distance: status.remainingDistance - tripDistance };
  }
  const rolloverDistance = status.rolloverDistance - tripDistance;
  return { kind: rolloverDistance >= 0 ? 'ahead' : 'behind', distance: Math.abs(rolloverDistance) };
}
