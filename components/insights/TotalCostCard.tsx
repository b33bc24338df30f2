import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_TYPES } from '@/domain/entry';
import type { Timeline } from '@/domain/insights/timeline';
import type { TotalCost } from '@/domain/insights/totalCost';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from '../common/AppText';
import { ChartCard } from './ChartCard';
import { getEntryTypeColor } from './chartColors';
import { CostBars } from './CostBars';
import { useDateRangeFormatter } from './useDateRangeFormatter';
import { calculateAmountTicks } from './valueTicks';

const PLOT_HEIGHT = 108;

interface TotalCostCardProps {
  title: string;
  totalCost: TotalCost;
  timeline: Timeline;
}

export function TotalCostCard({ title, totalCost, timeline }: TotalCostCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatEstimate, formatPrice } = useFormatters();
  const formatDateRange = useDateRangeFormatter();
  const { currency } = totalCost;
  const bars = totalCost.periods.map((period, index) => ({
    ...period,
    position: index + 0.5,
    value: period.totalCents / 100,
  }));
  const ticks = calculateAmountTicks(bars.map((bar) => bar.value));
  const usedTypes = ENTRY_TYPES.filter((type) => type in totalCost.centsByType);
  const totalText = formatMoney(totalCost.totalCents, currency);
  return (
    <ChartCard
      title={title}
      figure={<AppText variant="rowFigure">{totalText}</AppText>}
      spokenFigure={totalText}
      caption={t('insights.totalCost.caption')}
      height={PLOT_HEIGHT}
      timeline={timeline}
      ticks={ticks}
      points={bars}
      formatTick={(tick) => formatPrice(tick, currency, Number.isInteger(tick) ? 0 : 2)}
      describePoint={(bar) => ({
        label: formatDateRange(bar),
        valueText: formatMoney(bar.totalCents, currency),
      })}
      getLegend={(selectedBar) =>
        usedTypes.map((type) => {
          const amountCents = (selectedBar ?? totalCost).centsByType[type];
          return {
            label: t(`entryTypes.${type}`),
            color: getEntryTypeColor(type),
            valueText: amountCents ? formatEstimate(amountCents, currency) : '–',
          };
        })
      }
    >
      <CostBars bars={bars} timeline={timeline} ticks={ticks} />
    </ChartCard>
  );
}
