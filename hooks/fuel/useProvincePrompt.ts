import { useSettings } from '../settings/useSettings';
import { useFuelSelection } from './useFuelSelection';

/** True when Home asks for a province: in Spain, once, unless every active car is electric. */
export function useProvincePrompt(): boolean {
  const { countryCode, provinceId, isProvinceInvitationDismissed } = useSettings();
  const usesLiquidFuel = Boolean(useFuelSelection()?.homeFuel);
  return (
    countryCode === 'ES' && provinceId === null && !isProvinceInvitationDismissed && usesLiquidFuel
  );
}
