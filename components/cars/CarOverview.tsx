import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '@/context/TodayProvider';
import type { CarDetail } from '@/database/views/carDetail';
import { getAllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { findDisposal } from '@/domain/outcomes/outcome';
import { useCarActions } from '@/hooks/cars/useCarActions';
import { LargeGaugeCard } from '../allowance/LargeGaugeCard';
import { ActionButton } from '../common/ActionButton';
import { NoticeBanner } from '../common/NoticeBanner';
import { CarIdentityRow } from './CarIdentityRow';
import { CarOdometerCard } from './CarOdometerCard';

interface CarOverviewProps {
  detail: CarDetail;
}

/** The gauge or odometer card of Car Detail, with its main actions. */
export function CarOverview({ detail }: CarOverviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { unarchiveCar } = useCarActions(detail);
  const { car } = detail.profile;
  const status = getAllowanceStatus(detail.profile, today);
  // A returned or sold car has no allowance left, and its outcome's row has the undo.
  if (findDisposal(detail.outcomes)) return <CarOdometerCard detail={detail} />;
  return (
    <>
      {car.archived ? (
        <NoticeBanner icon="archive" message={t('carDetail.archivedNotice')} />
      ) : null}
      {status ? (
        <LargeGaugeCard status={status} header={<CarIdentityRow car={car} />} />
      ) : (
        <CarOdometerCard detail={detail} />
      )}
      {car.archived ? (
        <ActionButton
          size="small"
          variant="accent"
          label={t('carDetail.unarchiveCar')}
          onPress={unarchiveCar}
        />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <ActionButton
            size="small"
            variant="accent"
            label={t('odometer.update')}
            className="grow-[3]"
            onPress={() => navigation.navigate('OdometerUpdate', { carId: car.id })}
          />
          {status ? (
            <ActionButton
              size="small"
              variant="muted"
              label={t(status.phase === 'ended' ? 'attention.seePlan' : 'carDetail.planTrip')}
              className="grow"
              onPress={() => navigation.navigate('AllowancePlan', { carId: car.id })}
            />
          ) : (
            <ActionButton
              size="small"
              variant="muted"
              label={t(car.fuelType === 'electric' ? 'home.logCharge' : 'home.logFill')}
              className="grow-[3]"
              onPress={() => navigation.navigate('EntryEditor', { carId: car.id, type: 'fill' })}
            />
          )}
        </View>
      )}
    </>
  );
}
