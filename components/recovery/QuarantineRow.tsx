import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuarantine } from '@/hooks/recovery/useQuarantine';
import { ListRow } from '../common/rows/ListRow';
import { Spinner } from '../common/Spinner';

export function QuarantineRow(): ReactNode {
  const { t } = useTranslation();
  const { fileCount, isSharing, showActions } = useQuarantine();
  if (fileCount === 0) return null;
  return (
    <ListRow
      icon="archive"
      tint="orange"
      title={t('recovery.quarantine.title')}
      subtitle={t('recovery.quarantine.detail', { count: fileCount })}
      accessory={isSharing ? <Spinner /> : undefined}
      onPress={isSharing ? undefined : showActions}
    />
  );
}
