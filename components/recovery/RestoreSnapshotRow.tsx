import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshotDescription } from '@/hooks/snapshot/useSnapshotDescription';
import { ListRow } from '../common/rows/ListRow';
import { Spinner } from '../common/Spinner';

interface RestoreSnapshotRowProps {
  path: string;
  onRestore: () => void;
}

export function RestoreSnapshotRow({ path, onRestore }: RestoreSnapshotRowProps): ReactNode {
  const { t } = useTranslation();
  const description = useSnapshotDescription(path);
  const isRestorable = description.state === 'restorable';
  return (
    <ListRow
      icon="cloud-download"
      tint="blue"
      title={
        isRestorable ? t('recovery.restoreSnapshot', { date: description.date }) : description.title
      }
      subtitle={description.detail}
      accessory={description.state === 'reading' ? <Spinner /> : undefined}
      onPress={isRestorable ? onRestore : undefined}
    />
  );
}
