import type { ParseKeys } from 'i18next';
import { boolean, object, string, type InferType } from 'yup';
import { SERIES_FREQUENCIES, type Repetition } from '../schedules/costSeries';
import { ENTRY_DEFAULTS, ENTRY_TYPES, type Entry } from './entry';
import { MAX_QUANTITY } from '../limits';
import { parseAmountCents, parseDecimalNumber, parseWholeNumber } from '../numberInput';
import { toStoredQuantity, QUANTITY_UNITS, type QuantityDisplayUnit } from '../units';
import {
  amountField,
  createOptionalField,
  validateDistance,
  validateNote,
  type TextValidator,
} from '../formFields';

export const QUANTITY_DECIMAL_COUNT = 3;

/** Low enough that gallons stay within `MAX_QUANTITY` when converted to litres. */
const MAX_TYPED_QUANTITY = MAX_QUANTITY / toStoredQuantity(1, 'gal');

const validateQuantity: TextValidator = (text) => {
  const quantity = parseDecimalNumber(text, QUANTITY_DECIMAL_COUNT);
  if (!quantity) return 'entries.quantityInvalid';
  return quantity > MAX_TYPED_QUANTITY ? 'validation.tooLarge' : null;
};

type RepetitionValues = Record<'type' | 'frequency' | 'date', string>;

function isSeriesEndValid(seriesEnd: string, { type, frequency, date }: RepetitionValues): boolean {
  const isShown = type !== 'fill' && frequency !== 'never';
  return !isShown || seriesEnd === '' || seriesEnd > date;
}

export const entryFormSchema = object({
  type: string().oneOf(ENTRY_TYPES).required(),
  carId: string().required(),
  date: string().required(),
  amount: amountField,
  currency: string().required(),
  odometer: createOptionalField(validateDistance),
  quantity: string()
    .defined()
    .when('type', { is: 'fill', then: () => createOptionalField(validateQuantity) }),
  quantityUnit: string().oneOf(QUANTITY_UNITS).required(),
  fullTank: boolean().required(),
  missedPreviousFill: boolean().required(),
  isScheduledService: boolean().required(),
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

/** Ignores the fields that the entry's type does not have. */
export function parseEntryForm(
  values: EntryFormValues,
  displayUnit: QuantityDisplayUnit,
): Omit<Entry, 'id'> {
  const { type, carId, date, currency, quantityUnit, fullTank, missedPreviousFill } = values;
  const entry = {
    ...ENTRY_DEFAULTS,
    type,
    carId,
    date,
    currency,
    amountCents: parseAmountCents(values.amount) ?? 0,
    odometer: parseWholeNumber(values.odometer),
    note: values.note || null,
    receiptPath: values.receiptPath || null,
    jobKeys: type === 'service' && values.isScheduledService ? ['general' as const] : [],
  };
  if (type !== 'fill') return entry;
  return {
    ...entry,
    quantity: parseQuantity(values.quantity, displayUnit),
    quantityUnit,
    fullTank,
    missedPreviousFill,
  };
}

export function parseRepetition({
  type,
  frequency,
  seriesEnd,
}: EntryFormValues): Repetition | null {
  if (type === 'fill' || frequency === 'never') return null;
  return { frequency, endDate: seriesEnd || null };
}
