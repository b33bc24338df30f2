import {
  createContext,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useAppServices } from './AppContextProvider';

/** Longer than Android's double-tap timeout of 300 ms, and as long as a screen transition. */
const GUARD_DURATION_MS = 350;

const PressGuardContext = createContext<(() => void) | null>(null);

/** Keeps the second tap of a double tap from reaching a control that the first tap revealed. */
export function PressGuardProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useAppServices();
  const [guardCount, setGuardCount] = useState(0);
  const isTouchCancelledRef = useRef(false);

  const startGuard = useCallback(() => {
    // A native gesture, such as the iOS back swipe, cancels its touch and has no second tap.
    if (isTouchCancelledRef.current) return;
    setGuardCount((count) => count + 1);
    clock.startTimer(() => setGuardCount((count) => count - 1), GUARD_DURATION_MS);
  }, [clock]);

  return (
    <PressGuardContext value={startGuard}>
      <View
        className="flex-1"
        onTouchStart={() => (isTouchCancelledRef.current = false)}
        onTouchCancel={() => (isTouchCancelledRef.current = true)}
      >
        {children}
      </View>
      {guardCount > 0 ? (
        <View testID="press-guard" collapsable={false} className="absolute inset-0" />
      ) : null}
    </PressGuardContext>
  );
}

/** Returns the function to call from a press that puts another control in the same position. */
export function useStartPressGuard(): () => void {
  return useRequiredContext(PressGuardContext, 'PressGuardProvider');
}

/** Blocks every press in the app for `GUARD_DURATION_MS` after the caller appears or disappears. */
export function usePressGuard(isVisible = true): void {
  const startGuard = useStartPressGuard();
  useLayoutEffect(() => {
    if (!isVisible) return;
    startGuard();
    return startGuard;
  }, [isVisible, startGuard]);
}
