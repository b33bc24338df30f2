import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CarCost } from '@/domain/costs/carCost';
import { useFormatters } from '@/hooks/useFormatters';
import { ListRow } from '../common/rows/ListRow';

interface CarCostRowProps {
  carId: string;
  cost: CarCost;
}

export function CarCostRow({ carId, cost }: CarCostRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCalendarDate, formatRoundedMoney } = useFormatters();
  const total = cost.currencyCosts
    .filter(({ totalCents }) => totalCents !== 0)
    .map(({ totalCents, currency }) => formatRoundedMoney(totalCents, currency))
    .join(' + ');
  const month = formatCalendarDate(cost.startDate, 'monthYear');
  return (
    <ListRow
      icon="wallet"
      tint="orange"
      title={t('costs.title')}
      subtitle={total ? t('costs.totalSince', { total, month }) : t('costs.rowHint')}
      onPress={() => navigation.navigate('CarCost', { carId })}
    />
  );
}
