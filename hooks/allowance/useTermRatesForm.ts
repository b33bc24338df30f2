import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveQuestions } from '@/context/DialogProvider';
import type { TermProfile } from '@/domain/cars/car';
import {
  parseTermRates,
  termRatesSchema,
  type TermRatesValues,
} from '@/domain/contracts/termRatesForm';
import { createTermRatesValues } from '../cars/carFormValues';
import { useEditorForm } from '../forms/useEditorForm';
import { useFeedback } from '../useFeedback';
import { useFormatters } from '../useFormatters';
import { applyRateAnswers, useRateQuestions } from './useRateQuestions';
import { useUpdateTerm } from './useTerm';

interface TermRatesFormControls {
  form: UseFormReturn<TermRatesValues>;
  submitRates: () => void;
}

export function useTermRatesForm({ car, term }: TermProfile): TermRatesFormControls {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const updateTerm = useUpdateTerm();
  const askQuestions = useSaveQuestions();
  const createRateQuestions = useRateQuestions();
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

  return { form, submitRates: () => submitForm(saveRates) };
}
