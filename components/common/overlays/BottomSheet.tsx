import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';
import { AppText } from '../AppText';
import { SheetFrame } from './SheetFrame';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A native modal, open while mounted. Dialogs and flash messages render behind it. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <SheetFrame onClose={onClose}>
        <AppText role="heading" variant="button" className="py-1 text-center">
          {title}
        </AppText>
        {children}
      </SheetFrame>
    </Modal>
  );
}
