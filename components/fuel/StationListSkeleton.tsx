import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SkeletonBlock } from '../common/SkeletonBlock';
import { SkeletonRows } from '../common/rows/SkeletonRows';

export function StationListSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('fuel.loading')} className="gap-3">
      <View className="flex-row gap-2 pt-0.5">
        <SkeletonBlock className="h-10 w-1/4 rounded-button" />
        <SkeletonBlock className="h-10 w-1/5 rounded-button" />
        <SkeletonBlock className="h-10 w-1/4 rounded-button" />
      </View>
      <SkeletonBlock className="h-44 rounded-gradient" />
      <SkeletonRows rowCount={6} />
    </View>
  );
}
