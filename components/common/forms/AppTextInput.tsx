import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, TINTS, type ColorName } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  color?: ColorName;
}

/** An unframed input with the theme's colours. Its container shows the focus state. */
export function AppTextInput({
  color = 'onSurface',
  className = '',
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  // iOS number pads have no return key. The toolbar that replaces it is in English by default.
  const { returnKeyType } = inputProps;
  const toolbarLabel =
    returnKeyType === 'next' || returnKeyType === 'done' ? t(`common.${returnKeyType}`) : undefined;
  return (
    <TextInput
      inputAccessoryViewButtonLabel={toolbarLabel}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.onSurfaceVariant}
      selectionColor={TINTS.gold}
      className={`min-w-0 p-0 ${className}`}
      style={[{ color: colors[color] }, style]}
      {...inputProps}
    />
  );
}
