import { createContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, MAX_FONT_SCALE, SCREEN_PADDING } from '@/constants/tokens';

const MIN_EDGE_PADDING = 12;
const COMPACT_WIDTH = 350;

export interface LayoutMetrics {
  /** Centres the content and limits its width on a tablet. */
  horizontalPadding: number;
  contentWidth: number;
  topPadding: number;
  bottomPadding: number;
  /** The scale of body text: the system's, up to `MAX_FONT_SCALE`. */
  fontScale: number;
  /** True on a narrow phone or with large text, where side-by-side controls must stack. */
  isCompact: boolean;
}

export const LayoutContext = createContext<LayoutMetrics | null>(null);

/** Subscribes to the window's dimensions once, instead of once per row. */
export function LayoutProvider({ children }: PropsWithChildren): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const metrics = useMemo(() => {
    const contentWidth = Math.min(width - 2 * SCREEN_PADDING, MAX_CONTENT_WIDTH);
    return {
      horizontalPadding: (width - contentWidth) / 2,
      contentWidth,
      topPadding: Math.max(insets.top, MIN_EDGE_PADDING),
      bottomPadding: Math.max(insets.bottom, MIN_EDGE_PADDING),
      fontScale: Math.min(fontScale, MAX_FONT_SCALE),
      isCompact: width / fontScale < COMPACT_WIDTH,
    };
  }, [width, fontScale, insets.top, insets.bottom]);
  return <LayoutContext value={metrics}>{children}</LayoutContext>;
}
