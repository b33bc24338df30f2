import type { ReactNode } from 'react';
import { getOptionLabel, type SelectOption } from '@/utils/selectOption';
import { FieldButton } from './FieldButton';
import { FieldFrame } from './FieldFrame';
import { OptionPicker } from '../overlays/OptionPicker';

export interface SelectFieldProps<Value> {
  label: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactNode {
  return (
    <OptionPicker title={label} options={options} value={value} onSelect={onChange}>
      {(openSheet) => (
        <FieldFrame>
          <FieldButton
            label={label}
            valueText={getOptionLabel(options, value)}
            icon="chevron-down"
            onPress={openSheet}
          />
        </FieldFrame>
      )}
    </OptionPicker>
  );
}
