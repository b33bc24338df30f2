import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { ColorName } from '@/constants/tokens';
import { AppText } from './AppText';

interface TextButtonProps {
  label: string;
  color?: ColorName;
  onPress: () => void;
}

export function TextButton({
  label,
  color = 'onSurfaceVariant',
  onPress,
}: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      className="min-h-11 justify-center px-3 active:opacity-60"
      onPress={onPress}
    >
      <AppText variant="label" color={color} className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
