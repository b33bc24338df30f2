import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FuelGrade } from '@/domain/fuel/fuelStation';
import { useFuelPrices } from '@/hooks/fuel/useFuelPrices';
import { useFuelSelection } from '@/hooks/fuel/useFuelSelection';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/screens/EmptyState';
import { ScreenContainer } from '../common/screens/ScreenContainer';
import { ScreenHeader } from '../common/screens/ScreenHeader';
import { SearchField } from '../common/forms/SearchField';
import { SearchToggleButton } from '../common/SearchToggleButton';
import { StationBrowser } from './StationBrowser';
import { StationListSkeleton } from './StationListSkeleton';

interface ProvincePricesProps {
  provinceId: string;
}

export function ProvincePrices({ provinceId }: ProvincePricesProps): ReactNode {
  const { t } = useTranslation();
  const { prices, ...request } = useFuelPrices(provinceId);
  const [browsedGrade, setBrowsedGrade] = useState<FuelGrade | null>(null);
  const selection = useFuelSelection(browsedGrade);
  const [searchText, setSearchText] = useState<string | null>(null);
  const deferredSearchText = useDeferredValue(searchText);

  if (!prices || !selection) {
    return (
      <ScreenContainer header={<ScreenHeader title={t('fuel.title')} />}>
        {!prices && request.hasRequestFailed ? (
          <EmptyState
            icon="cloud-offline"
            title={t('fuel.offlineTitle')}
            message={t('fuel.offlineMessage')}
          >
            <ActionButton
              icon="refresh"
              label={t('common.retry')}
              onPress={() => void request.refreshPrices()}
            />
          </EmptyState>
        ) : (
          <StationListSkeleton />
        )}
      </ScreenContainer>
    );
  }

  const isSearching = searchText !== null;
  const header = (
    <>
      <ScreenHeader
        title={t('fuel.title')}
        actions={<SearchToggleButton searchText={searchText} onChange={setSearchText} />}
      />
      {isSearching ? (
        <View className="pb-1">
          <SearchField
            autoFocus
            label={t('fuel.searchLabel')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      ) : null}
    </>
  );
  return (
    <ScreenContainer isScrollable={false} header={header}>
      <StationBrowser
        prices={prices}
        request={request}
        selection={selection}
        searchText={deferredSearchText}
        onGradeChange={setBrowsedGrade}
      />
    </ScreenContainer>
  );
}
