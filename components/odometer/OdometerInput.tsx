import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import type { Car } from '@/domain/cars/car';
import type { OdometerFormValues } from '@/domain/odometer/odometerForm';
import { useColors } from '@/hooks/useColors';
import { useFieldErrorText } from '@/hooks/forms/useFieldErrorText';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { FIGURE_GLYPH_WIDTH_RATIO, fitFigureFontSize } from '@/utils/figureSize';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/forms/AppTextInput';
import { FieldError } from '../common/forms/FieldError';

const MAX_FONT_SIZE = 56;
const UNIT_WIDTH = 56;
const CURSOR_WIDTH = 12;

interface OdometerInputProps {
  form: UseFormReturn<OdometerFormValues>;
  car: Car;
  label: string;
  onSubmit: () => void;
}

function countSeparators(text: string): number {
  return text.replace(/\d/g, '').length;
}

export function OdometerInput({ form, car, label, onSubmit }: OdometerInputProps): ReactNode {
  const colors = useColors();
  const { contentWidth } = useLayoutMetrics();
  const { regroupInputDigits } = useFormatters();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'odometer' });
  const error = useFieldErrorText(fieldState.error);
  const placeholder = regroupInputDigits(String(car.odometer));
  const visibleText = value || placeholder;
  const fontSize = fitFigureFontSize(visibleText, contentWidth - UNIT_WIDTH, MAX_FONT_SIZE);

  /** Keeps a separator that the user typed or pasted, so that `12,5` is invalid and not 125. */
  function changeText(text: string): void {
    const hasTypedSeparator =
      countSeparators(text) > countSeparators(value) || value !== regroupInputDigits(value);
    onChange(hasTypedSeparator ? text : regroupInputDigits(text));
  }

  return (
    <View>
      <View className="flex-row items-end justify-center gap-1">
        <AppTextInput
          ref={ref}
          autoFocus
          aria-label={label}
          value={value}
          placeholder={placeholder}
          placeholderTextColor={colors.borderStrong}
          inputMode="numeric"
          returnKeyType="done"
          maxLength={11}
          allowFontScaling={false}
          className="h-[68px] text-center font-inter-figure"
          style={{
            fontSize,
            width: visibleText.length * fontSize * FIGURE_GLYPH_WIDTH_RATIO + CURSOR_WIDTH,
          }}
          onChangeText={changeText}
          onSubmitEditing={onSubmit}
        />
        <AppText variant="rowTitle" color="onSurfaceVariant" className="pb-3">
          {car.unit}
        </AppText>
      </View>
      <FieldError isCentered message={error} />
    </View>
  );
}
