import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters } from '@/hooks/useFormatters';
import { FigureCard } from './FigureCard';
import { ProgressBar } from './ProgressBar';

interface ProgressCardProps {
  title: string;
  /** From 0 to 1. */
  progress: number;
  fileName?: string;
  message: string;
}

export function ProgressCard({ title, progress, fileName, message }: ProgressCardProps): ReactNode {
  const { formatNumber } = useFormatters();
  return (
    <FigureCard
      overline={title}
      figure={formatNumber(progress * 100)}
      figureSuffix="%"
      fileName={fileName}
      message={message}
    >
      <View className="pb-1.5 pt-2.5">
        <ProgressBar label={title} progress={progress} />
      </View>
    </FigureCard>
  );
}
