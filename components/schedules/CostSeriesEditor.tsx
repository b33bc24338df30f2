import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CarProfile } from '@/domain/car';
import { getContractPayment } from '@/domain/contractPayment';
import { getNextOccurrenceDate, type CostSeries } from '@/domain/costSeries';
import {
  createSeriesFormSchema,
  parseSeriesForm,
  type SeriesFormValues,
} from '@/domain/forms/seriesForm';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { useOperation } from '@/hooks/useOperation';
import { restartSeries, stopSeries } from '@/operations/series/changeSeries';
import { editSeries } from '@/operations/series/editSeries';
import { ActionButton } from '../common/ActionButton';
import { EditorScreen } from '../common/EditorScreen';
import { FormDateField } from '../common/FormDateField';
import { FormTextField } from '../common/FormTextField';
import { NoticeBanner } from '../common/NoticeBanner';
import { RowGroup } from '../common/RowGroup';
import { CostSeriesRow } from './CostSeriesRow';

interface CostSeriesEditorProps {
  series: CostSeries;
  profile: CarProfile;
}

export function CostSeriesEditor({ series, profile }: CostSeriesEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatInputAmount } = useFormatters();
  const { showSuccess } = useFeedback();
  const runEditSeries = useOperation(editSeries);
  const isStopped = series.stoppedAt !== null;
  const isContractRemoved = series.isContractPayment && getContractPayment(profile) === null;
  const canToggle = isStopped
    ? !profile.car.archived && !isContractRemoved
    : getNextOccurrenceDate(series) !== null;
  const toggleSeries = useOperation(isStopped ? restartSeries : stopSeries);
  const { form, submitForm, closeEditor } = useEditorForm(createSeriesFormSchema(series), {
    amount: formatInputAmount(series.amountCents),
    endDate: series.endDate ?? '',
    note: series.note ?? '',
  });

  async function saveChanges(values: SeriesFormValues): Promise<void> {
    await runEditSeries(series.id, parseSeriesForm(values));
    showSuccess(t('series.saved'));
    closeEditor();
  }

  async function saveAndToggle(values: SeriesFormValues): Promise<void> {
    await runEditSeries(series.id, parseSeriesForm(values));
    await toggleSeries(series.id);
    showSuccess(t(isStopped ? 'series.resumedMessage' : 'series.stoppedMessage'));
    closeEditor();
  }

  return (
    <EditorScreen
      form={form}
      title={t('series.title')}
      submitLabel={t('series.save')}
      onSubmit={() => submitForm(saveChanges)}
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
      {series.isContractPayment ? null : (
        <FormDateField isClearable form={form} name="endDate" label={t('series.endDate')} />
      )}
      <FormTextField form={form} name="note" label={t('common.note')} />
      <NoticeBanner message={t('series.hint')} />
      {canToggle ? (
        <ActionButton
          size="small"
          variant="muted"
          icon={isStopped ? 'play-circle' : 'stop-circle'}
          label={t(isStopped ? 'series.resume' : 'series.stop')}
          onPress={() => submitForm(saveAndToggle)}
        />
      ) : null}
    </EditorScreen>
  );
}
