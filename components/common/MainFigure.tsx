import { useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import type { ColorName } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { fitFigureFontSize } from '@/utils/figureSize';
import { AppText } from './AppText';

const AFFIX_GLYPH_WIDTH = 9;
/** The gap beside an affix, the figure's padding, and a margin for wide glyphs such as `m`. */
const AFFIX_SPACING = 16;

interface MainFigureProps {
  value: string;
  prefix?: string;
  suffix?: string;
  color?: ColorName;
  maxFontSize?: number;
  isCentered?: boolean;
}

function estimateAffixWidth(affix: string): number {
  return affix === '' ? 0 : affix.length * AFFIX_GLYPH_WIDTH + AFFIX_SPACING;
}

/** The large italic figure of a gradient card. It shrinks to stay on one line. */
export function MainFigure({
  value,
  prefix = '',
  suffix = '',
  color = 'onGradient',
  maxFontSize = 44,
  isCentered = false,
}: MainFigureProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(Infinity);
  const affixWidth = estimateAffixWidth(prefix) + estimateAffixWidth(suffix);
  const fontSize = fitFigureFontSize(value, width - affixWidth, maxFontSize);
  return (
    <View
      className={`flex-row flex-wrap items-baseline gap-x-1 self-stretch ${isCentered ? 'justify-center' : ''}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
    >
      {prefix ? (
        <AppText variant="rowTitle" color="onGradientVariant">
          {prefix}
        </AppText>
      ) : null}
      <Text
        allowFontScaling={false}
        className="pr-1 font-inter-figure tracking-[-1px]"
        style={{ color: colors[color], fontSize, lineHeight: Math.round(maxFontSize * 1.2) }}
      >
        {value}
      </Text>
      {suffix ? (
        <AppText variant="rowTitle" color="onGradientVariant">
          {suffix}
        </AppText>
      ) : null}
    </View>
  );
}
