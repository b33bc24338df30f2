import { ENTRY_TYPE_ICONS } from '@/constants/icons';
import { FIXED_COLORS, TINTS } from '@/constants/tokens';
import type { CostPartKind } from '@/domain/costs/costPart';

/** Entries keep the colour of their type, and what the car itself cost is slate or near it. */
export function getPartColor(kind: CostPartKind): string {
  switch (kind) {
    case 'fill':
      return FIXED_COLORS.accent;
    case 'lostValue':
      return TINTS.slate;
    case 'deposit':
      return FIXED_COLORS.onGradientVariant;
    case 'payOff':
    case 'finalPayment':
    case 'buyOut':
    case 'settlement':
      return FIXED_COLORS.behindText;
    case 'refund':
    case 'estimatedValue':
    case 'salePrice':
      return FIXED_COLORS.aheadText;
    default:
      return TINTS[ENTRY_TYPE_ICONS[kind].tint];
  }
}
