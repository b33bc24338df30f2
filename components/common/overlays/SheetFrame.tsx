import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEntranceProgress } from '@/hooks/useEntranceProgress';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

const SLIDE_DURATION_MS = 220;
const SLIDE_DISTANCE = 240;

interface SheetFrameProps extends PropsWithChildren {
  onClose: () => void;
}

/** A panel that slides up over a scrim and stays above the keyboard. */
export function SheetFrame({ onClose, children }: SheetFrameProps): ReactNode {
  const { t } = useTranslation();
  const { horizontalPadding, topPadding, bottomPadding } = useLayoutMetrics();
  const progress = useEntranceProgress(SLIDE_DURATION_MS);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  return (
    <View className="flex-1 overflow-hidden bg-scrim">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          className="grow"
          style={{ minHeight: topPadding + 44 }}
          onPress={onClose}
        />
        <Animated.View style={[{ flexShrink: 1 }, slideStyle]}>
          <View
            className="shrink gap-3 rounded-t-gradient border-t border-borderStrong bg-background pt-2.5"
            style={{ paddingHorizontal: horizontalPadding, paddingBottom: bottomPadding }}
          >
            <View className="h-[5px] w-10 self-center rounded-full bg-borderStrong" />
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}
