import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoCarState } from '@/components/cars/NoCarState';
import { QueryFallback } from '@/components/common/screens/QueryFallback';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { StoryHeader } from '@/components/story/StoryHeader';
import { StoryList } from '@/components/story/StoryList';
import { areAllElectric } from '@/domain/entries/fillFuel';
import { useCarProfiles } from '@/hooks/cars/useCars';
import type { TabScreenProps } from '../navigation/routes';

export function StoryScreen({ navigation, route }: TabScreenProps<'Story'>): ReactNode {
  const { t } = useTranslation();
  const profilesQuery = useCarProfiles();
  const [searchText, setSearchText] = useState<string | null>(null);
  const [selectedCarId, setSelectedCarId] = useState(route.params?.carId ?? null);
  const [link, setLink] = useState({ params: route.params, navigationCount: 0 });
  // New params reset the filters. The header remounts, which scrolls to the car's pill.
  if (link.params !== route.params) {
    setLink({ params: route.params, navigationCount: link.navigationCount + 1 });
    setSelectedCarId(route.params?.carId ?? null);
    setSearchText(null);
  }
  const cars = profilesQuery.data?.map(({ car }) => car) ?? [];
  // The selection outlives a deleted car, in which case every car is listed.
  const selectedCar = cars.find(({ id }) => id === selectedCarId);
  const carId = selectedCar?.id ?? null;
  const isElectric = areAllElectric(
    selectedCar ? [selectedCar] : cars.filter(({ archived }) => !archived),
  );

  function openNewEntry(): void {
    navigation.navigate('EntryEditor', { carId: selectedCar?.id });
  }

  const header = (
    <StoryHeader
      key={link.navigationCount}
      cars={cars}
      isElectric={isElectric}
      carId={carId}
      searchText={searchText}
      onChangeCar={setSelectedCarId}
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
        isElectric={isElectric}
        showsCarName={carId === null && cars.length > 1}
        onAddEntry={openNewEntry}
        onClearSearch={() => setSearchText(null)}
      />
    </ScreenContainer>
  );
}
