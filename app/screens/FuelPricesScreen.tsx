import type { ReactNode } from 'react';
import { ProvincePrices } from '@/components/fuel/ProvincePrices';
import { getFuelProvinceId } from '@/domain/settings/settings';
import { useSettings } from '@/hooks/settings/useSettings';

export function FuelPricesScreen(): ReactNode {
  const provinceId = getFuelProvinceId(useSettings());
  return provinceId === null ? null : <ProvincePrices provinceId={provinceId} />;
}
