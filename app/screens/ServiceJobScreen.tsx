import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/rows/ListRow';
import { RowGroup } from '@/components/common/rows/RowGroup';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { ScreenHeader } from '@/components/common/screens/ScreenHeader';
import { SectionTitle } from '@/components/common/SectionTitle';
import { TextButton } from '@/components/common/TextButton';
import { JobHistory } from '@/components/schedules/JobHistory';
import { JobOverview } from '@/components/schedules/JobOverview';
import { getJobIcon } from '@/constants/icons';
import { useJobText } from '@/hooks/schedules/useJobText';
import { useJobDetail, useJobRemoval } from '@/hooks/schedules/useServiceJobs';
import { formatJobTitle } from '@/utils/schedules/jobNames';
import { joinDetails } from '@/utils/text';
import type { StackScreenProps } from '../navigation/routes';

export function ServiceJobScreen({ navigation, route }: StackScreenProps<'ServiceJob'>): ReactNode {
  const { t } = useTranslation();
  const { describeInterval } = useJobText();
  const { carId, jobId } = route.params;
  const query = useJobDetail(carId, jobId);
  const requestRemoval = useJobRemoval(jobId);
  if (!query.isSuccess || !query.data)
    return <PendingScreen title={t('service.title')} query={query} skeleton="detail" />;

  const { services, forecast, pastEntries } = query.data;
  const { car } = services;
  const { job } = forecast;
  return (
    <ScreenContainer header={<ScreenHeader title={formatJobTitle([job.jobKey], t)} />}>
      <JobOverview
        overline={joinDetails(t('service.next'), car.name)}
        services={services}
        forecast={forecast}
        loggedJobKey={job.jobKey}
      />
      <RowGroup>
        <ListRow
          {...getJobIcon(job.jobKey)}
          title={t('service.edit')}
          subtitle={describeInterval(job, car.unit)}
          onPress={() => navigation.navigate('ServiceJobEditor', { carId, jobId })}
        />
      </RowGroup>
      <SectionTitle title={t('service.history')} />
      <JobHistory job={job} pastEntries={pastEntries} unit={car.unit} />
      <TextButton color="danger" label={t('service.remove')} onPress={requestRemoval} />
    </ScreenContainer>
  );
}
