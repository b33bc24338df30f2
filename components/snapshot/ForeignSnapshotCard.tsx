import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForeignSnapshot } from '@/hooks/snapshot/useForeignSnapshots';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { ListRow } from '../common/rows/ListRow';
import { Spinner } from '../common/Spinner';

interface ForeignSnapshotCardProps {
  path: string;
}

/** Offers a snapshot that another installation wrote. */
export function ForeignSnapshotCard({ path }: ForeignSnapshotCardProps): ReactNode {
  const { t } = useTranslation();
  const { description, openReview, showActions } = useForeignSnapshot(path);
  const isReading = description.state === 'reading';
  return (
    <Card className="px-4 py-1.5">
      <ListRow
        icon="cloud-download"
        tint={description.state === 'unreadable' ? 'orange' : 'blue'}
        title={description.title}
        subtitle={description.detail}
        accessory={isReading ? <Spinner /> : undefined}
        onPress={isReading ? undefined : showActions}
      />
      {description.state === 'restorable' ? (
        <ActionButton
          label={t('snapshot.found.restore')}
          icon="download"
          className="mb-3"
          onPress={openReview}
        />
      ) : null}
    </Card>
  );
}
