import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FuelGrade, Position } from '@/domain/fuel/fuelStation';
import { getProvinceName } from '@/domain/fuel/provinces';
import { listCheapestNearby } from '@/domain/fuel/stationListing';
import { rankStations } from '@/domain/fuel/stationOffer';
import type { FuelPrices } from '@/hooks/fuel/useFuelPrices';
import { useSettings } from '@/hooks/settings/useSettings';
import { useStationFormatters } from '@/hooks/fuel/useStationFormatters';
import { joinDetails } from '@/utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { OfferSummary } from './OfferSummary';

interface NearbyPricesProps {
  prices: FuelPrices;
  grade: FuelGrade;
  position: Position | null;
}

/** The cheapest three stations nearby, with their area, source and update time. */
export function NearbyPrices({ prices, grade, position }: NearbyPricesProps): ReactNode {
  const { t } = useTranslation();
  const { fuelTown } = useSettings();
  const formatters = useStationFormatters(prices.provinceId, position);
  const { area, offers, cheapestOffer } = useMemo(() => {
    const rankedOffers = rankStations(prices.stations, grade, position);
    return listCheapestNearby(rankedOffers, { hasPosition: position !== null, town: fuelTown });
  }, [prices.stations, grade, position, fuelTown]);
  const heading =
    area.kind === 'province'
      ? t('fuel.cheapestIn', { name: getProvinceName(prices.provinceId) })
      : t('fuel.cheapestNearby');

  return (
    <>
      <View className="flex-row items-center gap-2">
        <AppText variant="overline" color="onSurfaceVariant" className="flex-1">
          {joinDetails(heading, t(`fuel.grades.${grade}`))}
        </AppText>
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </View>
      {offers.map((offer) => (
        <OfferSummary
          key={offer.station.id}
          isDense
          offer={offer}
          isCheapest={offer.price === cheapestOffer?.price}
          formatters={formatters}
        />
      ))}
      {offers.length === 0 ? <AppText variant="rowTitle">{t('fuel.notSoldTitle')}</AppText> : null}
      <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-border pt-2">
        <AppText variant="smallLabel" color="onSurfaceVariant" className="max-w-full">
          {formatters.describeArea(area)}
        </AppText>
        <AppText variant="smallLabel" color="onSurfaceVariant" className="max-w-full">
          {joinDetails(t('fuel.sourceAcronym'), formatters.describeUpdateTime(prices))}
        </AppText>
      </View>
    </>
  );
}
