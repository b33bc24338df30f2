import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoCarState } from '@/components/cars/NoCarState';
import { QueryFallback } from '@/components/common/screens/QueryFallback';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { ScreenHeader } from '@/components/common/screens/ScreenHeader';
import { RoadsideView } from '@/components/documents/roadside/RoadsideView';
import { DarkThemeScope } from '@/context/ColorProvider';
import { useRoadsideData } from '@/hooks/documents/useDocuments';

export function RoadsideScreen(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const query = useRoadsideData();

  function renderContent(): ReactNode {
    if (query.isSuccess && query.data) return <RoadsideView {...query.data} />;
    return (
      <ScreenContainer header={<ScreenHeader title={t('roadside.title')} backKind="close" />}>
        {query.isSuccess ? (
          <NoCarState
            icon="warning"
            title={t('cars.emptyTitle')}
            message={t('roadside.noCarMessage')}
          />
        ) : (
          <QueryFallback query={query} skeleton="cards" />
        )}
      </ScreenContainer>
    );
  }

  return (
    <DarkThemeScope>
      {isFocused ? <StatusBar style="light" /> : null}
      {renderContent()}
    </DarkThemeScope>
  );
}
