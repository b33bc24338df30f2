import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useToday } from '@/context/TodayProvider';
import { getAllowanceStatus, hasDistanceCap } from '@/domain/allowance/allowanceStatus';
import type { GarageProfile } from '@/database/views/garage';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { getOwnershipLabel } from '@/utils/cars/ownershipLabel';
import { AllowanceBar } from '../allowance/AllowanceBar';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { RowFigure } from '../common/rows/RowFigure';
import { StatusChip } from '../common/StatusChip';
import { DueJobChip } from '../schedules/DueJobChip';
import { CarImage } from './CarImage';
import { CarStatusChip } from './CarStatusChip';
import { describeCarModel } from './describeCarModel';
import { LicencePlate } from './LicencePlate';

const IMAGE_WIDTH_RATIO = 0.375;
const MAX_IMAGE_WIDTH = 180;
/** Scaled by the text size, so that large text moves the picture to a line above. */
const MIN_TEXT_WIDTH = 120;

interface GarageCardProps {
  profile: GarageProfile;
}

export function GarageCard({ profile }: GarageCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { contentWidth, fontScale } = useLayoutMetrics();
  const { formatNumber } = useFormatters();
  const { car, dueJob, disposal } = profile;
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
        <View className="flex-row flex-wrap-reverse items-center justify-center gap-y-2">
          <View
            className="shrink grow gap-2 pr-1"
            style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}
          >
            <View>
              <AppText variant="heading">{car.name}</AppText>
              <AppText variant="caption" color="onSurfaceVariant">
                {describeCarModel(car) || t(`cars.fuelType.${car.fuelType}`)}
              </AppText>
            </View>
            <View className="flex-row flex-wrap items-center gap-1.5">
              {car.plate ? <LicencePlate plate={car.plate} size="small" /> : null}
              <StatusChip label={getOwnershipLabel(car, hasDistanceCap(profile), t)} />
            </View>
          </View>
          <View className={car.archived ? 'opacity-60' : ''}>
            <CarImage
              picture={car}
              width={Math.min(MAX_IMAGE_WIDTH, contentWidth * IMAGE_WIDTH_RATIO)}
            />
          </View>
        </View>
        {status ? <AllowanceBar status={status} /> : null}
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <RowFigure value={formatNumber(car.odometer)} unit={car.unit} />
          {hasStatusChip ? <CarStatusChip profile={profile} /> : null}
          {disposal ? <StatusChip label={t(`termEnd.outcomes.${disposal.kind}`)} /> : null}
          {dueJob ? <DueJobChip forecast={dueJob} /> : null}
        </View>
      </Card>
    </Pressable>
  );
}
