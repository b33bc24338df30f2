import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SHADOWS } from '@/constants/tokens';

/** A round surface without padding of its own. */
export function Card({ className = '', ...viewProps }: ViewProps): ReactNode {
  return (
    <View
      className={`rounded-card border border-border bg-surface ${className}`}
      style={SHADOWS.card}
      {...viewProps}
    />
  );
}
