import { useEffect, useRef, useState } from 'react';
import type { OutcomeForm } from './useOutcomeForm';

/** An optional amount that starts as `estimateText`, and follows it until the user changes it. */
export function useEstimatedAmountField(
  form: OutcomeForm,
  name: 'settlement' | 'refund',
  estimateText: string,
): { isShown: boolean; showField: () => void } {
  const [isShown, setIsShown] = useState(() => form.getValues(name) !== '');
  const previousEstimateRef = useRef(estimateText);

  useEffect(() => {
    if (isShown && form.getValues(name) === previousEstimateRef.current)
      form.setValue(name, estimateText);
    previousEstimateRef.current = estimateText;
  }, [estimateText, form, isShown, name]);

  return {
    isShown,
    showField() {
      form.setValue(name, estimateText, { shouldDirty: true });
      setIsShown(true);
    },
  };
}
