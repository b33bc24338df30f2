import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CarContractRows } from '@/components/cars/CarContractRows';
import { CarMenu } from '@/components/cars/CarMenu';
import { CarOverview } from '@/components/cars/CarOverview';
import { CarRecordRows } from '@/components/cars/CarRecordRows';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { ScreenHeader } from '@/components/common/screens/ScreenHeader';
import { OutcomeRows } from '@/components/outcomes/OutcomeRows';
import { TermEndRow } from '@/components/outcomes/TermEndRow';
import { CostSeriesList } from '@/components/schedules/CostSeriesList';
import { findDisposal } from '@/domain/outcomes/outcome';
import { useCarDetail } from '@/hooks/cars/useCars';
import type { StackScreenProps } from '../navigation/routes';

export function CarDetailScreen({ route }: StackScreenProps<'CarDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useCarDetail(route.params.carId);
  // The data is null only between deleting the car and leaving this screen.
  if (!query.isSuccess || !query.data)
    return <PendingScreen title={t('common.car')} query={query} skeleton="detail" />;

  const detail = query.data;
  const isDisposed = findDisposal(detail.outcomes) !== null;
  return (
    <ScreenContainer
      header={
        <ScreenHeader title={detail.profile.car.name} actions={<CarMenu detail={detail} />} />
      }
    >
      <CarOverview detail={detail} />
      {isDisposed ? <OutcomeRows detail={detail} /> : <TermEndRow profile={detail.profile} />}
      <CarRecordRows detail={detail} />
      {isDisposed ? null : <OutcomeRows detail={detail} />}
      <CarContractRows detail={detail} />
      <CostSeriesList seriesList={detail.seriesList} />
    </ScreenContainer>
  );
}
