import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { FieldError } from './FieldError';

interface FieldFrameProps extends PropsWithChildren {
  ref?: Ref<View>;
  error?: string;
  isFocused?: boolean;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-primary' : 'border-border';
}

/** The rounded box of a form field, with its gold focus ring and its error. */
export function FieldFrame({
  ref,
  error,
  isFocused = false,
  children,
}: FieldFrameProps): ReactNode {
  const ringClass = isFocused && !error ? 'border-accent' : 'border-transparent';
  return (
    <View ref={ref} collapsable={false}>
      <View className={`-m-[3px] rounded-[21px] border-[3px] ${ringClass}`}>
        <View
          className={`min-h-[60px] flex-row items-center rounded-field border bg-surface ${getBorderClass(Boolean(error), isFocused)}`}
        >
          {children}
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
