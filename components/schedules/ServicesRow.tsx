import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_TYPE_ICONS } from '@/constants/icons';
import type { Car } from '@/domain/cars/car';
import { isJobDue, type JobForecast } from '@/domain/schedules/jobForecast';
import { getStatusTextKey, useJobText } from '@/hooks/schedules/useJobText';
import { formatJobTitle } from '@/utils/schedules/jobNames';
import { capitalizeFirstLetter } from '@/utils/text';
import { ListRow } from '../common/rows/ListRow';
import { StatusChip } from '../common/StatusChip';

interface ServicesRowProps {
  car: Car;
  nextJob: JobForecast | null;
}

export function ServicesRow({ car, nextJob }: ServicesRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeDuePoint, describeStatus } = useJobText();

  function describeNextJob(): string {
    if (!nextJob) return t('service.notSet');
    if (isJobDue(nextJob)) return capitalizeFirstLetter(describeStatus(nextJob));
    return `${formatJobTitle([nextJob.job.jobKey], t)} ${describeDuePoint(nextJob, car.unit)}`;
  }

  function renderChip(): ReactNode {
    if (!nextJob || !isJobDue(nextJob)) return undefined;
    const isOverdue = getStatusTextKey(nextJob) === 'overdue';
    return (
      <StatusChip tone="warning" label={t(isOverdue ? 'service.chips.overdue' : 'service.due')} />
    );
  }

  return (
    <ListRow
      {...ENTRY_TYPE_ICONS.service}
      title={t('service.title')}
      subtitle={describeNextJob()}
      trailing={renderChip()}
      onPress={() => navigation.navigate('Services', { carId: car.id })}
    />
  );
}
