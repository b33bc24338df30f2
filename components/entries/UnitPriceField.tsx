import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EntryFormValues } from '@/domain/entries/entryForm';
import { getQuantityUnit } from '@/domain/entries/fillFuel';
import { calculateUnitPrice } from '@/domain/entries/fillPricing';
import { getQuantityDisplayUnit } from '@/domain/settings/displayUnits';
import { toStoredQuantity } from '@/domain/units';
import type { EntryForm } from '@/hooks/entries/useEntryForm';
import type { FillFields } from '@/hooks/entries/useFillFields';
import { useSettings } from '@/hooks/settings/useSettings';
import { useFormatters } from '@/hooks/useFormatters';
import { getCurrencySymbol } from '@/utils/currencies';
import { FormTextField } from '../common/forms/FormTextField';

interface UnitPriceFieldProps {
  form: EntryForm;
  fillFields: FillFields;
}

/** Until a price is typed, the placeholder is the one that applies. */
export function UnitPriceField({ form, fillFields }: UnitPriceFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormatters();
  const values = useWatch({ control: form.control }) as EntryFormValues;
  const displayUnit = getQuantityDisplayUnit(useSettings(), getQuantityUnit(values.fuel));
  const unitPrice =
    calculateUnitPrice(fillFields.parseValues(values)) ?? fillFields.findPrice(values)?.unitPrice;
  return (
    <FormTextField
      autoFocus
      form={form}
      name="unitPrice"
      label={t(`entries.pricePer.${displayUnit}`)}
      placeholder={formatInputNumber(unitPrice && unitPrice * toStoredQuantity(1, displayUnit), 3)}
      inputMode="decimal"
      suffix={`${getCurrencySymbol(values.currency)}/${displayUnit}`}
    />
  );
}
