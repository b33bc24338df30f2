import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { getExpectedDistance, isEarlyEstimate } from '@/domain/contracts/overrun';
import { useAllowanceText } from '@/hooks/allowance/useAllowanceText';
import { useFormatters } from '@/hooks/useFormatters';
import { GradientCardHeader } from '../common/GradientCardHeader';
import { MainFigure } from '../common/MainFigure';
import { BalanceChip } from './BalanceChip';
import { SettlementHeadline } from './SettlementHeadline';

interface PlanHeadlineProps {
  status: AllowanceStatus;
}

export function PlanHeadline({ status }: PlanHeadlineProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { describeCountdown } = useAllowanceText();
  const { car, phase, renewsMonthly, projectedDistance, remainingDistance } = status;

  function getOverline(): string {
    if (renewsMonthly || phase === 'notStarted') return describeCountdown(status);
    if (projectedDistance === null) return t('allowance.tooEarly');
    if (phase === 'ended') return t('plan.atTheEnd');
    return t(isEarlyEstimate(status) ? 'allowance.earlyEstimate' : 'plan.atThisPace');
  }

  if (projectedDistance !== null || remainingDistance < 0) {
    return (
      <SettlementHeadline
        overline={getOverline()}
        status={status}
        totalDistance={getExpectedDistance(status)}
      />
    );
  }
  return (
    <>
      <GradientCardHeader overline={getOverline()}>
        <BalanceChip status={status} />
      </GradientCardHeader>
      <MainFigure
        value={formatNumber(remainingDistance)}
        suffix={t('plan.leftSuffix', { unit: car.unit })}
      />
    </>
  );
}
