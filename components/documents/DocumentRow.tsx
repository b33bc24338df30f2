import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DOCUMENT_KIND_ICONS } from '@/constants/icons';
import type { Attachment } from '@/domain/documents/attachment';
import type { DocumentStatus } from '@/domain/documents/document';
import type { DocumentWithFiles } from '@/domain/documents/documentList';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { getDocumentTitle } from '@/utils/documents/documentText';
import { joinDetails, preventLineBreaks } from '@/utils/text';
import { ListRow } from '../common/rows/ListRow';
import { DocumentStatusChip } from './DocumentStatusChip';

const MAX_DETAIL_COUNT = 2;

interface DocumentRowProps {
  document: DocumentWithFiles;
  status: DocumentStatus;
  isInArchive: boolean;
}

function describeFiles(files: Attachment[], t: TFunction): string {
  const pdfCount = files.filter(({ mime }) => mime === 'application/pdf').length;
  const photoCount = files.length - pdfCount;
  return joinDetails(
    photoCount > 0 && t('documents.photoCount', { count: photoCount }),
    pdfCount > 0 && t('documents.pdfCount', { count: pdfCount }),
  );
}

export function DocumentRow({ document, status, isInArchive }: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCalendarDate } = useFormatters();
  const { isCompact } = useLayoutMetrics();
  const { id: documentId, kind, title, provider, expiresAt, files } = document;
  const details = [
    title && kind !== 'other' ? t(`documentKinds.${kind}`) : provider,
    expiresAt && preventLineBreaks(formatCalendarDate(expiresAt, 'dayMonthYear')),
    describeFiles(files, t),
  ];
  return (
    <ListRow
      {...DOCUMENT_KIND_ICONS[kind]}
      title={getDocumentTitle(document, t)}
      subtitle={joinDetails(...details.filter(Boolean).slice(0, MAX_DETAIL_COUNT))}
      trailing={
        <View className={isCompact ? 'w-full flex-row' : ''}>
          <DocumentStatusChip status={status} expiresAt={expiresAt} isMuted={isInArchive} />
        </View>
      }
      onPress={() => navigation.navigate('DocumentViewer', { documentId })}
    />
  );
}
