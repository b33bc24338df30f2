import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from './RowGroup';
import { SkeletonBlock } from '../SkeletonBlock';

interface SkeletonRowsProps {
  rowCount: number;
}

export function SkeletonRows({ rowCount }: SkeletonRowsProps): ReactNode {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-3">
          <SkeletonBlock className="h-11 w-11 rounded-2xl" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5 w-2/5 rounded-full" />
            <SkeletonBlock className="h-3 w-3/5 rounded-full" />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
