import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  calculateGroupAverage,
  listAveragedSeries,
  type EconomyGroup,
} from '@/domain/insights/economy';
import { getTimelinePosition, type Timeline } from '@/domain/insights/timeline';
import { useFormatters } from '@/hooks/useFormatters';
import { appendUnit } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';
import { RowFigure } from '../common/rows/RowFigure';
import { ChartCard } from './ChartCard';
import { getSeriesColor } from './chartColors';
import { TREND_PLOT_HEIGHT, TrendLines } from './TrendLines';
import { useDateRangeFormatter } from '@/hooks/insights/useDateRangeFormatter';
import { calculateEconomyTicks } from '@/utils/insights/valueTicks';

interface EconomyCardProps {
  group: EconomyGroup;
  timeline: Timeline;
  showsCarNames: boolean;
}

export function EconomyCard({ group, timeline, showsCarNames }: EconomyCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatDateRange = useDateRangeFormatter();
  const lines = group.series.map(({ car, averageEconomy, points }, seriesIndex) => ({
    label: car.name,
    valueText: formatNumber(averageEconomy, 1),
    color: getSeriesColor(seriesIndex),
    points: points.map((point) => ({
      ...point,
      carName: car.name,
      position: getTimelinePosition(timeline, point.endDate),
      value: point.economy,
      dotColor: getSeriesColor(seriesIndex),
    })),
  }));
  const points = lines.flatMap((line) => line.points);
  const ticks = calculateEconomyTicks(points.map((point) => point.value));
  const isPetrolOfLpgCars =
    group.fuelClass === 'liquid' && group.series.every(({ car }) => car.fuelType === 'lpg');
  const averagedSeries = listAveragedSeries(group);
  const twoFuelCarNames = group.series
    .filter(({ hasSharedDistance }) => hasSharedDistance)
    .map(({ car }) => car.name);
  const twoFuelNote =
    averagedSeries.length < group.series.length
      ? t('insights.economy.twoFuelsExcluded', { names: twoFuelCarNames.join(', ') })
      : t('insights.economy.twoFuels');
  const intervalCount = averagedSeries
    .flatMap((series) => series.points)
    .reduce((count, point) => count + point.intervalCount, 0);
  const unitLabel = t(`units.economy.${group.economyUnit}`);
  const averageText = formatNumber(calculateGroupAverage(group), 1);
  const describeAverage = (count: number): string =>
    t(`insights.economy.caption.${group.quantityUnit}`, { count, countText: formatNumber(count) });
  return (
    <ChartCard
      title={t(`insights.economy.title.${isPetrolOfLpgCars ? 'petrol' : group.fuelClass}`)}
      figure={<RowFigure value={averageText} unit={unitLabel} />}
      spokenFigure={appendUnit(averageText, unitLabel)}
      caption={describeAverage(intervalCount)}
      height={TREND_PLOT_HEIGHT}
      timeline={timeline}
      ticks={ticks}
      points={points}
      formatTick={(tick) => formatNumber(tick, ticks.every(Number.isInteger) ? 0 : 1)}
      describePoint={(point) => ({
        label: joinDetails(
          showsCarNames && point.carName,
          formatDateRange(point),
          point.intervalCount > 1 && describeAverage(point.intervalCount),
        ),
        valueText: appendUnit(formatNumber(point.economy, 1), unitLabel),
      })}
      footnote={twoFuelCarNames.length > 0 ? twoFuelNote : undefined}
      getLegend={showsCarNames ? () => lines : undefined}
    >
      <TrendLines lines={lines} timeline={timeline} ticks={ticks} />
    </ChartCard>
  );
}
