import type { CalendarDate } from '@/domain/calendarDate';

/** The picker is open while mounted, and calls exactly one of `onSelect` and `onCancel`. */
export interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onCancel: () => void;
}

/** The view fills its parent. */
export interface PdfViewProps {
  uri: string;
  onError: (reason: 'locked' | 'damaged') => void;
}
