import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GarageList } from '@/components/cars/GarageList';
import { IconButton } from '@/components/common/IconButton';
import { QueryFallback } from '@/components/common/screens/QueryFallback';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { TabHeader } from '@/components/common/screens/TabHeader';
import { useGarage } from '@/hooks/cars/useCars';
import type { TabScreenProps } from '../navigation/routes';

export function GarageScreen({ navigation }: TabScreenProps<'Garage'>): ReactNode {
  const { t } = useTranslation();
  const query = useGarage();
  const activeCarCount = query.data?.filter(({ car }) => !car.archived).length ?? 0;
  const addButton = (
    <IconButton
      variant="accent"
      icon="add"
      label={t('cars.add')}
      onPress={() => navigation.navigate('CarEditor', {})}
    />
  );
  return (
    <ScreenContainer
      header={
        <TabHeader
          overline={t('cars.count', { count: activeCarCount })}
          title={t('tabs.Garage')}
          actions={addButton}
        />
      }
    >
      {query.isSuccess ? (
        <GarageList profiles={query.data} />
      ) : (
        <QueryFallback query={query} skeleton="cards" />
      )}
    </ScreenContainer>
  );
}
