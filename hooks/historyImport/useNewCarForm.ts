import { useEffect, useMemo, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createNewCarFormSchema,
  createNewCarFormValues,
  getNewCarKey,
  parseNewCarForm,
  type NewCar,
  type NewCarFormValues,
} from '@/domain/historyImport/newCarForm';
import type { ImportPreview } from '@/operations/historyImport/previewImport';
import { useEditorForm } from '../forms/useEditorForm';

interface NewCarForm {
  form: UseFormReturn<NewCarFormValues>;
  isSaving: boolean;
  submitNewCars: () => void;
}

/** The details of the cars that an import creates. */
export function useNewCarForm(
  { history, plan }: ImportPreview,
  saveImport: (newCars: NewCar[]) => Promise<void>,
): NewCarForm {
  const { t } = useTranslation();
  const [isSaving, setIsSaving] = useState(false);
  const { cars } = history;
  const schema = useMemo(() => createNewCarFormSchema(cars, plan.newCars), [cars, plan.newCars]);
  const { form, submitForm } = useEditorForm(
    schema,
    createNewCarFormValues(cars, t('historyImport.defaultCarName')),
  );

  // Choosing kWh as the fuel unit changes the inferred fuel type.
  useEffect(() => {
    for (const car of cars) {
      const fieldName = `${getNewCarKey(cars, car)}.fuelType` as const;
      if (!form.getFieldState(fieldName).isDirty)
        form.resetField(fieldName, { defaultValue: car.fuelType });
    }
  }, [cars, form]);

  async function saveValues(values: NewCarFormValues): Promise<void> {
    setIsSaving(true);
    try {
      await saveImport(parseNewCarForm(values, cars, plan.newCars));
    } finally {
      setIsSaving(false);
    }
  }

  return { form, isSaving, submitNewCars: () => submitForm(saveValues) };
}
