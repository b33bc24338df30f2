import { createLeaseStatus } from '@/tests/support/profiles';
import { createOverrunAcceptance, isEarlyEstimate, isOverrunAccepted } from './overrun';

const acceptance = { overrunAcceptedUntil: '2027-07-08', acceptedOverrunDistance: 12_000 };

it('accepts the current overrun for six months', () => {
  expect(createOverrunAcceptance(createLeaseStatus({ odometer: 14_000 }), '2027-01-08')).toEqual(
    acceptance,
  );
});

it.each([
  [true, 'the day before six months', 14_000, '2027-07-07'],
  [false, 'after six months', 14_000, '2027-07-08'],
  [true, 'when the projection grows by less than 2% of the cap', 14_199, '2027-01-08'],
  [false, 'when the projection grows by 2% of the cap', 14_200, '2027-01-08'],
])('isOverrunAccepted is %s %s', (expected, _description, odometer, today) => {
  expect(isOverrunAccepted(createLeaseStatus({ odometer, ...acceptance }), today)).toBe(expected);
});

it.each([
  ['2026-02-07', true],
  ['2026-02-08', false],
])('isEarlyEstimate for a reading on %s is %s', (readingDate, expected) => {
  expect(isEarlyEstimate(createLeaseStatus({ odometer: 1_000, readingDate }))).toBe(expected);
});
