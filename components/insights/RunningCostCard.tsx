import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TINTS } from '@/constants/tokens';
import type { RunningCost } from '@/domain/insights/runningCost';
import type { Timeline } from '@/domain/insights/timeline';
import type { DistanceUnit } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';
import { RowFigure } from '../common/rows/RowFigure';
import { ChartCard } from './ChartCard';
import { TREND_PLOT_HEIGHT, TrendLines } from './TrendLines';
import { useDateRangeFormatter } from '@/hooks/insights/useDateRangeFormatter';
import { calculateAmountTicks } from '@/utils/insights/valueTicks';

const MAX_RATE_DECIMALS: Record<DistanceUnit, number> = { km: 2, mi: 3 };

interface RunningCostCardProps {
  title: string;
  runningCost: RunningCost;
  timeline: Timeline;
  /** True when every car in the chart is electric. */
  isElectric: boolean;
}

export function RunningCostCard({
  title,
  runningCost,
  timeline,
  isElectric,
}: RunningCostCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatEstimate, formatPrice } = useFormatters();
  const formatDateRange = useDateRangeFormatter();
  const { currency, unit, fuelRate, otherRate } = runningCost;
  const points = runningCost.periods.map((period) => ({
    ...period,
    position: period.periodIndex + 0.5,
    value: period.rate,
    dotColor: TINTS.blue,
  }));
  const ticks = calculateAmountTicks(points.map((point) => point.value));
  const formatRate = (rate: number): string =>
    formatPrice(rate, currency, MAX_RATE_DECIMALS[unit], 2);
  const describeRate = (rate: number): string =>
    t(`insights.runningCost.rate.${unit}`, { amount: formatRate(rate) });

  function describeCoverage(): string {
    if (fuelRate === null) {
      return t('insights.runningCost.caption', {
        amount: formatEstimate(runningCost.costCents, currency),
        distance: formatDistance(runningCost.distance, unit),
      });
    }
    const energy = isElectric ? 'charging' : 'fuel';
    if (otherRate === null) return t(`insights.runningCost.${energy}.only`);
    return t(`insights.runningCost.${energy}.withOtherCosts`, {
      fuelRate: formatRate(fuelRate),
      otherRate: formatRate(otherRate),
    });
  }

  return (
    <ChartCard
      title={title}
      figure={
        <RowFigure
          value={formatRate(runningCost.rate)}
          unit={t(`insights.runningCost.unit.${unit}`)}
        />
      }
      spokenFigure={describeRate(runningCost.rate)}
      caption={describeCoverage()}
      height={TREND_PLOT_HEIGHT}
      timeline={timeline}
      ticks={ticks}
      points={points}
      formatTick={(tick) => formatPrice(tick, currency, Number.isInteger(tick) ? 0 : 2)}
      describePoint={(point) => ({
        label: formatDateRange(point),
        valueText: describeRate(point.rate),
      })}
    >
      <TrendLines lines={[{ color: TINTS.blue, points }]} timeline={timeline} ticks={ticks} />
    </ChartCard>
  );
}
