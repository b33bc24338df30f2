import { useSettings } from '../settings/useSettings';
import { useBackupPrompt } from '../snapshot/useBackupChoice';
import { useFuelSelection } from './useFuelSelection';

/**
 * True when Home asks for a province: in Spain, once, unless every active car is electric. The backup
 * prompt has priority, so that an ignored province prompt cannot hide it.
 */
export function useProvincePrompt(): boolean {
  const { countryCode, provinceId, isProvinceInvitationDismissed } = useSettings();
  const usesLiquidFuel = Boolean(useFuelSelection()?.homeFuel);
  const backupPrompt = useBackupPrompt();
  if (backupPrompt !== null) return false;
  return (
    countryCode === 'ES' && provinceId === null && !isProvinceInvitationDismissed && usesLiquidFuel
  );
}
