import type { ParseKeys } from 'i18next';
import { object, string, type InferType } from 'yup';
import { parseWholeNumber } from '../numberInput';
import type { ServiceInterval } from './serviceInterval';
import { createOptionalField, validatePositiveDistance, type TextValidator } from '../formFields';
import { odometerField } from '../odometer/odometerForm';

const MAX_INTERVAL_MONTHS = 120;

const validateIntervalMonths: TextValidator = (text) => {
  const monthCount = parseWholeNumber(text);
  return monthCount && monthCount <= MAX_INTERVAL_MONTHS ? null : 'service.monthsInvalid';
};

export const serviceIntervalFormSchema = object({
  months: createOptionalField(validateIntervalMonths).when('distance', {
    is: '',
    then: (schema) => schema.required('service.limitRequired' satisfies ParseKeys),
  }),
  distance: createOptionalField(validatePositiveDistance),
  lastDate: string().required(),
  lastOdometer: odometerField,
});

export type ServiceIntervalValues = InferType<typeof serviceIntervalFormSchema>;

export function parseServiceInterval(
  carId: string,
  values: ServiceIntervalValues,
): ServiceInterval {
  return {
    carId,
    intervalMonths: parseWholeNumber(values.months),
    intervalDistance: parseWholeNumber(values.distance),
    baselineDate: values.lastDate,
    baselineOdometer: parseWholeNumber(values.lastOdometer) ?? 0,
  };
}
