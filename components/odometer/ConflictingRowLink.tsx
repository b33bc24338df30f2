import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';

interface ConflictingRowLinkProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  name: FieldPath<Values>;
}

/** Opens the entry or reading that the field's error names. The form stays open beneath it. */
export function ConflictingRowLink<Values extends FieldValues>({
  form,
  name,
}: ConflictingRowLinkProps<Values>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formState = useFormState({ control: form.control, name });
  const row = form.getFieldState(name, formState).error?.types;
  if (!row) return null;
  const isEntry = row.source === 'entry';
  const openAction = isEntry
    ? StackActions.push('EntryEditor', { entryId: row.id })
    : StackActions.push('OdometerUpdate', { carId: row.carId, readingId: row.id });

  function openRow(): void {
    form.clearErrors(name);
    navigation.dispatch(openAction);
  }

  return (
    <ActionButton
      size="small"
      variant="muted"
      trailingIcon="chevron-forward"
      label={t(isEntry ? 'odometer.openEntry' : 'odometer.openReading')}
      onPress={openRow}
    />
  );
}
