import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import type { StationOffer } from '@/domain/fuel/stationOffer';
import { useColors } from '@/hooks/useColors';
import { useContentPadding } from '@/hooks/useContentPadding';
import type { StationFormatters } from '@/hooks/fuel/useStationFormatters';
import type { StationListingState } from '@/hooks/fuel/useStationListing';
import { AppText } from '../common/AppText';
import { RowGroupItem } from '../common/rows/RowGroupItem';
import { NoStationsState } from './NoStationsState';
import { StationRow } from './StationRow';

interface StationListProps {
  header: ReactNode;
  listing: StationListingState;
  formatters: StationFormatters;
  /** A change scrolls the list to its start. */
  searchText: string | null;
  onRefresh: () => Promise<unknown>;
  onSelect: (offer: StationOffer) => void;
}

export function StationList({
  header,
  listing,
  formatters,
  searchText,
  onRefresh,
  onSelect,
}: StationListProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const contentPadding = useContentPadding();
  // The spinner follows only a pull, because on iOS it shifts the list when it appears.
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { offers, cheapestOffer } = listing;
  const listRef = useRef<FlashListRef<StationOffer>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      ref={listRef}
      data={offers}
      keyExtractor={({ station }) => station.id}
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.onSurfaceVariant}
          colors={[colors.onPrimary]}
          progressBackgroundColor={colors.primary}
          onRefresh={() => void refreshList()}
        />
      }
      ListHeaderComponent={<View className="gap-2.5 pb-3">{header}</View>}
      ListEmptyComponent={<NoStationsState listing={listing} />}
      ListFooterComponent={
        <AppText variant="caption" color="onSurfaceVariant" className="px-1.5 pt-3 text-center">
          {t('fuel.sourceLicence')}
        </AppText>
      }
      renderItem={({ item: offer, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === offers.length - 1}>
          <StationRow
            rank={index + 1}
            offer={offer}
            isCheapest={offer.price === cheapestOffer?.price}
            formatters={formatters}
            onPress={() => onSelect(offer)}
          />
        </RowGroupItem>
      )}
    />
  );
}
