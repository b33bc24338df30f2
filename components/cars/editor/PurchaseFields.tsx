import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { getCarFormSections } from '@/domain/cars/carFormSections';
import type { CarForm } from '@/hooks/cars/useCarForm';
import { FieldRow } from '../../common/forms/FieldRow';
import { FormDateField } from '../../common/forms/FormDateField';
import { FormTextField } from '../../common/forms/FormTextField';
import { FormCurrencySelect } from '../../common/forms/FormCurrencySelect';
import { Pill } from '../../common/Pill';
import { PillRow } from '../../common/PillRow';

interface PurchaseFieldsProps {
  form: CarForm;
  /** Shows the fields from the start, and focuses the price. */
  isInitialField: boolean;
}

/** The price, date and odometer at purchase, collapsed to a pill until one has a value. */
export function PurchaseFields({ form, isInitialField }: PurchaseFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const unit = useWatch({ control: form.control, name: 'unit' });
  const [hasValue] = useState(() =>
    form.getValues(['purchasePrice', 'purchaseDate', 'purchaseOdometer']).some(Boolean),
  );
  const [isRequested, setIsRequested] = useState(isInitialField);
  const sections = useWatch({ control: form.control, compute: getCarFormSections });

  if (!sections.purchase) return null;
  if (!hasValue && !isRequested) {
    return (
      <PillRow>
        <Pill
          icon="pricetag-outline"
          label={t('carEditor.purchase')}
          onPress={() => setIsRequested(true)}
        />
      </PillRow>
    );
  }
  return (
    <>
      <FormTextField
        form={form}
        name="purchasePrice"
        label={t('carEditor.purchasePrice')}
        inputMode="decimal"
        autoFocus={isRequested}
        accessory={<FormCurrencySelect form={form} name="purchaseCurrency" />}
      />
      <FieldRow>
        <FormDateField
          isClearable
          form={form}
          name="purchaseDate"
          label={t('carEditor.purchaseDate')}
          maxDate={today}
        />
        <FormTextField
          form={form}
          name="purchaseOdometer"
          label={t('carEditor.purchaseOdometer')}
          isWholeNumber
          suffix={unit}
        />
      </FieldRow>
    </>
  );
}
