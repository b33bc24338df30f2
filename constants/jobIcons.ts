import { ENTRY_TYPE_ICONS, type TintedIcon } from './icons';
import { isPresetKey, type JobKey, type JobPresetKey } from '@/domain/schedules/serviceJob';

const PRESET_ICONS: Record<JobPresetKey, TintedIcon> = {
  general: ENTRY_TYPE_ICONS.service,
  oil: { icon: 'water', tint: 'gold' },
  tyres: { icon: 'disc', tint: 'blue' },
  brakeFluid: { icon: 'speedometer', tint: 'orange' },
  airFilter: { icon: 'layers', tint: 'green' },
  cabinFilter: { icon: 'leaf', tint: 'green' },
  fuelFilter: { icon: 'funnel', tint: 'pink' },
  gasFilter: { icon: 'flame', tint: 'pink' },
  coolant: { icon: 'snow', tint: 'cyan' },
  timingBelt: { icon: 'cog', tint: 'violet' },
};

export function getJobIcon(jobKey: JobKey): TintedIcon {
  return isPresetKey(jobKey) ? PRESET_ICONS[jobKey] : { icon: 'build', tint: 'slate' };
}
