import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DOCUMENT_KIND_ICONS } from '@/constants/icons';
import type { ListedDocument } from '@/domain/documents/documentList';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { joinDetails } from '@/utils/text';
import { ListRow } from '../common/rows/ListRow';
import { describeFiles, getDocumentTitle } from './describeDocument';
import { DocumentStatusChip } from './DocumentStatusChip';
import { Thumbnail } from './Thumbnail';

export function DocumentRow({ document, status }: ListedDocument): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCalendarDate } = useFormatters();
  const { isCompact } = useLayoutMetrics();
  const { id: documentId, kind, expiresAt, files } = document;
  const firstImage = files.find(({ mime }) => mime === 'image/jpeg');
  return (
    <ListRow
      leading={<Thumbnail {...DOCUMENT_KIND_ICONS[kind]} imagePath={firstImage?.path} />}
      title={getDocumentTitle(document, t)}
      subtitle={joinDetails(
        expiresAt && formatCalendarDate(expiresAt, 'dayMonthYear'),
        describeFiles(files, t),
      )}
      trailing={
        <View className={isCompact ? 'w-full flex-row' : ''}>
          <DocumentStatusChip status={status} expiresAt={expiresAt} />
        </View>
      }
      onPress={() => navigation.navigate('DocumentViewer', { documentId })}
    />
  );
}
