import { object, string, type InferType } from 'yup';
import { createRequiredField, validateDistance } from '../formFields';

export const odometerField = createRequiredField(validateDistance, 'odometer.required');

export const odometerFormSchema = object({ odometer: odometerField, date: string().required() });

export type OdometerFormValues = InferType<typeof odometerFormSchema>;
