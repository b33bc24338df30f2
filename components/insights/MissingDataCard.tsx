import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { TintedIcon } from '@/constants/icons';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { InsightCard } from './InsightCard';

interface MissingDataCardProps extends TintedIcon, PropsWithChildren {
  title: string;
  reason: string;
  hint: string;
}

/** Replaces a chart that has no data, and says what to log. */
export function MissingDataCard({
  title,
  icon,
  tint,
  reason,
  hint,
  children,
}: MissingDataCardProps): ReactNode {
  return (
    <InsightCard title={title}>
      <View className="mt-1 flex-row items-center gap-3">
        <IconTile icon={icon} tint={tint} />
        <View className="flex-1">
          <AppText variant="rowTitle">{reason}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {hint}
          </AppText>
        </View>
      </View>
      {children}
    </InsightCard>
  );
}
