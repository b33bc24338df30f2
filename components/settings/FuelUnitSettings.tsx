import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ELECTRIC_ECONOMY_UNITS,
  FUEL_ECONOMY_UNITS,
  VOLUME_UNITS,
  type EconomyUnit,
} from '@/domain/units';
import { useSettings, useUpdateSettings } from '@/hooks/settings/useSettings';
import type { SelectOption } from '@/utils/selectOption';
import { RowGroup } from '../common/rows/RowGroup';
import { SelectRow } from '../common/rows/SelectRow';

export function FuelUnitSettings(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const automaticOption = {
    value: null,
    label: t('settings.automatic'),
    description: t('settings.automaticDetail'),
  };
  const volumeOptions = [
    automaticOption,
    ...VOLUME_UNITS.map((value) => ({ value, label: t(`units.quantity.${value}`) })),
  ];

  function createEconomyOptions<Unit extends EconomyUnit>(
    economyUnits: readonly Unit[],
  ): SelectOption<Unit | null>[] {
    return [
      automaticOption,
      ...economyUnits.map((value) => ({
        value,
        label: t(`units.economy.${value}`),
      })),
    ];
  }

  return (
    <RowGroup>
      <SelectRow
        icon="water"
        tint="orange"
        title={t('settings.volumeUnit')}
        options={volumeOptions}
        value={settings.volumeUnit}
        onChange={(volumeUnit) => updateSettings({ volumeUnit })}
      />
      <SelectRow
        icon="fuel-pump"
        tint="orange"
        title={t('settings.fuelEconomy')}
        options={createEconomyOptions(FUEL_ECONOMY_UNITS)}
        value={settings.fuelEconomyUnit}
        onChange={(fuelEconomyUnit) => updateSettings({ fuelEconomyUnit })}
      />
      <SelectRow
        icon="flash"
        tint="orange"
        title={t('settings.electricEconomy')}
        options={createEconomyOptions(ELECTRIC_ECONOMY_UNITS)}
        value={settings.electricEconomyUnit}
        onChange={(electricEconomyUnit) => updateSettings({ electricEconomyUnit })}
      />
    </RowGroup>
  );
}
