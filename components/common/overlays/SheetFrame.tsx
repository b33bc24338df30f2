import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { SHEET_SLIDE_DURATION_MS } from '@/constants/sheets';
import { SCREEN_PADDING } from '@/constants/tokens';
import { useAppContext } from '@/context/AppContextProvider';
import { ExitAnimationContext } from '@/context/ExitAnimationContext';
import { SheetPanel } from './SheetPanel';

/** The root of an editor screen that is a sheet. `useEditorForm` slides it out before leaving. */
export function SheetFrame({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const { clock } = useAppContext();
  const [isOpen, setIsOpen] = useState(true);

  function slideOut(onEnd: () => void): void {
    Keyboard.dismiss();
    setIsOpen(false);
    clock.startTimer(onEnd, SHEET_SLIDE_DURATION_MS);
  }

  return (
    <SheetPanel isOpen={isOpen} onClose={() => navigation.goBack()}>
      <BottomSheetScrollView
        keyboardDismissMode="none"
        keyboardShouldPersistTaps="always"
        bounces={false}
        // Extends over the panel's padding, because it would otherwise clip a field's focus ring.
        style={{ marginHorizontal: -SCREEN_PADDING }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING }}
      >
        <ExitAnimationContext value={slideOut}>{children}</ExitAnimationContext>
      </BottomSheetScrollView>
    </SheetPanel>
  );
}
