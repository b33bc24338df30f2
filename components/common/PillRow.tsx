import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function PillRow(props: ViewProps): ReactNode {
  return <View className="flex-row flex-wrap gap-x-2 gap-y-1" {...props} />;
}
