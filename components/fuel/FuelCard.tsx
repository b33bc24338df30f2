import type { ReactNode } from 'react';
import { getFuelProvinceId } from '@/domain/settings/settings';
import { useProvincePrompt } from '@/hooks/fuel/useProvincePrompt';
import { useSettings } from '@/hooks/settings/useSettings';
import { NearbyPricesCard } from './NearbyPricesCard';
import { ProvincePrompt } from './ProvincePrompt';

/** Renders the prices once a province is chosen, and until then one prompt. Spain only. */
export function FuelCard(): ReactNode {
  const settings = useSettings();
  const hasPrompt = useProvincePrompt();
  const provinceId = getFuelProvinceId(settings);
  if (provinceId !== null) return <NearbyPricesCard key={provinceId} provinceId={provinceId} />;
  return hasPrompt ? <ProvincePrompt /> : null;
}
