import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDialog, useSaveQuestions } from '@/context/DialogProvider';
import { useToday } from '@/context/TodayProvider';
import type { EntryFormSource } from '@/database/views/entryFormSource';
import type { Car } from '@/domain/cars/car';
import { getEntryKind, type Entry } from '@/domain/entries/entry';
import { entryFormSchema, parseRepetition, type EntryFormValues } from '@/domain/entries/entryForm';
import { validateRecordDate } from '@/domain/recordDate';
import { deleteEntry } from '@/operations/entries/deleteEntry';
import { saveEntry } from '@/operations/entries/saveEntry';
import {
  createNewEntryValues,
  createStoredEntryValues,
  type EntryPrefill,
} from './entryFormValues';
import { useFillFields, type FillFields } from './useFillFields';
import { useFillQuestion } from './useFillQuestion';
import { useAmountQuestion } from '../forms/useAmountQuestion';
import { useEditorForm } from '../forms/useEditorForm';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useOdometerConflict } from '../odometer/useOdometerConflict';
import { useOdometerQuestions } from '../odometer/useOdometerQuestions';
import { useOperation } from '../useOperation';
import { useOccurrenceQuestions } from '../schedules/useOccurrenceQuestions';
import { useServiceReadingQuestion } from '../schedules/useServiceReadingQuestion';
import { useSettings } from '../settings/useSettings';

export type EntryForm = UseFormReturn<EntryFormValues>;

interface EntryFormControls {
  form: EntryForm;
  /** The car that the form has selected. */
  car: Car;
  fillFields: FillFields;
  submitEntry: () => void;
  /** Null for an entry that is not stored yet. */
  requestDeletion: (() => void) | null;
}

export function useEntryForm(source: EntryFormSource, prefill: EntryPrefill): EntryFormControls {
  const { t } = useTranslation();
  const today = useToday();
  const settings = useSettings();
  const formatters = useFormatters();
  const showDialog = useDialog();
  const { runAction, showSuccess } = useFeedback();
  const runSaveEntry = useOperation(saveEntry);
  const runDeleteEntry = useOperation(deleteEntry);
  const storedEntry = source.entry;
  const initialValues = {
    ...createNewEntryValues(source, prefill, settings, today),
    ...(storedEntry && createStoredEntryValues(storedEntry, settings, formatters)),
  };
  const { form, submitForm, closeEditor } = useEditorForm(entryFormSchema, initialValues);
  const fillFields = useFillFields(form, source, prefill.station);
  const createAmountQuestion = useAmountQuestion();
  const createFillQuestion = useFillQuestion(storedEntry);
  const createReadingQuestion = useServiceReadingQuestion(source);
  const { createSaveQuestion, createDeletionQuestion } = useOccurrenceQuestions();
  const askQuestions = useSaveQuestions();
  const { createEntryQuestion } = useOdometerQuestions();
  const showConflict = useOdometerConflict(form);
  const carId = useWatch({ control: form.control, name: 'carId' });
  const profile = source.profiles.find(({ car }) => car.id === carId) ?? source.initialProfile;

  async function saveValues(values: EntryFormValues): Promise<void> {
    const dateError = validateRecordDate(values.date, today, storedEntry?.date);
    if (dateError) return form.setError('date', { message: dateError });
    const entry = {
      ...fillFields.parseValues(values),
      id: storedEntry?.id,
      seriesId: storedEntry?.seriesId ?? null,
    };
    const isQuantityUnchanged =
      values.quantity === initialValues.quantity &&
      entry.quantityUnit === storedEntry?.quantityUnit;
    // The input shows a rounded quantity, which must not overwrite the exact one.
    if (storedEntry && isQuantityUnchanged) entry.quantity = storedEntry.quantity;

    const repetition = profile.car.archived ? null : parseRepetition(values);
    const readingQuestion = createReadingQuestion(entry, profile.car);
    const odometerQuestion = createEntryQuestion(entry);
    const answers = await askQuestions({
      odometer: odometerQuestion,
      amount:
        values.amountKind === 'paid' ? createAmountQuestion(values.amount, values.currency) : null,
      fill: createFillQuestion(entry, profile.car, odometerQuestion !== null),
      serviceReading: readingQuestion,
      scope: createSaveQuestion(storedEntry, entry, repetition),
    });
    if (!answers && (odometerQuestion ?? readingQuestion)) form.setFocus('odometer');
    if (!answers) return;
    if (answers.fill === 'missedFill') entry.missedPreviousFill = true;
    await runSaveEntry(entry, repetition, {
      odometerAnswer: answers.odometer,
      scope: answers.scope,
    });
    showSuccess(t(`entries.${getEntryKind(entry)}Saved`));
    closeEditor();
  }

  async function deleteAfterConfirmation(entry: Entry): Promise<void> {
    const scope = await showDialog(createDeletionQuestion(entry));
    if (!scope) return;
    await runDeleteEntry(entry, scope);
    showSuccess(t('entries.deleted'));
    closeEditor();
  }

  return {
    form,
    car: profile.car,
    fillFields,
    submitEntry: () => submitForm((values) => saveValues(values).catch(showConflict)),
    requestDeletion: storedEntry
      ? () => runAction(() => deleteAfterConfirmation(storedEntry))
      : null,
  };
}
