import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { getOptionLabel } from '@/utils/selectOption';
import { AppText } from '../AppText';
import { InlineIcon } from '../InlineIcon';
import { OptionPicker } from '../overlays/OptionPicker';
import type { SelectFieldProps } from './SelectField';

interface InlineSelectProps<Value> extends SelectFieldProps<Value> {
  /** Defaults to the label of the selected option. */
  valueText?: string;
}

/** A unit selector inside a text field. Negative margins give it a 44-point touch target. */
export function InlineSelect<Value extends string>({
  label,
  options,
  value,
  valueText = getOptionLabel(options, value),
  onChange,
}: InlineSelectProps<Value>): ReactNode {
  return (
    <OptionPicker title={label} options={options} value={value} onSelect={onChange}>
      {(openSheet) => (
        <Pressable
          role="button"
          aria-label={`${label}, ${valueText}`}
          className="-my-2.5 -mr-3 min-h-11 min-w-11 flex-row items-center justify-end gap-0.5 pr-3 active:opacity-60"
          onPress={openSheet}
        >
          <AppText variant="chip" color="onSurfaceVariant">
            {valueText}
          </AppText>
          <InlineIcon name="chevron-down" size={13} color="onSurfaceVariant" />
        </Pressable>
      )}
    </OptionPicker>
  );
}
