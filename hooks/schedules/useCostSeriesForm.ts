import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CostSeries } from '@/domain/schedules/costSeries';
import {
  createSeriesFormSchema,
  parseSeriesForm,
  type SeriesFormValues,
} from '@/domain/schedules/seriesForm';
import { editAndToggleSeries, editSeries } from '@/operations/schedules/editSeries';
import { useEditorForm } from '../forms/useEditorForm';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useOperation } from '../useOperation';

interface CostSeriesFormControls {
  form: UseFormReturn<SeriesFormValues>;
  submitSeries: () => void;
  /** Also stops a running series or restarts a stopped one. */
  submitAndToggleSeries: () => void;
}

export function useCostSeriesForm(series: CostSeries): CostSeriesFormControls {
  const { t } = useTranslation();
  const { formatInputAmount } = useFormatters();
  const { showSuccess } = useFeedback();
  const runEditSeries = useOperation(editSeries);
  const runEditAndToggleSeries = useOperation(editAndToggleSeries);
  const { form, submitForm, closeEditor } = useEditorForm(createSeriesFormSchema(series), {
    amount: formatInputAmount(series.amountCents),
    endDate: series.endDate ?? '',
    note: series.note ?? '',
  });

  async function saveSeries(values: SeriesFormValues): Promise<void> {
    await runEditSeries(series.id, parseSeriesForm(values));
    showSuccess(t('series.saved'));
    closeEditor();
  }

  async function saveAndToggleSeries(values: SeriesFormValues): Promise<void> {
    await runEditAndToggleSeries(series.id, parseSeriesForm(values));
    showSuccess(t(series.stoppedAt === null ? 'series.stoppedMessage' : 'series.resumedMessage'));
    closeEditor();
  }

  return {
    form,
    submitSeries: () => submitForm(saveSeries),
    submitAndToggleSeries: () => submitForm(saveAndToggleSeries),
  };
}
