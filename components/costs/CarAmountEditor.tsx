import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import { getPurchaseCurrency } from '@/domain/costs/carValue';
import { priceField } from '@/domain/formFields';
import { parseTypedAmountCents } from '@/domain/numberInput';
import { findBuyOut } from '@/domain/outcomes/outcome';
import type { OutcomeBase } from '@/domain/outcomes/outcomeRules';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { useOperation } from '@/hooks/useOperation';
import { saveCarAmount, type CarAmountField } from '@/operations/cars/saveCarAmount';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { FormTextField } from '../common/forms/FormTextField';

const amountSchema = object({ amount: priceField });

interface CarAmountEditorProps extends OutcomeBase {
  field: CarAmountField;
}

export function CarAmountEditor({ profile, outcomes, field }: CarAmountEditorProps): ReactNode {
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

  return (
    <View className="gap-3 pt-1">
      <View className="gap-1">
        <AppText role="heading" variant="heading">
          {t(`costs.editor.${field}.title`, { car: car.name })}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t(`costs.editor.${field}.hint`)}
        </AppText>
      </View>
      <FormTextField
        autoFocus
        form={form}
        name="amount"
        label={t(`costs.editor.${field}.label`)}
        inputMode="decimal"
        suffix={currency}
        onSubmitEditing={submitAmount}
      />
      <ActionButton label={t('costs.editor.save')} onPress={submitAmount} />
    </View>
  );
}
