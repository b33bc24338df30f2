import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/rows/ListRow';
import { QueryFallback } from '@/components/common/screens/QueryFallback';
import { RowGroup } from '@/components/common/rows/RowGroup';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { ScreenHeader } from '@/components/common/screens/ScreenHeader';
import { SectionTitle } from '@/components/common/SectionTitle';
import { DataSettings } from '@/components/settings/DataSettings';
import { DefaultSettings } from '@/components/settings/DefaultSettings';
import { FuelUnitSettings } from '@/components/settings/FuelUnitSettings';
import { RegionSettings } from '@/components/settings/RegionSettings';
import { SnapshotSettings } from '@/components/snapshot/SnapshotSettings';
import { useAppContext } from '@/context/AppContextProvider';
import { useCarProfiles } from '@/hooks/cars/useCars';
import type { StackScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useAppContext();
  const carsQuery = useCarProfiles();
  return (
    <ScreenContainer header={<ScreenHeader title={t('settings.title')} />}>
      <SectionTitle title={t('settings.regionSection')} />
      <RegionSettings />
      <SectionTitle title={t('settings.defaultsSection')} />
      {carsQuery.isSuccess ? (
        <DefaultSettings profiles={carsQuery.data} />
      ) : (
        <QueryFallback query={carsQuery} skeleton="form" />
      )}
      <SectionTitle title={t('settings.fuelSection')} />
      <FuelUnitSettings />
      <SectionTitle title={t('snapshot.section')} />
      <SnapshotSettings />
      <SectionTitle title={t('settings.dataSection')} />
      <DataSettings />
      <SectionTitle title={t('settings.aboutSection')} />
      <RowGroup>
        <ListRow
          icon="lock-closed"
          tint="violet"
          title={t('settings.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="information-circle"
          tint="violet"
          title={t('settings.version')}
          value={appVersion}
        />
      </RowGroup>
    </ScreenContainer>
  );
}
