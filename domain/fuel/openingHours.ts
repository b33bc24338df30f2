import type { WeekTime } from './provinceTime';

/** Minutes from the start of the day. `endMinute` exceeds 1440 when it closes after midnight. */
export interface OpeningInterval {
  startMinute: number;
  endMinute: number;
}

/** An inclusive range of days, where 0 is Monday. */
export interface OpeningSegment {
  firstDayIndex: number;
  lastDayIndex: number;
  intervals: OpeningInterval[];
}

export type OpeningStatus = 'alwaysOpen' | 'open' | 'closed' | 'unknown';

const DAY_LETTERS = 'LMXJVSD';
const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const MINUTES_PER_DAY = 1_440;

const SEGMENT_PATTERN = /^([LMXJVSD])(?:-([LMXJVSD]))?: (.+)$/;
const INTERVAL_PATTERN = /^([01]?\d|2[0-3]):([0-5]\d)-([01]?\d|2[0-4]):([0-5]\d)$/;

function parseInterval(text: string): OpeningInterval | null {
  if (text === '24H') return { startMinute: 0, endMinute: MINUTES_PER_DAY };
  // Stations write a midnight closing time as 23:59.
  const match = INTERVAL_PATTERN.exec(text.replace('-23:59', '-24:00'));
  if (!match) return null;
  const startMinute = Number(match[1]) * 60 + Number(match[2]);
  const endMinute = Number(match[3]) * 60 + Number(match[4]);
  if (endMinute === startMinute) return null;
  const endsNextDay = endMinute < startMinute;
  return { startMinute, endMinute: endsNextDay ? endMinute + MINUTES_PER_DAY : endMinute };
}

function parseSegment(text: string): OpeningSegment | null {
  const match = SEGMENT_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, firstLetter = '', lastLetter = firstLetter, intervalsText = ''] = match;
  const firstDayIndex = DAY_LETTERS.indexOf(firstLetter);
  const lastDayIndex = DAY_LETTERS.indexOf(lastLetter);
  if (lastDayIndex < firstDayIndex) return null;
  const intervals = intervalsText.split(' y ').map(parseInterval);
  if (!intervals.every((interval) => interval !== null)) return null;
  return { firstDayIndex, lastDayIndex, intervals };
}

/**
 * Parses text such as `L-V: 09:00-13:30 y 16:00-18:30; S: 24H`. Returns null when any part is
 * invalid, and when only Monday is named, which is a common data entry error.
 */
export function parseOpeningHours(text: string): OpeningSegment[] | null {
  const segments = text.split(';').map(parseSegment);
  if (!segments.every((segment) => segment !== null)) return null;
  const isMondayOnly = segments.every(({ lastDayIndex }) => lastDayIndex === 0);
  return isMondayOnly ? null : segments;
}

export function isWholeDay({ startMinute, endMinute }: OpeningInterval): boolean {
  return startMinute === 0 && endMinute === MINUTES_PER_DAY;
}

function listDayIntervals(segments: OpeningSegment[], dayIndex: number): OpeningInterval[] {
  return segments
    .filter((segment) => segment.firstDayIndex <= dayIndex && dayIndex <= segment.lastDayIndex)
    .flatMap((segment) => segment.intervals);
}

function includesMinute(intervals: OpeningInterval[], minute: number): boolean {
  return intervals.some(
    ({ startMinute, endMinute }) => startMinute <= minute && minute < endMinute,
  );
}

export function getOpeningStatus(
  openingHours: string,
  { dayIndex, minuteOfDay }: WeekTime,
): OpeningStatus {
  const segments = parseOpeningHours(openingHours);
  if (!segments) return 'unknown';
  const isAlwaysOpen = DAY_INDEXES.every((index) =>
    listDayIntervals(segments, index).some(isWholeDay),
  );
  if (isAlwaysOpen) return 'alwaysOpen';

  const previousDayIndex = (dayIndex + 6) % 7;
  const isOpen =
    includesMinute(listDayIntervals(segments, dayIndex), minuteOfDay) ||
    includesMinute(listDayIntervals(segments, previousDayIndex), minuteOfDay + MINUTES_PER_DAY);
  return isOpen ? 'open' : 'closed';
}
