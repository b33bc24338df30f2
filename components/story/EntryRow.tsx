import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ENTRY_TYPE_ICONS } from '@/constants/icons';
import { getDisplayType } from '@/domain/entries/entry';
import type { EntryItem } from '@/domain/story/story';
import { useAmountFormatter } from '@/hooks/entries/useAmountFormatter';
import { useFuelFormatters } from '@/hooks/entries/useFuelFormatters';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { formatJobTitle } from '@/utils/schedules/jobNames';
import { joinDetails } from '@/utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { StatusChip } from '../common/StatusChip';

const MAX_LINE_COUNT_WITH_NOTE = 3;

interface EntryRowProps {
  item: EntryItem;
  /** The date and car, which precede the entry's own details. */
  caption: string;
  warning: string | null;
}

/** Unlike in `ListRow`, the amount shares the title's line, so that the details get the full width. */
export function EntryRow({ item, caption, warning }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatAmount = useAmountFormatter();
  const { formatEconomy, formatQuantity } = useFuelFormatters();
  const { formatDistance } = useFormatters();
  const { isCompact } = useLayoutMetrics();
  const { record: entry, car, consumption, frequency } = item;
  const { fuel, chargingLocation, odometer, quantity, quantityUnit, note, receiptPath } = entry;

  const amountText = formatAmount(entry);
  const quantityText = quantity && quantityUnit && formatQuantity(quantity, quantityUnit);
  const displayType = getDisplayType(entry);
  // Both fuels of an LPG car are in litres, so the quantity does not distinguish them.
  const fuelName = car.fuelType === 'lpg' && fuel && t(`cars.fuelType.${fuel}`);
  const locationName = chargingLocation && t(`entries.chargingLocation.${chargingLocation}`);
  const name =
    formatJobTitle(entry.jobKeys, t) || fuelName || locationName || t(`entryTypes.${displayType}`);
  const title = joinDetails(name, !isCompact && quantityText);
  const details = joinDetails(
    caption,
    isCompact && quantityText,
    odometer !== null && formatDistance(odometer, car.unit),
    fuel && !entry.fullTank && t('story.partial'),
    entry.missedPreviousFill && t('story.missed'),
    consumption && quantityUnit && formatEconomy(consumption, car.unit, quantityUnit),
    frequency && t(`series.frequency.${frequency}`),
    note?.replace(/\s+/g, ' '),
  );
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        title,
        amountText,
        details,
        warning,
        receiptPath && t('story.hasReceipt'),
      )}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
      onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
    >
      <IconTile {...ENTRY_TYPE_ICONS[displayType]} size={isCompact ? 36 : 42} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-1">
          <AppText variant="rowTitle">{title}</AppText>
          {receiptPath ? <Icon name="attach" size={16} color="onSurfaceVariant" /> : null}
          <AppText variant="smallFigure" className="ml-auto">
            {amountText}
          </AppText>
        </View>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={note ? MAX_LINE_COUNT_WITH_NOTE : undefined}
        >
          {details}
        </AppText>
        {warning ? (
          <View className="mt-1.5 items-start">
            <StatusChip tone="warning" label={warning} />
          </View>
        ) : null}
      </View>
    </Pressable>
  );
}
