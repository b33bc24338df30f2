import type { Viewport } from 'victory-native';
import type { Timeline } from '@/domain/insights/timeline';
import { useColors } from '../useColors';
import { PLOT_INSET } from '@/utils/insights/plotGeometry';
import type { ValueTicks } from '@/utils/insights/valueTicks';

interface PlotProps {
  domain: Viewport;
  viewport: Viewport;
  domainPadding: number;
  yAxis: { tickValues: number[]; lineColor: string; lineWidth: number }[];
}

/** Returns the `CartesianChart` props that draw the grid and match the scales of plotGeometry. */
export function usePlotProps(timeline: Timeline, ticks: ValueTicks): PlotProps {
  const colors = useColors();
  const domain: Viewport = { x: [0, timeline.periods.length], y: [ticks[0], ticks[2]] };
  return {
    domain,
    // With a viewport, `domainPadding` insets the axes instead of extending their domains.
    viewport: domain,
    domainPadding: PLOT_INSET,
    yAxis: [{ tickValues: ticks, lineColor: colors.border, lineWidth: 1 }],
  };
}
