import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '@/context/TodayProvider';
import { getAllowanceStatus } from '@/domain/allowance/allowanceStatus';
import type { CarProfile } from '@/domain/cars/car';
import { useFormatters } from '@/hooks/useFormatters';
import { BalanceChip } from '../allowance/BalanceChip';
import { StatusChip } from '../common/StatusChip';

interface ReadingEffectProps {
  profile: CarProfile;
  /** The value being typed; null while it is not a number. */
  odometer: number | null;
}

/** Shows the last reading until the typed value reaches it, then the effect of that value. */
export function ReadingEffect({ profile, odometer }: ReadingEffectProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatCalendarDate, formatDistance } = useFormatters();
  const { car } = profile;
  const date = formatCalendarDate(car.odometerUpdatedAt);
  const isComplete = odometer !== null && odometer >= car.odometer;
  const status = isComplete
    ? getAllowanceStatus({ ...profile, car: { ...car, odometer, odometerUpdatedAt: today } }, today)
    : null;
  const label = isComplete
    ? t('odometer.since', { distance: formatDistance(odometer - car.odometer, car.unit), date })
    : t('odometer.last', { distance: formatDistance(car.odometer, car.unit), date });
  return (
    <View aria-live="polite" className="flex-row flex-wrap justify-center gap-2">
      <StatusChip label={label} />
      {status ? <BalanceChip status={status} background="surface" /> : null}
    </View>
  );
}
