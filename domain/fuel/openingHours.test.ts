import { getOpeningStatus } from './openingHours';
import type { WeekTime } from './provinceTime';

const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const SPLIT_SHIFT = 'L-V: 09:00-13:30 y 16:00-18:30; S: 09:00-13:30';

/** Parses text such as `Mon 07:30`. */
function parseWeekTime(text: string): WeekTime {
  const [dayName = '', hour, minute] = text.split(/[ :]/);
  return { dayIndex: DAY_NAMES.indexOf(dayName), minuteOfDay: Number(hour) * 60 + Number(minute) };
}

it.each([
  ['L-D: 24H', 'Sun 03:00', 'alwaysOpen'],
  ['L-D: 00:00-23:59', 'Sun 23:59', 'alwaysOpen'],
  ['L-D: 7:00-23:00', 'Tue 06:59', 'closed'],
  ['L-D: 7:00-23:00', 'Tue 07:00', 'open'],
  ['L-D: 7:00-23:00', 'Tue 23:00', 'closed'],
  ['L-D: 06:00-00:00', 'Tue 23:59', 'open'],
  ['L-D: 06:00-02:00', 'Mon 01:59', 'open'],
  ['L-D: 06:00-02:00', 'Mon 02:00', 'closed'],
  ['L-V: 06:00-02:00', 'Sat 01:00', 'open'],
  ['L-V: 06:00-02:00', 'Mon 01:00', 'closed'],
  ['L-M: 24H; J-D: 24H', 'Tue 12:00', 'open'],
  ['L-M: 24H; J-D: 24H', 'Wed 12:00', 'closed'],
  ['L: 06:00-22:00; M-S: 24H', 'Mon 05:00', 'closed'],
  [SPLIT_SHIFT, 'Fri 14:00', 'closed'],
  [SPLIT_SHIFT, 'Fri 17:00', 'open'],
  [SPLIT_SHIFT, 'Sat 17:00', 'closed'],
  [SPLIT_SHIFT, 'Sun 10:00', 'closed'],
])('reads "%s" on %s as %s', (openingHours, time, expectedStatus) => {
  expect(getOpeningStatus(openingHours, parseWeekTime(time))).toBe(expectedStatus);
});

it.each([
  'L: 24H',
  'L: 06:00-22:00',
  'L-D: 00:00-00:00',
  'L-D: 25:00-26:00',
  'D-L: 06:00-22:00',
  'L-V: 06:00-22:00; festivos cerrado',
  '',
])('reads "%s" as unknown', (openingHours) => {
  expect(getOpeningStatus(openingHours, parseWeekTime('Sun 03:00'))).toBe('unknown');
});
