import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useSaveQuestions, type SaveQuestion } from '@/context/DialogProvider';
import { useToday } from '@/context/TodayProvider';
import type { OutcomeKind } from '@/domain/outcomes/outcome';
import {
  createOutcomeSchema,
  parseOutcomeForm,
  type OutcomeDraft,
  type OutcomeFormValues,
} from '@/domain/outcomes/outcomeForm';
import type { EntryChanges } from '@/domain/schedules/seriesPlan';
import { previewOutcome } from '@/operations/outcomes/previewOutcome';
import { saveOutcome } from '@/operations/outcomes/saveOutcome';
import { preventLineBreaks } from '@/utils/text';
import { useEditorForm } from '../forms/useEditorForm';
import { useOdometerConflict } from '../odometer/useOdometerConflict';
import { useOdometerQuestions } from '../odometer/useOdometerQuestions';
import { useEntryChangesConfirmation } from '../schedules/useEntryChangesQuestion';
import { useSettings } from '../settings/useSettings';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useOperation } from '../useOperation';
import { createOutcomeFormValues } from './outcomeFormValues';
import type { OutcomeFormSource } from './useOutcomeFormSource';
import { useOutcomeText } from './useOutcomeText';

export type OutcomeForm = UseFormReturn<OutcomeFormValues>;

export function useOutcomeForm(
  source: OutcomeFormSource,
  initialKind: OutcomeKind,
): { form: OutcomeForm; submitOutcomeForm: () => void } {
  const { t } = useTranslation();
  const context = useAppContext();
  const today = useToday();
  const formatters = useFormatters();
  const { currency } = useSettings();
  const { showSuccess } = useFeedback();
  const askQuestions = useSaveQuestions();
  const createConfirmation = useEntryChangesConfirmation();
  const { describeReadingCheck } = useOdometerQuestions();
  const { listRecordTexts } = useOutcomeText(source.profile.car.unit);
  const runSaveOutcome = useOperation(saveOutcome);
  const { form, submitForm, closeEditor } = useEditorForm(
    createOutcomeSchema(source, today),
    createOutcomeFormValues(source, { kind: initialKind, currency, today }, formatters),
  );
  const showConflict = useOdometerConflict(form);
  const { storedOutcome } = source;
  const { car, term } = source.profile;

  function createCapQuestion(draft: OutcomeDraft): SaveQuestion<'confirm'> | null {
    if (draft.kind !== 'extended' || draft.capDistance === null || !term) return null;
    const usedDistance = car.odometer - term.startOdometer;
    if (draft.capDistance >= usedDistance) return null;
    const cap = formatters.formatDistance(draft.capDistance, car.unit);
    const used = formatters.formatDistance(usedDistance, car.unit);
    return {
      icon: 'speedometer',
      title: t('termEnd.lowCapTitle', { cap }),
      message: t('termEnd.lowCapMessage', { used }),
      actions: [{ value: 'confirm', label: t('termEnd.lowCapConfirm', { cap }) }],
      cancelLabel: t('odometer.correctValue'),
    };
  }

  function createEntriesQuestion(
    { kind, date }: OutcomeDraft,
    changes: EntryChanges,
  ): SaveQuestion<'confirm'> | null {
    const label = t(storedOutcome ? 'termEnd.saveChanges' : `termEnd.submit.${kind}`);
    const introduction = t(`termEnd.entryEffects.${kind}`, {
      date: preventLineBreaks(formatters.formatCalendarDate(date, 'dayMonthYear')),
    });
    return createConfirmation(changes, label, introduction);
  }

  /** Changing `kind` deletes the records that the new kind cannot store. */
  function createRemovalQuestion(draft: OutcomeDraft): SaveQuestion<'remove'> | null {
    if (!storedOutcome || draft.kind === storedOutcome.kind) return null;
    const finalReading = 'odometer' in draft ? null : storedOutcome.finalReading;
    const lines = listRecordTexts({ ...storedOutcome, finalReading });
    if (lines.length === 0) return null;
    return {
      icon: 'trash',
      title: t('termEnd.removalTitle'),
      message: lines.join('\n'),
      actions: [{ value: 'remove', label: t('carEditor.removalConfirm'), isDestructive: true }],
      cancelLabel: t('common.keepEditing'),
    };
  }

  async function saveValues(values: OutcomeFormValues): Promise<void> {
    const draft = parseOutcomeForm(values, {
      settlementNote: t('termEnd.settlementNote'),
      photoTitle: t('termEnd.photoTitle'),
    });
    const { entryChanges, readingCheck } = previewOutcome(context, car.id, draft, storedOutcome);
    const answers = await askQuestions({
      ...describeReadingCheck(readingCheck),
      cap: createCapQuestion(draft),
      entries: createEntriesQuestion(draft, entryChanges),
      removal: createRemovalQuestion(draft),
    });
    if (!answers) return;
    await runSaveOutcome(car.id, draft, {
      correctedId: storedOutcome?.id,
      odometerAnswer: answers.odometer,
    });
    const isSameKind = storedOutcome?.kind === draft.kind;
    showSuccess(
      t(isSameKind ? 'carEditor.saved' : `termEnd.done.${draft.kind}`, { car: car.name }),
    );
    closeEditor();
  }

  return {
    form,
    submitOutcomeForm: () => submitForm((values) => saveValues(values).catch(showConflict)),
  };
}
