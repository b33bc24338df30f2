import { useState, type ReactNode } from 'react';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';

interface OptionPickerProps<Value> extends Omit<OptionSheetProps<Value>, 'onClose'> {
  /** Renders the control that opens the sheet. */
  children: (openSheet: () => void) => ReactNode;
}

export function OptionPicker<Value extends string | number | null>({
  children,
  ...sheetProps
}: OptionPickerProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {children(() => setIsOpen(true))}
      {isOpen ? <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
