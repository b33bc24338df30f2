import { useTranslation } from 'react-i18next';
import type { SaveQuestion } from '@/context/DialogProvider';
import type { EntryFormSource } from '@/database/views/entryFormSource';
import type { Car } from '@/domain/cars/car';
import type { Entry } from '@/domain/entries/entry';
import { listCarForecasts } from '@/domain/schedules/jobForecast';

type CreateQuestion = (
  entry: Pick<Entry, 'date' | 'odometer' | 'jobKeys'>,
  car: Car,
) => SaveQuestion<'skip'> | null;

/** Asks for the odometer when an entry newly restarts a job by distance on a day without a reading. */
export function useServiceReadingQuestion(source: EntryFormSource): CreateQuestion {
  const { t } = useTranslation();
  return ({ date, odometer, jobKeys }, car) => {
    if (odometer !== null || date === car.odometerUpdatedAt) return null;
    const addedKeys = jobKeys.filter((key) => !source.entry?.jobKeys.includes(key));
    const restartsDistanceJob = listCarForecasts(source.serviceSchedules, car.id).some(
      ({ job }) => job.intervalDistance !== null && addedKeys.includes(job.jobKey),
    );
    if (!restartsDistanceJob) return null;
    return {
      icon: 'speedometer',
      title: t('service.readingQuestion.title'),
      message: t('service.readingQuestion.message'),
      actions: [{ value: 'skip', label: t('service.readingQuestion.skip') }],
      cancelLabel: t('service.readingQuestion.add'),
    };
  };
}
