import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import {
  parseServiceInterval,
  serviceIntervalFormSchema,
} from '@/domain/schedules/serviceIntervalForm';
import { calculateNextService } from '@/domain/schedules/serviceInterval';
import { useFormatters } from '@/hooks/useFormatters';
import {
  useServiceIntervalForm,
  type ServiceIntervalSource,
} from '@/hooks/schedules/useServiceIntervalForm';
import { ActionButton } from '../common/ActionButton';
import { EditorScreen } from '../common/screens/EditorScreen';
import { FieldRow } from '../common/forms/FieldRow';
import { FormDateField } from '../common/forms/FormDateField';
import { FormTextField } from '../common/forms/FormTextField';
import { NoticeBanner } from '../common/NoticeBanner';
import { SectionTitle } from '../common/SectionTitle';
import { TextButton } from '../common/TextButton';
import { describeNextService } from '@/hooks/schedules/describeNextService';

interface ServiceIntervalEditorProps {
  source: ServiceIntervalSource;
}

export function ServiceIntervalEditor({ source }: ServiceIntervalEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const formatters = useFormatters();
  const { form, submitInterval, requestRemoval } = useServiceIntervalForm(source);
  const { car, interval } = source;
  const typedValues = useWatch({ control: form.control });
  const nextService = serviceIntervalFormSchema.isValidSync(typedValues)
    ? calculateNextService(parseServiceInterval(car.id, typedValues), null)
    : null;

  function logService(): void {
    navigation.dispatch(StackActions.replace('EntryEditor', { carId: car.id, type: 'service' }));
  }

  return (
    <EditorScreen
      form={form}
      title={t('service.title')}
      submitLabel={t('service.save')}
      onSubmit={submitInterval}
    >
      <SectionTitle title={t('service.everySection')} />
      <FieldRow>
        <FormTextField
          form={form}
          name="months"
          nextField="distance"
          label={t('service.months')}
          isWholeNumber
          suffix={t('service.monthsSuffix')}
        />
        <FormTextField
          form={form}
          name="distance"
          label={t('service.distance')}
          isWholeNumber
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
          isWholeNumber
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
          <TextButton color="danger" label={t('service.remove')} onPress={requestRemoval} />
        </>
      ) : null}
    </EditorScreen>
  );
}
