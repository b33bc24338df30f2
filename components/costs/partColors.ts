import { FIXED_COLORS, TINTS } from '@/constants/tokens';
import type { CostPartKind } from '@/domain/costs/costPart';
import { getEntryTypeColor } from '../insights/chartColors';

/** An entry type has the same colour as in Insights. */
export function getPartColor(kind: CostPartKind): string {
  switch (kind) {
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
      return getEntryTypeColor(kind);
  }
}
