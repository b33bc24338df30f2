import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingItem } from '@/domain/story/story';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';
import { ListRow } from '../common/rows/ListRow';
import { StatusChip } from '../common/StatusChip';

interface ReadingRowProps {
  item: ReadingItem;
  caption: string;
  warning: string | null;
}

export function ReadingRow({ item, caption, warning }: ReadingRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const { id: readingId, carId, odometer } = item.record;
  return (
    <ListRow
      icon="speedometer"
      title={joinDetails(t('story.reading'), formatDistance(odometer, item.car.unit))}
      subtitle={caption}
      trailing={warning ? <StatusChip tone="warning" label={warning} /> : undefined}
      onPress={() => navigation.navigate('OdometerUpdate', { carId, readingId })}
    />
  );
}
