import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CalendarDate } from '@/domain/calendarDate';
import { useFormatters } from '@/hooks/useFormatters';
import type { FormField } from '@/hooks/forms/useFormField';
import { DatePickerTrigger } from '../../common/forms/DatePickerTrigger';
import { IconButton } from '../../common/IconButton';
import { ListRow } from '../../common/rows/ListRow';

/** The value is an empty string for a document that does not expire. */
interface ExpiryRowProps extends FormField<CalendarDate> {
  suggestedDate: CalendarDate;
}

export function ExpiryRow({ value, suggestedDate, onChange }: ExpiryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const label = t('documentEditor.expires');
  const valueText = value
    ? formatCalendarDate(value, 'dayMonthYear')
    : t('documents.statuses.noExpiry');
  return (
    <DatePickerTrigger title={label} initialDate={value || suggestedDate} onSelect={onChange}>
      {(openPicker) => (
        <View className="flex-row items-center">
          <View className="flex-1">
            <ListRow
              icon="calendar"
              tint="blue"
              title={label}
              value={valueText}
              aria-label={`${label}, ${valueText}`}
              accessory={value ? null : undefined}
              onPress={openPicker}
            />
          </View>
          {value ? (
            <View className="-mr-2.5">
              <IconButton
                variant="plain"
                icon="close-circle"
                label={t('documentEditor.clearExpiry')}
                onPress={() => onChange('')}
              />
            </View>
          ) : null}
        </View>
      )}
    </DatePickerTrigger>
  );
}
