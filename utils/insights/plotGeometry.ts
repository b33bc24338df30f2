import type { ValueTicks } from './valueTicks';

/** The margin of the canvas around the axes, in which a dot on an edge stays whole. */
export const PLOT_INSET = 7;

/** The horizontal distance selects a point. The vertical one only separates overlapping series. */
const VERTICAL_DISTANCE_WEIGHT = 0.25;

export interface ChartPoint {
  /** Period `n` of the timeline spans the positions `n` to `n + 1`. */
  position: number;
  value: number;
  /** The colour of a line's point. A bar has none, and is selected at any height. */
  dotColor?: string;
}

export interface PlotLayout {
  width: number;
  height: number;
  periodCount: number;
  ticks: ValueTicks;
}

/** Measured from the top left corner of the canvas. */
export interface Coordinates {
  x: number;
  y: number;
}

export function getPeriodWidth({ width, periodCount }: PlotLayout): number {
  return (width - 2 * PLOT_INSET) / periodCount;
}

export function getPointCoordinates(point: ChartPoint, layout: PlotLayout): Coordinates {
  const [bottomValue, , topValue] = layout.ticks;
  const depthRatio = (topValue - point.value) / (topValue - bottomValue);
  return {
    x: PLOT_INSET + point.position * getPeriodWidth(layout),
    y: PLOT_INSET + depthRatio * (layout.height - 2 * PLOT_INSET),
  };
}

export function findNearestPoint<Point extends ChartPoint>(
  points: Point[],
  touch: Coordinates,
  layout: PlotLayout,
): Point | undefined {
  const distances = points.map((point) => {
    const { x, y } = getPointCoordinates(point, layout);
    const verticalWeight = point.dotColor ? VERTICAL_DISTANCE_WEIGHT : 0;
    return Math.hypot(x - touch.x, (y - touch.y) * verticalWeight);
  });
  return points[distances.indexOf(Math.min(...distances))];
}

/** Returns period indexes that are `stride` apart and centred on the axis. */
export function listLabelledIndexes(periodCount: number, stride: number): number[] {
  const labelCount = Math.floor(periodCount / stride);
  const firstIndex = Math.floor((periodCount - 1 - (labelCount - 1) * stride) / 2);
  return Array.from({ length: labelCount }, (_, labelIndex) => firstIndex + labelIndex * stride);
}
