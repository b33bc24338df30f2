import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { IconName } from '@/constants/icons';
import { Icon } from './Icon';

const VARIANTS = {
  surface: { className: 'border-border bg-surface', color: 'onSurface' },
  accent: { className: 'border-accent bg-accent', color: 'onAccent' },
  plain: { className: 'border-transparent', color: 'onSurfaceVariant' },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANTS;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  onPress,
}: IconButtonProps): ReactNode {
  const { className, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full border active:opacity-70 ${className}`}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
