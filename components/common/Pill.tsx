import type { ReactNode } from 'react';
import { Pressable, View, type LayoutChangeEvent } from 'react-native';
import type { IconName } from '@/constants/icons';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';

interface PillProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** The visible pill is 40 points high inside a 44-point touch target. */
export function Pill({
  label,
  icon,
  trailingIcon,
  role = 'button',
  isSelected = false,
  onPress,
  onLayout,
}: PillProps): ReactNode {
  const color = isSelected ? 'onPrimary' : 'onSurfaceVariant';
  const stateClasses = isSelected ? 'border-primary bg-primary' : 'border-border bg-surface';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      className="max-w-full py-0.5 active:opacity-70"
      onPress={onPress}
      onLayout={onLayout}
    >
      <View
        className={`min-h-10 flex-row items-center gap-1.5 rounded-button border px-3.5 py-1 ${stateClasses}`}
      >
        {icon ? <InlineIcon name={icon} size={16} color={color} /> : null}
        <AppText variant="label" color={color} className="shrink">
          {label}
        </AppText>
        {trailingIcon ? <InlineIcon name={trailingIcon} size={14} color={color} /> : null}
      </View>
    </Pressable>
  );
}
