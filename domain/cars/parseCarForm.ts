import type { CalendarDate } from '../calendarDate';
import type { CarDraft, CarPurchase, FinanceDraft, TermDraft } from './car';
import { calculateTotalCap } from '../contracts/distanceCap';
import { getFirstFinancePaymentDate } from '../contracts/finance';
import { parseTypedAmountCents, parseWholeNumber } from '../numberInput';
import type { TermRates } from '../contracts/settlement';
import { normalizeVin } from './vin';
import type { CarFormValues } from './carFormSchema';
import { getCarFormSections } from './carFormSections';
import { parseTermRates } from '../contracts/termRatesForm';

const NO_RATES: TermRates = { excessRate: null, refundRate: null, toleranceDistance: null };

function parseCapDistance(values: CarFormValues): number | null {
  const sections = getCarFormSections(values);
  const distance = sections.cap ? parseWholeNumber(values.cap) : null;
  if (distance === null || !sections.termEnd) return distance;
  return calculateTotalCap(
    { distance, period: values.capPeriod },
    { startDate: values.termStart, endDate: values.termEnd },
  );
}

function parseTerm(values: CarFormValues): TermDraft | null {
  const sections = getCarFormSections(values);
  if (!sections.term) return null;
  return {
    ...(sections.cap ? parseTermRates(values) : NO_RATES),
    startDate: values.termStart,
    endDate: sections.termEnd ? values.termEnd : null,
    capDistance: parseCapDistance(values),
    capPeriod: sections.termEnd ? values.capPeriod : 'month',
    startOdometer: sections.cap ? (parseWholeNumber(values.startOdometer) ?? 0) : 0,
    currency: values.currency,
    monthlyFeeCents: sections.finance ? null : parseTypedAmountCents(values.monthlyPayment),
    overrunAcceptedUntil: null,
    acceptedOverrunDistance: null,
  };
}

function parseFinance(values: CarFormValues): FinanceDraft | null {
  const sections = getCarFormSections(values);
  if (!sections.finance) return null;
  return {
    endDate: (sections.term ? values.termEnd : values.financeEnd) || null,
    monthlyPayment: parseTypedAmountCents(values.monthlyPayment),
    currency: values.currency,
  };
}

function parsePurchase(values: CarFormValues): CarPurchase {
  const purchasePriceCents = parseTypedAmountCents(values.purchasePrice);
  return {
    purchasePriceCents,
    purchaseCurrency: purchasePriceCents === null ? null : values.purchaseCurrency,
    purchaseDate: values.purchaseDate || null,
    purchaseOdometer: parseWholeNumber(values.purchaseOdometer),
  };
}

/** `values` have passed `carFormSchema`. */
export function parseCarForm(values: CarFormValues): CarDraft {
  const sections = getCarFormSections(values);
  return {
    ...(sections.purchase && parsePurchase(values)),
    ...(sections.payment && { depositCents: parseTypedAmountCents(values.deposit) }),
    ...(sections.finalPayment && { finalPaymentCents: parseTypedAmountCents(values.finalPayment) }),
    name: values.name,
    make: values.make || null,
    model: values.model || null,
    year: parseWholeNumber(values.year),
    vin: normalizeVin(values.vin) || null,
    plate: values.plate.toUpperCase() || null,
    fuelType: values.fuelType,
    unit: values.unit,
    ownership: values.ownership,
    odometer: parseWholeNumber(values.odometer) ?? 0,
    term: parseTerm(values),
    finance: parseFinance(values),
  };
}

/** Returns the date from which the contract payment repeats, or null when it does not. */
export function parseFirstPaymentDate(values: CarFormValues): CalendarDate | null {
  const sections = getCarFormSections(values);
  if (!sections.repeatingPayment) return null;
  if (sections.firstPayment) return values.firstPaymentDate;
  if (!sections.finance) return values.termStart;
  return getFirstFinancePaymentDate({ startDate: values.termStart, endDate: values.termEnd });
}
