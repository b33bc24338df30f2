import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  calculateExampleCost,
  parseTermRates,
  RATE_EXAMPLE_DISTANCE,
  type TermRatesValues,
} from '@/domain/contracts/termRatesForm';
import type { DistanceUnit } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';
import { FormCurrencySelect } from '../common/forms/FormCurrencySelect';
import { FormTextField } from '../common/forms/FormTextField';
import { NoticeBanner } from '../common/NoticeBanner';

interface TermRateFieldsProps {
  unit: DistanceUnit;
  /** False when the monthly payment's field sets the contract's currency. */
  hasCurrencyControl: boolean;
}

/** Reads its form from a `FormProvider`, because two forms contain these fields. */
export function TermRateFields({ unit, hasCurrencyControl }: TermRateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatEstimate } = useFormatters();
  const form = useFormContext<TermRatesValues>();
  const currency = useWatch({ control: form.control, name: 'currency' });
  const { excessRate } = useWatch({ control: form.control, compute: parseTermRates });
  const rateSuffix = `${currency}/${unit}`;
  return (
    <>
      <FormTextField
        form={form}
        name="excessRate"
        nextField="toleranceDistance"
        label={t('plan.excessRate')}
        inputMode="decimal"
        suffix={hasCurrencyControl ? undefined : rateSuffix}
        accessory={
          hasCurrencyControl ? (
            <FormCurrencySelect form={form} name="currency" valueText={rateSuffix} />
          ) : null
        }
      />
      {excessRate ? (
        <NoticeBanner
          message={t('rates.example', {
            distance: formatDistance(RATE_EXAMPLE_DISTANCE, unit),
            cost: formatEstimate(calculateExampleCost(excessRate), currency),
          })}
        />
      ) : null}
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
