import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { EmptyState } from '@/components/common/screens/EmptyState';
import { PendingScreen } from '@/components/common/screens/PendingScreen';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { ScreenHeader } from '@/components/common/screens/ScreenHeader';
import { DocumentViewer } from '@/components/documents/viewer/DocumentViewer';
import { useDocumentDetail } from '@/hooks/documents/useDocuments';
import type { StackScreenProps } from '../navigation/routes';

export function DocumentViewerScreen({
  navigation,
  route,
}: StackScreenProps<'DocumentViewer'>): ReactNode {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const query = useDocumentDetail(documentId);
  if (!query.isSuccess)
    return <PendingScreen title={t('viewer.title')} query={query} skeleton="detail" />;

  if (query.data) {
    // A different set of files resets the page index and the zoom.
    const filePaths = query.data.document.files.map(({ path }) => path);
    return <DocumentViewer key={filePaths.join()} detail={query.data} />;
  }
  return (
    <ScreenContainer header={<ScreenHeader title={t('viewer.title')} />}>
      <EmptyState
        icon="trash"
        title={t('viewer.deletedTitle')}
        message={t('viewer.deletedMessage')}
      >
        <ActionButton
          label={t('viewer.seeDocuments')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Documents' })}
        />
      </EmptyState>
    </ScreenContainer>
  );
}
