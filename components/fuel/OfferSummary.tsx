import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StationOffer } from '@/domain/fuel/stationOffer';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import type { StationFormatters } from '@/hooks/fuel/useStationFormatters';
import { AppText } from '../common/AppText';
import { StatusChip } from '../common/StatusChip';

const DENSE_FONT_SIZE = 12;

export interface OfferSummaryProps {
  offer: StationOffer;
  isCheapest: boolean;
  formatters: StationFormatters;
  /** Puts the location beside the name where it fits. */
  isDense?: boolean;
}

export function OfferSummary({
  offer,
  isCheapest,
  formatters,
  isDense = false,
}: OfferSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayoutMetrics();
  const isClosed = formatters.getCurrentStatus(offer.station) === 'closed';
  // An address may be truncated, because the station's sheet has it in full. A distance may not.
  const locationLineCount = offer.distanceKm === null ? 1 : undefined;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <View className="min-w-[55%] flex-1">
        <View className={isDense ? 'flex-row flex-wrap items-baseline gap-x-1.5' : ''}>
          <AppText variant="rowTitle" numberOfLines={2} className="max-w-full">
            {formatters.formatStationName(offer.station)}
          </AppText>
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={locationLineCount}
            className="max-w-full"
            style={isDense ? { fontSize: DENSE_FONT_SIZE } : undefined}
          >
            {formatters.describeLocation(offer)}
          </AppText>
        </View>
        {isClosed || offer.isOutlier ? (
          <View className="flex-row flex-wrap gap-1 pt-1">
            {isClosed ? <StatusChip icon="moon" label={t('fuel.statuses.closed')} /> : null}
            {offer.isOutlier ? <StatusChip tone="warning" label={t('fuel.checkAtPump')} /> : null}
          </View>
        ) : null}
      </View>
      <AppText
        variant={isCompact ? 'smallFigure' : 'rowFigure'}
        color={isCheapest ? 'success' : 'onSurface'}
        maxFontSizeMultiplier={1.4}
      >
        {formatters.formatFuelPrice(offer.price)}
      </AppText>
    </View>
  );
}
