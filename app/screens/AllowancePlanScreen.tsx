import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PaceRows } from '@/components/allowance/PaceRows';
import { PlanAction } from '@/components/allowance/PlanAction';
import { PlanChart } from '@/components/allowance/PlanChart';
import { PlanHeadline } from '@/components/allowance/PlanHeadline';
import { TripCard } from '@/components/allowance/TripCard';
import { FormScreen } from '@/components/common/screens/FormScreen';
import { GradientCard } from '@/components/common/GradientCard';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { ScreenHeader } from '@/components/common/screens/ScreenHeader';
import { useAllowancePlan } from '@/hooks/allowance/useTerm';
import type { StackScreenProps } from '../navigation/routes';

export function AllowancePlanScreen({ route }: StackScreenProps<'AllowancePlan'>): ReactNode {
  const { t } = useTranslation();
  const query = useAllowancePlan(route.params.carId);
  if (!query.isSuccess)
    return <PendingScreen title={t('plan.title')} query={query} skeleton="detail" />;

  const plan = query.data;
  return (
    <FormScreen header={<ScreenHeader title={t('plan.title')} />}>
      <GradientCard>
        <PlanHeadline status={plan.status} />
        <PlanChart plan={plan} />
      </GradientCard>
      <PaceRows plan={plan} />
      {plan.status.phase === 'ended' ? null : <TripCard status={plan.status} />}
      <PlanAction status={plan.status} />
    </FormScreen>
  );
}
