import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_TYPE_ICONS } from '@/constants/icons';
import type { LastFill } from '@/database/fills';
import type { Car } from '@/domain/cars/car';
import { useFormatters } from '@/hooks/useFormatters';
import { useAmountFormatter } from '@/hooks/entries/useAmountFormatter';
import { useFuelFormatters } from '@/hooks/entries/useFuelFormatters';
import { joinDetails } from '@/utils/text';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/rows/ListRow';

interface LastFillRowProps {
  car: Car;
  lastFill: LastFill | null;
}

export function LastFillRow({ car, lastFill }: LastFillRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCalendarDate } = useFormatters();
  const formatAmount = useAmountFormatter();
  const { formatEconomy, formatQuantity } = useFuelFormatters();
  const isCharge = (lastFill?.entry.fuel ?? car.fuelType) === 'electric';
  const rowProps = isCharge
    ? { ...ENTRY_TYPE_ICONS.charge, title: t('carDetail.lastCharge') }
    : { ...ENTRY_TYPE_ICONS.fill, title: t('carDetail.lastFill') };
  if (!lastFill) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('carDetail.noFill')}
        onPress={() => navigation.navigate('EntryEditor', { carId: car.id, type: 'fill' })}
      />
    );
  }
  const { entry, consumption, quantityUnit } = lastFill;
  const quantityText = entry.quantity && formatQuantity(entry.quantity, quantityUnit);
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(
        formatCalendarDate(entry.date),
        consumption ? formatEconomy(consumption, car.unit, quantityUnit) : quantityText,
      )}
      trailing={<AppText variant="smallFigure">{formatAmount(entry)}</AppText>}
      onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
    />
  );
}
