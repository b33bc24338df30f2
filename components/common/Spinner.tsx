import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';

interface SpinnerProps {
  color?: ColorName;
  /** The accessible name. Without it the spinner is decorative. */
  label?: string;
}

/** The system animates it, so it keeps turning while a transaction blocks JavaScript. */
export function Spinner({ color = 'onSurfaceVariant', label }: SpinnerProps): ReactNode {
  return <ActivityIndicator aria-hidden={!label} aria-label={label} color={useColors()[color]} />;
}
