import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';
import { ScrollContext } from '@/context/ScrollContext';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from '../AppText';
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
  /** Shows the number pad, and displays `value` with grouped thousands while not focused. */
  isWholeNumber?: boolean;
}

export function TextField({
  ref,
  label,
  error,
  suffix,
  accessory,
  isWholeNumber = false,
  value = '',
  ...inputProps
}: TextFieldProps): ReactNode {
  const { regroupInputDigits } = useFormatters();
  const scrollToView = use(ScrollContext);
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  const hasFocusedError = isFocused && error !== undefined;
  useEffect(() => {
    if (hasFocusedError && frameRef.current) scrollToView?.(frameRef.current);
  }, [hasFocusedError, scrollToView]);

  const isGrouped = isWholeNumber && !isFocused && /^\d+$/.test(value);
  return (
    <FieldFrame ref={frameRef} error={error} isFocused={isFocused}>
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
            value={isGrouped ? regroupInputDigits(value) : value}
            inputMode={isWholeNumber ? 'numeric' : undefined}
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
