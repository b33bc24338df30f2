import { createLeaseStatus } from '@/tests/support/profiles';
import {
  calculateAllowedDistance,
  calculateCapDate,
  calculateRecentWeeklyPace,
  calculateWeeklyPace,
} from './pace';

const overrunStatus = createLeaseStatus({ odometer: 14_000 });

describe('calculateAllowedDistance', () => {
  it('rounds the daily distance down', () => {
    expect(calculateAllowedDistance(overrunStatus, 1)).toBe(21);
  });

  it('rounds the weekly distance down after multiplying', () => {
    expect(calculateAllowedDistance(overrunStatus, 7)).toBe(153);
  });

  it('does not grow while no reading is entered', () => {
    expect(calculateAllowedDistance(createLeaseStatus({ odometer: 14_000 }, '2028-01-08'), 1)).toBe(
      21,
    );
  });

  it('returns 0 above the cap', () => {
    expect(calculateAllowedDistance(createLeaseStatus({ odometer: 31_000 }), 7)).toBe(0);
  });

  it('never exceeds the remaining distance in the last week', () => {
    expect(
      calculateAllowedDistance(
        createLeaseStatus({ odometer: 29_900, readingDate: '2029-01-06' }),
        7,
      ),
    ).toBe(100);
  });
});

describe('calculateWeeklyPace', () => {
  it('averages over the elapsed days', () => {
    expect(calculateWeeklyPace(overrunStatus)).toBe(268);
  });

  it('returns null on the first day', () => {
    expect(
      calculateWeeklyPace(createLeaseStatus({ odometer: 12, readingDate: '2026-01-08' })),
    ).toBeNull();
  });
});

describe('calculateCapDate', () => {
  it('extends the pace to the cap', () => {
    expect(calculateCapDate(overrunStatus)).toBe('2028-02-29');
  });

  it('returns null when the projection stays inside the cap', () => {
    expect(calculateCapDate(createLeaseStatus({ odometer: 8_000 }))).toBeNull();
  });

  it('returns null once the cap is exceeded', () => {
    expect(calculateCapDate(createLeaseStatus({ odometer: 31_000 }))).toBeNull();
  });
});

describe('calculateRecentWeeklyPace', () => {
  const startPoint = { date: '2026-01-08', odometer: 0 };
  const latestPoint = { date: '2027-01-08', odometer: 14_000 };

  it('measures the last 90 days', () => {
    const points = [startPoint, { date: '2026-10-10', odometer: 13_100 }, latestPoint];
    expect(calculateRecentWeeklyPace(overrunStatus, points)).toBe(70);
  });

  it('interpolates the odometer at the start of the window', () => {
    const points = [startPoint, { date: '2026-07-12', odometer: 10_400 }, latestPoint];
    expect(calculateRecentWeeklyPace(overrunStatus, points)).toBe(140);
  });

  it('returns null when it matches the overall pace', () => {
    expect(calculateRecentWeeklyPace(overrunStatus, [startPoint, latestPoint])).toBeNull();
  });

  it('returns null in the first 90 days', () => {
    const status = createLeaseStatus({ odometer: 900, readingDate: '2026-02-08' });
    expect(
      calculateRecentWeeklyPace(status, [startPoint, { date: '2026-02-08', odometer: 900 }]),
    ).toBeNull();
  });
});
