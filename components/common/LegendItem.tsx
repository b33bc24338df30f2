import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/tokens';
import { AppText } from './AppText';

interface LegendItemProps {
  label: string;
  /** A colour value from the tokens. */
  dotColor: string;
  labelColor?: ColorName;
}

export function LegendItem({
  label,
  dotColor,
  labelColor = 'onSurfaceVariant',
}: LegendItemProps): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: dotColor }} />
      <AppText variant="caption" color={labelColor} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
