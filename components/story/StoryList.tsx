import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { StoryRow } from '@/domain/story/story';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useStoryRows } from '@/hooks/story/useStoryRows';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/screens/EmptyState';
import { QueryFallback } from '../common/screens/QueryFallback';
import { NoEntriesState } from './NoEntriesState';
import { StoryListRow } from './StoryListRow';

interface StoryListProps {
  /** Null lists every car. */
  carId: string | null;
  searchText: string;
  showsCarName: boolean;
  isElectric: boolean;
  onAddEntry: () => void;
  onClearSearch: () => void;
}

function getRowType(row: StoryRow): string {
  return row.type === 'month' ? row.type : row.item.kind;
}

export function StoryList({
  carId,
  searchText,
  showsCarName,
  isElectric,
  onAddEntry,
  onClearSearch,
}: StoryListProps): ReactNode {
  const { t } = useTranslation();
  const { paddingHorizontal, paddingBottom } = useContentPadding();
  const query = useStoryRows(carId, searchText);
  const { hasNextPage, isFetching } = query;
  const rows = query.isSuccess ? query.data : [];
  const hasNoEntries =
    rows.length > 0 && !hasNextPage && rows.every((row) => getRowType(row) !== 'entry');

  const listRef = useRef<FlashListRef<StoryRow>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [carId, searchText]);

  const renderRow = useCallback<ListRenderItem<StoryRow>>(
    ({ item }) => <StoryListRow row={item} showsCarName={showsCarName} />,
    [showsCarName],
  );

  function loadNextPage(): void {
    // `fetchNextPage` would cancel a refetch in progress and leave the loaded pages stale.
    if (hasNextPage && !isFetching) void query.fetchNextPage();
  }

  if (!query.isSuccess) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingTop: 12, paddingHorizontal, paddingBottom }}
      >
        <QueryFallback query={query} skeleton="list" />
      </ScrollView>
    );
  }
  const emptyState = (
    <EmptyState icon="search" title={t('common.noMatches')} message={t('story.noMatchesMessage')}>
      <ActionButton label={t('story.clearSearch')} onPress={onClearSearch} />
    </EmptyState>
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={getRowType}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal, paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={<View className="pt-3">{emptyState}</View>}
      ListFooterComponent={
        hasNoEntries ? <NoEntriesState isElectric={isElectric} onAddEntry={onAddEntry} /> : null
      }
      onEndReachedThreshold={1}
      onEndReached={loadNextPage}
    />
  );
}
