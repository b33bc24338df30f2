import type { ReactNode } from 'react';
import type { FormField } from '@/hooks/forms/useFormField';
import { Pill } from './Pill';

interface TogglePillProps extends FormField<boolean> {
  label: string;
}

export function TogglePill({ label, value, onChange }: TogglePillProps): ReactNode {
  return (
    <Pill
      role="checkbox"
      label={label}
      icon={value ? 'checkmark' : undefined}
      isSelected={value}
      onPress={() => onChange(!value)}
    />
  );
}
