import fc from 'fast-check';
import { addCalendarDays } from '../calendarDate';
import { createTimeline, getTimelinePosition, isDateInRange } from './timeline';

describe('createTimeline', () => {
  it('clips the first and the last month to the range', () => {
    expect(createTimeline({ startDate: '2024-01-20', endDate: '2024-03-05' }).periods).toEqual([
      { startDate: '2024-01-20', endDate: '2024-01-31' },
      { startDate: '2024-02-01', endDate: '2024-02-29' },
      { startDate: '2024-03-01', endDate: '2024-03-05' },
    ]);
  });

  it('assigns every date of the range to exactly one period', () => {
    const dayCount = fc.oneof(fc.nat(20), fc.nat(1_500));
    const property = fc.property(
      fc.nat(3_000),
      dayCount,
      dayCount,
      (offset, daysBefore, daysAfter) => {
        const date = addCalendarDays('2020-01-01', offset);
        const { periods } = createTimeline({
          startDate: addCalendarDays(date, -daysBefore),
          endDate: addCalendarDays(date, daysAfter),
        });

        expect(periods.filter((period) => isDateInRange(date, period))).toHaveLength(1);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('getTimelinePosition', () => {
  const timeline = createTimeline({ startDate: '2026-11-01', endDate: '2027-01-08' });

  it('maps the middle day of the second month to 1.5', () => {
    expect(getTimelinePosition(timeline, '2026-12-16')).toBe(1.5);
  });

  it('rejects a date outside the timeline', () => {
    expect(() => getTimelinePosition(timeline, '2026-10-31')).toThrow(
      'date 2026-10-31 is outside 2026-11-01 to 2027-01-08',
    );
  });
});
