import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_TYPES } from '@/domain/entries/entry';
import type { Timeline } from '@/domain/insights/timeline';
import type { TotalCost } from '@/domain/insights/totalCost';
import { sumCostsByYear } from '@/domain/insights/yearlyCost';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from '../common/AppText';
import { PillSelector } from '../common/PillSelector';
import { ChartCard } from './ChartCard';
import { getEntryTypeColor } from './chartColors';
import { CostBars, MAX_SEPARATE_BAR_COUNT } from './CostBars';
import { useDateRangeFormatter } from '@/hooks/insights/useDateRangeFormatter';
import { calculateAmountTicks } from '@/utils/insights/valueTicks';

const PLOT_HEIGHT = 108;
const GROUPINGS = ['year', 'month'] as const;

interface TotalCostCardProps {
  title: string;
  totalCost: TotalCost;
  timeline: Timeline;
  /** True when every car in the chart is electric. */
  isElectric: boolean;
}

export function TotalCostCard({
  title,
  totalCost,
  timeline,
  isElectric,
}: TotalCostCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatEstimate, formatPrice } = useFormatters();
  const formatDateRange = useDateRangeFormatter();
  const { currency } = totalCost;
  // Months too narrow to distinguish are summed by year, unless the user selects them.
  const hasManyMonths = totalCost.periods.length > MAX_SEPARATE_BAR_COUNT;
  const [selectedGrouping, setSelectedGrouping] = useState<(typeof GROUPINGS)[number]>('year');
  const grouping = hasManyMonths ? selectedGrouping : 'month';
  const groupingOptions = GROUPINGS.map((value) => ({
    value,
    label: t(`insights.totalCost.groupings.${value}`),
  }));
  const periods = grouping === 'year' ? sumCostsByYear(totalCost.periods) : totalCost.periods;
  const barTimeline = { ...timeline, periods };
  const bars = periods.map((period, index) => ({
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
      caption={t(`insights.totalCost.groupings.${grouping}`)}
      controls={
        hasManyMonths ? (
          <PillSelector
            label={t('insights.totalCost.grouping')}
            options={groupingOptions}
            value={grouping}
            onChange={setSelectedGrouping}
          />
        ) : null
      }
      height={PLOT_HEIGHT}
      timeline={barTimeline}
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
            label: t(`entryTypes.${type === 'fill' && isElectric ? 'charge' : type}`),
            color: getEntryTypeColor(type),
            valueText: amountCents ? formatEstimate(amountCents, currency) : '–',
          };
        })
      }
    >
      <CostBars bars={bars} timeline={barTimeline} ticks={ticks} />
    </ChartCard>
  );
}
