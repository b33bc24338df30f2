import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useAppContext } from '@/context/AppContextProvider';
import { useSheetPortal } from '@/context/SheetProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from '../AppText';
import { SheetPanel } from './SheetPanel';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/**
 * Open while mounted, and slides out after unmounting. `children` scroll with the library's
 * `BottomSheetScrollView` or `BottomSheetFlatList`. They render one commit after the caller, which
 * would move a text input's cursor, so a component inside `children` must own the input's state.
 */
export function BottomSheet({ title, onClose, children }: BottomSheetProps): ReactNode {
  const { systemEvents } = useAppContext();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const requestClose = useEffectEvent(onClose);

  useEffect(() => systemEvents.subscribeToBackPress(() => requestClose()), [systemEvents]);
  // A reminder can open another screen under the sheet.
  useEffect(() => navigation?.addListener('blur', () => requestClose()), [navigation]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    // A layout effect's cleanup runs before a screen that the sheet opened focuses its first field.
    return () => Keyboard.dismiss();
  }, []);
  useAnnouncement(title);

  useSheetPortal((isOpen) => (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      accessibilityViewIsModal={isOpen}
      className="absolute inset-0"
    >
      <SheetPanel isOpen={isOpen} onClose={onClose}>
        <AppText role="heading" variant="button" className="py-1 text-center">
          {title}
        </AppText>
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
        </NavigationContext>
      </SheetPanel>
    </View>
  ));
  return null;
}
