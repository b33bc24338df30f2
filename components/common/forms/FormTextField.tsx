import type { ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useFieldErrorText } from '@/hooks/forms/useFieldErrorText';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, string>;
  /** The field that the keyboard's next key focuses. */
  nextField?: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues>({
  form,
  name,
  nextField,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const error = useFieldErrorText(fieldState.error);
  return (
    <TextField
      ref={ref}
      value={value}
      error={error}
      returnKeyType={nextField ? 'next' : 'done'}
      submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextField ? () => form.setFocus(nextField) : undefined}
      onChangeText={onChange}
      {...fieldProps}
    />
  );
}
