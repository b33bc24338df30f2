import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EntryFormSource } from '@/database/views/entryFormSource';
import { listCarForecasts } from '@/domain/schedules/jobForecast';
import type { JobKey } from '@/domain/schedules/serviceJob';
import type { EntryForm } from '@/hooks/entries/useEntryForm';
import { formatJobTitle } from '@/utils/schedules/jobNames';
import { PillRow } from '../common/PillRow';
import { SectionTitle } from '../common/SectionTitle';
import { TogglePill } from '../common/TogglePill';

interface JobCheckboxesProps {
  form: EntryForm;
  source: EntryFormSource;
  carId: string;
}

/** The car's jobs, and any others that the entry includes. Renders nothing without either. */
export function JobCheckboxes({ form, source, carId }: JobCheckboxesProps): ReactNode {
  const { t } = useTranslation();
  const checkedKeys = useWatch({ control: form.control, name: 'jobKeys' });
  const carKeys = listCarForecasts(source.serviceSchedules, carId).map(({ job }) => job.jobKey);
  const jobKeys = [...new Set([...(source.entry?.jobKeys ?? []), ...carKeys, ...checkedKeys])];
  if (jobKeys.length === 0) return null;

  function setChecked(jobKey: JobKey, isChecked: boolean): void {
    const nextKeys = jobKeys.filter((key) =>
      key === jobKey ? isChecked : checkedKeys.includes(key),
    );
    form.setValue('jobKeys', nextKeys, { shouldDirty: true, shouldTouch: true });
  }

  return (
    <View className="gap-2">
      <SectionTitle title={t('service.jobsDone')} />
      <PillRow role="group" aria-label={t('service.jobsDone')}>
        {jobKeys.map((jobKey) => (
          <TogglePill
            key={jobKey}
            label={formatJobTitle([jobKey], t)}
            value={checkedKeys.includes(jobKey)}
            onChange={(isChecked) => setChecked(jobKey, isChecked)}
          />
        ))}
      </PillRow>
    </View>
  );
}
