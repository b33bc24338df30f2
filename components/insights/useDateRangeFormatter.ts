import { useToday } from '@/context/TodayProvider';
import type { DateRange } from '@/domain/insights/dateWindow';
import { useFormatters } from '@/hooks/useFormatters';
import { formatDateRange } from './dateLabels';

export function useDateRangeFormatter(): (range: DateRange) => string {
  const today = useToday();
  const { formatCalendarDate } = useFormatters();
  return (range) => formatDateRange(range, today, formatCalendarDate);
}
