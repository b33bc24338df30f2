import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NEARBY_STATION_COUNT } from '@/domain/fuel/searchArea';
import { SkeletonBlock } from '../common/SkeletonBlock';

/** Has the height of `NearbyPrices`, so that the gauge stays in position when prices arrive. */
export function NearbyPricesSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock className="my-[3px] h-3 w-3/5 rounded-full" />
      {Array.from({ length: NEARBY_STATION_COUNT }, (_, index) => (
        <View key={index} className="h-[26px] flex-row items-center gap-3">
          <View className="flex-1 flex-row items-center gap-1.5">
            <SkeletonBlock className="h-3.5 w-1/4 rounded-full" />
            <SkeletonBlock className="h-3 w-3/5 rounded-full" />
          </View>
          <SkeletonBlock className="h-5 w-16 rounded-full" />
        </View>
      ))}
      <SkeletonBlock className="mt-3.5 h-3 w-2/5 rounded-full" />
    </>
  );
}
