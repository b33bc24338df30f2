import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';

export interface PointDescription {
  label: string;
  valueText: string;
}

interface ChartTooltipProps extends PointDescription {
  /** 0 is the left edge of the parent and 1 its right edge. */
  anchorRatio: number;
}

/** Sits above its parent. The spacers keep it over the anchor and inside the parent's width. */
export function ChartTooltip({ label, valueText, anchorRatio }: ChartTooltipProps): ReactNode {
  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-full flex-row">
      <View style={{ flexGrow: anchorRatio }} />
      <View className="shrink flex-row items-center gap-2 rounded-[13px] bg-primary px-3 py-1">
        <AppText variant="smallLabel" color="surface" className="shrink">
          {label}
        </AppText>
        <AppText variant="label" color="onPrimary">
          {valueText}
        </AppText>
      </View>
      <View style={{ flexGrow: 1 - anchorRatio }} />
    </View>
  );
}
