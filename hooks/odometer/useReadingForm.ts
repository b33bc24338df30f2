import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useSaveQuestions } from '@/context/DialogProvider';
import { useToday } from '@/context/TodayProvider';
import { requireCarProfile } from '@/database/cars';
import type { CarProfile } from '@/domain/cars/car';
import { odometerFormSchema, type OdometerFormValues } from '@/domain/odometer/odometerForm';
import { parseWholeNumber } from '@/domain/numberInput';
import type { OdometerReading } from '@/domain/odometer/odometer';
import { validateRecordDate } from '@/domain/recordDate';
import { deleteReading, saveReading } from '@/operations/odometer/saveReading';
import { useConfirmDeletion } from '../useConfirmDeletion';
import { useEditorForm } from '../forms/useEditorForm';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useOdometerConflict } from './useOdometerConflict';
import { useOdometerQuestions } from './useOdometerQuestions';
import { useOperation } from '../useOperation';

interface ReadingFormControls {
  form: UseFormReturn<OdometerFormValues>;
  submitReading: () => void;
  /** Saves the car's current odometer with today's date. */
  submitUnchangedReading: () => void;
  requestDeletion: (reading: OdometerReading) => void;
}

/** Adds today's reading, or edits `reading`. */
export function useReadingForm(
  profile: CarProfile,
  reading: OdometerReading | null,
): ReadingFormControls {
  const { t } = useTranslation();
  const today = useToday();
  const { database } = useAppContext();
  const confirmDeletion = useConfirmDeletion();
  const { regroupInputDigits, formatDistance, formatInputNumber } = useFormatters();
  const { runAction, showSuccess } = useFeedback();
  const runSaveReading = useOperation(saveReading);
  const runDeleteReading = useOperation(deleteReading);
  const { form, submitForm, closeEditor } = useEditorForm(odometerFormSchema, {
    odometer: regroupInputDigits(formatInputNumber(reading?.odometer)),
    date: reading?.date ?? today,
  });
  const askQuestions = useSaveQuestions();
  const { createReadingQuestions } = useOdometerQuestions();
  const showConflict = useOdometerConflict(form);
  const { car } = profile;

  /** Rows of one day never conflict, so a new reading can be saved below the car's odometer. */
  function describeSavedReading(savedOdometer: number): string {
    const { odometer } = requireCarProfile(database, car.id).car;
    if (reading || savedOdometer >= odometer) return t('odometer.saved');
    return t('odometer.savedBelowLatest', { distance: formatDistance(odometer, car.unit) });
  }

  async function saveValues(values: OdometerFormValues): Promise<void> {
    const date = reading ? values.date : today;
    const dateError = validateRecordDate(date, today, reading?.date);
    if (dateError) return form.setError('date', { message: dateError });
    const odometer = parseWholeNumber(values.odometer) ?? 0;
    const draft = { id: reading?.id, carId: car.id, date, odometer };
    const answers = await askQuestions(createReadingQuestions(profile, draft));
    if (!answers) return form.setFocus('odometer');
    await runSaveReading(draft, answers.odometer);
    showSuccess(describeSavedReading(odometer));
    closeEditor();
  }

  function submitReading(): void {
    submitForm((values) => saveValues(values).catch(showConflict));
  }

  async function deleteAfterConfirmation(storedReading: OdometerReading): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('odometer.deleteTitle'),
      message: t('odometer.deleteMessage'),
      actionLabel: t('odometer.delete'),
    });
    if (!isConfirmed) return;
    await runDeleteReading(storedReading);
    showSuccess(t('odometer.deleted'));
    closeEditor();
  }

  return {
    form,
    submitReading,
    submitUnchangedReading() {
      form.setValue('odometer', regroupInputDigits(String(car.odometer)));
      submitReading();
    },
    requestDeletion: (storedReading) => runAction(() => deleteAfterConfirmation(storedReading)),
  };
}
