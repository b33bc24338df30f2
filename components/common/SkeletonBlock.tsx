import type { ReactNode } from 'react';
import { View } from 'react-native';

interface SkeletonBlockProps {
  /** Sets the size and corner radius. */
  className: string;
}

export function SkeletonBlock({ className }: SkeletonBlockProps): ReactNode {
  return <View className={`bg-border ${className}`} />;
}
