import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '@/context/TodayProvider';
import type { DocumentListData } from '@/database/documents';
import { buildDocumentList, type DocumentListItem } from '@/domain/documents/documentList';
import { useContentPadding } from '@/hooks/useContentPadding';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { RowGroupItem } from '../common/rows/RowGroupItem';
import { SectionTitle } from '../common/SectionTitle';
import { DashedButton } from './DashedButton';
import { DocumentRow } from './DocumentRow';

interface DocumentListProps {
  listData: DocumentListData;
}

function getItemKey(item: DocumentListItem): string {
  return item.type === 'document' ? item.document.id : `${item.type}:${item.car.id}`;
}

export function DocumentList({ listData: { cars, documents } }: DocumentListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const contentPadding = useContentPadding();
  const items = useMemo(() => buildDocumentList(cars, documents, today), [cars, documents, today]);

  const listRef = useRef<FlashListRef<DocumentListItem>>(null);
  useScrollToTop(listRef);

  function renderItem(item: DocumentListItem): ReactElement {
    if (item.type === 'document')
      return (
        <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          <DocumentRow document={item.document} status={item.status} />
        </RowGroupItem>
      );
    const { id: carId, name, archived } = item.car;
    if (item.type === 'carHeading')
      return (
        <View className="py-3">
          <SectionTitle title={archived ? t('documents.archivedCar', { car: name }) : name} />
        </View>
      );
    return (
      <DashedButton
        label={t('documents.addFirstFor', { car: name })}
        className="min-h-16 flex-row gap-2 rounded-card px-4"
        onPress={() => navigation.navigate('DocumentEditor', { carId })}
      >
        <Icon name="camera-outline" color="onSurfaceVariant" />
        <AppText variant="label" color="onSurfaceVariant" className="shrink">
          {t('documents.addFirst')}
        </AppText>
      </DashedButton>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...contentPadding, paddingTop: 0 }}
      renderItem={({ item }) => renderItem(item)}
    />
  );
}
