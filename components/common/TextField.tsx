import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFrame } from './FieldFrame';

const styles = StyleSheet.create({
  content: { pointerEvents: 'box-none' },
  label: { pointerEvents: 'none' },
});

export interface TextFieldProps extends Omit<AppTextInputProps, 'ref' | 'onFocus' | 'onBlur'> {
  ref?: Ref<{ focus: () => void }>;
  label: string;
  error?: string;
  /** A unit shown after the value. */
  suffix?: string;
  /** A control shown after the value, such as an `InlineSelect`. */
  accessory?: ReactNode;
}

export function TextField({
  ref,
  label,
  error,
  suffix,
  accessory,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <FieldFrame error={error} isFocused={isFocused}>
      {/* A sibling and not a parent, which would also receive presses from the accessory's sheet. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="absolute inset-0"
        onPress={focusInput}
      />
      <View className="flex-1 px-4 py-2" style={styles.content}>
        <View style={styles.label}>
          <AppText aria-hidden variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
        </View>
        <View className="flex-row items-center gap-1.5">
          <AppTextInput
            ref={inputRef}
            aria-label={label}
            className="min-h-6 flex-1 font-inter-bold text-[17px]"
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            {...inputProps}
          />
          {suffix ? (
            <AppText variant="chip" color="onSurfaceVariant">
              {suffix}
            </AppText>
          ) : null}
          {accessory}
        </View>
      </View>
    </FieldFrame>
  );
}
