import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { listDueDates, SERIES_FREQUENCIES } from '@/domain/schedules/costSeries';
import type { EntryForm } from '@/hooks/entries/useEntryForm';
import { useFormField } from '@/hooks/forms/useFormField';
import { FormDateField } from '../common/forms/FormDateField';
import { NoticeBanner } from '../common/NoticeBanner';
import { PillSelector } from '../common/PillSelector';
import { SectionTitle } from '../common/SectionTitle';

interface RepetitionFieldsProps {
  form: EntryForm;
}

export function RepetitionFields({ form }: RepetitionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const frequency = useFormField(form, 'frequency');
  const [startDate, endDate] = useWatch({ control: form.control, name: ['date', 'seriesEnd'] });
  if (frequency.value === 'never') return null;

  const options = [
    ...SERIES_FREQUENCIES.map((value) => ({ value, label: t(`series.frequency.${value}`) })),
    { value: 'never' as const, label: t('series.never') },
  ];
  const dueCount = listDueDates(
    {
      frequency: frequency.value,
      startDate,
      endDate: endDate || null,
      nextOccurrenceIndex: 1,
      stoppedAt: null,
    },
    today,
  ).length;
  return (
    <>
      <SectionTitle title={t('series.repeat')} />
      <PillSelector label={t('series.repeat')} options={options} {...frequency} />
      <FormDateField isClearable form={form} name="seriesEnd" label={t('series.endDate')} />
      {dueCount > 0 ? (
        <NoticeBanner tone="success" message={t('series.catchUp', { count: dueCount })} />
      ) : null}
    </>
  );
}
