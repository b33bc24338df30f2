import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  getPointCoordinates,
  PLOT_INSET,
  type ChartPoint,
  type PlotLayout,
} from '@/utils/insights/plotGeometry';

interface SelectionMarkerProps {
  point: ChartPoint;
  layout: PlotLayout;
}

/** A vertical rule down to the top of a bar, or through the dot of a line. */
export function SelectionMarker({ point, layout }: SelectionMarkerProps): ReactNode {
  const { x, y } = getPointCoordinates(point, layout);
  const ruleHeight = point.dotColor ? layout.height - PLOT_INSET : y;
  return (
    <>
      <View className="absolute -ml-px w-0.5 bg-primary" style={{ left: x, height: ruleHeight }} />
      {point.dotColor ? (
        <View
          className="absolute -ml-[7px] -mt-[7px] h-3.5 w-3.5 rounded-full border-2 border-surface"
          style={{ left: x, top: y, backgroundColor: point.dotColor }}
        />
      ) : null}
    </>
  );
}
