import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppContext } from '@/context/AppContextProvider';
import { MIN_DATE } from '@/domain/limits';
import type { DatePickerProps } from '@/services/nativeViews';
import { ActionButton } from '../ActionButton';
import { BottomSheet } from '../overlays/BottomSheet';

interface DatePickerTriggerProps extends Omit<DatePickerProps, 'onCancel' | 'renderSheet'> {
  /** Renders the control that opens the platform's date picker. */
  children: (openPicker: () => void) => ReactNode;
}

export function DatePickerTrigger({
  children,
  minDate = MIN_DATE,
  onSelect,
  ...pickerProps
}: DatePickerTriggerProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useAppContext();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = (): void => setIsOpen(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {children(openPicker)}
      {isOpen ? (
        <DatePicker
          {...pickerProps}
          minDate={minDate}
          renderSheet={(calendar, onDone) => (
            <BottomSheet title={pickerProps.title} onClose={closePicker}>
              {calendar}
              <ActionButton label={t('common.done')} onPress={onDone} />
            </BottomSheet>
          )}
          onCancel={closePicker}
          onSelect={(date) => {
            closePicker();
            onSelect(date);
          }}
        />
      ) : null}
    </>
  );
}
