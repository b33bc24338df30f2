import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { deleteServiceInterval } from '@/database/serviceIntervals';
import type { Car } from '@/domain/car';
import {
  parseServiceInterval,
  serviceIntervalFormSchema,
  type ServiceIntervalValues,
} from '@/domain/forms/serviceIntervalForm';
import type { OdometerPoint } from '@/domain/odometer';
import {
  calculateNextService,
  getLastService,
  type ServiceInterval,
} from '@/domain/serviceInterval';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { useOperation } from '@/hooks/useOperation';
import { saveServiceInterval } from '@/operations/saveServiceInterval';
import { ActionButton } from '../common/ActionButton';
import { EditorScreen } from '../common/EditorScreen';
import { FieldRow } from '../common/FieldRow';
import { FormDateField } from '../common/FormDateField';
import { FormTextField } from '../common/FormTextField';
import { NoticeBanner } from '../common/NoticeBanner';
import { SectionTitle } from '../common/SectionTitle';
import { TextButton } from '../common/TextButton';
import { describeNextService } from './describeNextService';

interface ServiceIntervalEditorProps {
  car: Car;
  interval: ServiceInterval | null;
  loggedService: OdometerPoint | null;
}

export function ServiceIntervalEditor({
  car,
  interval,
  loggedService,
}: ServiceIntervalEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const formatters = useFormatters();
  const { runAction, showSuccess } = useFeedback();
  const runSaveInterval = useOperation(saveServiceInterval);
  const runDeleteInterval = useOperation(({ database }) => deleteServiceInterval(database, car.id));
  const lastService = interval ? getLastService(interval, loggedService) : loggedService;
  const { form, submitForm, closeEditor } = useEditorForm(serviceIntervalFormSchema, {
    months: formatters.formatInputNumber(interval?.intervalMonths),
    distance: formatters.formatInputNumber(interval?.intervalDistance),
    lastDate: lastService?.date ?? today,
    lastOdometer: formatters.formatInputNumber(lastService?.odometer ?? car.odometer),
  });
  const typedValues = useWatch({ control: form.control });
  const nextService = serviceIntervalFormSchema.isValidSync(typedValues)
    ? calculateNextService(parseServiceInterval(car.id, typedValues), null)
    : null;

  async function saveInterval(values: ServiceIntervalValues): Promise<void> {
    await runSaveInterval(parseServiceInterval(car.id, values));
    showSuccess(t('service.saved'));
    closeEditor();
  }

  async function removeInterval(): Promise<void> {
    await runDeleteInterval();
    showSuccess(t('service.removed'));
    closeEditor();
  }

  function logService(): void {
    navigation.dispatch(StackActions.replace('EntryEditor', { carId: car.id, type: 'service' }));
  }

  return (
    <EditorScreen
      title={t('service.title')}
      submitLabel={t('service.save')}
      onSubmit={() => submitForm(saveInterval)}
    >
      <SectionTitle title={t('service.everySection')} />
      <FieldRow>
        <FormTextField
          form={form}
          name="months"
          nextField="distance"
          label={t('service.months')}
          inputMode="numeric"
          suffix={t('service.monthsSuffix')}
        />
        <FormTextField
          form={form}
          name="distance"
          label={t('service.distance')}
          inputMode="numeric"
          suffix={car.unit}
        />
      </FieldRow>
      <SectionTitle title={t('service.lastSection')} />
      <FieldRow>
        <FormDateField form={form} name="lastDate" label={t('common.date')} maxDate={today} />
        <FormTextField
          form={form}
          name="lastOdometer"
          label={t('odometer.label')}
          inputMode="numeric"
          suffix={car.unit}
        />
      </FieldRow>
      {nextService ? (
        <NoticeBanner
          tone="success"
          message={t('service.preview', {
            due: describeNextService(nextService, car.unit, t, formatters),
          })}
        />
      ) : (
        <NoticeBanner message={t('service.hint')} />
      )}
      {interval ? (
        <>
          <ActionButton
            size="small"
            variant="muted"
            icon="construct"
            label={t('service.log')}
            onPress={logService}
          />
          <TextButton
            color="danger"
            label={t('service.remove')}
            onPress={() => runAction(removeInterval)}
          />
        </>
      ) : null}
    </EditorScreen>
  );
}
