import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

interface ScreenContainerProps extends PropsWithChildren {
  header: ReactNode;
  /** Stays at the bottom of the screen. */
  footer?: ReactNode;
  /** Pass false when the child is a list, which pads its content with `useContentPadding`. */
  isScrollable?: boolean;
}

/** Owns the safe area, background and scrolling. A screen with text inputs uses `FormScreen`. */
export function ScreenContainer({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenContainerProps): ReactNode {
  const { horizontalPadding, topPadding, bottomPadding } = useLayoutMetrics();
  const contentPadding = useContentPadding();
  return (
    <View className="flex-1 bg-background">
      <View style={{ paddingTop: topPadding, paddingHorizontal: horizontalPadding }}>{header}</View>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
          <View className="grow gap-3" style={contentPadding}>
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <View
          className="gap-2 pt-3"
          style={{ paddingHorizontal: horizontalPadding, paddingBottom: bottomPadding }}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}
