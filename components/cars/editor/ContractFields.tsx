import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TermRateFields } from '@/components/allowance/TermRateFields';
import { FormCurrencySelect } from '../../common/forms/FormCurrencySelect';
import { FormDateField } from '../../common/forms/FormDateField';
import { FormTextField } from '../../common/forms/FormTextField';
import { Pill } from '@/components/common/Pill';
import { PillRow } from '@/components/common/PillRow';
import { PillSelector } from '@/components/common/PillSelector';
import { TogglePill } from '@/components/common/TogglePill';
import { OWNERSHIP_TYPES } from '@/domain/cars/car';
import { getCarFormSections } from '@/domain/cars/carFormSections';
import type { CarForm } from '@/hooks/cars/useCarForm';
import { useMonthlyRenewalCap } from '@/hooks/cars/useMonthlyRenewalCap';
import { useFormField } from '@/hooks/forms/useFormField';
import { PaymentFields } from './PaymentFields';
import { TermFields } from './TermFields';

const LUMP_SUM_FIELDS = ['deposit', 'finalPayment'] as const;

interface ContractFieldsProps {
  form: CarForm;
  isArchived: boolean;
}

/** The ownership type and the fields that it needs. Optional ones are collapsed to pills. */
export function ContractFields({ form, isArchived }: ContractFieldsProps): ReactNode {
  const { t } = useTranslation();
  const ownership = useFormField(form, 'ownership');
  const hasNoLimit = useFormField(form, 'hasNoLimit');
  const renewsMonthly = useFormField(form, 'renewsMonthly');
  const hasFinanceCap = useFormField(form, 'hasFinanceCap');
  const unit = useWatch({ control: form.control, name: 'unit' });
  const sections = useWatch({ control: form.control, compute: getCarFormSections });
  useMonthlyRenewalCap(form, sections.term && !sections.termEnd);
  const [areRatesShown, setAreRatesShown] = useState(() =>
    form.getValues(['excessRate', 'refundRate', 'toleranceDistance']).some(Boolean),
  );
  const [isFeeShown, setIsFeeShown] = useState(false);
  const hasPayment = useWatch({
    control: form.control,
    compute: (values) => values.monthlyPayment !== '' || values.repeatsPayment,
  });
  // A field that has had a value stays shown, so that it does not disappear while being cleared.
  if (hasPayment && !isFeeShown) setIsFeeShown(true);
  const isPaymentShown = sections.finance || isFeeShown;
  const [storedSumFields] = useState(() => LUMP_SUM_FIELDS.filter((name) => form.getValues(name)));
  const [shownSumFields, setShownSumFields] = useState(storedSumFields);
  const sumFields = LUMP_SUM_FIELDS.filter((name) =>
    name === 'deposit' ? sections.payment : sections.finalPayment,
  );

  /** With a cap, the term's end replaces the finance end date, so a chosen date moves with it. */
  function changeFinanceCap(hasCap: boolean): void {
    const endDate = form.getValues(hasCap ? 'financeEnd' : 'termEnd');
    if (endDate) form.setValue(hasCap ? 'termEnd' : 'financeEnd', endDate);
    hasFinanceCap.onChange(hasCap);
  }

  return (
    <>
      <PillSelector
        label={t('carEditor.contractSection')}
        options={OWNERSHIP_TYPES.map((value) => ({ value, label: t(`cars.ownership.${value}`) }))}
        {...ownership}
      />
      {sections.term ? <TermFields form={form} sections={sections} /> : null}
      {sections.finance && !sections.term ? (
        <FormDateField
          isClearable
          form={form}
          name="financeEnd"
          label={t('carEditor.financeEnd')}
        />
      ) : null}
      {sections.cap && areRatesShown ? (
        <FormProvider {...form}>
          <TermRateFields unit={unit} hasCurrencyControl={!isPaymentShown} />
        </FormProvider>
      ) : null}
      {sumFields
        .filter((name) => shownSumFields.includes(name))
        .map((name) => (
          <FormTextField
            key={name}
            form={form}
            name={name}
            label={t(`carEditor.${name}`)}
            inputMode="decimal"
            autoFocus={!storedSumFields.includes(name)}
            accessory={<FormCurrencySelect form={form} name="currency" />}
          />
        ))}
      {sections.payment ? (
        <PillRow>
          {sections.cap && !areRatesShown ? (
            <Pill icon="add" label={t('plan.excessRate')} onPress={() => setAreRatesShown(true)} />
          ) : null}
          {isPaymentShown ? null : (
            <Pill
              icon="add"
              label={t('carEditor.monthlyFee')}
              onPress={() => setIsFeeShown(true)}
            />
          )}
          {sumFields
            .filter((name) => !shownSumFields.includes(name))
            .map((name) => (
              <Pill
                key={name}
                icon="add"
                label={t(`carEditor.${name}`)}
                onPress={() => setShownSumFields([...shownSumFields, name])}
              />
            ))}
          {ownership.value === 'subscription' ? (
            <TogglePill label={t('carEditor.renewsMonthly')} {...renewsMonthly} />
          ) : null}
          {sections.finance ? (
            <TogglePill
              label={t('carEditor.hasCap')}
              value={hasFinanceCap.value}
              onChange={changeFinanceCap}
            />
          ) : (
            <TogglePill label={t('cars.noLimit')} {...hasNoLimit} />
          )}
        </PillRow>
      ) : null}
      {sections.payment && isPaymentShown ? (
        <PaymentFields form={form} sections={sections} isArchived={isArchived} />
      ) : null}
    </>
  );
}
