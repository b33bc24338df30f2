import { createDateFormatters } from './dateFormat';

const TODAY = '2027-01-08';
const { formatCalendarDate, formatTime } = createDateFormatters('en-GB', TODAY);

describe('formatCalendarDate', () => {
  it('omits the current year', () => {
    expect(formatCalendarDate('2027-01-01')).toBe('1\u00A0Jan');
  });

  it('includes any other year', () => {
    expect(formatCalendarDate('2026-04-30')).toBe('30\u00A0Apr\u00A02026');
  });

  it.each([
    ['en-GB', 'March 2025'],
    ['es-ES', 'marzo de 2025'],
  ])('formats a month in %s as "%s"', (locale, expected) => {
    const formatters = createDateFormatters(locale, TODAY);

    expect(formatters.formatCalendarDate('2025-03-01', 'monthYear')).toBe(expected);
  });

  it('names the Gregorian month when the locale has another calendar', () => {
    const formatters = createDateFormatters('en-GB-u-ca-persian', TODAY);

    expect(formatters.formatCalendarDate('2025-03-01', 'monthYear')).toBe('March 2025');
  });

  it('follows the field order of the locale', () => {
    expect(createDateFormatters('en-US', TODAY).formatCalendarDate('2027-01-06')).toBe(
      'Jan\u00A06',
    );
  });
});

describe('formatTime', () => {
  it.each(['2027-01-08', '2027-07-08'])('shows the local time on %s', (date) => {
    expect(formatTime(new Date(`${date}T09:32`).getTime())).toBe('09:32');
  });
});
