import { createLeaseProfile, createLeaseStatus } from '@/tests/support/profiles';
import { getAllowanceStatus, getReturnAllowanceStatus } from './allowanceStatus';

describe('a subscription that renews monthly', () => {
  const subscription = {
    ownership: 'subscription',
    endDate: null,
    capDistance: 1_000,
    readingDate: '2026-03-20',
  } as const;

  it('rolls unused distance over', () => {
    expect(
      createLeaseStatus({ ...subscription, odometer: 1_200 }, '2026-04-07').remainingDistance,
    ).toBe(1_800);
  });

  it('gains the monthly allowance on the anniversary', () => {
    expect(
      createLeaseStatus({ ...subscription, odometer: 1_200 }, '2026-04-08').remainingDistance,
    ).toBe(2_800);
  });

  it.each([
    ['2028-02-28', 1_000],
    ['2028-02-29', 2_000],
    ['2028-03-30', 2_000],
    ['2028-03-31', 3_000],
  ])('started on 31 January 2028, has on %s a cap of %i', (readingDate, expectedCap) => {
    const options = { ...subscription, startDate: '2028-01-31', odometer: 0, readingDate };

    expect(createLeaseStatus(options).term.capDistance).toBe(expectedCap);
  });

  it.each([
    ['2026-01-08', 1_000],
    ['2026-04-08', 3_000],
    ['2026-04-09', 4_000],
  ])('started on 8 January 2026 and returned on %s, has a cap of %i', (returnDate, expectedCap) => {
    const profile = createLeaseProfile({ ...subscription, odometer: 0 });

    expect(getReturnAllowanceStatus(profile, returnDate)?.term.capDistance).toBe(expectedCap);
  });
});

it('returns null for a lease without a distance limit', () => {
  const profile = createLeaseProfile({ odometer: 90_000, capDistance: null });

  expect(getAllowanceStatus(profile, '2027-01-08')).toBeNull();
});

it('returns null for an owned car that keeps its term', () => {
  const profile = createLeaseProfile({ odometer: 14_000, ownership: 'owned' });

  expect(getAllowanceStatus(profile, '2027-01-08')).toBeNull();
});
