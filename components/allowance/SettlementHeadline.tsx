import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { calculateSettlement } from '@/domain/contracts/settlement';
import { useFormatters } from '@/hooks/useFormatters';
import { GradientCardHeader } from '../common/GradientCardHeader';
import { MainFigure } from '../common/MainFigure';
import { StatusChip } from '../common/StatusChip';

interface SettlementHeadlineProps {
  overline: string;
  status: AllowanceStatus;
  totalDistance: number;
}

/** Shows the charge or refund for `totalDistance`; without a rate, its difference from the cap. */
export function SettlementHeadline({
  overline,
  status: { car, term },
  totalDistance,
}: SettlementHeadlineProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatEstimate, formatNumber } = useFormatters();
  const { excessDistance, chargeCents, refundCents } = calculateSettlement(term, totalDistance);
  const isOver = excessDistance > 0;
  const distance = Math.abs(excessDistance);
  const amountCents = isOver ? chargeCents : refundCents;

  if (amountCents) {
    return (
      <>
        <GradientCardHeader overline={overline}>
          <StatusChip
            tone={isOver ? 'behind' : 'ahead'}
            label={t(isOver ? 'allowance.over' : 'plan.spare', {
              distance: formatDistance(distance, car.unit),
            })}
          />
        </GradientCardHeader>
        <MainFigure
          prefix={t('plan.about')}
          value={formatEstimate(amountCents, term.currency)}
          suffix={isOver ? undefined : t('plan.back')}
        />
      </>
    );
  }
  return (
    <>
      <GradientCardHeader overline={overline}>
        {isOver && chargeCents === 0 ? (
          <StatusChip tone="ahead" label={t('plan.withinTolerance')} />
        ) : null}
      </GradientCardHeader>
      <MainFigure
        value={formatNumber(distance)}
        suffix={t(isOver ? 'plan.overSuffix' : 'plan.spareSuffix', { unit: car.unit })}
      />
    </>
  );
}
