import type { ReactNode } from 'react';
import { getFuelProvinceId } from '@/domain/settings/settings';
import { useFuelSelection } from '@/hooks/fuel/useFuelSelection';
import { useSettings } from '@/hooks/settings/useSettings';
import { NearbyPricesCard } from './NearbyPricesCard';
import { ProvincePrompt } from './ProvincePrompt';

/**
 * Renders the prices once a province is chosen, and until then one prompt, unless every active car
 * is electric. Spain only.
 */
export function FuelCard(): ReactNode {
  const settings = useSettings();
  const usesLiquidFuel = Boolean(useFuelSelection()?.homeFuel);
  const provinceId = getFuelProvinceId(settings);
  if (provinceId !== null) return <NearbyPricesCard key={provinceId} provinceId={provinceId} />;
  const hasPrompt = settings.countryCode === 'ES' && !settings.isProvinceInvitationDismissed;
  return hasPrompt && usesLiquidFuel ? <ProvincePrompt /> : null;
}
