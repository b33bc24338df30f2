import type { ReactNode } from 'react';
import { ListRow } from '../common/rows/ListRow';
import { Spinner } from '../common/Spinner';

interface UndoRowProps {
  title: string;
  subtitle: string;
  isUndoing: boolean;
  onPress: () => void;
}

export function UndoRow({ title, subtitle, isUndoing, onPress }: UndoRowProps): ReactNode {
  return (
    <ListRow
      icon="arrow-undo"
      tint="slate"
      title={title}
      subtitle={subtitle}
      accessory={isUndoing ? <Spinner label={title} color="primary" /> : undefined}
      onPress={isUndoing ? undefined : onPress}
    />
  );
}
