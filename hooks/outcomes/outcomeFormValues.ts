import type { OutcomeDetail } from '@/database/views/outcomeDetails';
import { getActiveTerm } from '@/domain/allowance/allowanceStatus';
import { clampDate, type CalendarDate } from '@/domain/calendarDate';
import type { Term } from '@/domain/cars/car';
import { getPurchaseCurrency } from '@/domain/costs/carValue';
import type { OutcomeKind } from '@/domain/outcomes/outcome';
import type { OutcomeFormValues } from '@/domain/outcomes/outcomeForm';
import { getMinOutcomeDate } from '@/domain/outcomes/outcomeRules';
import type { NumberFormatters } from '@/utils/numberFormat';
import type { OutcomeFormSource } from './useOutcomeFormSource';

interface FormDefaults {
  kind: OutcomeKind;
  currency: string;
  today: CalendarDate;
}

function createStoredValues(
  outcome: OutcomeDetail,
  storedTerm: Term | null,
  { formatInputAmount, formatInputNumber }: NumberFormatters,
): Partial<OutcomeFormValues> {
  const { kind, date, currency, photos, finalReading, settlementEntry } = outcome;
  const odometer = formatInputNumber(finalReading?.odometer);
  const price = formatInputAmount(outcome.priceCents, currency);
  switch (kind) {
    case 'returned': {
      const settlement = formatInputAmount(settlementEntry?.amountCents || null, currency);
      return { kind, date, odometer, photos, settlement, refund: price };
    }
    case 'extended':
      return {
        kind,
        date,
        endDate: storedTerm?.endDate ?? '',
        cap: formatInputNumber(storedTerm?.capDistance),
      };
    case 'bought':
      return { kind, date, buyOutPrice: price };
    case 'sold':
      return { kind, date, odometer, salePrice: price, saleCurrency: currency };
  }
}

/** A term that has ended suggests its end date, and anything else today. */
export function createOutcomeFormValues(
  source: OutcomeFormSource,
  { kind, currency, today }: FormDefaults,
  formatters: NumberFormatters,
): OutcomeFormValues {
  const { profile, storedOutcome, storedTerm } = source;
  const { car } = profile;
  const termEndDate = kind === 'sold' ? null : getActiveTerm(profile)?.endDate;
  const date = clampDate(termEndDate ?? today, getMinOutcomeDate(source, today), today);
  const purchaseCurrency = getPurchaseCurrency(profile) ?? currency;
  return {
    kind,
    date,
    odometer: car.odometerUpdatedAt >= date ? String(car.odometer) : '',
    settlement: '',
    refund: '',
    photos: [],
    endDate: '',
    cap: '',
    buyOutPrice: formatters.formatInputAmount(car.finalPaymentCents, purchaseCurrency),
    salePrice: '',
    saleCurrency: purchaseCurrency,
    ...(storedOutcome && createStoredValues(storedOutcome, storedTerm, formatters)),
  };
}
