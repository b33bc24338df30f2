import { useToday } from '@/context/TodayProvider';
import type { DateRange } from '@/domain/insights/dateWindow';
import { useFormatters } from '../useFormatters';
import { formatDateRange } from '@/utils/insights/dateLabels';

export function useDateRangeFormatter(): (range: DateRange) => string {
  const today = useToday();
  const { formatCalendarDate } = useFormatters();
  return (range) => formatDateRange(range, today, formatCalendarDate);
}
