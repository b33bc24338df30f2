import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { AppText } from '../common/AppText';
import { LegendItem } from '../common/LegendItem';

export interface LegendRow {
  label: string;
  color: string;
  valueText: string;
}

interface ChartLegendProps {
  rows: LegendRow[];
}

export function ChartLegend({ rows }: ChartLegendProps): ReactNode {
  const widthClass = useLayoutMetrics().isCompact || rows.length === 1 ? 'w-full' : 'w-[46%]';
  return (
    <View className="mt-2.5 flex-row flex-wrap justify-between gap-y-1 border-t border-border pt-2.5">
      {rows.map(({ label, color, valueText }, index) => (
        <View key={index} accessible className={`flex-row flex-wrap gap-x-2 ${widthClass}`}>
          <LegendItem label={label} dotColor={color} />
          <AppText variant="label" className="ml-auto">
            {valueText}
          </AppText>
        </View>
      ))}
    </View>
  );
}
