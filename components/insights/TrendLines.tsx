import { Fragment, type ReactNode } from 'react';
import { Area, CartesianChart, Line, Scatter } from 'victory-native';
import type { Timeline } from '@/domain/insights/timeline';
import type { ChartPoint } from '@/utils/insights/plotGeometry';
import { usePlotProps } from '@/hooks/insights/usePlotProps';
import type { ValueTicks } from '@/utils/insights/valueTicks';

export const TREND_PLOT_HEIGHT = 72;

/** A line with more points has a dot only on its last one. */
const MAX_DOT_COUNT = 6;
const AREA_OPACITY = 0.13;

interface TrendLinesProps {
  lines: { color: string; points: ChartPoint[] }[];
  timeline: Timeline;
  ticks: ValueTicks;
}

export function TrendLines({ lines, timeline, ticks }: TrendLinesProps): ReactNode {
  const plotProps = usePlotProps(timeline, ticks);
  const data = lines.flatMap(({ points }) =>
    points.map(({ position, value }) => ({ position, value })),
  );
  return (
    <CartesianChart data={data} xKey="position" yKeys={['value']} {...plotProps}>
      {({ xScale, yScale }) =>
        lines.map(({ color, points }, lineIndex) => {
          const scaledPoints = points.map(({ position, value }) => ({
            x: xScale(position),
            xValue: position,
            y: yScale(value),
            yValue: value,
          }));
          const dots = points.length <= MAX_DOT_COUNT ? scaledPoints : scaledPoints.slice(-1);
          return (
            <Fragment key={lineIndex}>
              <Area
                points={scaledPoints}
                y0={yScale(ticks[0])}
                color={color}
                opacity={AREA_OPACITY / lines.length}
              />
              <Line
                points={scaledPoints}
                color={color}
                strokeWidth={2.5}
                strokeCap="round"
                strokeJoin="round"
              />
              <Scatter points={dots} color={color} radius={4.5} />
            </Fragment>
          );
        })
      }
    </CartesianChart>
  );
}
