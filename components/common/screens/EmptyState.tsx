import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { RoadIllustration } from './RoadIllustration';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

/** A picture and a sentence. The children are its actions. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Card className="gap-4 p-5 pb-6">
      <RoadIllustration icon={icon} />
      <View className="gap-1">
        <AppText role="heading" variant="title" className="text-center">
          {title}
        </AppText>
        {message ? (
          <AppText color="onSurfaceVariant" className="text-center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? <View className="gap-2">{children}</View> : null}
    </Card>
  );
}
