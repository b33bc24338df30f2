import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFuelPrices } from '@/hooks/fuel/useFuelPrices';
import { useFuelSelection } from '@/hooks/fuel/useFuelSelection';
import { usePosition } from '@/hooks/fuel/useLocation';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/rows/ListRow';
import { NearbyPrices } from './NearbyPrices';
import { NearbyPricesSkeleton } from './NearbyPricesSkeleton';

interface NearbyPricesCardProps {
  provinceId: string;
}

/** Opens Fuel Prices in each of its states: loading, offline and loaded. */
export function NearbyPricesCard({ provinceId }: NearbyPricesCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { prices, hasRequestFailed, refreshPrices } = useFuelPrices(provinceId);
  const selection = useFuelSelection();
  const { position } = usePosition();
  const openFuelPrices = (): void => navigation.navigate('FuelPrices');

  if (!prices && hasRequestFailed) {
    return (
      <Card className="flex-row items-center gap-2 px-[18px] py-1.5">
        <View className="flex-1">
          <ListRow
            icon="cloud-offline"
            title={t('fuel.title')}
            subtitle={t('fuel.offlineTitle')}
            accessory={null}
            onPress={openFuelPrices}
          />
        </View>
        <IconButton icon="refresh" label={t('common.retry')} onPress={() => void refreshPrices()} />
      </Card>
    );
  }

  const isLoaded = prices !== null && selection !== null;
  return (
    <Card>
      <Pressable
        role="button"
        aria-label={isLoaded ? undefined : t('fuel.loading')}
        className="gap-2 px-[18px] py-3.5 active:opacity-60"
        onPress={openFuelPrices}
      >
        {isLoaded ? (
          <NearbyPrices prices={prices} grade={selection.grade} position={position} />
        ) : (
          <NearbyPricesSkeleton />
        )}
      </Pressable>
    </Card>
  );
}
