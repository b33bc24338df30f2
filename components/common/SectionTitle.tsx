import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
}

export function SectionTitle({ title }: SectionTitleProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5 px-1 pt-1">
      <View className="h-4 w-1.5 rounded-full bg-accent" />
      <AppText role="heading" variant="sectionTitle" className="flex-1">
        {title}
      </AppText>
    </View>
  );
}
