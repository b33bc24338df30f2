import { getProvinceWeekTime } from './provinceTime';

it.each([
  ['Madrid in winter', '28', '2027-01-08T08:32:00Z', { dayIndex: 4, minuteOfDay: 572 }],
  ['Madrid in summer', '28', '2027-07-09T08:32:00Z', { dayIndex: 4, minuteOfDay: 632 }],
  ['Las Palmas in winter', '35', '2027-01-08T08:32:00Z', { dayIndex: 4, minuteOfDay: 512 }],
  ['Tenerife in summer', '38', '2027-07-09T08:32:00Z', { dayIndex: 4, minuteOfDay: 572 }],
  ['Madrid after midnight', '28', '2027-01-10T23:30:00Z', { dayIndex: 0, minuteOfDay: 30 }],
  ['Las Palmas before midnight', '35', '2027-01-10T23:30:00Z', { dayIndex: 6, minuteOfDay: 1_410 }],
])('returns the local time of %s', (_name, provinceId, instant, expectedTime) => {
  expect(getProvinceWeekTime(provinceId, Date.parse(instant))).toEqual(expectedTime);
});
