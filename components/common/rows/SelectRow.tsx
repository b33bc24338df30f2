import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getOptionLabel, type SelectOption } from '@/utils/selectOption';
import { ListRow, type ListRowProps } from './ListRow';
import { OptionPicker } from '../overlays/OptionPicker';

interface SelectRowProps<Value> extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tint'> {
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectRow<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...rowProps
}: SelectRowProps<Value>): ReactNode {
  const { t } = useTranslation();
  const valueLabel = getOptionLabel(options, value) ?? t('common.choose');
  return (
    <OptionPicker title={rowProps.title} options={options} value={value} onSelect={onChange}>
      {(openSheet) => (
        <ListRow
          {...rowProps}
          aria-label={[rowProps.title, valueLabel, rowProps.subtitle].filter(Boolean).join(', ')}
          value={valueLabel}
          onPress={openSheet}
        />
      )}
    </OptionPicker>
  );
}
