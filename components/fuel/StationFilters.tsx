import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SORT_ORDERS } from '@/domain/fuel/stationListing';
import { useEnableLocation } from '@/hooks/fuel/useLocation';
import type { StationFormatters } from '@/hooks/fuel/useStationFormatters';
import type { StationListingState } from '@/hooks/fuel/useStationListing';
import { OptionPicker } from '../common/overlays/OptionPicker';
import { Pill } from '../common/Pill';
import { PillRow } from '../common/PillRow';

interface StationFiltersProps {
  listing: StationListingState;
  formatters: StationFormatters;
}

/** With a position: a radius and a sort order. Without one: a town and a location request. */
export function StationFilters({ listing, formatters }: StationFiltersProps): ReactNode {
  const { t } = useTranslation();
  const enableLocation = useEnableLocation();
  const areaLabel = formatters.describeArea(listing.area);
  const areaOptions = listing.selectableAreas.map((area, index) => ({
    value: index,
    label: formatters.describeArea(area),
  }));

  function selectAreaAtIndex(index: number): void {
    const area = listing.selectableAreas[index];
    if (area) listing.selectArea(area);
  }

  return (
    <PillRow>
      <OptionPicker
        title={t(listing.hasPosition ? 'fuel.radius' : 'fuel.town')}
        options={areaOptions}
        value={areaOptions.findIndex(({ label }) => label === areaLabel)}
        onSelect={selectAreaAtIndex}
      >
        {(openSheet) => <Pill label={areaLabel} trailingIcon="chevron-down" onPress={openSheet} />}
      </OptionPicker>
      {listing.hasPosition ? (
        <OptionPicker
          title={t('fuel.sortOrder')}
          options={SORT_ORDERS.map((value) => ({ value, label: t(`fuel.sortOrders.${value}`) }))}
          value={listing.sortOrder}
          onSelect={listing.setSortOrder}
        >
          {(openSheet) => (
            <Pill
              label={t(`fuel.sortOrders.${listing.sortOrder}`)}
              trailingIcon="chevron-down"
              onPress={openSheet}
            />
          )}
        </OptionPicker>
      ) : (
        <Pill icon="navigate" label={t('region.useLocation')} onPress={enableLocation} />
      )}
    </PillRow>
  );
}
