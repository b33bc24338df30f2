export interface WeekTime {
  /** 0 is Monday. */
  dayIndex: number;
  minuteOfDay: number;
}

const CANARY_PROVINCE_IDS = ['35', '38'];
const MS_PER_HOUR = 3_600_000;

const madridHourFormat = new Intl.DateTimeFormat('en-GB', {
  hour: 'numeric',
  timeZone: 'Europe/Madrid',
});

/** Returns the local time in the province at `instant`, whatever the phone's time zone. */
export function getProvinceWeekTime(provinceId: string, instant: number): WeekTime {
  const madridHour = parseInt(madridHourFormat.format(instant), 10);
  // Modulo 12 gives the same offset when the phone forces a 12-hour clock.
  const madridOffsetHours = (madridHour - new Date(instant).getUTCHours() + 24) % 12;
  const isCanaryProvince = CANARY_PROVINCE_IDS.includes(provinceId);
  const offsetHours = isCanaryProvince ? madridOffsetHours - 1 : madridOffsetHours;
  const localTime = new Date(instant + offsetHours * MS_PER_HOUR);
  return {
    dayIndex: (localTime.getUTCDay() + 6) % 7,
    minuteOfDay: localTime.getUTCHours() * 60 + localTime.getUTCMinutes(),
  };
}
