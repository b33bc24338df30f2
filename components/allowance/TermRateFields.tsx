import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TermRatesValues } from '@/domain/contracts/termRatesForm';
import type { DistanceUnit } from '@/domain/units';
import { FormTextField } from '../common/forms/FormTextField';

interface TermRateFieldsProps {
  currency: string;
  unit: DistanceUnit;
}

/** Reads its form from a `FormProvider`, because two forms contain these fields. */
export function TermRateFields({ currency, unit }: TermRateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext<TermRatesValues>();
  const rateSuffix = `${currency}/${unit}`;
  return (
    <>
      <FormTextField
        form={form}
        name="excessRate"
        nextField="toleranceDistance"
        label={t('plan.excessRate')}
        inputMode="decimal"
        suffix={rateSuffix}
      />
      <FormTextField
        form={form}
        name="toleranceDistance"
        nextField="refundRate"
        label={t('plan.tolerance')}
        isWholeNumber
        suffix={unit}
      />
      <FormTextField
        form={form}
        name="refundRate"
        label={t('plan.refundRate')}
        inputMode="decimal"
        suffix={rateSuffix}
      />
    </>
  );
}
