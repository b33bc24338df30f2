import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { HeaderBand } from './HeaderBand';

interface BandScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Stays below the scrolling content, so that it covers no control. */
  footer?: ReactNode;
}

/** Home's container, whose header band scrolls with the content. */
export function BandScreen({ header, footer, children }: BandScreenProps): ReactNode {
  const { horizontalPadding } = useLayoutMetrics();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View className="flex-1 bg-background">
      <ScrollView
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      >
        <HeaderBand>{header}</HeaderBand>
        <View className="gap-3 pb-4 pt-1" style={{ paddingHorizontal: horizontalPadding }}>
          {children}
        </View>
      </ScrollView>
      {/* Keeps the status bar legible while cards scroll under it. */}
      {isScrolled ? (
        <View className="absolute inset-x-0 top-0 bg-header" style={{ height: insets.top }} />
      ) : null}
      {footer ? (
        <View className="py-2.5" style={{ paddingHorizontal: horizontalPadding }}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}
