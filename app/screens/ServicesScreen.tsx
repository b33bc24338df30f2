import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { Pill } from '@/components/common/Pill';
import { RowGroup } from '@/components/common/rows/RowGroup';
import { EmptyState } from '@/components/common/screens/EmptyState';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { ScreenHeader } from '@/components/common/screens/ScreenHeader';
import { SectionTitle } from '@/components/common/SectionTitle';
import { JobOverview } from '@/components/schedules/JobOverview';
import { JobRow } from '@/components/schedules/JobRow';
import { PresetPills } from '@/components/schedules/PresetPills';
import { isJobDue } from '@/domain/schedules/jobForecast';
import type { JobPresetKey } from '@/domain/schedules/serviceJob';
import { useCarServices } from '@/hooks/schedules/useServiceJobs';
import { formatJobTitle } from '@/utils/schedules/jobNames';
import { joinDetails } from '@/utils/text';
import type { StackScreenProps } from '../navigation/routes';

export function ServicesScreen({ navigation, route }: StackScreenProps<'Services'>): ReactNode {
  const { t } = useTranslation();
  const { carId } = route.params;
  const query = useCarServices(carId);
  if (!query.isSuccess)
    return <PendingScreen title={t('service.title')} query={query} skeleton="detail" />;

  function openEditor(presetKey?: JobPresetKey): void {
    navigation.navigate('ServiceJobEditor', { carId, presetKey });
  }

  const { car, forecasts } = query.data;
  const [nextJob] = forecasts;
  const addButton = <IconButton icon="add" label={t('service.add')} onPress={() => openEditor()} />;
  return (
    <ScreenContainer header={<ScreenHeader title={t('service.title')} actions={addButton} />}>
      {nextJob ? (
        <>
          <JobOverview
            overline={joinDetails(t('service.next'), formatJobTitle([nextJob.job.jobKey], t))}
            services={query.data}
            forecast={nextJob}
            loggedJobKey={isJobDue(nextJob) ? undefined : nextJob.job.jobKey}
          />
          <SectionTitle title={t('service.schedule')} />
          <RowGroup>
            {forecasts.map((forecast) => (
              <JobRow key={forecast.job.id} forecast={forecast} unit={car.unit} />
            ))}
          </RowGroup>
        </>
      ) : (
        <EmptyState
          icon="construct"
          title={t('service.emptyTitle')}
          message={t('service.emptyMessage')}
        />
      )}
      <PresetPills car={car} carJobs={forecasts.map(({ job }) => job)} onSelect={openEditor}>
        <Pill icon="add" label={t('service.somethingElse')} onPress={() => openEditor()} />
      </PresetPills>
    </ScreenContainer>
  );
}
