import { getWindowRange, setRangeEnd, setRangeStart } from './dateWindow';

const MARCH = { startDate: '2026-03-01', endDate: '2026-03-31' };

describe('getWindowRange', () => {
  it.each([
    ['oneMonth', '2027-01-08', '2026-12-09'],
    ['oneMonth', '2027-01-01', '2026-12-02'],
    ['oneMonth', '2027-03-31', '2027-03-01'],
    ['oneMonth', '2028-03-28', '2028-02-29'],
    ['threeMonths', '2027-01-08', '2026-11-01'],
    ['threeMonths', '2027-05-31', '2027-03-01'],
    ['twelveMonths', '2027-01-08', '2026-02-01'],
  ] as const)('starts %s ending on %s on %s', (kind, today, startDate) => {
    expect(getWindowRange({ kind }, today, [])).toEqual({ startDate, endDate: today });
  });

  it('starts all time in the month of the earliest record', () => {
    const range = getWindowRange({ kind: 'allTime' }, '2027-01-08', ['2024-06-15', '2019-03-20']);

    expect(range).toEqual({ startDate: '2019-03-01', endDate: '2027-01-08' });
  });

  it.each([
    ['2026-11-20', '2026-11-01'],
    ['2019-03-20', '2026-02-01'],
  ])('starts 12 months with a first record of %s on %s', (firstDate, expected) => {
    const range = getWindowRange({ kind: 'twelveMonths' }, '2027-01-08', [firstDate]);

    expect(range.startDate).toBe(expected);
  });

  it('limits all time to the current month without records', () => {
    expect(getWindowRange({ kind: 'allTime' }, '2027-01-08', []).startDate).toBe('2027-01-01');
  });

  it('returns a custom range unchanged', () => {
    expect(getWindowRange({ kind: 'custom', range: MARCH }, '2027-01-08', [])).toEqual(MARCH);
  });
});

describe('editing a custom range', () => {
  it('keeps the end date when the new start precedes it', () => {
    expect(setRangeStart(MARCH, '2026-03-10').endDate).toBe('2026-03-31');
  });

  it('moves the end date to a later start', () => {
    expect(setRangeStart(MARCH, '2026-04-10').endDate).toBe('2026-04-10');
  });

  it('keeps the start date when the new end follows it', () => {
    expect(setRangeEnd(MARCH, '2026-03-10').startDate).toBe('2026-03-01');
  });

  it('moves the start date to an earlier end', () => {
    expect(setRangeEnd(MARCH, '2026-02-10').startDate).toBe('2026-02-10');
  });
});
