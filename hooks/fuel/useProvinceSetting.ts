import { PROVINCES } from '@/domain/fuel/provinces';
import type { SelectOption } from '@/utils/selectOption';
import { useSettings, useUpdateSettings } from '../settings/useSettings';

export const PROVINCE_OPTIONS: SelectOption<string>[] = PROVINCES.map((province) => ({
  value: province.id,
  label: province.name,
  description: province.castilianName,
}));

/** The returned function also clears the previous province's town and ends Home's prompt. */
export function useSelectProvince(): (provinceId: string | null) => void {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (provinceId) => {
    if (provinceId === settings.provinceId) return;
    updateSettings({ provinceId, fuelTown: null, isProvinceInvitationDismissed: true });
  };
}
