import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { requireCarProfile } from '@/database/cars';
import type { Database } from '@/database/connection';
import { selectJobEntries } from '@/database/jobEntries';
import { deleteServiceJob } from '@/database/serviceJobs';
import { selectServiceSchedule } from '@/database/views/serviceSchedule';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Car } from '@/domain/cars/car';
import type { Entry } from '@/domain/entries/entry';
import type { JobForecast, ServiceSchedule } from '@/domain/schedules/jobForecast';
import { useConfirmDeletion } from '../useConfirmDeletion';
import { useDatabaseQuery } from '../useDatabaseQuery';
import { useFeedback } from '../useFeedback';
import { useOperation } from '../useOperation';

export interface CarServices extends ServiceSchedule {
  car: Car;
}

interface JobDetail {
  services: CarServices;
  forecast: JobForecast;
  /** Latest first. */
  pastEntries: Entry[];
}

function selectCarServices(database: Database, carId: string, today: CalendarDate): CarServices {
  const { car } = requireCarProfile(database, carId);
  return { ...selectServiceSchedule(database, car, today), car };
}

export function useCarServices(carId: string): UseQueryResult<CarServices> {
  const today = useToday();
  return useDatabaseQuery(['services', carId, today], (database) =>
    selectCarServices(database, carId, today),
  );
}

/** The data is null once the job is removed. */
export function useJobDetail(carId: string, jobId: string): UseQueryResult<JobDetail | null> {
  const today = useToday();
  return useDatabaseQuery(['serviceJob', jobId, today], (database) => {
    const services = selectCarServices(database, carId, today);
    const forecast = services.forecasts.find(({ job }) => job.id === jobId);
    if (!forecast) return null;
    const entries = selectJobEntries(database, forecast.job);
    return { services, forecast, pastEntries: entries.filter(({ date }) => date <= today) };
  });
}

/** Removes the job after confirmation, and leaves its screen. */
export function useJobRemoval(jobId: string): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmDeletion();
  const { runAction, showSuccess } = useFeedback();
  const runDeleteJob = useOperation(({ database }) => deleteServiceJob(database, jobId));

  async function removeJob(): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('service.removeTitle'),
      message: t('service.removeMessage'),
      actionLabel: t('service.remove'),
    });
    if (!isConfirmed) return;
    await runDeleteJob();
    showSuccess(t('service.removed'));
    navigation.goBack();
  }

  return () => runAction(removeJob);
}
