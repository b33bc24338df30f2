import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoCarState } from '@/components/cars/NoCarState';
import { QueryFallback } from '@/components/common/screens/QueryFallback';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { StoryHeader } from '@/components/story/StoryHeader';
import { StoryList } from '@/components/story/StoryList';
import { useCarProfiles } from '@/hooks/cars/useCars';
import type { TabScreenProps } from '../navigation/routes';

export function StoryScreen({ navigation, route }: TabScreenProps<'Story'>): ReactNode {
  const { t } = useTranslation();
  const profilesQuery = useCarProfiles();
  const [searchText, setSearchText] = useState<string | null>(null);
  const cars = profilesQuery.data?.map(({ car }) => car) ?? [];
  // The route parameter outlives a deleted car, in which case every car is listed.
  const selectedCar = cars.find(({ id }) => id === route.params?.carId);
  const carId = selectedCar?.id ?? null;

  function openNewEntry(): void {
    navigation.navigate('EntryEditor', selectedCar?.archived ? {} : { carId: selectedCar?.id });
  }

  const header = (
    <StoryHeader
      cars={cars}
      carId={carId}
      searchText={searchText}
      onChangeCar={(newCarId) => navigation.setParams({ carId: newCarId ?? undefined })}
      onChangeSearchText={setSearchText}
      onAddEntry={openNewEntry}
    />
  );

  if (cars.length === 0) {
    return (
      <ScreenContainer header={header}>
        {profilesQuery.isSuccess ? (
          <NoCarState icon="book" title={t('story.noCarTitle')} message={t('story.noCarMessage')} />
        ) : (
          <QueryFallback query={profilesQuery} skeleton="list" />
        )}
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer header={header} isScrollable={false}>
      <StoryList
        carId={carId}
        searchText={searchText ?? ''}
        showsCarName={carId === null && cars.length > 1}
        onAddEntry={openNewEntry}
        onClearSearch={() => setSearchText(null)}
      />
    </ScreenContainer>
  );
}
