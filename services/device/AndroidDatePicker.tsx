import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { toCalendarDate } from '@/domain/calendarDate';
import type { DatePickerProps } from '../nativeViews';
import { toPickerDates } from './pickerDates';

/** Opens the system dialog once, because reopening it on a render would reset the selection. */
export function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      mode: 'date',
      onValueChange: (_event, date) => props.onSelect(toCalendarDate(date)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
