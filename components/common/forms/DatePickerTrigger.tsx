import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useAppContext } from '@/context/AppContextProvider';
import type { DatePickerProps } from '@/services/nativeViews';

interface DatePickerTriggerProps extends Omit<DatePickerProps, 'onCancel'> {
  /** Renders the control that opens the platform's date picker. */
  children: (openPicker: () => void) => ReactNode;
}

export function DatePickerTrigger({
  children,
  onSelect,
  ...pickerProps
}: DatePickerTriggerProps): ReactNode {
  const { DatePicker } = useAppContext();
  const [isOpen, setIsOpen] = useState(false);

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
          onCancel={() => setIsOpen(false)}
          onSelect={(date) => {
            setIsOpen(false);
            onSelect(date);
          }}
        />
      ) : null}
    </>
  );
}
