import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { calculateDuePoint } from '@/domain/schedules/jobForecast';
import type { JobPresetKey } from '@/domain/schedules/serviceJob';
import { parseServiceJobForm, serviceJobFormSchema } from '@/domain/schedules/serviceJobForm';
import { useFormField } from '@/hooks/forms/useFormField';
import { useJobText } from '@/hooks/schedules/useJobText';
import { useServiceJobForm, type ServiceJobSource } from '@/hooks/schedules/useServiceJobForm';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from '../common/AppText';
import { FieldRow } from '../common/forms/FieldRow';
import { FormDateField } from '../common/forms/FormDateField';
import { FormTextField } from '../common/forms/FormTextField';
import { NoticeBanner } from '../common/NoticeBanner';
import { PillRow } from '../common/PillRow';
import { EditorScreen } from '../common/screens/EditorScreen';
import { SectionTitle } from '../common/SectionTitle';
import { TogglePill } from '../common/TogglePill';
import { PresetPills } from './PresetPills';

interface ServiceJobEditorProps {
  title: string;
  source: ServiceJobSource;
  presetKey: JobPresetKey | undefined;
}

export function ServiceJobEditor({ title, source, presetKey }: ServiceJobEditorProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatCalendarDate } = useFormatters();
  const { describeDuePoint } = useJobText();
  const { form, loggedService, applyPreset, submitJob } = useServiceJobForm(source, presetKey);
  const values = useWatch({ control: form.control });
  const isBaselineUnknown = useFormField(form, 'isBaselineUnknown');
  const { car, carJobs, storedJob } = source;

  function renderOutcome(): ReactNode {
    const baselineDate = isBaselineUnknown.value ? '' : (values.baselineDate ?? '');
    if (baselineDate === '' && !isBaselineUnknown.value) return null;
    if (loggedService && loggedService.date >= baselineDate) {
      const date = formatCalendarDate(loggedService.date);
      return <NoticeBanner message={t('service.editor.countsFromLogged', { date })} />;
    }
    if (isBaselineUnknown.value)
      return <NoticeBanner message={t('service.editor.dueUntilLogged')} />;
    if (!serviceJobFormSchema.isValidSync(values)) return null;
    const job = parseServiceJobForm(values);
    const baseline = {
      date: baselineDate,
      odometer: job.baselineOdometer ?? 0,
      isEstimated: false,
    };
    const due = describeDuePoint(calculateDuePoint(job, baseline), car.unit);
    return <NoticeBanner icon="calendar" message={t('service.reached', { due })} />;
  }

  return (
    <EditorScreen
      form={form}
      title={title}
      submitLabel={t('service.editor.save')}
      onSubmit={submitJob}
    >
      <FormTextField
        form={form}
        name="name"
        nextField="distance"
        label={t('service.editor.name')}
      />
      {values.name === '' && !storedJob ? (
        <PresetPills car={car} carJobs={carJobs} onSelect={applyPreset} />
      ) : null}
      <SectionTitle title={t('service.editor.intervalSection')} />
      <FieldRow>
        <FormTextField
          form={form}
          name="distance"
          nextField="months"
          label={t('service.editor.distance')}
          isWholeNumber
          suffix={car.unit}
        />
        <FormTextField
          form={form}
          name="months"
          label={t('service.editor.months')}
          isWholeNumber
          suffix={t('service.editor.monthsSuffix')}
        />
      </FieldRow>
      <AppText variant="caption" color="onSurfaceVariant" className="px-1">
        {t('service.editor.intervalHint')}
      </AppText>
      <SectionTitle title={t('service.lastDone')} />
      {isBaselineUnknown.value ? null : (
        <FieldRow>
          <FormDateField form={form} name="baselineDate" label={t('common.date')} maxDate={today} />
          {values.distance ? (
            <FormTextField
              form={form}
              name="baselineOdometer"
              label={t('service.editor.baselineOdometer')}
              isWholeNumber
              suffix={car.unit}
            />
          ) : null}
        </FieldRow>
      )}
      <PillRow>
        <TogglePill
          label={t(loggedService ? 'service.editor.useLogged' : 'service.editor.unknown')}
          {...isBaselineUnknown}
        />
      </PillRow>
      {renderOutcome()}
    </EditorScreen>
  );
}
