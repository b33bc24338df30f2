import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../common/AppText';
import { OfferSummary, type OfferSummaryProps } from './OfferSummary';

interface StationRowProps extends OfferSummaryProps {
  rank: number;
  onPress: () => void;
}

export function StationRow({ rank, onPress, ...summaryProps }: StationRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      className="flex-row items-center gap-1 py-[11px] active:opacity-60"
      onPress={onPress}
    >
      <AppText variant="label" color="onSurfaceVariant" className="min-w-[26px]">
        {rank}
      </AppText>
      <View className="flex-1">
        <OfferSummary {...summaryProps} />
      </View>
    </Pressable>
  );
}
