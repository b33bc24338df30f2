import { ENTRY_TYPE_ICONS } from '@/constants/icons';
import { FIXED_COLORS, TINTS } from '@/constants/tokens';
import type { EntryType } from '@/domain/entries/entry';

const SERIES_COLORS = [TINTS.green, TINTS.violet, TINTS.orange, TINTS.cyan, TINTS.pink, TINTS.gold];

export function getEntryTypeColor(type: EntryType): string {
  return type === 'fill' ? FIXED_COLORS.accent : TINTS[ENTRY_TYPE_ICONS[type].tint];
}

export function getSeriesColor(seriesIndex: number): string {
  return SERIES_COLORS[seriesIndex] ?? TINTS.slate;
}
