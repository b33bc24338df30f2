import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Car } from '@/domain/cars/car';
import { listCarOptions } from '../cars/carOptions';
import { IconButton } from '../common/IconButton';
import { PillSelector } from '../common/PillSelector';
import { SearchField } from '../common/forms/SearchField';
import { SearchToggleButton } from '../common/SearchToggleButton';
import { TabHeader } from '../common/screens/TabHeader';

interface StoryHeaderProps {
  cars: Car[];
  isElectric: boolean;
  /** Null selects every car. */
  carId: string | null;
  /** Null while the search field is closed. */
  searchText: string | null;
  onChangeCar: (carId: string | null) => void;
  onChangeSearchText: (searchText: string | null) => void;
  onAddEntry: () => void;
}

export function StoryHeader({
  cars,
  isElectric,
  carId,
  searchText,
  onChangeCar,
  onChangeSearchText,
  onAddEntry,
}: StoryHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isSearchOpen = searchText !== null;
  const carOptions = [{ value: null, label: t('common.allCars') }, ...listCarOptions(cars)];
  const actions = (
    <>
      <SearchToggleButton searchText={searchText} onChange={onChangeSearchText} />
      <IconButton
        variant="accent"
        icon="add"
        label={t(isElectric ? 'story.addCharge' : 'story.addEntry')}
        onPress={onAddEntry}
      />
    </>
  );
  return (
    <View className="gap-1">
      <TabHeader
        overline={t('story.overline')}
        title={t('tabs.Story')}
        actions={cars.length > 0 ? actions : null}
      />
      <View className="gap-2">
        {isSearchOpen ? (
          <SearchField
            autoFocus
            label={t('story.searchLabel')}
            value={searchText}
            onChangeText={onChangeSearchText}
          />
        ) : null}
        {cars.length > 1 ? (
          <PillSelector
            layout="scroll"
            label={t('common.car')}
            options={carOptions}
            value={carId}
            onChange={onChangeCar}
          />
        ) : null}
      </View>
    </View>
  );
}
