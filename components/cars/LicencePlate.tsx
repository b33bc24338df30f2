import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { AppText } from '../common/AppText';
import { GRADIENT_CARD_INSET } from '../common/GradientCard';

const MAX_LARGE_FONT_SIZE = 42;
/** The large plate's horizontal borders and padding, both sides together. */
const LARGE_FRAME_INSET = 44;
/** An upper estimate of a spaced Inter Black capital's mean width, per point of font size. */
const GLYPH_WIDTH_RATIO = 0.8;

interface LicencePlateProps {
  plate: string;
  /** `small` is the height of a chip. `large` fits the width of a gradient card. */
  size: 'small' | 'large';
}

/** Dark on white in both themes. Its parent aligns it. */
export function LicencePlate({ plate, size }: LicencePlateProps): ReactNode {
  const { contentWidth } = useLayoutMetrics();
  if (size === 'small')
    return (
      <View className="max-w-full rounded-md border-[1.5px] border-onAccent bg-onGradient px-1.5 py-0.5">
        <AppText variant="smallButton" color="onAccent">
          {plate}
        </AppText>
      </View>
    );

  const textWidth = contentWidth - GRADIENT_CARD_INSET - LARGE_FRAME_INSET;
  const fontSize = Math.min(
    MAX_LARGE_FONT_SIZE,
    Math.floor(textWidth / (plate.length * GLYPH_WIDTH_RATIO)),
  );
  return (
    <View className="w-full max-w-[340px] rounded-[15px] bg-onGradient p-[3px]">
      <View className="min-h-[68px] justify-center rounded-xl border-[3px] border-onAccent px-4">
        <AppText
          selectable
          variant="title"
          color="onAccent"
          allowFontScaling={false}
          className="text-center"
          style={{ fontSize, lineHeight: fontSize * 1.25, letterSpacing: fontSize * 0.05 }}
        >
          {plate}
        </AppText>
      </View>
    </View>
  );
}
