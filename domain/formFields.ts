import type { ParseKeys } from 'i18next';
import { string, type StringSchema } from 'yup';
import { MAX_AMOUNT_CENTS, MAX_DISTANCE, MAX_NOTE_LENGTH } from './limits';
import { parseAmountCents, parseDecimalNumber, parseWholeNumber } from './numberInput';

/** Returns the translation key of the error in non-empty `text`, or null when it is valid. */
export type TextValidator = (text: string) => ParseKeys | null;

/** Creates the schema of a text input that may be left empty. Messages are translation keys. */
export function createOptionalField(validateText: TextValidator): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .test((text, context) => {
      const errorKey = text === '' ? null : validateText(text);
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

export const amountField = createRequiredField(validateAmount, 'validation.amountRequired');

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
