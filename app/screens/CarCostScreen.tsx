import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { EmptyState } from '@/components/common/screens/EmptyState';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { ScreenHeader } from '@/components/common/screens/ScreenHeader';
import { SectionTitle } from '@/components/common/SectionTitle';
import { CostCard } from '@/components/costs/CostCard';
import { CostNotes } from '@/components/costs/CostNotes';
import { CostPartRows } from '@/components/costs/CostPartRows';
import { PriceRows } from '@/components/costs/PriceRows';
import { useCarDetail } from '@/hooks/cars/useCars';
import type { StackScreenProps } from '../navigation/routes';

export function CarCostScreen({ navigation, route }: StackScreenProps<'CarCost'>): ReactNode {
  const { t } = useTranslation();
  const { carId } = route.params;
  const query = useCarDetail(carId);
  if (!query.isSuccess || !query.data)
    return <PendingScreen title={t('costs.title')} query={query} skeleton="detail" />;

  const { cost, profile } = query.data;
  const { car } = profile;
  const [mainCost, ...otherCosts] = cost.currencyCosts;
  return (
    <ScreenContainer header={<ScreenHeader title={t('costs.title')} />}>
      {mainCost ? (
        <>
          <CostCard
            car={car}
            cost={mainCost}
            otherCosts={otherCosts}
            monthCount={cost.monthCount}
          />
          <CostPartRows cost={mainCost} fuelType={car.fuelType} />
        </>
      ) : (
        <EmptyState icon="wallet" title={t('costs.emptyTitle')} message={t('costs.emptyMessage')}>
          {car.archived ? null : (
            <ActionButton
              label={t('story.addFirstEntry')}
              onPress={() => navigation.navigate('EntryEditor', { carId })}
            />
          )}
        </EmptyState>
      )}
      {otherCosts.map((otherCost) => (
        <Fragment key={otherCost.currency}>
          <SectionTitle title={t('costs.alsoIn', { currency: otherCost.currency })} />
          <CostPartRows cost={otherCost} fuelType={car.fuelType} />
        </Fragment>
      ))}
      <CostNotes cost={cost} />
      <PriceRows detail={query.data} />
    </ScreenContainer>
  );
}
