import type { UseQueryResult } from '@tanstack/react-query';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { requireCarProfile } from '@/database/cars';
import { selectLoggedService } from '@/database/jobEntries';
import { selectServiceJobs } from '@/database/serviceJobs';
import type { Car } from '@/domain/cars/car';
import type { JobCompletion } from '@/domain/schedules/jobForecast';
import { getSuggestedInterval } from '@/domain/schedules/jobPresets';
import { toJobKey, type JobPresetKey, type ServiceJob } from '@/domain/schedules/serviceJob';
import {
  parseServiceJobForm,
  serviceJobFormSchema,
  type ServiceJobValues,
} from '@/domain/schedules/serviceJobForm';
import { InvalidJobError, saveServiceJob } from '@/operations/schedules/saveServiceJob';
import { formatJobTitle } from '@/utils/schedules/jobNames';
import { useEditorForm } from '../forms/useEditorForm';
import { TRANSLATED_ERROR_TYPE } from '../forms/useFieldErrorText';
import { useDatabaseQuery, useDatabaseQueryOnce } from '../useDatabaseQuery';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useOperation } from '../useOperation';

export interface ServiceJobSource {
  car: Car;
  carJobs: ServiceJob[];
  /** Undefined for a new job. */
  storedJob: ServiceJob | undefined;
}

export function useServiceJobSource(
  carId: string,
  jobId: string | undefined,
): UseQueryResult<ServiceJobSource> {
  return useDatabaseQueryOnce((database) => {
    const { car } = requireCarProfile(database, carId);
    const carJobs = selectServiceJobs(database, carId);
    return { car, carJobs, storedJob: carJobs.find(({ id }) => id === jobId) };
  });
}

interface ServiceJobFormControls {
  form: UseFormReturn<ServiceJobValues>;
  /** The latest entry that includes the job. A new job can have one from an import. */
  loggedService: JobCompletion | null;
  applyPreset: (presetKey: JobPresetKey) => void;
  submitJob: () => void;
}

export function useServiceJobForm(
  { car, storedJob }: ServiceJobSource,
  initialPresetKey: JobPresetKey | undefined,
): ServiceJobFormControls {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDistance, formatInputNumber } = useFormatters();
  const { showSuccess } = useFeedback();
  const runSaveJob = useOperation(saveServiceJob);

  function createPresetJob(presetKey: JobPresetKey): Partial<ServiceJob> {
    return { jobKey: presetKey, ...getSuggestedInterval(presetKey, car.unit) };
  }

  function createIntervalValues(
    job: Partial<ServiceJob> = {},
  ): Pick<ServiceJobValues, 'name' | 'months' | 'distance'> {
    return {
      name: job.jobKey ? formatJobTitle([job.jobKey], t) : '',
      months: formatInputNumber(job.intervalMonths),
      distance: formatInputNumber(job.intervalDistance),
    };
  }

  const { form, submitForm, closeEditor } = useEditorForm(serviceJobFormSchema, {
    ...createIntervalValues(initialPresetKey ? createPresetJob(initialPresetKey) : storedJob),
    isBaselineUnknown: storedJob?.baselineDate === null,
    baselineDate: storedJob?.baselineDate ?? '',
    baselineOdometer: formatInputNumber(storedJob?.baselineOdometer),
  });
  const name = useWatch({ control: form.control, name: 'name' });
  const jobKey = toJobKey(name, (key) => [t(`service.presets.${key}`)]);
  const loggedJob = { carId: car.id, jobKey: storedJob?.jobKey ?? jobKey };
  const { data: loggedService = null } = useDatabaseQuery(
    ['loggedService', loggedJob, today],
    (database) => selectLoggedService(database, loggedJob, today),
  );

  function applyPreset(presetKey: JobPresetKey): void {
    const values = { ...form.getValues(), ...createIntervalValues(createPresetJob(presetKey)) };
    form.reset(values, { keepDefaultValues: true });
  }

  async function saveValues(values: ServiceJobValues): Promise<void> {
    try {
      await runSaveJob({
        ...parseServiceJobForm(values),
        id: storedJob?.id,
        carId: car.id,
        jobKey,
      });
    } catch (error) {
      if (!(error instanceof InvalidJobError)) throw error;
      const message = t(`service.editor.invalid.${error.field}`, {
        distance: formatDistance(car.odometer, car.unit),
      });
      const fieldName = error.field === 'jobKey' ? 'name' : error.field;
      form.setError(fieldName, { type: TRANSLATED_ERROR_TYPE, message }, { shouldFocus: true });
      return;
    }
    showSuccess(t('service.editor.saved'));
    closeEditor();
  }

  return { form, loggedService, applyPreset, submitJob: () => submitForm(saveValues) };
}
