import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters } from '@/hooks/useFormatters';
import { FigureCard } from './FigureCard';
import { ProgressBar } from './ProgressBar';
import { Spinner } from './Spinner';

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
      <View className="flex-row items-center gap-3 pt-1">
        <View className="flex-1">
          <ProgressBar label={title} progress={progress} />
        </View>
        <Spinner color="accent" />
      </View>
    </FigureCard>
  );
}
