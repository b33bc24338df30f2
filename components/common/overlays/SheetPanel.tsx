import DraggableSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { SHEET_SLIDE_DURATION_MS } from '@/constants/sheets';
import { usePressGuard } from '@/context/PressGuardProvider';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

const HANDLE_HEIGHT = 28;
const MIN_SCRIM_HEIGHT = 44;
const KEYBOARD_GAP = 12;
const SLIDE_TIMING = { duration: SHEET_SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) };

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View className="rounded-t-gradient border-t border-borderStrong bg-background" style={style} />
  );
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center justify-center" style={{ height: HANDLE_HEIGHT }}>
      <View className="h-[5px] w-10 rounded-full bg-borderStrong" />
    </View>
  );
}

interface SheetPanelProps extends PropsWithChildren {
  /** False slides the panel out, which takes `SHEET_SLIDE_DURATION_MS`. */
  isOpen: boolean;
  /** Requests closing. A panel that was dragged out slides back in if `isOpen` stays true. */
  onClose: () => void;
}

/** A panel over a scrim that fits its content, follows a drag and stays above the keyboard. */
export function SheetPanel({ isOpen, onClose, children }: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const { horizontalPadding, topPadding, bottomPadding } = useLayoutMetrics();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const sheetRef = useRef<DraggableSheet>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const [dragOutCount, setDragOutCount] = useState(0);
  const panelHeight = HANDLE_HEIGHT + contentHeight;
  const scrimOpacity = isOpen && contentHeight > 0 ? 1 : 0;
  const scrimStyle = useAnimatedStyle(() => ({ opacity: withTiming(scrimOpacity, SLIDE_TIMING) }));
  usePressGuard(isOpen);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
    else if (dragOutCount > 0) sheetRef.current?.expand();
  }, [dragOutCount, isOpen]);

  function handleSlideOutEnd(): void {
    if (!isOpen) return;
    onClose();
    setDragOutCount((count) => count + 1);
  }

  return (
    <View
      testID="sheet-panel"
      className="flex-1"
      collapsable={false}
      onAccessibilityEscape={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <View className="flex-1 bg-scrim" />
      </Animated.View>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        className="flex-1"
        style={{ marginBottom: panelHeight }}
        onPress={onClose}
      />
      <DraggableSheet
        ref={sheetRef}
        enablePanDownToClose
        // Dynamic sizing measures a list alone, without the title and buttons around it.
        enableDynamicSizing={false}
        snapPoints={[panelHeight]}
        animationConfigs={SLIDE_TIMING}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        // By default, screen readers get the whole content as one slider named "Bottom Sheet".
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onClose={handleSlideOutEnd}
      >
        <View
          className="absolute inset-x-0 top-0 gap-3"
          style={{
            maxHeight: windowHeight - topPadding - MIN_SCRIM_HEIGHT - HANDLE_HEIGHT,
            paddingHorizontal: horizontalPadding,
            paddingBottom: Math.max(bottomPadding, keyboardHeight + KEYBOARD_GAP),
          }}
          onLayout={({ nativeEvent }) => setContentHeight(Math.round(nativeEvent.layout.height))}
        >
          {children}
        </View>
      </DraggableSheet>
    </View>
  );
}
