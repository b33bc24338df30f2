import { createLeaseStatus } from '@/tests/support/profiles';
import { evaluateTrip } from './trip';

it('leaves 700 km ahead after 1,300 km from 2,000 km ahead', () => {
  expect(evaluateTrip(createLeaseStatus({ odometer: 8_000 }), 1_300)).toEqual({
    kind: 'ahead',
    distance: 700,
  });
});

it('adds 10400 cents for 1,300 km when an overrun is already projected', () => {
  expect(evaluateTrip(createLeaseStatus({ odometer: 14_000, excessRate: 0.08 }), 1_300)).toEqual({
    kind: 'charge',
    amountCents: 10_400,
  });
});

it('reports the shortfall when the term still finishes inside the cap', () => {
  expect(evaluateTrip(createLeaseStatus({ odometer: 8_000 }), 3_000)).toEqual({
    kind: 'behind',
    distance: 1_000,
  });
});

it('charges only the part of a trip that exceeds the cap', () => {
  expect(evaluateTrip(createLeaseStatus({ odometer: 8_000, excessRate: 0.08 }), 7_000)).toEqual({
    kind: 'charge',
    amountCents: 8_000,
  });
});

it('reports the added excess without a rate', () => {
  expect(evaluateTrip(createLeaseStatus({ odometer: 14_000 }), 1_300)).toEqual({
    kind: 'excess',
    distance: 1_300,
  });
});

it('reports the remaining cap when there is no projection', () => {
  expect(
    evaluateTrip(createLeaseStatus({ odometer: 0, readingDate: '2026-01-08' }), 1_300),
  ).toEqual({ kind: 'remaining', distance: 28_700 });
});

it.each([0.08, null])(
  'reports a trip inside the tolerance as free at a rate of %p',
  (excessRate) => {
    const status = createLeaseStatus({ odometer: 10_000, excessRate, toleranceDistance: 1_300 });

    expect(evaluateTrip(status, 1_300)).toEqual({ kind: 'freeExcess', distance: 1_300 });
  },
);
