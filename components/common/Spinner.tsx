import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';

interface SpinnerProps {
  color?: ColorName;
}

/** The system animates it, so it keeps turning while a transaction blocks JavaScript. */
export function Spinner({ color = 'onSurfaceVariant' }: SpinnerProps): ReactNode {
  return <ActivityIndicator aria-hidden color={useColors()[color]} />;
}
