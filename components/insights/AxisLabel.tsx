import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { AppText } from '../common/AppText';

export const MAX_AXIS_FONT_SCALE = 1.3;

/** Native text, because the canvas has no fallback font for month names in other scripts. */
export function AxisLabel(props: TextProps): ReactNode {
  return (
    <AppText
      variant="smallLabel"
      color="onSurfaceVariant"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      {...props}
    />
  );
}
