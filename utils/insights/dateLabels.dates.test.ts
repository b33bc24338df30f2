import { createTimeline } from '@/domain/insights/timeline';
import { createDateFormatters } from '../dateFormat';
import { formatDateRange, getPeriodLabelStyle } from './dateLabels';

const TODAY = '2027-01-08';
const { formatCalendarDate } = createDateFormatters('en-GB', TODAY);

it.each([
  ['2026-02-01', '2027-01-08', 'Feb 2026 – Jan 2027'],
  ['2026-03-01', '2026-03-31', 'Mar 2026'],
  ['2026-12-09', '2027-01-08', '9 Dec 2026 – 8 Jan 2027'],
  ['2026-03-01', '2026-04-15', '1 Mar – 15 Apr 2026'],
  ['2026-03-01', '2026-03-01', '1 Mar 2026'],
])('formats %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate }, TODAY, formatCalendarDate)).toBe(expected);
});

it.each([
  ['2026-12-09', 'Dec Jan'],
  ['2026-11-01', 'Nov Dec Jan'],
  ['2026-02-01', 'F M A M J J A S O N D J'],
])('labels the periods since %s as "%s"', (startDate, expected) => {
  const timeline = createTimeline({ startDate, endDate: TODAY });
  const { formatPeriod } = getPeriodLabelStyle(timeline, formatCalendarDate);

  expect(timeline.periods.map(formatPeriod).join(' ')).toBe(expected);
});

it('labels more than four years by year', () => {
  const timeline = createTimeline({ startDate: '2022-06-01', endDate: TODAY });
  const { formatPeriod } = getPeriodLabelStyle(timeline, formatCalendarDate);

  expect(formatPeriod({ startDate: '2022-06-01', endDate: '2022-06-30' })).toBe('2022');
});
