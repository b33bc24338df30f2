import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ENTRY_TYPE_ICONS } from '@/constants/icons';
import type { EntryItem } from '@/domain/story';
import { useFormatters } from '@/hooks/useFormatters';
import { useFuelFormatters } from '@/hooks/useFuelFormatters';
import { joinDetails } from '@/utils/text';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

const NOTE_LINE_COUNT = 3;

interface EntryRowProps {
  item: EntryItem;
  /** The date and car, which precede the entry's own details. */
  caption: string;
}

export function EntryRow({ item, caption }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { formatEconomy, formatQuantity } = useFuelFormatters();
  const { record: entry, car, consumption, frequency } = item;
  const { quantity, quantityUnit, note, receiptPath } = entry;
  const amount = formatMoney(entry.amountCents, entry.currency);
  const title = joinDetails(
    t(`entryTypes.${entry.type}`),
    quantity && quantityUnit && formatQuantity(quantity, quantityUnit),
  );
  const subtitle = joinDetails(
    caption,
    consumption && quantityUnit && formatEconomy(consumption, car.unit, quantityUnit),
    frequency && t(`series.frequency.${frequency}`),
    note?.replace(/\s+/g, ' '),
  );
  return (
    <ListRow
      {...ENTRY_TYPE_ICONS[entry.type]}
      title={title}
      subtitle={subtitle}
      subtitleLineCount={note ? NOTE_LINE_COUNT : undefined}
      aria-label={joinDetails(title, amount, subtitle, receiptPath && t('story.hasReceipt'))}
      trailing={
        <View className="flex-row items-center gap-0.5">
          {receiptPath ? <Icon name="attach" size={16} color="onSurfaceVariant" /> : null}
          <AppText variant="smallFigure">{amount}</AppText>
        </View>
      }
      onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
    />
  );
}
