import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Timeline } from '@/domain/insights/timeline';
import { AxisLabel } from './AxisLabel';
import { ChartTooltip, type PointDescription } from './ChartTooltip';
import { PeriodLabels } from './PeriodLabels';
import {
  findNearestPoint,
  getPeriodWidth,
  getPointCoordinates,
  type ChartPoint,
} from '@/utils/insights/plotGeometry';
import { createSelectionGesture } from './selectionGesture';
import { SelectionMarker } from './SelectionMarker';
import type { ValueTicks } from '@/utils/insights/valueTicks';

export interface ChartPlotProps<Point> extends PropsWithChildren {
  height: number;
  timeline: Timeline;
  ticks: ValueTicks;
  points: Point[];
  selectedPoint: Point | undefined;
  formatTick: (tick: number) => string;
  describePoint: (point: Point) => PointDescription;
  onSelect: (point: Point | undefined) => void;
}

/** Surrounds the canvas in `children` with its axis labels and shows the value under a touch. */
export function ChartPlot<Point extends ChartPoint>({
  height,
  timeline,
  ticks,
  points,
  selectedPoint,
  formatTick,
  describePoint,
  onSelect,
  children,
}: ChartPlotProps<Point>): ReactNode {
  const [frame, setFrame] = useState({ x: 0, width: 0 });
  const isMeasured = frame.width > 0;
  const layout = { width: frame.width, height, periodCount: timeline.periods.length, ticks };
  const gesture = createSelectionGesture({
    onDrag: (touch) => onSelect(findNearestPoint(points, touch, layout)),
    onTap(touch) {
      const point = findNearestPoint(points, touch, layout);
      onSelect(point === selectedPoint ? undefined : point);
    },
  });
  return (
    <View className="flex-row">
      <View className="min-w-8 flex-col-reverse justify-between" style={{ height }}>
        {ticks.map((tick) => (
          <AxisLabel key={tick}>{formatTick(tick)}</AxisLabel>
        ))}
      </View>
      <View
        testID="chart-plot"
        className="flex-1"
        onLayout={({ nativeEvent }) => {
          // A hidden tab reports no width, which would unmount the canvas.
          if (nativeEvent.layout.width > 0) setFrame(nativeEvent.layout);
        }}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={{ height }}>
            {/* The key gives a new canvas after a rotation, instead of one that keeps its old scale. */}
            <View key={frame.width} className="pointer-events-none flex-1">
              {isMeasured ? children : null}
            </View>
            {selectedPoint ? <SelectionMarker point={selectedPoint} layout={layout} /> : null}
          </View>
        </GestureDetector>
        <View className="h-4">
          {isMeasured ? (
            <PeriodLabels timeline={timeline} periodWidth={getPeriodWidth(layout)} />
          ) : null}
        </View>
      </View>
      {selectedPoint ? (
        <ChartTooltip
          {...describePoint(selectedPoint)}
          anchorRatio={
            (frame.x + getPointCoordinates(selectedPoint, layout).x) / (frame.x + frame.width)
          }
        />
      ) : null}
    </View>
  );
}
