import { toLocalDate, type CalendarDate } from '@/domain/calendarDate';
import type { DatePickerProps } from '../nativeViews';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The native picker throws when `minimumDate` is after `maximumDate`, so `maxDate` prevails. */
export function toPickerDates({ initialDate, minDate, maxDate }: DatePickerProps): PickerDates {
  function toCappedDate(date: CalendarDate): Date {
    return toLocalDate(maxDate && date > maxDate ? maxDate : date);
  }

  return {
    value: toCappedDate(minDate && initialDate < minDate ? minDate : initialDate),
    minimumDate: minDate ? toCappedDate(minDate) : undefined,
    maximumDate: maxDate ? toLocalDate(maxDate) : undefined,
  };
}
