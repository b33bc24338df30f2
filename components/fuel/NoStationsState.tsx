import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PROVINCE_AREA } from '@/domain/fuel/searchArea';
import type { StationListingState } from '@/hooks/fuel/useStationListing';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/screens/EmptyState';

interface NoStationsStateProps {
  listing: StationListingState;
}

export function NoStationsState({ listing }: NoStationsStateProps): ReactNode {
  const { t } = useTranslation();
  if (!listing.isGradeSold) {
    return (
      <EmptyState
        icon="fuel-pump"
        title={t('fuel.notSoldTitle')}
        message={t('fuel.notSoldMessage')}
      />
    );
  }
  if (!listing.hasSearchMatch) {
    return (
      <EmptyState icon="search" title={t('fuel.noMatchTitle')} message={t('fuel.noMatchMessage')} />
    );
  }
  return (
    <EmptyState
      icon="navigate"
      title={t('fuel.emptyRadiusTitle')}
      message={t('fuel.emptyRadiusMessage')}
    >
      <ActionButton
        label={t('fuel.showProvince')}
        onPress={() => listing.selectArea(PROVINCE_AREA)}
      />
    </EmptyState>
  );
}
