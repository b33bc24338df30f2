import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TermRateFields } from '@/components/allowance/TermRateFields';
import { EditorScreen } from '@/components/common/screens/EditorScreen';
import { NoticeBanner } from '@/components/common/NoticeBanner';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { useSaveQuestions } from '@/context/DialogProvider';
import type { TermProfile } from '@/domain/cars/car';
import {
  parseTermRates,
  termRatesSchema,
  type TermRatesValues,
} from '@/domain/contracts/termRatesForm';
import { createTermRatesValues } from '@/hooks/cars/carFormValues';
import { useUpdateTerm } from '@/hooks/cars/useCars';
import { applyRateAnswers, useRateQuestions } from '@/hooks/allowance/useRateQuestions';
import { useTermProfile } from '@/hooks/allowance/useTermProfile';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import type { StackScreenProps } from '../navigation/routes';

function TermRatesEditor({ car, term, finance }: TermProfile): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const updateTerm = useUpdateTerm();
  const askQuestions = useSaveQuestions();
  const createRateQuestions = useRateQuestions();
  const hasPayment = Boolean(finance?.monthlyPayment ?? term.monthlyFeeCents);
  const { showSuccess } = useFeedback();
  const { form, submitForm, closeEditor } = useEditorForm(termRatesSchema, {
    ...createTermRatesValues(term, formatters),
    currency: term.currency,
  });

  async function saveRates(values: TermRatesValues): Promise<void> {
    const rates = { ...parseTermRates(values), currency: values.currency };
    const answers = await askQuestions(createRateQuestions(rates, term, car.unit));
    if (!answers) return;
    await updateTerm(car.id, applyRateAnswers(rates, answers));
    showSuccess(t('plan.ratesSaved'));
    closeEditor();
  }

  return (
    <EditorScreen
      form={form}
      title={t('plan.excessRate')}
      submitLabel={t('plan.saveRates')}
      onSubmit={() => submitForm(saveRates)}
    >
      <FormProvider {...form}>
        <TermRateFields unit={car.unit} hasCurrencyControl={!hasPayment} />
      </FormProvider>
      <NoticeBanner message={t('plan.ratesHint')} />
    </EditorScreen>
  );
}

export function TermRatesScreen({ route }: StackScreenProps<'TermRates'>): ReactNode {
  const { t } = useTranslation();
  const query = useTermProfile(route.params.carId);
  if (!query.isSuccess)
    return <PendingScreen title={t('plan.excessRate')} query={query} skeleton="form" />;
  return <TermRatesEditor {...query.data} />;
}
