import {
  addCalendarMonths,
  getEarliestDate,
  getLatestDate,
  type CalendarDate,
} from '../calendarDate';
import type { CarProfile } from '../cars/car';
import { findDisposal, type CarOutcome } from '../outcomes/outcome';
import type { Money } from './costPart';

/** A car loses value fastest at first, so the rate of a shorter period is not extrapolated. */
const MIN_VALUATION_MONTHS = 12;

export interface CarValue extends Money {
  kind: 'estimatedValue' | 'salePrice';
  date: CalendarDate;
}

/** Returns the currency that the car was paid in, which is also that of its estimated value. */
export function getPurchaseCurrency({ car, term, finance }: CarProfile): string | null {
  return finance?.currency ?? term?.currency ?? car.purchaseCurrency;
}

/** Returns a sold car's price, or the driver's estimate for a car that they still own. */
export function findCarValue(profile: CarProfile, outcomes: CarOutcome[]): CarValue | null {
  const disposal = findDisposal(outcomes);
  if (disposal) {
    const { kind, date, priceCents, currency } = disposal;
    if (kind !== 'sold' || priceCents === null) return null;
    return { kind: 'salePrice', date, amountCents: priceCents, currency };
  }
  const { ownership, estimatedValueCents, estimatedValueDate: date } = profile.car;
  const currency = getPurchaseCurrency(profile);
  if (ownership !== 'owned' || estimatedValueCents === null || !date || !currency) return null;
  return { kind: 'estimatedValue', date, amountCents: estimatedValueCents, currency };
}

/** Returns the end of the period from `startDate` over which the car fell to `value`. */
export function getValuationDate(
  value: CarValue,
  startDate: CalendarDate,
  lastDate: CalendarDate,
): CalendarDate {
  const minDate = addCalendarMonths(startDate, MIN_VALUATION_MONTHS);
  const date = getLatestDate([value.date, minDate]);
  return getEarliestDate([date, lastDate]);
}
