import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { PAINT_COLORS } from '@/constants/tokens';
import { PAINTS, type Paint } from '@/domain/cars/carPicture';
import type { FormField } from '@/hooks/forms/useFormField';

/** Pressing the selected paint clears it, because the car's colour may be none of these. */
export function PaintSelector({ value, onChange }: FormField<Paint | null>): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('picture.paint')} className="flex-row flex-wrap gap-y-1">
      {PAINTS.map((paint) => {
        const isSelected = paint === value;
        return (
          <Pressable
            key={paint}
            role="radio"
            aria-label={t(`picture.paints.${paint}`)}
            aria-checked={isSelected}
            className="grow basis-[16%] items-center active:opacity-70"
            onPress={() => onChange(isSelected ? null : paint)}
          >
            <View
              className={`rounded-full border-2 p-[3px] ${isSelected ? 'border-primary' : 'border-transparent'}`}
            >
              <View
                className="h-9 w-9 rounded-full border border-borderStrong"
                style={{ backgroundColor: PAINT_COLORS[paint] }}
              />
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
