import type { ParseKeys } from 'i18next';
import { array, boolean, mixed, object, string, type InferType } from 'yup';
import { SERIES_FREQUENCIES, type Repetition } from '../schedules/costSeries';
import type { JobKey } from '../schedules/serviceJob';
import { CHARGING_LOCATIONS, ENTRY_DEFAULTS, ENTRY_TYPES, FILL_FUELS, type Entry } from './entry';
import { getQuantityUnit } from './fillFuel';
import { MAX_QUANTITY } from '../limits';
import { parseDecimalNumber, parseTypedAmountCents, parseWholeNumber } from '../numberInput';
import { toStoredQuantity, type QuantityDisplayUnit } from '../units';
import {
  createOptionalField,
  groupedAmountField,
  validateDistance,
  validateNote,
  type TextValidator,
} from '../formFields';

export const QUANTITY_DECIMAL_COUNT = 3;
export const UNIT_PRICE_DECIMAL_COUNT = 6;

const AMOUNT_KINDS = ['paid', 'free', 'unknown'] as const;
export type AmountKind = (typeof AMOUNT_KINDS)[number];

/** Low enough that gallons stay within `MAX_QUANTITY` when converted to litres. */
const MAX_TYPED_QUANTITY = MAX_QUANTITY / toStoredQuantity(1, 'gal');

const validateQuantity: TextValidator = (text) => {
  const quantity = parseDecimalNumber(text, QUANTITY_DECIMAL_COUNT);
  if (!quantity) return 'entries.quantityInvalid';
  return quantity > MAX_TYPED_QUANTITY ? 'validation.tooLarge' : null;
};

const validateUnitPrice: TextValidator = (text) =>
  parseDecimalNumber(text, UNIT_PRICE_DECIMAL_COUNT) ? null : 'validation.aboveZero';

type RepetitionValues = Record<'type' | 'amountKind' | 'frequency' | 'date', string>;

function isSeriesEndValid(
  seriesEnd: string,
  { type, amountKind, frequency, date }: RepetitionValues,
): boolean {
  const isShown = type !== 'fill' && amountKind === 'paid' && frequency !== 'never';
  return !isShown || seriesEnd === '' || seriesEnd > date;
}

export const entryFormSchema = object({
  type: string().oneOf(ENTRY_TYPES).required(),
  carId: string().required(),
  date: string().required(),
  amountKind: string().oneOf(AMOUNT_KINDS).required(),
  amount: string()
    .defined()
    .when('amountKind', {
      is: 'paid',
      then: () => groupedAmountField,
    }),
  currency: string().required(),
  odometer: createOptionalField(validateDistance),
  quantity: string()
    .defined()
    .when('type', { is: 'fill', then: () => createOptionalField(validateQuantity) }),
  unitPrice: string()
    .defined()
    .when(['type', 'amountKind'], {
      is: (type: string, amountKind: string) => type === 'fill' && amountKind === 'paid',
      then: () => createOptionalField(validateUnitPrice),
    }),
  /** The field whose text was calculated from a price, and not typed. */
  derivedField: string()
    .oneOf(['amount', 'quantity'] as const)
    .nullable()
    .defined(),
  fuel: string().oneOf(FILL_FUELS).required(),
  chargingLocation: string().oneOf(CHARGING_LOCATIONS).nullable().defined(),
  fullTank: boolean().required(),
  missedPreviousFill: boolean().required(),
  jobKeys: array(mixed<JobKey>().required()).required(),
  note: createOptionalField(validateNote),
  receiptPath: string().defined(),
  frequency: string()
    .oneOf(['never', ...SERIES_FREQUENCIES] as const)
    .required(),
  seriesEnd: string()
    .defined()
    .test('after-date', 'series.endBeforeStart' satisfies ParseKeys, (seriesEnd, { parent }) =>
      isSeriesEndValid(seriesEnd, parent as RepetitionValues),
    ),
});

export type EntryFormValues = InferType<typeof entryFormSchema>;

/** Returns litres or kWh, or null when `text` is empty or invalid. */
function parseQuantity(text: string, displayUnit: QuantityDisplayUnit): number | null {
  const quantity = parseDecimalNumber(text, QUANTITY_DECIMAL_COUNT);
  return quantity ? toStoredQuantity(quantity, displayUnit) : null;
}

function parseAmount({ amountKind, amount }: EntryFormValues): number | null {
  if (amountKind !== 'paid') return amountKind === 'free' ? 0 : null;
  return parseTypedAmountCents(amount);
}

/** Ignores the fields that the entry's type does not have. */
export function parseEntryForm(
  values: EntryFormValues,
  displayUnit: QuantityDisplayUnit,
): Omit<Entry, 'id'> {
  const { type, carId, date, currency, fuel, fullTank, missedPreviousFill } = values;
  const entry = {
    ...ENTRY_DEFAULTS,
    type,
    carId,
    date,
    currency,
    amountCents: parseAmount(values),
    odometer: parseWholeNumber(values.odometer),
    note: values.note || null,
    receiptPath: values.receiptPath || null,
    jobKeys: type === 'service' ? values.jobKeys : [],
  };
  if (type !== 'fill') return entry;
  return {
    ...entry,
    quantity: parseQuantity(values.quantity, displayUnit),
    quantityUnit: getQuantityUnit(fuel),
    fuel,
    chargingLocation: fuel === 'electric' ? values.chargingLocation : null,
    fullTank,
    missedPreviousFill,
  };
}

export function parseRepetition({
  type,
  amountKind,
  frequency,
  seriesEnd,
}: EntryFormValues): Repetition | null {
  if (type === 'fill' || amountKind !== 'paid' || frequency === 'never') return null;
  return { frequency, endDate: seriesEnd || null };
}
