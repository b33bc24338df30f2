import {
  countElapsedMonths,
  countNoLeapDays,
  countTermMonths,
  getTermHalfwayDate,
} from './termCalendar';

describe('countElapsedMonths', () => {
  it('is 0 on the start date', () => {
    expect(countElapsedMonths('2026-01-08', '2026-01-08')).toBe(0);
  });

  it('divides the days since the last anniversary by the days between anniversaries', () => {
    expect(countElapsedMonths('2026-01-20', '2026-03-06')).toBe(1.5);
  });

  it('clamps an anniversary to the end of a shorter month', () => {
    expect(countElapsedMonths('2025-01-31', '2025-02-28')).toBe(1);
  });

  it('counts each anniversary from the start date, not from a clamped anniversary', () => {
    expect(countElapsedMonths('2025-01-31', '2025-03-31')).toBe(2);
  });
});

describe('countTermMonths', () => {
  it('is whole for a term that ends on an anniversary', () => {
    expect(countTermMonths({ startDate: '2026-01-08', endDate: '2029-01-08' })).toBe(36);
  });

  it.each([
    ['2025-01-15', '2028-01-14'],
    ['2025-01-01', '2027-12-31'],
    ['2025-03-01', '2028-02-29'],
  ])('counts %s to %s up to the anniversary on the next day', (startDate, endDate) => {
    expect(countTermMonths({ startDate, endDate })).toBe(36);
  });

  it('is fractional for any other end date', () => {
    expect(countTermMonths({ startDate: '2026-03-01', endDate: '2026-04-16' })).toBe(1.5);
  });
});

describe('countNoLeapDays', () => {
  it.each([
    ['2026-01-08', '2027-01-08', 365],
    ['2028-01-08', '2029-01-08', 365],
    ['2028-02-28', '2028-02-29', 0],
    ['2028-02-29', '2028-03-01', 1],
    ['2023-06-01', '2029-06-01', 2_190],
  ])('from %s to %s is %i', (startDate, endDate, expected) => {
    expect(countNoLeapDays(startDate, endDate)).toBe(expected);
  });
});

describe('getTermHalfwayDate', () => {
  it.each([
    ['2026-01-08', '2029-01-08', '2027-07-08'],
    ['2025-01-15', '2028-01-14', '2026-07-15'],
    ['2026-03-05', '2026-03-25', '2026-03-15'],
  ])('of %s to %s is %s', (startDate, endDate, expected) => {
    expect(getTermHalfwayDate({ startDate, endDate })).toBe(expected);
  });
});
