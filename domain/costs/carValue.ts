import type { CarProfile } from '../cars/car';
import { findDisposal, type CarOutcome } from '../outcomes/outcome';
import type { Money } from './costPart';

export interface CarValue extends Money {
  kind: 'estimatedValue' | 'salePrice';
}

/** Returns the currency that the car was paid in, which is also that of its estimated value. */
export function getPurchaseCurrency({ car, term, finance }: CarProfile): string | null {
  return finance?.currency ?? term?.currency ?? car.purchaseCurrency;
}

/** Returns a sold car's price, or the driver's estimate for a car that they still own. */
export function findCarValue(profile: CarProfile, outcomes: CarOutcome[]): CarValue | null {
  const disposal = findDisposal(outcomes);
  if (disposal) {
    const { priceCents, currency } = disposal;
    return priceCents === null ? null : { kind: 'salePrice', amountCents: priceCents, currency };
  }
  const { ownership, estimatedValueCents } = profile.car;
  const currency = getPurchaseCurrency(profile);
  if (ownership !== 'owned' || estimatedValueCents === null || currency === null) return null;
  return { kind: 'estimatedValue', amountCents: estimatedValueCents, currency };
}
