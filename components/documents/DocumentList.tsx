import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '@/context/TodayProvider';
import type { DocumentListData } from '@/database/documents';
import type { Car } from '@/domain/cars/car';
import { buildDocumentList, type DocumentListItem } from '@/domain/documents/documentList';
import { useContentPadding } from '@/hooks/useContentPadding';
import { AppText } from '../common/AppText';
import { ArchiveToggle } from '../common/ArchiveToggle';
import { Icon } from '../common/Icon';
import { RowGroupItem } from '../common/rows/RowGroupItem';
import { SectionTitle } from '../common/SectionTitle';
import { DashedButton } from './DashedButton';
import { DocumentRow } from './DocumentRow';
import { RoadsideCard } from './roadside/RoadsideCard';

interface DocumentListProps {
  listData: DocumentListData;
}

function getItemKey(item: DocumentListItem): string {
  switch (item.type) {
    case 'document':
      return item.document.id;
    case 'heading':
      return [item.type, item.car?.id, item.isInArchive].join(':');
    case 'addPrompt':
      return [item.type, item.car.id].join(':');
    case 'archiveToggle':
      return item.type;
  }
}

export function DocumentList({ listData: { cars, documents } }: DocumentListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const contentPadding = useContentPadding();
  const [isArchiveExpanded, setIsArchiveExpanded] = useState(false);
  const items = useMemo(
    () => buildDocumentList(cars, documents, today, isArchiveExpanded),
    [cars, documents, today, isArchiveExpanded],
  );

  const listRef = useRef<FlashListRef<DocumentListItem>>(null);
  useScrollToTop(listRef);

  function getOwnerName(car: Car | null): string {
    if (!car) return t('documents.me');
    return car.archived ? t('documents.archivedCar', { car: car.name }) : car.name;
  }

  function renderItem(item: DocumentListItem): ReactElement {
    if (item.type === 'document')
      return (
        <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
          <DocumentRow
            document={item.document}
            status={item.status}
            isInArchive={item.isInArchive}
          />
        </RowGroupItem>
      );
    if (item.type === 'heading')
      return (
        <View className="py-3">
          <SectionTitle title={getOwnerName(item.car)} />
        </View>
      );
    if (item.type === 'archiveToggle')
      return (
        <View className="pt-3">
          <ArchiveToggle
            label={t('documents.archive', { documentCount: item.documentCount })}
            isExpanded={isArchiveExpanded}
            onChange={setIsArchiveExpanded}
          />
        </View>
      );
    const { id: carId, name } = item.car;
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
      ListHeaderComponent={cars.some((car) => !car.archived) ? RoadsideCard : undefined}
      keyExtractor={getItemKey}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
      renderItem={({ item }) => renderItem(item)}
    />
  );
}
