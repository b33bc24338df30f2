import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/context/TodayProvider';
import type { CalendarDate } from '@/domain/calendarDate';
import type { DocumentKind } from '@/domain/documents/document';
import { useFormatters } from '@/hooks/useFormatters';
import { NoticeBanner } from '../../common/NoticeBanner';

interface ReplacementNoticeProps {
  kind: DocumentKind;
  /** The expiry of the document being edited, or an empty string. */
  expiresAt: CalendarDate;
  /** The latest expiry among the car's other documents of `kind`. */
  currentExpiresAt: CalendarDate;
}

export function ReplacementNotice({
  kind,
  expiresAt,
  currentExpiresAt,
}: ReplacementNoticeProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const date = useFormatters().formatCalendarDate(currentExpiresAt);
  const document = t(`documentEditor.kindNames.${kind}`);
  if (expiresAt === '')
    return <NoticeBanner message={t('documentEditor.expiryNeeded', { document, date })} />;
  if (expiresAt === currentExpiresAt) return null;
  if (expiresAt < currentExpiresAt)
    return <NoticeBanner message={t('documentEditor.alreadyReplaced', { date })} />;
  const messageKey =
    currentExpiresAt < today ? 'documentEditor.replacesExpired' : 'documentEditor.replacesValid';
  return <NoticeBanner tone="success" message={t(messageKey, { document, date })} />;
}
