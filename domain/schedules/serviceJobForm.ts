import type { ParseKeys } from 'i18next';
import { boolean, object, string, type InferType } from 'yup';
import {
  createOptionalField,
  createRequiredField,
  validateDistance,
  validatePositiveDistance,
  type TextValidator,
} from '../formFields';
import { parseWholeNumber } from '../numberInput';
import { MAX_JOB_NAME_LENGTH, type ServiceJob } from './serviceJob';

const MAX_INTERVAL_MONTHS = 240;

const validateName: TextValidator = (text) =>
  text.length > MAX_JOB_NAME_LENGTH ? 'service.editor.nameTooLong' : null;

const validateMonths: TextValidator = (text) => {
  const monthCount = parseWholeNumber(text);
  return monthCount && monthCount <= MAX_INTERVAL_MONTHS ? null : 'service.editor.monthsInvalid';
};

export const serviceJobFormSchema = object({
  name: createRequiredField(validateName, 'service.editor.nameRequired'),
  months: createOptionalField(validateMonths).when('distance', {
    is: '',
    then: (schema) => schema.required('service.editor.limitRequired' satisfies ParseKeys),
  }),
  distance: createOptionalField(validatePositiveDistance),
  isBaselineUnknown: boolean().required(),
  baselineDate: string()
    .defined()
    .when('isBaselineUnknown', {
      is: false,
      then: (schema) => schema.required('validation.dateRequired' satisfies ParseKeys),
    }),
  baselineOdometer: string()
    .defined()
    .when(['isBaselineUnknown', 'distance'], {
      is: (isBaselineUnknown: boolean, distance: string) => !isBaselineUnknown && distance !== '',
      then: () => createRequiredField(validateDistance, 'service.editor.baselineOdometerRequired'),
    }),
});

export type ServiceJobValues = InferType<typeof serviceJobFormSchema>;

/** Ignores the baseline fields that the form hides. */
export function parseServiceJobForm(
  values: ServiceJobValues,
): Omit<ServiceJob, 'id' | 'carId' | 'jobKey'> {
  const intervalDistance = parseWholeNumber(values.distance);
  const hasBaseline = !values.isBaselineUnknown;
  return {
    intervalMonths: parseWholeNumber(values.months),
    intervalDistance,
    baselineDate: hasBaseline ? values.baselineDate : null,
    baselineOdometer:
      hasBaseline && intervalDistance !== null ? parseWholeNumber(values.baselineOdometer) : null,
  };
}
