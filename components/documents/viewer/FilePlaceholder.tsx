import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { IconName } from '@/constants/icons';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { EmptyState } from '../../common/screens/EmptyState';

interface FilePlaceholderProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Fills the viewer when there is no file to show. */
export function FilePlaceholder(props: FilePlaceholderProps): ReactNode {
  const { horizontalPadding } = useLayoutMetrics();
  return (
    <ScrollView
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: horizontalPadding,
      }}
    >
      <EmptyState {...props} />
    </ScrollView>
  );
}
