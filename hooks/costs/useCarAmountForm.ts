import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { getPurchaseCurrency } from '@/domain/costs/carValue';
import { priceField } from '@/domain/formFields';
import { parseTypedAmountCents } from '@/domain/numberInput';
import { findBuyOut } from '@/domain/outcomes/outcome';
import type { OutcomeBase } from '@/domain/outcomes/outcomeRules';
import { saveCarAmount, type CarAmountField } from '@/operations/cars/saveCarAmount';
import { useEditorForm } from '../forms/useEditorForm';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { useOperation } from '../useOperation';

const amountSchema = object({ amount: priceField });

interface CarAmountFormControls {
  form: UseFormReturn<{ amount: string }>;
  currency: string | undefined;
  submitAmount: () => void;
}

export function useCarAmountForm(
  { profile, outcomes }: OutcomeBase,
  field: CarAmountField,
): CarAmountFormControls {
  const { t } = useTranslation();
  const { formatInputAmount } = useFormatters();
  const { showSuccess } = useFeedback();
  const runSaveCarAmount = useOperation(saveCarAmount);
  const { car } = profile;
  const currency = getPurchaseCurrency(profile) ?? undefined;
  const storedCents =
    field === 'buyOut' ? findBuyOut(outcomes)?.priceCents : car.estimatedValueCents;
  const { form, submitForm, closeEditor } = useEditorForm(amountSchema, {
    amount: formatInputAmount(storedCents, currency),
  });

  function submitAmount(): void {
    submitForm(async ({ amount }) => {
      await runSaveCarAmount(car.id, field, parseTypedAmountCents(amount));
      showSuccess(t('carEditor.saved', { car: car.name }));
      closeEditor();
    });
  }

  return { form, currency, submitAmount };
}
