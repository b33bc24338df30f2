import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { AppText } from '../common/AppText';
import { LegendItem } from '../common/LegendItem';

/** The most characters of a label and its value that fit in half of the card's width. */
const MAX_COLUMN_TEXT_LENGTH = 17;

export interface LegendRow {
  label: string;
  color: string;
  valueText: string;
}

interface ChartLegendProps {
  rows: LegendRow[];
}

export function ChartLegend({ rows }: ChartLegendProps): ReactNode {
  const { isCompact } = useLayoutMetrics();
  const hasLongRow = rows.some(
    ({ label, valueText }) => label.length + valueText.length > MAX_COLUMN_TEXT_LENGTH,
  );
  const widthClass = isCompact || hasLongRow || rows.length === 1 ? 'w-full' : 'w-[47%]';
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
