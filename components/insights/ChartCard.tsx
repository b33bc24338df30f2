import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { ChartLegend, type LegendRow } from './ChartLegend';
import { ChartPlot, type ChartPlotProps } from './ChartPlot';
import { InsightCard } from './InsightCard';
import type { ChartPoint } from '@/utils/insights/plotGeometry';

interface ChartCardProps<Point> extends Omit<ChartPlotProps<Point>, 'selectedPoint' | 'onSelect'> {
  title: string;
  figure: ReactNode;
  /** The headline figure as a screen reader says it. */
  spokenFigure: string;
  caption: string;
  /** Shown between the plot and the legend. */
  controls?: ReactNode;
  getLegend?: (selectedPoint: Point | undefined) => LegendRow[];
  /** Shown last, to qualify the figures. */
  footnote?: string;
}

export function ChartCard<Point extends ChartPoint>({
  title,
  figure,
  spokenFigure,
  caption,
  controls,
  getLegend,
  footnote,
  ...plotProps
}: ChartCardProps<Point>): ReactNode {
  const { t } = useTranslation();
  const { points, describePoint } = plotProps;
  const [touchedPoint, setTouchedPoint] = useState<Point>();
  // New points, after a change of window or car, clear the selection.
  const selectedPoint = points.find((point) => point === touchedPoint);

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
      {/* The tooltip covers this line. */}
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        style={{ opacity: selectedPoint ? 0 : 1 }}
      >
        {caption}
      </AppText>
      <View accessible role="img" aria-label={sentences.join(' ')} className="-mr-1.5 mt-2.5">
        <ChartPlot {...plotProps} selectedPoint={selectedPoint} onSelect={setTouchedPoint} />
      </View>
      {controls ? <View className="mt-2">{controls}</View> : null}
      {getLegend ? <ChartLegend rows={getLegend(selectedPoint)} /> : null}
      {footnote ? (
        <AppText variant="caption" color="onSurfaceVariant" className="mt-2.5">
          {footnote}
        </AppText>
      ) : null}
    </InsightCard>
  );
}
