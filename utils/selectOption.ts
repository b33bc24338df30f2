import type { IconName } from '@/constants/icons';
import type { TintName } from '@/constants/tokens';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** The colour of `icon`; gold by default. */
  tint?: TintName;
  isDestructive?: boolean;
}

export function getOptionLabel<Value>(
  options: SelectOption<Value>[],
  value: Value,
): string | undefined {
  return options.find((option) => option.value === value)?.label;
}
