import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { getActiveTerm, getAllowanceStatus } from '@/domain/allowance/allowanceStatus';
import type { CarProfile } from '@/domain/cars/car';
import { countRemainingPayments, getActiveFinance } from '@/domain/contracts/finance';
import { useAllowanceText } from '@/hooks/allowance/useAllowanceText';
import { BalanceChip } from '../allowance/BalanceChip';
import { StatusChip } from '../common/StatusChip';

interface CarStatusChipProps {
  profile: CarProfile;
}

export function CarStatusChip({ profile }: CarStatusChipProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { describeRemaining } = useAllowanceText();
  const finance = getActiveFinance(profile);
  const status = getAllowanceStatus(profile, today);

  if (status) {
    const isInsideAllowance = status.phase !== 'notStarted' && status.rolloverDistance >= 0;
    return isInsideAllowance ? (
      <StatusChip tone="success" label={describeRemaining(status)} />
    ) : (
      <BalanceChip status={status} background="surface" />
    );
  }
  if (finance?.endDate) {
    return (
      <StatusChip
        label={t('cars.paymentsLeft', { count: countRemainingPayments(finance.endDate, today) })}
      />
    );
  }
  return getActiveTerm(profile) ? <StatusChip label={t('cars.noLimit')} /> : null;
}
