import type { ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import type { CalendarDate } from '@/domain/calendarDate';
import { useFieldErrorText } from '@/hooks/forms/useFieldErrorText';
import { useFormatters } from '@/hooks/useFormatters';
import { useScrollOnFocus } from '@/hooks/forms/useScrollOnFocus';
import { DatePickerTrigger } from './DatePickerTrigger';
import { FieldButton } from './FieldButton';
import { FieldFrame } from './FieldFrame';
import { IconButton } from '../IconButton';

interface FormDateFieldProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The field holds a calendar date, or an empty string when unset. */
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Preselected while the field is empty. Defaults to today. */
  suggestedDate?: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  isClearable?: boolean;
}

export function FormDateField<Values extends FieldValues>({
  form,
  name,
  label,
  suggestedDate,
  minDate,
  maxDate,
  isClearable = false,
}: FormDateFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatCalendarDate } = useFormatters();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const error = useFieldErrorText(fieldState.error);
  const frameRef = useScrollOnFocus(ref);

  return (
    <DatePickerTrigger
      title={label}
      initialDate={value || (suggestedDate ?? today)}
      minDate={minDate}
      maxDate={maxDate}
      onSelect={onChange}
    >
      {(openPicker) => (
        <FieldFrame ref={frameRef} error={error}>
          <FieldButton
            label={label}
            valueText={value ? formatCalendarDate(value, 'dayMonthYear') : undefined}
            icon={value ? undefined : 'calendar-outline'}
            onPress={openPicker}
          />
          {isClearable && value ? (
            <IconButton
              variant="plain"
              icon="close-circle"
              label={t('common.clearField', { label })}
              onPress={() => onChange('')}
            />
          ) : null}
        </FieldFrame>
      )}
    </DatePickerTrigger>
  );
}
