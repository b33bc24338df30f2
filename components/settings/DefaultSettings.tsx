import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CarProfile } from '@/domain/cars/car';
import { findDefaultCarProfile } from '@/domain/cars/defaultCar';
import { useCurrencyOptions } from '@/hooks/forms/useCurrencyOptions';
import { useSettings, useUpdateSettings } from '@/hooks/settings/useSettings';
import { listCarOptions, listDistanceUnitOptions } from '../cars/carOptions';
import { RowGroup } from '../common/rows/RowGroup';
import { SelectRow } from '../common/rows/SelectRow';
import { ReminderSettingsRow } from './ReminderSettingsRow';

interface DefaultSettingsProps {
  profiles: CarProfile[];
}

export function DefaultSettings({ profiles }: DefaultSettingsProps): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const currencyOptions = useCurrencyOptions();
  const unitOptions = listDistanceUnitOptions(t);
  const activeCars = profiles.map(({ car }) => car).filter((car) => !car.archived);
  const defaultCar = findDefaultCarProfile(profiles, settings.defaultCarId)?.car;
  return (
    <RowGroup>
      <SelectRow
        icon="cash"
        tint="gold"
        title={t('common.currency')}
        options={currencyOptions}
        value={settings.currency}
        onChange={(currency) => updateSettings({ currency })}
      />
      <SelectRow
        icon="speedometer"
        tint="gold"
        title={t('settings.distance')}
        subtitle={t('settings.distanceDetail')}
        options={unitOptions}
        value={settings.unit}
        onChange={(unit) => updateSettings({ unit })}
      />
      {defaultCar ? (
        <SelectRow
          icon="car-sport"
          tint="gold"
          title={t('settings.defaultCar')}
          options={listCarOptions(activeCars)}
          value={defaultCar.id}
          onChange={(defaultCarId) => updateSettings({ defaultCarId })}
        />
      ) : null}
      <ReminderSettingsRow />
    </RowGroup>
  );
}
