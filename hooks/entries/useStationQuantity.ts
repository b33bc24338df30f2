import { useEffect } from 'react';
import { getQuantityDisplayUnit } from '@/domain/settings/displayUnits';
import { parseAmountCents } from '@/domain/numberInput';
import { toDisplayQuantity } from '@/domain/units';
import { STATION_CURRENCY } from './entryFormValues';
import type { EntryForm } from './useEntryForm';
import { useFormatters } from '../useFormatters';
import { useSettings } from '../settings/useSettings';

/** Derives the quantity from the amount at a station's price, until the user types their own. */
export function useStationQuantity(form: EntryForm, pricePerLitre: number | undefined): void {
  const { formatInputNumber } = useFormatters();
  const displayUnit = getQuantityDisplayUnit(useSettings(), 'L');

  useEffect(() => {
    if (pricePerLitre === undefined) return;
    let derivedText = '';
    return form.subscribe({
      name: ['amount', 'currency', 'quantityUnit'],
      exact: true,
      formState: { values: true },
      callback({ values }) {
        if (values.quantity !== derivedText) return;
        const isPriceApplicable =
          values.currency === STATION_CURRENCY && values.quantityUnit === 'L';
        const amountCents = isPriceApplicable ? parseAmountCents(values.amount) : null;
        const quantity = amountCents
          ? toDisplayQuantity(amountCents / 100 / pricePerLitre, displayUnit)
          : null;
        derivedText = formatInputNumber(quantity, 2);
        if (values.quantity !== derivedText) form.setValue('quantity', derivedText);
      },
    });
  }, [displayUnit, form, formatInputNumber, pricePerLitre]);
}
