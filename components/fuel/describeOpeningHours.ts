import type { TFunction } from 'i18next';
import {
  isWholeDay,
  parseOpeningHours,
  type OpeningInterval,
  type OpeningSegment,
} from '@/domain/fuel/openingHours';

/** Word joiners prevent a line break on either side of the dash. */
const NON_BREAKING_DASH = '\u2060–\u2060';

function formatMinuteOfDay(minute: number): string {
  const hourText = String(Math.floor(minute / 60) % 24).padStart(2, '0');
  const minuteText = String(minute % 60).padStart(2, '0');
  return `${hourText}:${minuteText}`;
}

function describeInterval(t: TFunction, interval: OpeningInterval): string {
  if (isWholeDay(interval)) return t('fuel.wholeDay');
  return [interval.startMinute, interval.endMinute].map(formatMinuteOfDay).join(NON_BREAKING_DASH);
}

function describeSegment(t: TFunction, segment: OpeningSegment): string {
  const dayNames = t('fuel.dayNames', { returnObjects: true });
  const firstDayName = dayNames[segment.firstDayIndex];
  const lastDayName = dayNames[segment.lastDayIndex];
  const days = firstDayName === lastDayName ? firstDayName : `${firstDayName}–${lastDayName}`;
  const intervals = segment.intervals.map((interval) => describeInterval(t, interval));
  return `${days}: ${intervals.join(', ')}`;
}

/** Returns one line per range of days; undefined when the hours are unknown. */
export function describeOpeningHours(t: TFunction, openingHours: string): string | undefined {
  return parseOpeningHours(openingHours)
    ?.map((segment) => describeSegment(t, segment))
    .join('\n');
}
