import type { ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCurrencyOptions } from '@/hooks/forms/useCurrencyOptions';
import { InlineSelect } from './InlineSelect';

interface FormCurrencySelectProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, string>;
  /** Defaults to the currency code. */
  valueText?: string;
}

/** The accessory of an amount field. */
export function FormCurrencySelect<Values extends FieldValues>({
  form,
  name,
  valueText,
}: FormCurrencySelectProps<Values>): ReactNode {
  const { t } = useTranslation();
  const options = useCurrencyOptions();
  const { value, onChange } = useController({ control: form.control, name }).field;
  return (
    <InlineSelect
      label={t('common.currency')}
      options={options}
      value={value}
      valueText={valueText}
      onChange={onChange}
    />
  );
}
