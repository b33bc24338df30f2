import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_TYPE_ICONS } from '@/constants/icons';
import { useToday } from '@/context/TodayProvider';
import type { Car } from '@/domain/cars/car';
import { getServiceStatus, type NextService } from '@/domain/schedules/serviceInterval';
import { useFormatters } from '@/hooks/useFormatters';
import { capitalizeFirstLetter } from '@/utils/text';
import { ListRow } from '../common/rows/ListRow';
import { StatusChip } from '../common/StatusChip';
import { describeNextService } from '@/hooks/schedules/describeNextService';

interface NextServiceRowProps {
  car: Car;
  nextService: NextService | null;
}

export function NextServiceRow({ car, nextService }: NextServiceRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const formatters = useFormatters();
  const status = nextService
    ? getServiceStatus(nextService, { date: today, odometer: car.odometer })
    : 'upcoming';
  return (
    <ListRow
      {...ENTRY_TYPE_ICONS.service}
      title={t('service.next')}
      subtitle={
        nextService
          ? capitalizeFirstLetter(describeNextService(nextService, car.unit, t, formatters))
          : t('service.notSet')
      }
      trailing={
        status === 'upcoming' ? undefined : (
          <StatusChip tone="warning" label={t(`service.${status}`)} />
        )
      }
      onPress={() => navigation.navigate('ServiceIntervalEditor', { carId: car.id })}
    />
  );
}
