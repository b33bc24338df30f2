import { object, string, type InferType } from 'yup';
import { parseDecimalNumber, parseWholeNumber } from '../numberInput';
import type { TermRates } from './settlement';
import { createOptionalField, validateDistance, type TextValidator } from '../formFields';

export const RATE_DECIMAL_COUNT = 4;
const MAX_RATE = 99_999;

/** A rate is shown as the cost of this many km or miles, which makes a typo obvious. */
export const RATE_EXAMPLE_DISTANCE = 1_000;

/** Returns the cents that `RATE_EXAMPLE_DISTANCE` costs at `rate`. */
export function calculateExampleCost(rate: number): number {
  return Math.round(rate * RATE_EXAMPLE_DISTANCE * 100);
}

const validateRate: TextValidator = (text) => {
  const rate = parseDecimalNumber(text, RATE_DECIMAL_COUNT);
  if (!rate) return 'plan.rateInvalid';
  return rate > MAX_RATE ? 'validation.tooLarge' : null;
};

export const termRateFields = {
  excessRate: createOptionalField(validateRate),
  refundRate: createOptionalField(validateRate),
  toleranceDistance: createOptionalField(validateDistance),
  currency: string().required(),
};

export const termRatesSchema = object(termRateFields);

export type TermRatesValues = InferType<typeof termRatesSchema>;

export function parseTermRates(values: TermRatesValues): TermRates {
  return {
    excessRate: parseDecimalNumber(values.excessRate, RATE_DECIMAL_COUNT),
    refundRate: parseDecimalNumber(values.refundRate, RATE_DECIMAL_COUNT),
    toleranceDistance: parseWholeNumber(values.toleranceDistance),
  };
}
