import { createTermDraft } from '@/dev/scenarios/drafts';
import {
  calculateExtendedCap,
  calculateMonthlyCap,
  getExactCapPeriod,
  getPeriodicCap,
} from './distanceCap';

describe('getPeriodicCap', () => {
  it('returns the cap in the period in which it was entered', () => {
    const term = createTermDraft('2026-01-08', { capDistance: 30_000, capPeriod: 'year' });

    expect(getPeriodicCap(term)).toEqual({ distance: 10_000, period: 'year' });
  });

  it('keeps the period when the total does not divide by it', () => {
    const term = createTermDraft('2026-01-08', { capDistance: 48_280, capPeriod: 'year' });

    expect(getPeriodicCap(term)).toEqual({ distance: 16_093, period: 'year' });
  });

  it('returns the monthly allowance of a term without an end date', () => {
    const term = createTermDraft('2026-01-08', { capDistance: 800, endDate: null });

    expect(getPeriodicCap(term)).toEqual({ distance: 800, period: 'month' });
  });
});

it.each([
  [30_000, 'year'],
  [40_000, 'total'],
])('gives a yearly cap that totals %s the exact period "%s"', (capDistance, expectedPeriod) => {
  const term = { ...createTermDraft('2026-01-08', { capDistance }), endDate: '2029-01-08' };

  expect(getExactCapPeriod(term)).toBe(expectedPeriod);
});

describe('calculateMonthlyCap', () => {
  it('returns 1,000 for 12,000 a year', () => {
    expect(calculateMonthlyCap({ distance: 12_000, period: 'year' }, null)).toBe(1_000);
  });

  it('divides a total by the months of its term', () => {
    const term = { startDate: '2026-01-08', endDate: '2028-01-08' };

    expect(calculateMonthlyCap({ distance: 36_000, period: 'total' }, term)).toBe(1_500);
  });
});

describe('calculateExtendedCap', () => {
  it('keeps the monthly allowance', () => {
    const term = {
      startDate: '2026-01-08',
      endDate: '2029-01-07',
      capDistance: 30_000,
      startOdometer: 0,
    };

    expect(calculateExtendedCap(term, '2029-07-07')).toBe(35_000);
  });
});
