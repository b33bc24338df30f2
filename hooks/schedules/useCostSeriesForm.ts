import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useDialog, useSaveQuestions, type SaveQuestion } from '@/context/DialogProvider';
import { getMonthOfYear } from '@/domain/calendarDate';
import type { CostSeries } from '@/domain/schedules/costSeries';
import type { SeriesEdit } from '@/domain/schedules/seriesEdit';
import {
  createSeriesFormSchema,
  parseSeriesForm,
  type SeriesFormValues,
} from '@/domain/schedules/seriesForm';
import type { ChangeScope } from '@/domain/schedules/seriesRevision';
import { deleteSeries, listEntriesDeletedWithSeries } from '@/operations/schedules/deleteSeries';
import { editSeries, planSeriesEdit } from '@/operations/schedules/editSeries';
import { useAmountQuestion } from '../forms/useAmountQuestion';
import { useEditorForm } from '../forms/useEditorForm';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useOperation } from '../useOperation';
import { useEntryChangesQuestion } from './useEntryChangesQuestion';
import { useScopeChoices } from './useScopeChoices';

interface CostSeriesFormControls {
  form: UseFormReturn<SeriesFormValues>;
  /** With `command`, also stops or restarts the series. */
  submitSeries: (command?: SeriesEdit['command']) => void;
  requestDeletion: () => void;
}

export function useCostSeriesForm(series: CostSeries): CostSeriesFormControls {
  const { t } = useTranslation();
  const context = useAppContext();
  const { formatInputAmount, formatInputNumber } = useFormatters();
  const { runAction, showSuccess } = useFeedback();
  const showDialog = useDialog();
  const createAmountQuestion = useAmountQuestion();
  const askQuestions = useSaveQuestions();
  const createQuestion = useEntryChangesQuestion();
  const listScopeChoices = useScopeChoices();
  const runEditSeries = useOperation(editSeries);
  const runDeleteSeries = useOperation(deleteSeries);
  const { form, submitForm, closeEditor } = useEditorForm(createSeriesFormSchema(series), {
    amount: formatInputAmount(series.amountCents, series.currency),
    frequency: series.frequency,
    dayOfMonth: formatInputNumber(series.dayOfMonth),
    monthOfYear: series.monthOfYear ?? getMonthOfYear(series.startDate),
    endDate: series.isContractPayment ? '' : (series.endDate ?? ''),
    note: series.note ?? '',
  });

  function createScopeQuestion(edit: SeriesEdit): SaveQuestion<ChangeScope> | null {
    const choices = listScopeChoices((scope) => planSeriesEdit(context, series.id, edit, scope));
    if (choices.length === 0) return null;
    const { editedEntryCount } = planSeriesEdit(context, series.id, edit, 'all');
    const title = t('series.scopeTitle');
    return createQuestion({ icon: 'repeat', title, choices, editedEntryCount });
  }

  async function saveEdit(edit: SeriesEdit): Promise<void> {
    const answers = await askQuestions({
      amount: createAmountQuestion(form.getValues('amount'), series.currency),
      scope: createScopeQuestion(edit),
    });
    if (!answers) return;
    await runEditSeries(series.id, edit, answers.scope);
    showSuccess(t(`series.done.${edit.command ?? 'save'}`));
    closeEditor();
  }

  async function deleteAfterConfirmation(): Promise<void> {
    const choices = (['keepEntries', 'deleteEntries'] as const).map((value) => ({
      value,
      label: t(`series.deletions.${value}`),
      isDestructive: value === 'deleteEntries',
      changes: { removals: listEntriesDeletedWithSeries(context, series.id, value) },
    }));
    const deletion = await showDialog(
      createQuestion({
        icon: 'trash',
        title: t('series.deleteTitle'),
        introduction: t('series.deleteMessage'),
        choices,
      }),
    );
    if (!deletion) return;
    await runDeleteSeries(series.id, deletion);
    showSuccess(t('series.done.delete'));
    closeEditor();
  }

  return {
    form,
    submitSeries: (command) =>
      submitForm((values) => saveEdit({ ...parseSeriesForm(values), command })),
    requestDeletion: () => runAction(deleteAfterConfirmation),
  };
}
