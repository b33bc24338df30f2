import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/screens/EmptyState';
import { NoticeBanner } from '../common/NoticeBanner';

/** An entry name can be 65,535 characters long. */
const MAX_DETAIL_LENGTH = 200;

interface BackupFailureCardProps {
  title: string;
  message: string;
  detail: string | null;
}

export function BackupFailureCard({ title, message, detail }: BackupFailureCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="warning" title={title} message={message}>
      {detail ? (
        <NoticeBanner
          message={t('backup.failureDetail', { detail: detail.slice(0, MAX_DETAIL_LENGTH) })}
        />
      ) : null}
      <NoticeBanner tone="success" icon="shield-checkmark" message={t('errors.readMessage')} />
    </EmptyState>
  );
}
