import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { EmptyState } from '@/components/common/screens/EmptyState';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { ScreenHeader } from '@/components/common/screens/ScreenHeader';
import { CostCard } from '@/components/costs/CostCard';
import { CostNotes } from '@/components/costs/CostNotes';
import { CostPartRows } from '@/components/costs/CostPartRows';
import { PriceRows } from '@/components/costs/PriceRows';
import { useCarDetail } from '@/hooks/cars/useCars';
import { joinDetails } from '@/utils/text';
import type { StackScreenProps } from '../navigation/routes';

export function CarCostScreen({ navigation, route }: StackScreenProps<'CarCost'>): ReactNode {
  const { t } = useTranslation();
  const { carId } = route.params;
  const query = useCarDetail(carId);
  if (!query.isSuccess || !query.data)
    return <PendingScreen title={t('costs.title')} query={query} skeleton="detail" />;

  const { cost, profile } = query.data;
  const { name, unit, fuelType, archived } = profile.car;
  return (
    <ScreenContainer header={<ScreenHeader title={t('costs.title')} />}>
      {cost.currencyCosts.map((currencyCost, index) => {
        const { currency } = currencyCost;
        const overline =
          index === 0 ? joinDetails(name, t('costs.allIn')) : t('costs.alsoIn', { currency });
        return (
          <Fragment key={currency}>
            <CostCard
              overline={overline}
              cost={currencyCost}
              monthCount={cost.monthCount}
              unit={unit}
            />
            <CostPartRows cost={currencyCost} fuelType={fuelType} />
          </Fragment>
        );
      })}
      {cost.currencyCosts.length === 0 ? (
        <EmptyState icon="wallet" title={t('costs.emptyTitle')} message={t('costs.emptyMessage')}>
          {archived ? null : (
            <ActionButton
              label={t('story.addFirstEntry')}
              onPress={() => navigation.navigate('EntryEditor', { carId })}
            />
          )}
        </EmptyState>
      ) : null}
      <CostNotes cost={cost} />
      <PriceRows detail={query.data} />
    </ScreenContainer>
  );
}
