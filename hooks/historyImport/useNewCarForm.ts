import { useEffect, useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createNewCarFormSchema,
  createNewCarFormValues,
  parseNewCarForm,
  type NewCar,
  type NewCarFormValues,
} from '@/domain/historyImport/newCarForm';
import type { ImportPreview } from '@/operations/historyImport/previewImport';
import { useEditorForm } from '../forms/useEditorForm';
import { usePendingTask } from '../usePendingTask';

interface NewCarForm {
  form: UseFormReturn<NewCarFormValues>;
  isSaving: boolean;
  submitNewCars: () => void;
}

/** The details of the cars that an import creates. The values persist across steps. */
export function useNewCarForm(
  { history, plan, hasNewAnswers }: ImportPreview,
  saveImport: (newCars: NewCar[]) => Promise<void>,
  showPreviousStep: (() => void) | undefined,
): NewCarForm {
  const { t } = useTranslation();
  const { isPending: isSaving, runTask } = usePendingTask();
  const schema = useMemo(() => createNewCarFormSchema(plan.newCars), [plan.newCars]);
  const defaultValues = useMemo(
    () => createNewCarFormValues(history.cars, t('historyImport.defaultCarName')),
    [history.cars, t],
  );
  const { form, submitForm } = useEditorForm(schema, defaultValues, {
    showPreviousStep,
    hasExternalChanges: hasNewAnswers,
  });

  // An answer can change the file's cars, and the fuel that is inferred for each.
  useEffect(
    () => form.reset(defaultValues, { keepDirtyValues: true, keepDirty: true }),
    [defaultValues, form],
  );

  async function saveValues(values: NewCarFormValues): Promise<void> {
    await runTask(() => saveImport(parseNewCarForm(values, plan.newCars)));
  }

  return { form, isSaving, submitNewCars: () => submitForm(saveValues) };
}
