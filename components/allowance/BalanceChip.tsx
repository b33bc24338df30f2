import type { ReactNode } from 'react';
import type { AllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { useAllowanceText } from '@/hooks/allowance/useAllowanceText';
import { StatusChip } from '../common/StatusChip';

const TREND_STYLES = {
  ahead: { gradient: 'ahead', surface: 'success', icon: 'trending-up' },
  behind: { gradient: 'behind', surface: 'warning', icon: 'trending-down' },
  none: { gradient: 'slate', surface: 'neutral', icon: undefined },
} as const;

interface BalanceChipProps {
  status: AllowanceStatus;
  background?: 'gradient' | 'surface';
}

export function BalanceChip({ status, background = 'gradient' }: BalanceChipProps): ReactNode {
  const { label, trend } = useAllowanceText().describeBalance(status);
  const style = TREND_STYLES[trend];
  return (
    <StatusChip
      label={label}
      tone={style[background]}
      icon={background === 'gradient' ? style.icon : undefined}
    />
  );
}
