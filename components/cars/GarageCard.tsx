import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { OWNERSHIP_TINTS } from '@/constants/icons';
import { useToday } from '@/context/TodayProvider';
import { getAllowanceStatus } from '@/domain/allowance/allowanceStatus';
import type { GarageProfile } from '@/database/views/garage';
import { useFormatters } from '@/hooks/useFormatters';
import { AllowanceBar } from '../allowance/AllowanceBar';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { RowFigure } from '../common/rows/RowFigure';
import { StatusChip } from '../common/StatusChip';
import { DueJobChip } from '../schedules/DueJobChip';
import { CarStatusChip } from './CarStatusChip';
import { describeCarModel } from './describeCarModel';

interface GarageCardProps {
  profile: GarageProfile;
}

export function GarageCard({ profile }: GarageCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatNumber } = useFormatters();
  const { car, dueJob } = profile;
  const status = car.archived ? null : getAllowanceStatus(profile, today);
  // A due job replaces every chip but the gauge's.
  const hasStatusChip = !car.archived && (status !== null || dueJob === null);
  return (
    <Pressable
      role="button"
      className="active:opacity-80"
      onPress={() => navigation.navigate('CarDetail', { carId: car.id })}
    >
      <Card className="gap-3 p-[18px]">
        <View className="flex-row items-center gap-3">
          <IconTile
            icon="car-sport"
            tint={car.archived ? 'slate' : OWNERSHIP_TINTS[car.ownership]}
            size={52}
          />
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <View className="max-w-full grow">
              <AppText variant="heading">{car.name}</AppText>
              <AppText variant="caption" color="onSurfaceVariant">
                {describeCarModel(car) || t(`cars.fuelType.${car.fuelType}`)}
              </AppText>
            </View>
            <StatusChip label={t(`cars.ownership.${car.ownership}`)} />
          </View>
        </View>
        {status ? <AllowanceBar status={status} /> : null}
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <RowFigure value={formatNumber(car.odometer)} unit={car.unit} />
          {hasStatusChip ? <CarStatusChip profile={profile} /> : null}
          {dueJob ? <DueJobChip forecast={dueJob} /> : null}
        </View>
      </Card>
    </Pressable>
  );
}
