import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getRootErrorMessage } from '@/utils/errors';
import { ActionButton } from '../ActionButton';
import { EmptyState } from './EmptyState';
import { NoticeBanner } from '../NoticeBanner';

export interface ErrorStateProps extends PropsWithChildren {
  error: unknown;
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  error,
  title,
  message,
  onRetry,
  children,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="warning"
      title={title ?? t('errors.readTitle')}
      message={message ?? t('errors.readMessage')}
    >
      <NoticeBanner message={t('backup.failureDetail', { detail: getRootErrorMessage(error) })} />
      <ActionButton label={t('common.retry')} icon="refresh" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
