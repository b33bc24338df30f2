import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import { countDaysBetween, type CalendarDate } from '@/domain/calendarDate';
import type { DocumentStatus } from '@/domain/documents/document';
import { StatusChip } from '../common/StatusChip';
import type { StatusTone } from '../common/statusTones';

const TONES: Record<DocumentStatus, StatusTone> = {
  valid: 'success',
  expiring: 'warning',
  expired: 'danger',
  noExpiry: 'neutral',
  replaced: 'neutral',
  retired: 'neutral',
};

interface DocumentStatusChipProps {
  status: DocumentStatus;
  expiresAt: CalendarDate | null;
  /** Uses the neutral tone, for a document that needs no action. */
  isMuted: boolean;
}

export function DocumentStatusChip({
  status,
  expiresAt,
  isMuted,
}: DocumentStatusChipProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const label =
    status === 'expiring'
      ? t('documents.daysLeft', { count: countDaysBetween(today, expiresAt ?? today) })
      : t(`documents.statuses.${status}`);
  return <StatusChip label={label} tone={isMuted ? 'neutral' : TONES[status]} />;
}
