import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import { createOwnedProfile } from '@/tests/support/profiles';
import type { Car, CarDraft, CarProfile } from './car';
import { listDroppedValues } from './droppedValues';

const TERM = createTermDraft('2026-01-08', {
  startOdometer: 12,
  monthlyFeeCents: 35_000,
  excessRate: 0.08,
  refundRate: 0.03,
  toleranceDistance: 500,
});
const FINANCE = { endDate: '2029-01-08', monthlyPayment: 28_900, currency: 'EUR' };
const CAP_VALUES = {
  capDistance: 30_000,
  startOdometer: 12,
  excessRate: 0.08,
  refundRate: 0.03,
  toleranceDistance: 500,
};

function createProfile(car: Partial<Car>, { term, finance }: Partial<CarDraft>): CarProfile {
  return {
    ...createOwnedProfile(car),
    term: term ? { ...term, carId: 'car' } : null,
    finance: finance ? { ...finance, carId: 'car' } : null,
  };
}

function getDroppedValues(profile: CarProfile, draft: Partial<CarDraft>): Record<string, unknown> {
  const droppedValues = listDroppedValues(createCarDraft(draft), profile);
  return Object.fromEntries(droppedValues.map(({ name, value }) => [name, value]));
}

describe('a lease', () => {
  const profile = createProfile({ ownership: 'leased' }, { term: TERM });

  it('drops its start odometer, cap, rates and tolerance with its limit', () => {
    const term = { ...TERM, capDistance: null };

    expect(getDroppedValues(profile, { ownership: 'leased', term })).toEqual(CAP_VALUES);
  });

  it('also drops its dates and fee when the car becomes owned', () => {
    expect(getDroppedValues(profile, { ownership: 'owned' })).toEqual({
      ...CAP_VALUES,
      startDate: '2026-01-08',
      endDate: '2029-01-08',
      paymentCents: 35_000,
    });
  });

  it('drops nothing when it becomes a subscription', () => {
    expect(getDroppedValues(profile, { ownership: 'subscription', term: TERM })).toEqual({});
  });

  it('drops its end date when it renews monthly', () => {
    const term = { ...TERM, endDate: null };

    expect(getDroppedValues(profile, { ownership: 'subscription', term })).toEqual({
      endDate: '2029-01-08',
    });
  });
});

it('drops the end date and payment when a financed car becomes owned', () => {
  const profile = createProfile({ ownership: 'financed' }, { finance: FINANCE });

  expect(getDroppedValues(profile, { ownership: 'owned' })).toEqual({
    endDate: '2029-01-08',
    paymentCents: 28_900,
  });
});

describe('a paid-off car', () => {
  const profile = createProfile({ paidOffAt: '2026-10-15' }, { finance: FINANCE });

  it('drops its pay-off when it is set to financed', () => {
    expect(getDroppedValues(profile, { ownership: 'financed', finance: FINANCE })).toEqual({
      paidOffAt: '2026-10-15',
    });
  });

  it('drops nothing while it stays owned', () => {
    expect(getDroppedValues(profile, { ownership: 'owned' })).toEqual({});
  });
});
