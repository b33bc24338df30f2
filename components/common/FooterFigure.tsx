import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { AppText } from './AppText';

const ROW_CLASSES = 'w-full flex-row flex-wrap items-center justify-between gap-x-2';

interface FooterFigureProps extends PropsWithChildren {
  label: string;
  /** Takes a whole line, with the label at the left. A compact layout always does. */
  isRow?: boolean;
}

/** A labelled figure in a `GradientCardFooter`. */
export function FooterFigure({ label, isRow = false, children }: FooterFigureProps): ReactNode {
  const { isCompact } = useLayoutMetrics();
  return (
    <View accessible className={isRow || isCompact ? ROW_CLASSES : ''}>
      <AppText variant="overline" color="onGradientVariant" style={{ letterSpacing: 0.6 }}>
        {label}
      </AppText>
      <AppText variant="rowFigure" color="onGradient">
        {children}
      </AppText>
    </View>
  );
}
