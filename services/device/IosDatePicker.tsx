import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { TINTS } from '@/constants/tokens';
import { toCalendarDate } from '@/domain/calendarDate';
import type { DatePickerProps } from '../nativeViews';
import { toPickerDates } from './pickerDates';

/** Commits with a button, because iOS emits no event when the preselected date is accepted. */
export function IosDatePicker(props: DatePickerProps): ReactNode {
  const { value: initialValue, minimumDate, maximumDate } = toPickerDates(props);
  const [value, setValue] = useState(initialValue);
  return props.renderSheet(
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      accentColor={TINTS.gold}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => setValue(date)}
    />,
    () => props.onSelect(toCalendarDate(value)),
  );
}
