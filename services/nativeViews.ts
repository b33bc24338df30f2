import type { ReactNode } from 'react';
import type { CalendarDate } from '@/domain/calendarDate';

/** The picker is open while mounted, and calls exactly one of `onSelect` and `onCancel`. */
export interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onCancel: () => void;
  /** For a picker without a dialog of its own: wraps `calendar` in a sheet with a Done button. */
  renderSheet: (calendar: ReactNode, onDone: () => void) => ReactNode;
}

/** The view fills its parent. */
export interface PdfViewProps {
  uri: string;
  onError: (reason: 'locked' | 'damaged') => void;
}
