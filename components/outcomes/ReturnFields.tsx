import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getReturnAllowanceStatus } from '@/domain/allowance/allowanceStatus';
import type { TermProfile } from '@/domain/cars/car';
import { calculateSettlement } from '@/domain/contracts/settlement';
import { parseWholeNumber } from '@/domain/numberInput';
import { useFormField } from '@/hooks/forms/useFormField';
import { useEstimatedAmountField } from '@/hooks/outcomes/useEstimatedAmountField';
import type { OutcomeForm } from '@/hooks/outcomes/useOutcomeForm';
import { useFormatters } from '@/hooks/useFormatters';
import { SettlementHeadline } from '../allowance/SettlementHeadline';
import { FormTextField } from '../common/forms/FormTextField';
import { GradientCard } from '../common/GradientCard';
import { Pill } from '../common/Pill';
import { PillRow } from '../common/PillRow';
import { FileTiles } from '../documents/editor/FileTiles';

interface ReturnFieldsProps {
  form: OutcomeForm;
  profile: TermProfile;
  onAddPhotos: () => void;
}

/** The settlement estimate, and the optional settlement cost and condition photos. */
export function ReturnFields({ form, profile, onAddPhotos }: ReturnFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatInputAmount } = useFormatters();
  const [date, odometerText] = useWatch({ control: form.control, name: ['date', 'odometer'] });
  const photos = useFormField(form, 'photos');
  const { car, term } = profile;
  const status = getReturnAllowanceStatus(profile, date);
  const odometer = parseWholeNumber(odometerText);
  // A reading with fewer digits than the car's latest is still being typed.
  const isReadingComplete =
    odometer !== null && String(odometer).length >= String(car.odometer).length;
  const totalDistance = isReadingComplete ? Math.max(0, odometer - term.startOdometer) : null;
  const estimate =
    status && totalDistance !== null ? calculateSettlement(status.term, totalDistance) : null;
  const chargeText = formatInputAmount(estimate?.chargeCents || null, term.currency);
  const refundText = formatInputAmount(estimate?.refundCents || null, term.currency);
  const settlement = useEstimatedAmountField(form, 'settlement', chargeText);
  const refund = useEstimatedAmountField(form, 'refund', refundText);

  return (
    <>
      {status && totalDistance !== null ? (
        <GradientCard>
          <SettlementHeadline
            overline={t('termEnd.settlement')}
            status={status}
            totalDistance={totalDistance}
          />
        </GradientCard>
      ) : null}
      {settlement.isShown ? (
        <FormTextField
          form={form}
          name="settlement"
          label={t('termEnd.settlementPaid')}
          inputMode="decimal"
          suffix={term.currency}
        />
      ) : null}
      {refund.isShown ? (
        <FormTextField
          form={form}
          name="refund"
          label={t('termEnd.refundReceived')}
          inputMode="decimal"
          suffix={term.currency}
        />
      ) : null}
      {photos.value.length > 0 ? <FileTiles {...photos} /> : null}
      <PillRow>
        {refund.isShown || refundText === '' ? null : (
          <Pill icon="add" label={t('termEnd.logRefund')} onPress={refund.showField} />
        )}
        {settlement.isShown ? null : (
          <Pill icon="add" label={t('termEnd.logSettlement')} onPress={settlement.showField} />
        )}
        <Pill icon="camera" label={t('termEnd.addPhotos')} onPress={onAddPhotos} />
      </PillRow>
    </>
  );
}
