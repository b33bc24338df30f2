import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import type { AllowanceStatus } from '@/domain/allowance/allowanceStatus';
import {
  createOverrunAcceptance,
  getOverrunDistance,
  isOverrunAccepted,
} from '@/domain/contracts/overrun';
import { isWithinTolerance } from '@/domain/contracts/settlement';
import { useUpdateTerm } from '@/hooks/allowance/useTerm';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { ActionButton } from '../common/ActionButton';
import { NoticeBanner } from '../common/NoticeBanner';

interface PlanActionProps {
  status: AllowanceStatus;
}

/** Offers to accept an overrun or, once the term has ended, to say what happened. */
export function PlanAction({ status }: PlanActionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const updateTerm = useUpdateTerm();
  const { formatCalendarDate } = useFormatters();
  const { runAction, showSuccess } = useFeedback();
  const { car, term } = status;
  const isFree = isWithinTolerance(term, getOverrunDistance(status));

  async function acceptOverrun(): Promise<void> {
    await updateTerm(car.id, createOverrunAcceptance(status, today));
    showSuccess(t(isFree ? 'plan.acceptedFree' : 'plan.accepted'));
  }

  if (status.phase === 'ended') {
    return (
      <ActionButton
        label={t('termEnd.question')}
        onPress={() =>
          navigation.dispatch(StackActions.replace('OutcomeEditor', { carId: car.id }))
        }
      />
    );
  }
  if (getOverrunDistance(status) <= 0) return null;
  if (term.overrunAcceptedUntil && isOverrunAccepted(status, today)) {
    return (
      <NoticeBanner
        icon="notifications-off"
        message={t('plan.acceptedUntil', { date: formatCalendarDate(term.overrunAcceptedUntil) })}
      />
    );
  }
  return (
    <ActionButton
      size="small"
      variant="muted"
      label={t(isFree ? 'plan.acceptFree' : 'plan.accept')}
      onPress={() => runAction(acceptOverrun)}
    />
  );
}
