import type { ReactNode } from 'react';
import { getFuelProvinceId } from '@/domain/settings/settings';
import { useSettings } from '@/hooks/settings/useSettings';
import { NearbyPricesCard } from './NearbyPricesCard';
import { ProvincePrompt } from './ProvincePrompt';

/** Renders the prices once a province is chosen, and until then one prompt. Spain only. */
export function FuelCard(): ReactNode {
  const settings = useSettings();
  const provinceId = getFuelProvinceId(settings);
  if (provinceId !== null) return <NearbyPricesCard key={provinceId} provinceId={provinceId} />;
  const hasPrompt = settings.countryCode === 'ES' && !settings.isProvinceInvitationDismissed;
  return hasPrompt ? <ProvincePrompt /> : null;
}
