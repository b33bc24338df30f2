import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

export interface FormField<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** Binds a selector or switch to a form field. */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>>(
  form: UseFormReturn<Values>,
  name: Name,
): FormField<FieldPathValue<Values, Name>> {
  const { value, onChange } = useController({ control: form.control, name }).field;
  return { value, onChange };
}
