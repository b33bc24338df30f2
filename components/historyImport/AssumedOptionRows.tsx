import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/constants/icons';
import { ENTRY_TYPES } from '@/domain/entries/entry';
import {
  DATE_ORDERS,
  FUEL_UNITS,
  type ImportOptions,
  type RowOptions,
} from '@/domain/historyImport/importOptions';
import { useCurrencyOptions } from '@/hooks/forms/useCurrencyOptions';
import type { SelectOption } from '@/utils/selectOption';
import { listDistanceUnitOptions } from '../cars/carOptions';
import { ListRow } from '../common/rows/ListRow';
import { RowGroup } from '../common/rows/RowGroup';
import { SectionTitle } from '../common/SectionTitle';
import { SelectRow } from '../common/rows/SelectRow';

const OPTION_ROWS: { name: keyof RowOptions; icon: IconName }[] = [
  { name: 'dateOrder', icon: 'calendar' },
  { name: 'decimalSeparator', icon: 'calculator' },
  { name: 'currency', icon: 'cash' },
  { name: 'distanceUnit', icon: 'speedometer' },
  { name: 'fuelUnit', icon: 'fuel-pump' },
  { name: 'entryType', icon: 'pricetag' },
];

interface AssumedOptionRowsProps {
  options: Partial<ImportOptions>;
  onChange: (overrides: Partial<RowOptions>) => void;
  onEditColumns: () => void;
}

/** A row for each option that the file does not state. */
export function AssumedOptionRows({
  options,
  onChange,
  onEditColumns,
}: AssumedOptionRowsProps): ReactNode {
  const { t } = useTranslation();
  const choices: Record<keyof RowOptions, SelectOption<string>[]> = {
    currency: useCurrencyOptions(),
    dateOrder: DATE_ORDERS.map((value) => ({
      value,
      label: t(`historyImport.dateOrders.${value}`),
      description: t(`historyImport.dateOrderExamples.${value}`),
    })),
    decimalSeparator: [
      { value: '.', label: t('historyImport.decimalPoint') },
      { value: ',', label: t('historyImport.decimalComma') },
    ],
    distanceUnit: listDistanceUnitOptions(t),
    fuelUnit: FUEL_UNITS.map((value) => ({ value, label: t(`historyImport.fuelUnits.${value}`) })),
    entryType: ENTRY_TYPES.map((value) => ({ value, label: t(`entryTypes.${value}`) })),
  };
  if (Object.keys(options).length === 0) return null;
  return (
    <>
      <SectionTitle title={t('historyImport.optionsSection')} />
      <RowGroup>
        {OPTION_ROWS.map(({ name, icon }) =>
          options[name] ? (
            <SelectRow
              key={name}
              icon={icon}
              tint="gold"
              title={t(`historyImport.options.${name}`)}
              options={choices[name]}
              value={options[name]}
              onChange={(value) => onChange({ [name]: value })}
            />
          ) : null,
        )}
        {options.columns ? (
          <ListRow
            icon="grid"
            tint="green"
            title={t('historyImport.columns')}
            value={t('historyImport.change')}
            onPress={onEditColumns}
          />
        ) : null}
      </RowGroup>
    </>
  );
}
