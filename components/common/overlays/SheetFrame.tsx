import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SHEET_SLIDE_DURATION_MS } from '@/constants/motion';
import { useAppContext } from '@/context/AppContextProvider';
import { ExitAnimationContext } from '@/context/ExitAnimationContext';
import { SheetPanel } from './SheetPanel';

interface SheetFrameProps extends PropsWithChildren {
  onClose: () => void;
}

/** The root of an editor screen that is a sheet. `useEditorForm` slides it out before leaving. */
export function SheetFrame({ onClose, children }: SheetFrameProps): ReactNode {
  const { clock } = useAppContext();
  const [isOpen, setIsOpen] = useState(true);

  function slideOut(onEnd: () => void): void {
    Keyboard.dismiss();
    setIsOpen(false);
    clock.startTimer(onEnd, SHEET_SLIDE_DURATION_MS);
  }

  return (
    <SheetPanel isOpen={isOpen} onClose={onClose}>
      <ExitAnimationContext value={slideOut}>{children}</ExitAnimationContext>
    </SheetPanel>
  );
}
