import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FuelSelection } from '@/domain/fuel/fuelSelection';
import type { FuelGrade } from '@/domain/fuel/fuelStation';
import type { StationOffer } from '@/domain/fuel/stationOffer';
import type { FuelPrices, FuelPricesQuery } from '@/hooks/fuel/useFuelPrices';
import { usePosition } from '@/hooks/fuel/useLocation';
import { useStationFormatters } from '@/hooks/fuel/useStationFormatters';
import { useStationListing } from '@/hooks/fuel/useStationListing';
import { NoticeBanner } from '../common/NoticeBanner';
import { CheapestStationCard } from './CheapestStationCard';
import { GradeSelector } from './GradeSelector';
import { PriceSourceSummary } from './PriceSourceSummary';
import { StationFilters } from './StationFilters';
import { StationList } from './StationList';
import { StationSheet } from './StationSheet';

interface StationBrowserProps {
  prices: FuelPrices;
  request: Omit<FuelPricesQuery, 'prices'>;
  selection: FuelSelection;
  /** Null while the search field is closed. */
  searchText: string | null;
  onGradeChange: (grade: FuelGrade) => void;
}

/** The content of Fuel Prices once the province has prices. */
export function StationBrowser({
  prices,
  request: { isFetching, hasRequestFailed, refreshPrices },
  selection,
  searchText,
  onGradeChange,
}: StationBrowserProps): ReactNode {
  const { t } = useTranslation();
  const { position, isUnavailable: isPositionUnavailable } = usePosition();
  const formatters = useStationFormatters(prices.provinceId, position);
  const listing = useStationListing({
    stations: prices.stations,
    grade: selection.grade,
    position,
    searchText: searchText ?? '',
  });
  const [selectedOffer, setSelectedOffer] = useState<StationOffer | null>(null);

  const header = (
    <>
      <GradeSelector selection={selection} onChange={onGradeChange} />
      {searchText === null ? (
        <CheapestStationCard
          listing={listing}
          selection={selection}
          formatters={formatters}
          onPress={setSelectedOffer}
        />
      ) : null}
      {listing.isGradeSold ? <StationFilters listing={listing} formatters={formatters} /> : null}
      {isPositionUnavailable ? <NoticeBanner message={t('fuel.positionUnavailable')} /> : null}
      {hasRequestFailed ? (
        <NoticeBanner tone="warning" icon="cloud-offline" message={t('fuel.refreshFailed')} />
      ) : null}
      <PriceSourceSummary
        provinceId={prices.provinceId}
        stationCount={listing.offers.length}
        updateTimeText={isFetching ? t('fuel.updating') : formatters.describeUpdateTime(prices)}
        onRefresh={() => void refreshPrices()}
      />
    </>
  );
  return (
    <>
      <StationList
        header={header}
        listing={listing}
        formatters={formatters}
        searchText={searchText}
        onRefresh={refreshPrices}
        onSelect={setSelectedOffer}
      />
      {selectedOffer ? (
        <StationSheet
          offer={selectedOffer}
          cache={prices}
          selection={selection}
          formatters={formatters}
          onClose={() => setSelectedOffer(null)}
        />
      ) : null}
    </>
  );
}
