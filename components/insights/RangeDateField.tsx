import type { ReactNode } from 'react';
import { useToday } from '@/context/TodayProvider';
import type { CalendarDate } from '@/domain/calendarDate';
import { useFormatters } from '@/hooks/useFormatters';
import { DatePickerTrigger } from '../common/forms/DatePickerTrigger';
import { FieldButton } from '../common/forms/FieldButton';
import { FieldFrame } from '../common/forms/FieldFrame';

interface RangeDateFieldProps {
  label: string;
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function RangeDateField({ label, date, onChange }: RangeDateFieldProps): ReactNode {
  const today = useToday();
  const { formatCalendarDate } = useFormatters();
  return (
    <DatePickerTrigger title={label} initialDate={date} maxDate={today} onSelect={onChange}>
      {(openPicker) => (
        <FieldFrame>
          <FieldButton
            label={label}
            valueText={formatCalendarDate(date, 'dayMonthYear')}
            icon="calendar-outline"
            onPress={openPicker}
          />
        </FieldFrame>
      )}
    </DatePickerTrigger>
  );
}
