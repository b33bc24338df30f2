import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useToday } from '@/context/TodayProvider';
import type { Glance } from '@/database/views/glance';
import { getAllowanceStatus } from '@/domain/allowance/allowanceStatus';
import { CompactGaugeCard } from '../allowance/CompactGaugeCard';
import { CarSummaryCard } from '../cars/CarSummaryCard';
import { ActionButton } from '../common/ActionButton';

interface DefaultCarCardProps {
  glance: Glance;
}

/** Shows the default car's gauge or summary, or offers to add a car when all are archived. */
export function DefaultCarCard({
  glance: { defaultProfile, lastFill },
}: DefaultCarCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  if (!defaultProfile)
    return (
      <ActionButton label={t('cars.add')} onPress={() => navigation.navigate('CarEditor', {})} />
    );

  const status = getAllowanceStatus(defaultProfile, today);
  if (status) return <CompactGaugeCard status={status} />;

  const { car } = defaultProfile;
  return (
    <Pressable
      role="button"
      className="active:opacity-90"
      onPress={() => navigation.navigate('CarDetail', { carId: car.id })}
    >
      <CarSummaryCard car={car} lastFill={lastFill} />
    </Pressable>
  );
}
