import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobForecast } from '@/domain/schedules/jobForecast';
import { formatJobNames } from '@/utils/schedules/jobNames';
import { capitalizeFirstLetter } from '@/utils/text';
import { StatusChip } from '../common/StatusChip';

interface DueJobChipProps {
  forecast: JobForecast;
}

export function DueJobChip({ forecast: { job, status, isEstimated } }: DueJobChipProps): ReactNode {
  const { t } = useTranslation();
  const certainKey = status === 'overdue' ? 'overdue' : 'due';
  const label = t(`service.garage.${isEstimated ? 'probablyDue' : certainKey}`, {
    job: formatJobNames([job.jobKey], t),
  });
  return <StatusChip tone="warning" label={capitalizeFirstLetter(label)} />;
}
