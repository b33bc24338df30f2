import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable } from 'react-native';

interface DashedButtonProps extends PropsWithChildren {
  /** The accessible name. */
  label: string;
  /** Sets the size, direction and corner radius. */
  className: string;
  onPress: () => void;
}

export function DashedButton({
  label,
  className,
  onPress,
  children,
}: DashedButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`items-center justify-center border border-dashed border-borderStrong active:opacity-60 ${className}`}
      onPress={onPress}
    >
      {children}
    </Pressable>
  );
}
