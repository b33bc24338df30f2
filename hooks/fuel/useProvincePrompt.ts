import { useSettings } from '../settings/useSettings';
import { useBackupPrompt } from '../snapshot/useBackupChoice';
import { useFuelSelection } from './useFuelSelection';

/**
 * True when Home asks for a province: in Spain, once, unless every active car is electric. It waits
 * for the backup prompt, which an ignored province prompt must not hide.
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
