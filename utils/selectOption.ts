import type { IconName } from '@/constants/icons';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

export function getOptionLabel<Value>(
  options: SelectOption<Value>[],
  value: Value,
): string | undefined {
  return options.find((option) => option.value === value)?.label;
}
