import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { LegendItem } from '../common/LegendItem';
import { ChartPlot, type ChartPlotProps } from './ChartPlot';
import { InsightCard } from './InsightCard';
import type { ChartPoint } from './plotGeometry';

interface ChartCardProps<Point> extends Omit<ChartPlotProps<Point>, 'selectedPoint' | 'onSelect'> {
  title: string;
  figure: ReactNode;
  /** The headline figure as a screen reader says it. */
  spokenFigure: string;
  caption: string;
  getLegend?: (selectedPoint: Point | undefined) => { label: string; color: string }[];
}

export function ChartCard<Point extends ChartPoint>({
  title,
  figure,
  spokenFigure,
  caption,
  getLegend,
  ...plotProps
}: ChartCardProps<Point>): ReactNode {
  const { t } = useTranslation();
  const { points, describePoint } = plotProps;
  const [touchedPoint, setTouchedPoint] = useState<Point>();
  // New points, after a change of window or car, clear the selection.
  const selectedPoint = points.find((point) => point === touchedPoint);
  const legend = getLegend?.(selectedPoint);

  const [lowestPoint, ...higherPoints] = [...points].sort(
    (first, second) => first.value - second.value,
  );
  const highestPoint = higherPoints.at(-1);
  const sentences = [t('insights.summary.headline', { title, figure: spokenFigure })];
  if (lowestPoint && highestPoint) {
    sentences.push(
      t('insights.summary.highest', { ...describePoint(highestPoint) }),
      t('insights.summary.lowest', { ...describePoint(lowestPoint) }),
    );
  }

  return (
    <InsightCard title={title} figure={figure}>
      <AppText variant="caption" color="onSurfaceVariant">
        {caption}
      </AppText>
      <View accessible role="img" aria-label={sentences.join(' ')} className="-mr-1.5 mt-2">
        <ChartPlot {...plotProps} selectedPoint={selectedPoint} onSelect={setTouchedPoint} />
      </View>
      {legend ? (
        <View className="mt-2 flex-row flex-wrap gap-x-3 gap-y-0.5">
          {legend.map(({ label, color }, index) => (
            <LegendItem key={index} label={label} dotColor={color} />
          ))}
        </View>
      ) : null}
    </InsightCard>
  );
}
