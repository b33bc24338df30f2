import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface InsightCardProps extends PropsWithChildren {
  title: string;
  figure?: ReactNode;
}

export function InsightCard({ title, figure, children }: InsightCardProps): ReactNode {
  return (
    <Card className="px-[18px] pb-4 pt-3.5">
      <View className="min-h-[26px] flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" variant="overline" color="onSurfaceVariant">
          {title}
        </AppText>
        {figure}
      </View>
      {children}
    </Card>
  );
}
