import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { EmptyState } from '@/components/common/screens/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { QueryFallback } from '@/components/common/screens/QueryFallback';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { TabHeader } from '@/components/common/screens/TabHeader';
import { DocumentList } from '@/components/documents/DocumentList';
import { RoadsideCard } from '@/components/documents/roadside/RoadsideCard';
import { useDocumentList } from '@/hooks/documents/useDocuments';
import type { TabScreenProps } from '../navigation/routes';

export function DocumentListScreen({ navigation }: TabScreenProps<'Documents'>): ReactNode {
  const { t } = useTranslation();
  const query = useDocumentList();
  const hasActiveCar = query.isSuccess && query.data.cars.some((car) => !car.archived);
  const hasDocuments = query.isSuccess && query.data.documents.length > 0;
  const openEditor = (): void => navigation.navigate('DocumentEditor', {});

  function renderContent(): ReactNode {
    if (!query.isSuccess) return <QueryFallback query={query} skeleton="list" />;
    if (hasDocuments) return <DocumentList listData={query.data} />;
    return (
      <EmptyState
        icon="document-text"
        title={t('documents.emptyTitle')}
        message={t(hasActiveCar ? 'documents.emptyMessage' : 'documents.noCarMessage')}
      >
        <ActionButton label={t('documents.add')} onPress={openEditor} />
        {hasActiveCar ? null : (
          <ActionButton
            variant="muted"
            label={t('cars.addOne')}
            onPress={() => navigation.navigate('CarEditor', {})}
          />
        )}
      </EmptyState>
    );
  }

  const addButton = (
    <IconButton variant="accent" icon="add" label={t('documents.add')} onPress={openEditor} />
  );
  return (
    <ScreenContainer
      isScrollable={!hasDocuments}
      header={
        <TabHeader
          overline={t('documents.overline')}
          title={t('tabs.Documents')}
          actions={hasDocuments ? addButton : null}
        />
      }
    >
      {hasActiveCar && !hasDocuments ? <RoadsideCard /> : null}
      {renderContent()}
    </ScreenContainer>
  );
}
