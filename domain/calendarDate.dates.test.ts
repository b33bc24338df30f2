import {
  addCalendarDays,
  addCalendarMonths,
  clampDate,
  countDaysBetween,
  countFullMonthsBetween,
  getMonthEnd,
  getMonthStart,
  isCalendarDate,
  toCalendarDate,
  toLocalDate,
} from './calendarDate';

/** The day before and after each 2026 clock change in Chicago, Madrid and Auckland. */
const CLOCK_CHANGE_RANGES = [
  ['2026-03-07', '2026-03-09'],
  ['2026-03-28', '2026-03-30'],
  ['2026-04-04', '2026-04-06'],
  ['2026-09-26', '2026-09-28'],
  ['2026-10-24', '2026-10-26'],
  ['2026-10-31', '2026-11-02'],
];

describe('isCalendarDate', () => {
  it.each(['2027-01-08', '2028-02-29', '2000-02-29', '0026-01-08'])('accepts %s', (text) => {
    expect(isCalendarDate(text)).toBe(true);
  });

  it.each(['', '2027-02-29', '2027-04-31', '2027-13-01', '2027-1-8', '2027-01-08T00:00'])(
    'rejects "%s"',
    (text) => {
      expect(isCalendarDate(text)).toBe(false);
    },
  );
});

describe('toCalendarDate', () => {
  it.each(['00:00', '21:00', '23:59'])('returns 30 April at %s local time on that day', (time) => {
    expect(toCalendarDate(new Date(`2026-04-30T${time}`))).toBe('2026-04-30');
  });
});

describe('toLocalDate', () => {
  it('returns local midnight', () => {
    expect(toLocalDate('2027-01-03')).toEqual(new Date(2027, 0, 3));
  });
});

describe('addCalendarDays', () => {
  it.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-01', -1, '2027-02-28'],
  ])('shifts %s by %i to %s', (date, dayCount, expected) => {
    expect(addCalendarDays(date, dayCount)).toBe(expected);
  });

  it.each(CLOCK_CHANGE_RANGES)('crosses the clock change from %s to %s', (startDate, endDate) => {
    expect(addCalendarDays(startDate, 2)).toBe(endDate);
  });
});

describe('addCalendarMonths', () => {
  it.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-01-31', 1, '2028-02-29'],
    ['2027-01-31', 2, '2027-03-31'],
    ['2028-02-29', 12, '2029-02-28'],
    ['2027-01-08', -1, '2026-12-08'],
  ])('shifts %s by %i to %s', (date, monthCount, expected) => {
    expect(addCalendarMonths(date, monthCount)).toBe(expected);
  });
});

describe('countDaysBetween', () => {
  it('is negative when endDate precedes startDate', () => {
    expect(countDaysBetween('2027-01-08', '2027-01-05')).toBe(-3);
  });

  it.each(CLOCK_CHANGE_RANGES)(
    'counts 2 across the clock change from %s to %s',
    (startDate, endDate) => {
      expect(countDaysBetween(startDate, endDate)).toBe(2);
    },
  );
});

describe('countFullMonthsBetween', () => {
  it.each([
    ['2026-01-15', '2026-02-14', 0],
    ['2026-01-15', '2026-02-15', 1],
    ['2026-01-31', '2026-02-28', 1],
    ['2026-01-31', '2026-03-30', 1],
    ['2026-01-31', '2026-03-31', 2],
  ])('from %s to %s is %i', (startDate, endDate, expected) => {
    expect(countFullMonthsBetween(startDate, endDate)).toBe(expected);
  });
});

describe('month bounds', () => {
  it('starts a month on its first day', () => {
    expect(getMonthStart('2026-04-30')).toBe('2026-04-01');
  });

  it.each([
    ['2027-02-01', '2027-02-28'],
    ['2028-02-01', '2028-02-29'],
    ['2026-12-31', '2026-12-31'],
  ])('ends the month of %s on %s', (date, expected) => {
    expect(getMonthEnd(date)).toBe(expected);
  });
});

describe('clampDate', () => {
  it.each([
    ['2025-12-31', '2026-01-01'],
    ['2026-06-15', '2026-06-15'],
    ['2027-01-01', '2026-12-31'],
  ])('clamps %s to %s within 2026', (date, expected) => {
    expect(clampDate(date, '2026-01-01', '2026-12-31')).toBe(expected);
  });
});
