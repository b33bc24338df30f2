import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FIXED_COLORS, TINTS } from '@/constants/tokens';
import type { ChargingShare, ChargingSource } from '@/domain/insights/chargingShares';
import { useFuelFormatters } from '@/hooks/entries/useFuelFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';
import { RowFigure } from '../common/rows/RowFigure';
import { ChartLegend } from './ChartLegend';
import { InsightCard } from './InsightCard';

const SOURCE_COLORS: Record<ChargingSource, string> = {
  home: FIXED_COLORS.accent,
  public: TINTS.blue,
  free: TINTS.green,
  other: TINTS.slate,
};

interface ChargingCardProps {
  shares: ChargingShare[];
}

/** The share and the average price of the energy from each source. */
export function ChargingCard({ shares }: ChargingCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatKwhPrice } = useFuelFormatters();
  const totalQuantity = shares.reduce((total, { quantity }) => total + quantity, 0);
  const legendRows = shares.map(({ source, share, averagePrices }) => ({
    label: joinDetails(
      t(`insights.charging.source.${source}`),
      ...averagePrices.map(({ price, currency }) => formatKwhPrice(price, currency)),
    ),
    color: SOURCE_COLORS[source],
    valueText: t('units.percent', { percent: formatNumber(share * 100) }),
  }));
  return (
    <InsightCard
      title={t('insights.charging.title')}
      figure={<RowFigure value={formatNumber(totalQuantity)} unit="kWh" />}
    >
      <View aria-hidden className="mb-1 mt-2.5 h-3 flex-row gap-0.5 overflow-hidden rounded-full">
        {shares.map(({ source, share }) => (
          <View key={source} style={{ flex: share, backgroundColor: SOURCE_COLORS[source] }} />
        ))}
      </View>
      <ChartLegend rows={legendRows} />
    </InsightCard>
  );
}
