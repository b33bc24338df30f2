import { isCalendarDate } from '../calendarDate';
import { MAX_DISTANCE } from '../limits';

/** A plain predicate instead of a yup schema, because the largest backup has 3 million fields. */
type Validator<Value> = (value: unknown) => value is Value;

/** A record type that gains a field does not compile until the field has a validator. */
export type FieldValidators<Row> = { [Field in keyof Row]: Validator<Row[Field]> };

/** Converting miles to kilometres can take a stored value above the editors' limit. */
const MAX_STORED_ODOMETER = 10 * MAX_DISTANCE;
const MAX_INSTANT = Date.parse('9999-12-30');

export function allowNull<Value>(isValid: Validator<Value>): Validator<Value | null> {
  return (value) => value === null || isValid(value);
}

export function allowValues<Value>(values: readonly Value[]): Validator<Value> {
  return (value): value is Value => values.includes(value as Value);
}

export function allowList<Value>(isValid: Validator<Value>): Validator<Value[]> {
  return (value): value is Value[] => Array.isArray(value) && value.every(isValid);
}

export function allowFields<Row>(fields: FieldValidators<Row>): Validator<Row> {
  const fieldNames = Object.keys(fields) as (keyof Row & string)[];
  return (value): value is Row =>
    isObject(value) && fieldNames.every((field) => fields[field](value[field]));
}

export function allowPattern(pattern: RegExp): Validator<string> {
  return (value): value is string => isText(value) && pattern.test(value);
}

/** Both bounds are inclusive. */
export function allowIntegers(min: number, max = Number.MAX_SAFE_INTEGER): Validator<number> {
  return (value): value is number =>
    isNumber(value) && Number.isInteger(value) && value >= min && value <= max;
}

export const isObject: Validator<Record<string, unknown>> = (
  value,
): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
export const isText: Validator<string> = (value) => typeof value === 'string';
export const isBoolean: Validator<boolean> = (value) => typeof value === 'boolean';
export const isNumber = (value: unknown): value is number => Number.isFinite(value);
export const isRate = (value: unknown): value is number => isNumber(value) && value >= 0;
export const isQuantity = (value: unknown): value is number => isNumber(value) && value > 0;
export const isDate = (value: unknown): value is string => isText(value) && isCalendarDate(value);
export const isId = (value: unknown): value is string => isText(value) && value !== '';

export const isWholeNumber = allowIntegers(0);
export const isPositiveInteger = allowIntegers(1);
export const isOdometer = allowIntegers(0, MAX_STORED_ODOMETER);
export const isInstant = allowIntegers(0, MAX_INSTANT);
export const isCurrency = allowPattern(/^[A-Z]{3}$/);
export const isAttachmentPath = allowPattern(/^attachments\/\w[\w.-]{0,99}$/);
export const isMonthKey = allowPattern(/^\d{4}-(0[1-9]|1[0-2])$/);
