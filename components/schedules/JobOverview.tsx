import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isJobDue, type JobForecast } from '@/domain/schedules/jobForecast';
import type { JobKey } from '@/domain/schedules/serviceJob';
import { getStatusTextKey, useJobText } from '@/hooks/schedules/useJobText';
import type { CarServices } from '@/hooks/schedules/useServiceJobs';
import { useFormatters } from '@/hooks/useFormatters';
import { roundEstimatedDistance } from '@/domain/odometer/odometerEstimate';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';
import { GradientCardHeader } from '../common/GradientCardHeader';
import { MainFigure } from '../common/MainFigure';
import { StatusChip } from '../common/StatusChip';

interface JobOverviewProps {
  overline: string;
  services: CarServices;
  forecast: JobForecast;
  /** The job that "Log service" preselects. Defaults to the due jobs. */
  loggedJobKey?: JobKey;
}

/** A job's due point on a gradient card, with the two actions that change it. */
export function JobOverview({
  overline,
  services: { car, estimatedOdometer },
  forecast,
  loggedJobKey,
}: JobOverviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCalendarDate, formatDistance, formatNumber } = useFormatters();
  const { describeDistance, describeRemainder } = useJobText();
  const { id: carId, unit } = car;
  const { limit, dueDate, dueOdometer, isDueOdometerEstimated } = forecast;

  function renderDuePoint(): ReactNode {
    if (limit !== 'distance' || dueOdometer === null)
      return <MainFigure value={dueDate ? formatCalendarDate(dueDate) : t('service.now')} />;
    if (!isDueOdometerEstimated)
      return <MainFigure value={formatNumber(dueOdometer)} suffix={unit} />;
    const value = formatNumber(roundEstimatedDistance(dueOdometer));
    return <MainFigure prefix={t('plan.about')} value={value} suffix={unit} />;
  }

  function describeOdometer(): string {
    const lastReading = t('service.lastReading', {
      distance: formatDistance(car.odometer, unit),
      date: formatCalendarDate(car.odometerUpdatedAt),
    });
    if (estimatedOdometer === null || estimatedOdometer === car.odometer) return lastReading;
    const distance = describeDistance(estimatedOdometer, unit, true);
    return `${t('service.atUsualPace', { car: car.name, distance })} ${lastReading}`;
  }

  return (
    <>
      <GradientCard>
        <GradientCardHeader overline={overline}>
          {isJobDue(forecast) ? (
            <StatusChip tone="behind" label={t(`service.chips.${getStatusTextKey(forecast)}`)} />
          ) : null}
        </GradientCardHeader>
        {renderDuePoint()}
        <AppText variant="label" color="onGradient">
          {describeRemainder(forecast, unit)}
        </AppText>
        {limit === 'distance' ? (
          <AppText variant="caption" color="onGradientVariant" className="mt-1">
            {describeOdometer()}
          </AppText>
        ) : null}
      </GradientCard>
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          size="small"
          variant="accent"
          label={t('service.log')}
          className="min-w-[45%] grow"
          onPress={() =>
            navigation.navigate('EntryEditor', { carId, type: 'service', jobKey: loggedJobKey })
          }
        />
        <ActionButton
          size="small"
          variant="muted"
          label={t('odometer.update')}
          className="grow"
          onPress={() => navigation.navigate('OdometerUpdate', { carId })}
        />
      </View>
    </>
  );
}
