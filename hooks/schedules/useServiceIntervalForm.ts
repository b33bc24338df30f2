import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { deleteServiceInterval } from '@/database/serviceIntervals';
import type { Car } from '@/domain/cars/car';
import {
  parseServiceInterval,
  serviceIntervalFormSchema,
  type ServiceIntervalValues,
} from '@/domain/schedules/serviceIntervalForm';
import type { OdometerPoint } from '@/domain/odometer/odometer';
import { getLastService, type ServiceInterval } from '@/domain/schedules/serviceInterval';
import { saveServiceInterval } from '@/operations/schedules/saveServiceInterval';
import { useConfirmDeletion } from '../useConfirmDeletion';
import { useEditorForm } from '../forms/useEditorForm';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useOperation } from '../useOperation';

interface ServiceIntervalFormControls {
  form: UseFormReturn<ServiceIntervalValues>;
  submitInterval: () => void;
  requestRemoval: () => void;
}

export interface ServiceIntervalSource {
  car: Car;
  interval: ServiceInterval | null;
  loggedService: OdometerPoint | null;
}

export function useServiceIntervalForm({
  car,
  interval,
  loggedService,
}: ServiceIntervalSource): ServiceIntervalFormControls {
  const { t } = useTranslation();
  const today = useToday();
  const { formatInputNumber } = useFormatters();
  const { runAction, showSuccess } = useFeedback();
  const confirmDeletion = useConfirmDeletion();
  const runSaveInterval = useOperation(saveServiceInterval);
  const runDeleteInterval = useOperation(({ database }) => deleteServiceInterval(database, car.id));
  const lastService = interval ? getLastService(interval, loggedService) : loggedService;
  const { form, submitForm, closeEditor } = useEditorForm(serviceIntervalFormSchema, {
    months: formatInputNumber(interval?.intervalMonths),
    distance: formatInputNumber(interval?.intervalDistance),
    lastDate: lastService?.date ?? today,
    lastOdometer: formatInputNumber(lastService?.odometer ?? car.odometer),
  });

  async function saveInterval(values: ServiceIntervalValues): Promise<void> {
    await runSaveInterval(parseServiceInterval(car.id, values));
    showSuccess(t('service.saved'));
    closeEditor();
  }

  async function removeInterval(): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('service.removeTitle'),
      message: t('service.removeMessage'),
      actionLabel: t('service.remove'),
    });
    if (!isConfirmed) return;
    await runDeleteInterval();
    showSuccess(t('service.removed'));
    closeEditor();
  }

  return {
    form,
    submitInterval: () => submitForm(saveInterval),
    requestRemoval: () => runAction(removeInterval),
  };
}
