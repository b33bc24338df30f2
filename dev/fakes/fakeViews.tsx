import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import type { DatePickerProps, PdfViewProps } from '@/services/nativeViews';

/** Selects the `YYYY-MM-DD` text that a test enters. */
export function FakeDatePicker({ title, onSelect }: DatePickerProps): ReactNode {
  return <TextInput testID="date-picker" aria-label={title} onChangeText={onSelect} />;
}

/** Exposes its props, so that a test can read `uri` and fire `error`. */
export function FakePdfView(props: PdfViewProps): ReactNode {
  return <View testID="pdf-view" {...props} />;
}
