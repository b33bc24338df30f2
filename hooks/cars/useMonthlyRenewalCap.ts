import { useEffect, useRef } from 'react';
import { calculateMonthlyCap } from '@/domain/contracts/distanceCap';
import type { CarFormValues } from '@/domain/cars/carFormSchema';
import { parseWholeNumber } from '@/domain/numberInput';
import type { CarForm } from './useCarForm';

interface ConvertedCap extends Pick<CarFormValues, 'cap' | 'capPeriod'> {
  monthlyCap: string;
}

/**
 * Restates the typed cap per month while `renewsMonthly` is true. The monthly value is rounded, so
 * the typed one is restored afterwards, unless the user has changed it.
 */
export function useMonthlyRenewalCap(form: CarForm, renewsMonthly: boolean): void {
  const convertedCapRef = useRef<ConvertedCap | null>(null);

  useEffect(() => {
    const { cap, capPeriod, termStart, termEnd } = form.getValues();
    const convertedCap = convertedCapRef.current;
    convertedCapRef.current = null;
    if (renewsMonthly && capPeriod !== 'month') {
      const distance = parseWholeNumber(cap);
      const dates =
        termStart && termEnd > termStart ? { startDate: termStart, endDate: termEnd } : null;
      const monthlyDistance =
        distance && calculateMonthlyCap({ distance, period: capPeriod }, dates);
      const monthlyCap = String(monthlyDistance ?? '');
      convertedCapRef.current = { cap, capPeriod, monthlyCap };
      form.setValue('cap', monthlyCap);
      form.setValue('capPeriod', 'month');
    } else if (!renewsMonthly && convertedCap?.monthlyCap === cap) {
      form.setValue('cap', convertedCap.cap);
      form.setValue('capPeriod', convertedCap.capPeriod);
    }
  }, [form, renewsMonthly]);
}
