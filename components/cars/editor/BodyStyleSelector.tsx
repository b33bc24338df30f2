import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { BODY_STYLES, type BodyStyle, type CarAppearance } from '@/domain/cars/carPicture';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { CarDrawing } from '../CarDrawing';

/** Three tiles share the content width. */
const DRAWING_WIDTH_RATIO = 0.26;
/** Scaled by the text size, so that large text leaves two equal tiles on a line. */
const MIN_TILE_WIDTH = 80;

interface BodyStyleSelectorProps extends CarAppearance {
  onChange: (bodyStyle: BodyStyle) => void;
}

export function BodyStyleSelector({
  bodyStyle,
  paint,
  onChange,
}: BodyStyleSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { contentWidth, fontScale } = useLayoutMetrics();
  return (
    <View
      role="radiogroup"
      aria-label={t('picture.bodyStyle')}
      className="flex-row flex-wrap gap-2"
    >
      {BODY_STYLES.map((option) => {
        const isSelected = option === bodyStyle;
        return (
          <Pressable
            key={option}
            role="radio"
            aria-checked={isSelected}
            className={`grow items-center gap-0.5 rounded-field border-2 bg-surface px-1 py-2 active:opacity-70 ${isSelected ? 'border-primary' : 'border-border'}`}
            style={{ minWidth: MIN_TILE_WIDTH * fontScale }}
            onPress={() => onChange(option)}
          >
            <CarDrawing
              bodyStyle={option}
              paint={paint}
              width={contentWidth * DRAWING_WIDTH_RATIO}
            />
            <AppText variant="chip" color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
              {t(`picture.bodyStyles.${option}`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
