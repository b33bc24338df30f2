import { createLeaseStatus } from '@/tests/support/profiles';
import type { OdometerPoint } from '../odometer/odometer';
import { calculateContractYear } from './contractYear';

/** A term of 24,000 over the 36 months from 2026-01-08. */
function calculateYear(
  options: Parameters<typeof createLeaseStatus>[0] & { readingDate: string },
  earlierPoints: OdometerPoint[] = [],
) {
  return calculateContractYear(createLeaseStatus({ capDistance: 24_000, ...options }), [
    { date: '2026-01-08', odometer: 0 },
    ...earlierPoints,
    { date: options.readingDate, odometer: options.odometer },
  ]);
}

it('carries the unused distance of year 1 into year 2', () => {
  const anniversaryPoint = { date: '2027-01-08', odometer: 6_700 };

  expect(calculateYear({ readingDate: '2027-06-01', odometer: 9_800 }, [anniversaryPoint])).toEqual(
    {
      yearNumber: 2,
      usedDistance: 3_100,
      allowedDistance: 8_000,
      carriedDistance: 1_300,
      isEstimated: false,
    },
  );
});

it('interpolates the odometer at an anniversary without a reading', () => {
  expect(calculateYear({ readingDate: '2027-02-12', odometer: 12_000 })).toMatchObject({
    usedDistance: 1_050,
    carriedDistance: -2_950,
    isEstimated: true,
  });
});

it('closes year 1 with a reading on the anniversary', () => {
  expect(calculateYear({ readingDate: '2027-01-08', odometer: 6_700 })).toMatchObject({
    yearNumber: 1,
    usedDistance: 6_700,
    carriedDistance: 0,
  });
});

it('counts the distance of the first day in year 1', () => {
  expect(calculateYear({ readingDate: '2026-01-08', odometer: 40 })?.usedDistance).toBe(40);
});

it('allows half a year of distance in a last year of six months', () => {
  const term = { endDate: '2027-07-08', capDistance: 12_000 };
  const year = calculateYear({ ...term, readingDate: '2027-03-01', odometer: 9_000 });

  expect(year?.allowedDistance).toBe(4_000);
});

it('returns null for a term of one year', () => {
  expect(
    calculateYear({ endDate: '2027-01-07', readingDate: '2026-06-01', odometer: 1 }),
  ).toBeNull();
});
