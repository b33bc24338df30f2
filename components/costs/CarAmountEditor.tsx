import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OutcomeBase } from '@/domain/outcomes/outcomeRules';
import { useCarAmountForm } from '@/hooks/costs/useCarAmountForm';
import type { CarAmountField } from '@/operations/cars/saveCarAmount';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { FormTextField } from '../common/forms/FormTextField';

interface CarAmountEditorProps extends OutcomeBase {
  field: CarAmountField;
}

export function CarAmountEditor({ field, ...source }: CarAmountEditorProps): ReactNode {
  const { t } = useTranslation();
  const { form, currency, submitAmount } = useCarAmountForm(source, field);
  const { car } = source.profile;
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
