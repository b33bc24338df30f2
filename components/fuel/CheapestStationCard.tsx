import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { FuelSelection } from '@/domain/fuel/fuelSelection';
import type { StationListing } from '@/domain/fuel/stationListing';
import type { StationOffer } from '@/domain/fuel/stationOffer';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import type { StationFormatters } from '@/hooks/fuel/useStationFormatters';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';
import { GradientCardHeader } from '../common/GradientCardHeader';
import { MainFigure } from '../common/MainFigure';
import { StatusChip } from '../common/StatusChip';
import { SavingFooter } from './SavingFooter';

interface CheapestStationCardProps {
  listing: StationListing;
  selection: FuelSelection;
  formatters: StationFormatters;
  onPress: (offer: StationOffer) => void;
}

export function CheapestStationCard({
  listing: { area, offers, cheapestOffer },
  selection,
  formatters,
  onPress,
}: CheapestStationCardProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayoutMetrics();
  const alignmentClass = isCompact ? '' : 'text-right';
  if (!cheapestOffer) return null;

  const { station, price, distanceKm } = cheapestOffer;
  const status = formatters.getCurrentStatus(station);
  return (
    <Pressable role="button" className="active:opacity-90" onPress={() => onPress(cheapestOffer)}>
      <GradientCard>
        <GradientCardHeader overline={formatters.describeArea(area, 'cheapestInArea')}>
          {status === 'unknown' ? null : (
            <StatusChip
              tone={status === 'closed' ? 'slate' : 'ahead'}
              label={t(`fuel.statuses.${status}`)}
            />
          )}
        </GradientCardHeader>
        <View className={isCompact ? '' : 'flex-row items-center gap-2'}>
          <View className={isCompact ? '' : 'w-[56%]'}>
            <MainFigure color="accent" value={formatters.formatFuelPrice(price)} />
          </View>
          <View className={isCompact ? '' : 'flex-1 pt-1'}>
            <AppText
              variant="heading"
              color="onGradient"
              numberOfLines={2}
              className={alignmentClass}
            >
              {formatters.formatStationName(station)}
            </AppText>
            <AppText variant="caption" color="onGradientVariant" className={alignmentClass}>
              {distanceKm === null
                ? station.town
                : t('fuel.distanceAway', {
                    distance: formatters.formatStationDistance(distanceKm),
                  })}
            </AppText>
          </View>
        </View>
        <SavingFooter offers={offers} selection={selection} />
      </GradientCard>
    </Pressable>
  );
}
