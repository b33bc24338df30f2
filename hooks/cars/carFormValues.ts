import type { CarProfile, Term } from '@/domain/cars/car';
import type { CostSeries } from '@/domain/schedules/costSeries';
import { getFirstPaymentDate } from '@/domain/contracts/contractSeries';
import { getPeriodicCap } from '@/domain/contracts/distanceCap';
import type { CarFormValues } from '@/domain/cars/carFormSchema';
import { RATE_DECIMAL_COUNT, type TermRatesValues } from '@/domain/contracts/termRatesForm';
import type { CarOutcome } from '@/domain/outcomes/outcome';
import type { Settings } from '@/domain/settings/settings';
import type { NumberFormatters } from '@/utils/numberFormat';

/** Null or empty for a new car. */
export interface CarFormSource {
  profile: CarProfile | null;
  contractSeries: CostSeries | null;
  outcomes: CarOutcome[];
}

export function createTermRatesValues(
  term: Term | null,
  { formatInputNumber }: NumberFormatters,
): Omit<TermRatesValues, 'currency'> {
  return {
    excessRate: formatInputNumber(term?.excessRate, RATE_DECIMAL_COUNT, 2),
    refundRate: formatInputNumber(term?.refundRate, RATE_DECIMAL_COUNT, 2),
    toleranceDistance: formatInputNumber(term?.toleranceDistance),
  };
}

export function createCarFormValues(
  { profile, contractSeries }: CarFormSource,
  settings: Settings,
  formatters: NumberFormatters,
): CarFormValues {
  const { formatInputNumber, formatInputAmount } = formatters;
  const car = profile?.car;
  // A paid-off or bought car keeps its contract, which is shown again if the ownership is reverted.
  const term = profile?.term ?? null;
  const finance = profile?.finance ?? null;
  const cap = term && getPeriodicCap(term);
  const currency = term?.currency ?? finance?.currency ?? settings.currency;
  const purchaseCurrency = car?.purchaseCurrency ?? currency;

  return {
    ...createTermRatesValues(term, formatters),
    name: car?.name ?? '',
    make: car?.make ?? '',
    model: car?.model ?? '',
    year: formatInputNumber(car?.year),
    vin: car?.vin ?? '',
    plate: car?.plate ?? '',
    bodyStyle: car?.bodyStyle ?? null,
    paint: car?.paint ?? null,
    photoPath: car?.photoPath ?? null,
    fuelType: car?.fuelType ?? 'petrol',
    unit: car?.unit ?? settings.unit,
    odometer: formatInputNumber(car?.odometer),
    ownership: car?.ownership ?? 'owned',
    hasNoLimit: term?.capDistance === null,
    renewsMonthly: term?.endDate === null,
    hasFinanceCap: finance !== null && term !== null,
    termStart: term?.startDate ?? '',
    termEnd: term?.endDate ?? '',
    cap: formatInputNumber(cap?.distance),
    capPeriod: cap?.period ?? 'year',
    startOdometer: cap ? formatInputNumber(term.startOdometer) : '',
    financeEnd: finance?.endDate ?? '',
    monthlyPayment: formatInputAmount(finance?.monthlyPayment ?? term?.monthlyFeeCents),
    currency,
    deposit: formatInputAmount(car?.depositCents, currency),
    finalPayment: formatInputAmount(car?.finalPaymentCents, currency),
    purchasePrice: formatInputAmount(car?.purchasePriceCents, purchaseCurrency),
    purchaseCurrency,
    purchaseDate: car?.purchaseDate ?? '',
    purchaseOdometer: formatInputNumber(car?.purchaseOdometer),
    repeatsPayment: getFirstPaymentDate(contractSeries) !== null,
    firstPaymentDate: contractSeries?.startDate ?? '',
  };
}
