import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { addCalendarMonths } from '@/domain/calendarDate';
import type { CarProfile } from '@/domain/cars/car';
import { getNextOccurrenceDate, isRunningOn, type CostSeries } from '@/domain/schedules/costSeries';
import { canRestartSeries } from '@/domain/schedules/seriesEdit';
import type { SeriesFormValues } from '@/domain/schedules/seriesForm';
import { useFormField } from '@/hooks/forms/useFormField';
import { useCostSeriesForm } from '@/hooks/schedules/useCostSeriesForm';
import { useFormatters } from '@/hooks/useFormatters';
import { capitalizeFirstLetter } from '@/utils/text';
import { ActionButton } from '../common/ActionButton';
import { FieldRow } from '../common/forms/FieldRow';
import { FormDateField } from '../common/forms/FormDateField';
import { FormTextField } from '../common/forms/FormTextField';
import { SelectField } from '../common/forms/SelectField';
import { IconButton } from '../common/IconButton';
import { PillSelector } from '../common/PillSelector';
import { RowGroup } from '../common/rows/RowGroup';
import { EditorScreen } from '../common/screens/EditorScreen';
import { CostSeriesRow } from './CostSeriesRow';
import { listFrequencyOptions } from './frequencyOptions';

interface RecurrenceFieldsProps {
  form: UseFormReturn<SeriesFormValues>;
  /** A contract sets its payment's frequency and end date. */
  isContractPayment: boolean;
}

function RecurrenceFields({ form, isContractPayment }: RecurrenceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const frequency = useFormField(form, 'frequency');
  const monthOfYear = useFormField(form, 'monthOfYear');
  const dayField = (
    <FormTextField
      form={form}
      name="dayOfMonth"
      label={t('series.dayOfMonth')}
      inputMode="numeric"
      maxLength={2}
    />
  );
  if (isContractPayment) return dayField;

  const monthOptions = Array.from({ length: 12 }, (_, monthIndex) => ({
    value: monthIndex + 1,
    label: capitalizeFirstLetter(
      formatCalendarDate(addCalendarMonths('2000-01-01', monthIndex), 'month'),
    ),
  }));
  return (
    <>
      <PillSelector label={t('series.repeat')} options={listFrequencyOptions(t)} {...frequency} />
      {frequency.value === 'yearly' ? (
        <FieldRow>
          {dayField}
          <SelectField label={t('series.month')} options={monthOptions} {...monthOfYear} />
        </FieldRow>
      ) : (
        dayField
      )}
      <FormDateField isClearable form={form} name="endDate" label={t('series.endDate')} />
    </>
  );
}

interface CostSeriesEditorProps {
  series: CostSeries;
  profile: CarProfile;
}

export function CostSeriesEditor({ series, profile }: CostSeriesEditorProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { form, submitSeries, requestDeletion } = useCostSeriesForm(series);
  const isRunning = isRunningOn(series, today) && getNextOccurrenceDate(series, today) !== null;

  return (
    <EditorScreen
      form={form}
      title={t('series.title')}
      actions={
        <IconButton icon="trash-outline" label={t('series.delete')} onPress={requestDeletion} />
      }
      submitLabel={t('series.save')}
      onSubmit={() => submitSeries()}
    >
      <RowGroup>
        <CostSeriesRow series={series} />
      </RowGroup>
      <FormTextField
        form={form}
        name="amount"
        label={t('series.amount')}
        inputMode="decimal"
        suffix={series.currency}
      />
      <RecurrenceFields form={form} isContractPayment={series.isContractPayment} />
      <FormTextField form={form} name="note" label={t('common.note')} />
      {isRunning || canRestartSeries(series, profile, today) ? (
        <ActionButton
          size="small"
          variant="muted"
          icon={isRunning ? 'stop-circle' : 'play-circle'}
          label={t(isRunning ? 'series.stop' : 'series.resume')}
          onPress={() => submitSeries(isRunning ? 'stop' : 'restart')}
        />
      ) : null}
    </EditorScreen>
  );
}
