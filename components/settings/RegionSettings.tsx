import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguageTag } from '@/context/LocaleProvider';
import { useEnableLocation, useIsLocationOn } from '@/hooks/fuel/useLocation';
import { PROVINCE_OPTIONS, useSelectProvince } from '@/hooks/fuel/useProvinceSetting';
import { useSettings, useUpdateSettings } from '@/hooks/settings/useSettings';
import { getLanguage } from '@/locales/i18n';
import { listCountryOptions } from '@/utils/countries';
import { RowGroup } from '../common/rows/RowGroup';
import { SelectRow } from '../common/rows/SelectRow';
import { SwitchRow } from '../common/rows/SwitchRow';

export function RegionSettings(): ReactNode {
  const { t } = useTranslation();
  const language = getLanguage(useLanguageTag());
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const selectProvince = useSelectProvince();
  const isLocationOn = useIsLocationOn();
  const enableLocation = useEnableLocation();
  const countryOptions = useMemo(() => listCountryOptions(language), [language]);
  const isSpain = settings.countryCode === 'ES';
  const noProvinceOption = {
    value: null,
    label: t('region.noProvince'),
    description: t('region.noProvinceDetail'),
  };
  return (
    <RowGroup>
      <SelectRow
        icon="globe"
        tint="blue"
        title={t('region.country')}
        options={countryOptions}
        value={settings.countryCode}
        onChange={(countryCode) => updateSettings({ countryCode })}
      />
      {isSpain ? (
        <SelectRow
          icon="map"
          tint="blue"
          title={t('region.province')}
          options={settings.provinceId ? [noProvinceOption, ...PROVINCE_OPTIONS] : PROVINCE_OPTIONS}
          value={settings.provinceId}
          onChange={selectProvince}
        />
      ) : null}
      {isSpain ? (
        <SwitchRow
          icon="navigate"
          tint="blue"
          title={t('region.useLocation')}
          subtitle={t('region.useLocationDetail')}
          isOn={isLocationOn}
          onChange={(isOn) => (isOn ? enableLocation() : updateSettings({ useLocation: false }))}
        />
      ) : null}
    </RowGroup>
  );
}
