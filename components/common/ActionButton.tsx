import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { IconName } from '@/constants/icons';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { surface: 'bg-primary', color: 'onPrimary' },
  accent: { surface: 'bg-accent', color: 'onAccent' },
  muted: { surface: 'border border-borderStrong bg-surfaceMuted', color: 'onSurface' },
  destructive: { surface: 'bg-destructive', color: 'onGradient' },
  plain: { surface: 'bg-transparent', color: 'onGradientVariant' },
  slate: { surface: 'bg-gradientLine', color: 'onGradient' },
} as const;

const DISABLED_STYLE = { surface: 'bg-border', color: 'onSurfaceVariant' } as const;

const SIZES = {
  large: { frame: 'min-h-[54px] rounded-button px-5', textVariant: 'button' },
  small: { frame: 'min-h-[46px] rounded-field px-3', textVariant: 'smallButton' },
} as const;

interface ActionButtonProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  trailingIcon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
  onPress: () => void;
}

export function ActionButton({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  className = '',
  onPress,
}: ActionButtonProps): ReactNode {
  const { surface, color } = isDisabled ? DISABLED_STYLE : VARIANTS[variant];
  const { frame, textVariant } = SIZES[size];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      className={`flex-row items-center justify-center gap-2 py-2 active:opacity-80 ${frame} ${surface} ${className}`}
      onPress={onPress}
    >
      {isBusy ? <Spinner color={color} /> : null}
      {icon && !isBusy ? <InlineIcon name={icon} size={18} color={color} /> : null}
      <AppText variant={textVariant} color={color} className="shrink text-center">
        {label}
      </AppText>
      {trailingIcon ? <InlineIcon name={trailingIcon} size={18} color={color} /> : null}
    </Pressable>
  );
}
