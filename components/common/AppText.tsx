import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, type ColorName } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';

// Italic variants have right padding, because Android otherwise clips their last glyph.
const VARIANT_CLASSES = {
  screenTitle: 'font-inter-figure text-[34px] leading-[42px] tracking-[-1px] pr-1.5',
  stepTitle: 'font-inter-figure text-[28px] leading-[36px] tracking-[-1px] pr-1.5',
  rowFigure: 'font-inter-figure text-[20px] leading-[26px] tracking-[-0.5px] pr-0.5',
  smallFigure: 'font-inter-figure text-[17px] leading-[22px] tracking-[-0.4px] pr-0.5',
  title: 'font-inter-black text-[21px] leading-[27px] tracking-[-0.5px]',
  heading: 'font-inter-black text-[18px] leading-[23px] tracking-[-0.4px]',
  rowTitle: 'font-inter-bold text-[15px] leading-[20px]',
  fieldValue: 'font-inter-bold text-[17px] leading-[24px]',
  body: 'font-inter-medium text-[15px] leading-[21px]',
  caption: 'font-inter-medium text-[13px] leading-[18px]',
  label: 'font-inter-bold text-[13px] leading-[18px]',
  chip: 'font-inter-bold text-[12px] leading-[16px]',
  smallLabel: 'font-inter-bold text-[11px] leading-[15px]',
  overline: 'font-inter-black text-[11px] leading-[15px] uppercase tracking-[1.2px]',
  sectionTitle: 'font-inter-black text-[12px] leading-[16px] uppercase tracking-[1.3px]',
  smallButton: 'font-inter-black text-[12px] leading-[16px] uppercase tracking-[0.6px]',
  button: 'font-inter-black text-[13px] leading-[18px] uppercase tracking-[1.3px]',
};

type TextVariant = keyof typeof VARIANT_CLASSES;

/** Large variants grow less than body text, as in the system's text styles, so their words fit a line. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  screenTitle: 1.2,
  stepTitle: 1.35,
  title: 1.6,
  rowFigure: 1.65,
  heading: 1.75,
  smallFigure: 1.8,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  className = '',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: colors[color] }, style]}
      {...textProps}
    />
  );
}
