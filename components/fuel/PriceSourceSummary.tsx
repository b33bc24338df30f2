import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getProvinceName } from '@/domain/fuel/provinces';
import { joinDetails } from '@/utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface PriceSourceSummaryProps {
  provinceId: string;
  stationCount: number;
  updateTimeText: string;
  onRefresh: () => void;
}

/** The update time is also a refresh button, for people who cannot pull the list. */
export function PriceSourceSummary({
  provinceId,
  stationCount,
  updateTimeText,
  onRefresh,
}: PriceSourceSummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-0.5 px-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="caption" color="onSurfaceVariant" className="max-w-full">
          {joinDetails(
            getProvinceName(provinceId),
            t('fuel.stationCount', { count: stationCount }),
          )}
        </AppText>
        <Pressable
          role="button"
          aria-label={`${t('fuel.refresh')}, ${updateTimeText}`}
          className="-my-[13px] flex-row items-center gap-1 py-[13px] active:opacity-60"
          onPress={onRefresh}
        >
          <AppText variant="caption" color="onSurfaceVariant">
            {updateTimeText}
          </AppText>
          <Icon name="refresh" size={14} color="onSurfaceVariant" />
        </Pressable>
      </View>
      <AppText variant="smallLabel" color="onSurfaceVariant" className="font-inter-medium">
        {t('fuel.sourceName')}
      </AppText>
    </View>
  );
}
