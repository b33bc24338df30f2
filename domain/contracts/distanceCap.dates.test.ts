import { createTermDraft } from '@/dev/scenarios/drafts';
import { calculateExtendedCap, getPeriodicCap } from './distanceCap';

describe('getPeriodicCap', () => {
  it('returns the cap in the period in which it was entered', () => {
    const term = createTermDraft('2026-01-08', { capDistance: 30_000, capPeriod: 'year' });

    expect(getPeriodicCap(term)).toEqual({ distance: 10_000, period: 'year' });
  });

  it('returns the total when it does not divide by the period', () => {
    const term = createTermDraft('2026-01-08', { capDistance: 48_280, capPeriod: 'year' });

    expect(getPeriodicCap(term)).toEqual({ distance: 48_280, period: 'total' });
  });

  it('returns the monthly allowance of a term without an end date', () => {
    const term = createTermDraft('2026-01-08', { capDistance: 800, endDate: null });

    expect(getPeriodicCap(term)).toEqual({ distance: 800, period: 'month' });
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
