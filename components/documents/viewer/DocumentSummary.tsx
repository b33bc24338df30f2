import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useToday } from '@/context/TodayProvider';
import type { DocumentDetail } from '@/database/documents';
import type { DocumentStatus } from '@/domain/documents/document';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails, preventLineBreaks } from '@/utils/text';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { ListRow } from '../../common/rows/ListRow';
import { DocumentStatusChip } from '../DocumentStatusChip';

/** A long note or large text scrolls inside this share of the window, so the file stays visible. */
const MAX_HEIGHT_RATIO = 0.22;

interface DocumentSummaryProps {
  detail: DocumentDetail;
  status: DocumentStatus;
}

export function DocumentSummary({ detail, status }: DocumentSummaryProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatCalendarDate } = useFormatters();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const { title, expiresAt, addedAt, note, provider, policyNumber, assistancePhone } =
    detail.document;
  const detailLines = [
    joinDetails(provider, policyNumber),
    assistancePhone && `${t('documents.assistancePhone')}: ${preventLineBreaks(assistancePhone)}`,
    note !== title && note,
  ].filter(Boolean);

  function describeValidity(): string {
    const date = formatCalendarDate(expiresAt ?? addedAt, 'dayMonthYear');
    if (expiresAt === null) return t('viewer.addedOn', { date });
    return t(expiresAt < today ? 'viewer.wasValidUntil' : 'viewer.validUntil', { date });
  }

  return (
    <Card className="overflow-hidden">
      <ScrollView style={{ maxHeight }} contentContainerClassName="px-5 py-0.5">
        <ListRow
          title={detail.car?.name ?? t('documents.me')}
          subtitle={describeValidity()}
          trailing={
            <DocumentStatusChip
              status={status}
              expiresAt={expiresAt}
              isMuted={detail.car?.archived === true}
            />
          }
        />
        {detailLines.length > 0 ? (
          <AppText selectable variant="caption" className="border-t border-border py-3">
            {detailLines.join('\n')}
          </AppText>
        ) : null}
      </ScrollView>
    </Card>
  );
}
