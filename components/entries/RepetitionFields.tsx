import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntryForm } from '@/hooks/entries/useEntryForm';
import { useFormField } from '@/hooks/forms/useFormField';
import { FormDateField } from '../common/forms/FormDateField';
import { PillSelector } from '../common/PillSelector';
import { SectionTitle } from '../common/SectionTitle';
import { listFrequencyOptions } from '../schedules/frequencyOptions';

interface RepetitionFieldsProps {
  form: EntryForm;
}

export function RepetitionFields({ form }: RepetitionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const frequency = useFormField(form, 'frequency');
  if (frequency.value === 'never') return null;

  const options = [
    ...listFrequencyOptions(t),
    { value: 'never' as const, label: t('series.never') },
  ];
  return (
    <>
      <SectionTitle title={t('series.repeat')} />
      <PillSelector label={t('series.repeat')} options={options} {...frequency} />
      <FormDateField isClearable form={form} name="seriesEnd" label={t('series.endDate')} />
    </>
  );
}
