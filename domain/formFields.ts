import type { ParseKeys } from 'i18next';
import { string, type StringSchema } from 'yup';
import { MAX_AMOUNT_CENTS, MAX_DISTANCE, MAX_NOTE_LENGTH } from './limits';
import {
  parseAmountCents,
  parseDecimalNumber,
  parseGroupedAmountCents,
  parseWholeNumber,
} from './numberInput';

/** What an editor passes to its schema as the yup context. */
export interface ValidationContext {
  /** The thousands separator of the phone's locale. */
  groupSeparator?: string;
}

/** Returns the translation key of the error in non-empty `text`, or null when it is valid. */
export type TextValidator = (text: string, context?: ValidationContext) => ParseKeys | null;

/** Creates the schema of a text input that may be left empty. Messages are translation keys. */
export function createOptionalField(validateText: TextValidator): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .test((text, context) => {
      const errorKey = text === '' ? null : validateText(text, context.options.context);
      return errorKey === null || context.createError({ message: errorKey });
    });
}

export function createRequiredField(
  validateText: TextValidator,
  emptyErrorKey: ParseKeys,
): StringSchema<string> {
  return createOptionalField(validateText).required(emptyErrorKey);
}

export const validateAmount: TextValidator = (text) => {
  const amountCents = parseAmountCents(text);
  if (amountCents === null && parseDecimalNumber(text, Infinity) !== null) {
    return 'validation.amountDecimals';
  }
  if (!amountCents) return 'validation.amountInvalid';
  return amountCents > MAX_AMOUNT_CENTS ? 'validation.tooLarge' : null;
};

/** Also accepts the locale's grouped thousands, which the editor must then confirm. */
export const validateGroupedAmount: TextValidator = (text, { groupSeparator } = {}) => {
  const isGrouped =
    groupSeparator !== undefined &&
    text.includes(groupSeparator) &&
    parseGroupedAmountCents(text) !== null;
  return validateAmount(isGrouped ? text.replaceAll(groupSeparator, '') : text);
};

export const groupedAmountField = createRequiredField(
  validateGroupedAmount,
  'validation.amountRequired',
);

/** An optional amount that can be 0. It is usually in the thousands, so `15,900` is not confirmed. */
export const priceField = createOptionalField((text, context) =>
  parseAmountCents(text) === 0 ? null : validateGroupedAmount(text, context),
);

/** Accepts 0, which is a valid odometer value. */
export const validateDistance: TextValidator = (text) => {
  const distance = parseWholeNumber(text);
  if (distance === null) return 'validation.wholeNumber';
  return distance > MAX_DISTANCE ? 'validation.tooLarge' : null;
};

export const validatePositiveDistance: TextValidator = (text) =>
  parseWholeNumber(text) === 0 ? 'validation.aboveZero' : validateDistance(text);

export const validateNote: TextValidator = (text) =>
  text.length > MAX_NOTE_LENGTH ? 'validation.noteTooLong' : null;
