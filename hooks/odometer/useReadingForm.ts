import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { useToday } from '@/context/TodayProvider';
import { requireCarProfile } from '@/database/cars';
import { selectUpdateOnDate } from '@/database/odometerReadings';
import type { CarProfile } from '@/domain/cars/car';
import { odometerFormSchema, type OdometerFormValues } from '@/domain/odometer/odometerForm';
import { parseWholeNumber } from '@/domain/numberInput';
import type { OdometerReading } from '@/domain/odometer/odometer';
import type { CandidatePoint } from '@/operations/odometer/checkOdometer';
import {
  deleteReading,
  findOverwrittenReadings,
  saveReading,
} from '@/operations/odometer/saveReading';
import { useConfirmDeletion } from '../useConfirmDeletion';
import { useEditorForm } from '../forms/useEditorForm';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useOdometerCheck } from './useOdometerCheck';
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
  const { regroupInputDigits, formatCalendarDate, formatDistance, formatInputNumber } =
    useFormatters();
  const { runAction, showSuccess } = useFeedback();
  const runSaveReading = useOperation(saveReading);
  const runDeleteReading = useOperation(deleteReading);
  const { form, submitForm, closeEditor } = useEditorForm(odometerFormSchema, {
    odometer: regroupInputDigits(formatInputNumber(reading?.odometer)),
    date: reading?.date ?? today,
  });
  const { confirmPoint } = useOdometerCheck(form);
  const { car } = profile;

  /** Rows of one day never conflict, so a new reading can be saved below the car's odometer. */
  function describeSavedReading(savedOdometer: number): string {
    const { odometer } = requireCarProfile(database, car.id).car;
    if (reading || savedOdometer >= odometer) return t('odometer.saved');
    return t('odometer.savedBelowLatest', { distance: formatDistance(odometer, car.unit) });
  }

  async function confirmOverwrite(point: CandidatePoint): Promise<boolean> {
    const distances = findOverwrittenReadings(database, point).map(({ odometer }) =>
      formatDistance(odometer, car.unit),
    );
    if (distances.length === 0) return true;
    const [first, second] = distances;
    return confirmDeletion({
      title: t('odometer.replaceTitle', { date: formatCalendarDate(point.date) }),
      message: t('odometer.replaceMessage', { count: distances.length, first, second }),
      actionLabel: t('odometer.replace'),
    });
  }

  async function saveValues(values: OdometerFormValues): Promise<void> {
    const date = reading ? values.date : today;
    if (date > today) return form.setError('date', { message: 'validation.futureDate' });
    const replacedReading = reading ?? selectUpdateOnDate(database, car.id, date);
    const point = {
      id: replacedReading?.id,
      carId: car.id,
      date,
      odometer: parseWholeNumber(values.odometer) ?? 0,
    };
    if (!(await confirmPoint(point, profile))) return;
    if (reading && !(await confirmOverwrite(point))) return;
    await runSaveReading(point);
    showSuccess(describeSavedReading(point.odometer));
    closeEditor();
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
    submitReading: () => submitForm(saveValues),
    submitUnchangedReading() {
      form.setValue('odometer', regroupInputDigits(String(car.odometer)));
      submitForm(saveValues);
    },
    requestDeletion: (storedReading) => runAction(() => deleteAfterConfirmation(storedReading)),
  };
}
