import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../common/forms/FormDateField';
import { FormTextField } from '../../common/forms/FormTextField';
import { FormCurrencySelect } from '../../common/forms/FormCurrencySelect';
import { RowGroup } from '../../common/rows/RowGroup';
import { SwitchRow } from '../../common/rows/SwitchRow';
import type { CarFormSections } from '@/domain/cars/carFormSections';
import type { CarForm } from '@/hooks/cars/useCarForm';
import { useFormField } from '@/hooks/forms/useFormField';

interface PaymentFieldsProps {
  form: CarForm;
  sections: CarFormSections;
  isArchived: boolean;
}

export function PaymentFields({ form, sections, isArchived }: PaymentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const repeatsPayment = useFormField(form, 'repeatsPayment');
  // An archived car starts no series, but its suspended one can be turned off.
  const canRepeat = !isArchived || form.formState.defaultValues?.repeatsPayment;
  return (
    <>
      <FormTextField
        form={form}
        name="monthlyPayment"
        label={t(sections.finance ? 'carEditor.monthlyPayment' : 'carEditor.monthlyFee')}
        inputMode="decimal"
        accessory={<FormCurrencySelect form={form} name="currency" />}
      />
      {canRepeat ? (
        <RowGroup>
          <SwitchRow
            icon="repeat"
            tint="slate"
            title={t('carEditor.repeatPayment')}
            subtitle={t(
              sections.term
                ? 'carEditor.repeatSinceTermStart'
                : 'carEditor.repeatSinceFirstPayment',
            )}
            isOn={repeatsPayment.value}
            onChange={repeatsPayment.onChange}
          />
        </RowGroup>
      ) : null}
      {sections.firstPayment ? (
        <FormDateField form={form} name="firstPaymentDate" label={t('carEditor.firstPayment')} />
      ) : null}
    </>
  );
}
