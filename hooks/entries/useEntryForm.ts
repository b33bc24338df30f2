import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import type { EntryFormSource } from '@/database/views/entryFormSource';
import type { Car } from '@/domain/cars/car';
import { getQuantityDisplayUnit } from '@/domain/settings/displayUnits';
import type { Entry } from '@/domain/entries/entry';
import {
  entryFormSchema,
  parseEntryForm,
  parseRepetition,
  type EntryFormValues,
} from '@/domain/entries/entryForm';
import { deleteEntry } from '@/operations/entries/deleteEntry';
import { saveEntry } from '@/operations/entries/saveEntry';
import {
  createNewEntryValues,
  createStoredEntryValues,
  type EntryPrefill,
} from './entryFormValues';
import { useConfirmDeletion } from '../useConfirmDeletion';
import { useEditorForm } from '../forms/useEditorForm';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useOdometerCheck } from '../odometer/useOdometerCheck';
import { useOperation } from '../useOperation';
import { useSettings } from '../settings/useSettings';

const QUANTITY_FIELDS = ['quantity', 'quantityUnit'] as const;
const ODOMETER_POINT_FIELDS = ['carId', 'date', 'odometer'] as const;

export type EntryForm = UseFormReturn<EntryFormValues>;

interface EntryFormControls {
  form: EntryForm;
  /** The car that the form has selected. */
  car: Car;
  submitEntry: () => void;
  /** Null for an entry that is not stored yet. */
  requestDeletion: (() => void) | null;
}

export function useEntryForm(source: EntryFormSource, prefill: EntryPrefill): EntryFormControls {
  const { t } = useTranslation();
  const today = useToday();
  const settings = useSettings();
  const formatters = useFormatters();
  const confirmDeletion = useConfirmDeletion();
  const { runAction, showSuccess } = useFeedback();
  const runSaveEntry = useOperation(saveEntry);
  const runDeleteEntry = useOperation(deleteEntry);
  const storedEntry = source.entry;
  const initialValues = {
    ...createNewEntryValues(source, prefill, settings, today),
    ...(storedEntry && createStoredEntryValues(storedEntry, settings, formatters)),
  };
  const { form, submitForm, closeEditor } = useEditorForm(entryFormSchema, initialValues);
  const { confirmPoint } = useOdometerCheck(form);
  const carId = useWatch({ control: form.control, name: 'carId' });
  const profile = source.profiles.find(({ car }) => car.id === carId) ?? source.initialProfile;

  async function saveValues(values: EntryFormValues): Promise<void> {
    if (values.date > today) return form.setError('date', { message: 'validation.futureDate' });
    const displayUnit = getQuantityDisplayUnit(settings, values.quantityUnit);
    const entry = {
      ...parseEntryForm(values, displayUnit),
      id: storedEntry?.id,
      seriesId: storedEntry?.seriesId ?? null,
    };
    const isUnchanged = (name: keyof EntryFormValues): boolean =>
      values[name] === initialValues[name];
    // The input shows a rounded quantity, which must not overwrite the exact one.
    if (storedEntry && entry.quantity && QUANTITY_FIELDS.every(isUnchanged))
      entry.quantity = storedEntry.quantity;

    const { odometer } = entry;
    const hasNewPoint = odometer !== null && !ODOMETER_POINT_FIELDS.every(isUnchanged);
    if (hasNewPoint && !(await confirmPoint({ ...entry, odometer }, profile))) return;
    await runSaveEntry(entry, parseRepetition(values));
    showSuccess(t(entry.type === 'fill' ? 'entries.fillSaved' : 'entries.costSaved'));
    closeEditor();
  }

  async function deleteAfterConfirmation(entry: Entry): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('entries.deleteTitle'),
      message: t('entries.deleteMessage'),
      actionLabel: t('entries.delete'),
    });
    if (!isConfirmed) return;
    await runDeleteEntry(entry);
    showSuccess(t('entries.deleted'));
    closeEditor();
  }

  return {
    form,
    car: profile.car,
    submitEntry: () => submitForm(saveValues),
    requestDeletion: storedEntry
      ? () => runAction(() => deleteAfterConfirmation(storedEntry))
      : null,
  };
}
