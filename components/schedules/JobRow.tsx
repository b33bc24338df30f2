import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getJobIcon } from '@/constants/icons';
import { isJobDue, type JobForecast } from '@/domain/schedules/jobForecast';
import type { DistanceUnit } from '@/domain/units';
import { useJobText } from '@/hooks/schedules/useJobText';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { formatJobTitle } from '@/utils/schedules/jobNames';
import { joinDetails } from '@/utils/text';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';

/** Keeps the bar of a job that was just done visible as a dot. */
const MIN_BAR_PERCENT = 2;

interface JobRowProps {
  forecast: JobForecast;
  unit: DistanceUnit;
}

export function JobRow({ forecast, unit }: JobRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayoutMetrics();
  const { describeInterval, describeTiming } = useJobText();
  const { job, progress } = forecast;
  const isDue = isJobDue(forecast);
  const title = formatJobTitle([job.jobKey], t);
  const timing = describeTiming(forecast, unit);
  const interval = describeInterval(job, unit);
  const barPercent = Math.min(100, Math.max(MIN_BAR_PERCENT, progress * 100));
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(title, timing, interval)}
      className="flex-row items-center gap-3 py-3.5 active:opacity-60"
      onPress={() => navigation.navigate('ServiceJob', { carId: job.carId, jobId: job.id })}
    >
      <IconTile {...getJobIcon(job.jobKey)} size={isCompact ? 36 : 42} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="rowTitle" className="max-w-full">
            {title}
          </AppText>
          <AppText variant="label" color={isDue ? 'warning' : 'onSurfaceVariant'}>
            {timing}
          </AppText>
        </View>
        <AppText variant="caption" color="onSurfaceVariant">
          {interval}
        </AppText>
        <View className="mt-1.5 h-1.5 overflow-hidden rounded-full bg-surfaceMuted">
          <View
            className={`h-full rounded-full ${isDue ? 'bg-behind' : 'bg-accent'}`}
            style={{ width: `${barPercent}%` }}
          />
        </View>
      </View>
    </Pressable>
  );
}
