import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Ownership } from '@/domain/cars/car';
import type { DocumentKind } from '@/domain/documents/document';
import type { DisplayType } from '@/domain/entries/entry';
import type { OutcomeKind } from '@/domain/outcomes/outcome';
import { isPresetKey, type JobKey, type JobPresetKey } from '@/domain/schedules/serviceJob';
import type { TintName } from './tokens';

export type IconName = keyof typeof Ionicons.glyphMap | 'fuel-pump';

export interface TintedIcon {
  icon: IconName;
  tint: TintName;
}

export const ENTRY_TYPE_ICONS: Record<DisplayType, TintedIcon> = {
  fill: { icon: 'fuel-pump', tint: 'gold' },
  charge: { icon: 'flash', tint: 'gold' },
  service: { icon: 'construct', tint: 'blue' },
  insurance: { icon: 'shield-checkmark', tint: 'green' },
  tax: { icon: 'receipt', tint: 'violet' },
  toll: { icon: 'trail-sign', tint: 'orange' },
  parking: { icon: 'location', tint: 'cyan' },
  payment: { icon: 'card', tint: 'slate' },
  other: { icon: 'pricetag', tint: 'pink' },
};

export const DOCUMENT_KIND_ICONS: Record<DocumentKind, TintedIcon> = {
  registration: { icon: 'document-text', tint: 'blue' },
  insurance: { icon: 'shield-checkmark', tint: 'green' },
  inspection: { icon: 'construct', tint: 'cyan' },
  licence: { icon: 'id-card', tint: 'orange' },
  roadTax: { icon: 'receipt', tint: 'pink' },
  contract: { icon: 'reader', tint: 'violet' },
  breakdown: { icon: 'help-buoy', tint: 'gold' },
  other: { icon: 'document', tint: 'slate' },
};

export const OWNERSHIP_TINTS: Record<Ownership, TintName> = {
  owned: 'violet',
  leased: 'gold',
  financed: 'blue',
  subscription: 'green',
  borrowed: 'cyan',
};

export const OUTCOME_ICONS: Record<OutcomeKind, IconName> = {
  returned: 'return-down-back',
  extended: 'calendar-number',
  bought: 'key',
  sold: 'cash',
};

const JOB_PRESET_ICONS: Record<JobPresetKey, TintedIcon> = {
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
  return isPresetKey(jobKey) ? JOB_PRESET_ICONS[jobKey] : { icon: 'build', tint: 'slate' };
}
