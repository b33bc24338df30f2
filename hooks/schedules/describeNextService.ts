import type { TFunction } from 'i18next';
import type { NextService } from '@/domain/schedules/serviceInterval';
import type { DistanceUnit } from '@/domain/units';
import type { Formatters } from '../useFormatters';

export function describeNextService(
  { dueDate, dueOdometer }: NextService,
  unit: DistanceUnit,
  t: TFunction,
  formatters: Formatters,
): string {
  const date = dueDate === null ? null : formatters.formatCalendarDate(dueDate, 'dayMonthYear');
  const distance = dueOdometer === null ? null : formatters.formatDistance(dueOdometer, unit);
  if (date === null) return t('service.dueAtDistance', { distance });
  return distance === null ? date : t('service.dueOnEither', { date, distance });
}
