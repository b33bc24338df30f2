import { Paint } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { CartesianChart, StackedArea, StackedBar, type StackedBarOptions } from 'victory-native';
import { ENTRY_TYPES, type EntryType } from '@/domain/entries/entry';
import type { Timeline } from '@/domain/insights/timeline';
import type { CostBreakdown } from '@/domain/insights/totalCost';
import { useColors } from '@/hooks/useColors';
import { getEntryTypeColor } from './chartColors';
import type { ChartPoint } from '@/utils/insights/plotGeometry';
import { usePlotProps } from '@/hooks/insights/usePlotProps';
import type { ValueTicks } from '@/utils/insights/valueTicks';

const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH = 36;
const MAX_CORNER_RADIUS = 5;
/** More months are drawn as adjoining columns, with one path per type instead of one per segment. */
export const MAX_SEPARATE_BAR_COUNT = 48;

type Bar = ChartPoint & CostBreakdown;
type BarDatum = Record<EntryType, number | null> & { position: number };

interface CostBarsProps {
  bars: Bar[];
  timeline: Timeline;
  ticks: ValueTicks;
}

/** A type without a cost gets `emptyAmount`: null for no bar segment, or 0 for an unbroken area. */
function createBarDatum({ position, centsByType }: Bar, emptyAmount: 0 | null): BarDatum {
  const amounts = ENTRY_TYPES.map((type) => {
    const amountCents = centsByType[type];
    return [type, amountCents ? amountCents / 100 : emptyAmount];
  });
  return { ...Object.fromEntries(amounts), position } as BarDatum;
}

/** An outline in the card's colour separates the segments of a bar. */
function getSegmentOptions(barWidth: number, cardColor: string): StackedBarOptions {
  const radius = Math.min(barWidth / 4, MAX_CORNER_RADIUS);
  return {
    roundedCorners: { topLeft: radius, topRight: radius, bottomLeft: radius, bottomRight: radius },
    children: <Paint style="stroke" strokeWidth={0.5} color={cardColor} />,
  };
}

export function CostBars({ bars, timeline, ticks }: CostBarsProps): ReactNode {
  const colors = useColors();
  const plotProps = usePlotProps(timeline, ticks);
  const isDense = bars.length > MAX_SEPARATE_BAR_COUNT;
  return (
    <CartesianChart
      data={bars.map((bar) => createBarDatum(bar, isDense ? 0 : null))}
      xKey="position"
      yKeys={[...ENTRY_TYPES]}
      {...plotProps}
    >
      {({ points, chartBounds, xScale, yScale }) => {
        const layers = {
          points: ENTRY_TYPES.map((type) => points[type]),
          colors: ENTRY_TYPES.map(getEntryTypeColor),
        };
        if (isDense) return <StackedArea {...layers} y0={yScale(0)} curveType="step" />;
        const barWidth = Math.min((xScale(1) - xScale(0)) * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
        return (
          <StackedBar
            {...layers}
            chartBounds={chartBounds}
            barWidth={barWidth}
            barOptions={() => getSegmentOptions(barWidth, colors.surface)}
          />
        );
      }}
    </CartesianChart>
  );
}
