import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CarProfile } from '@/domain/cars/car';
import { getContractPayment } from '@/domain/contracts/contractPayment';
import { getNextOccurrenceDate, type CostSeries } from '@/domain/schedules/costSeries';
import { useCostSeriesForm } from '@/hooks/schedules/useCostSeriesForm';
import { ActionButton } from '../common/ActionButton';
import { EditorScreen } from '../common/screens/EditorScreen';
import { FormDateField } from '../common/forms/FormDateField';
import { FormTextField } from '../common/forms/FormTextField';
import { NoticeBanner } from '../common/NoticeBanner';
import { RowGroup } from '../common/rows/RowGroup';
import { CostSeriesRow } from './CostSeriesRow';

interface CostSeriesEditorProps {
  series: CostSeries;
  profile: CarProfile;
}

export function CostSeriesEditor({ series, profile }: CostSeriesEditorProps): ReactNode {
  const { t } = useTranslation();
  const { form, submitSeries, submitAndToggleSeries } = useCostSeriesForm(series);
  const isStopped = series.stoppedAt !== null;
  const isContractRemoved = series.isContractPayment && getContractPayment(profile) === null;
  const canToggle = isStopped
    ? !profile.car.archived && !isContractRemoved
    : getNextOccurrenceDate(series) !== null;

  return (
    <EditorScreen
      form={form}
      title={t('series.title')}
      submitLabel={t('series.save')}
      onSubmit={submitSeries}
    >
      <RowGroup>
        <CostSeriesRow series={series} />
      </RowGroup>
      <FormTextField
        form={form}
        name="amount"
        label={t('series.amount')}
        inputMode="decimal"
        suffix={series.currency}
      />
      {series.isContractPayment ? null : (
        <FormDateField isClearable form={form} name="endDate" label={t('series.endDate')} />
      )}
      <FormTextField form={form} name="note" label={t('common.note')} />
      <NoticeBanner message={t('series.hint')} />
      {canToggle ? (
        <ActionButton
          size="small"
          variant="muted"
          icon={isStopped ? 'play-circle' : 'stop-circle'}
          label={t(isStopped ? 'series.resume' : 'series.stop')}
          onPress={submitAndToggleSeries}
        />
      ) : null}
    </EditorScreen>
  );
}
