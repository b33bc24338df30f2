import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CalendarDate } from '@/domain/calendarDate';
import { toReceiptAttachment } from '@/domain/documents/attachment';
import { joinDetails } from '@/utils/text';
import { FieldFrame } from '../common/forms/FieldFrame';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/rows/ListRow';
import { Thumbnail } from './Thumbnail';

interface ReceiptRowProps {
  /** A staged or stored path. */
  path: string;
  carName: string;
  date: CalendarDate;
  onRemove: () => void;
}

export function ReceiptRow({ path, carName, date, onRemove }: ReceiptRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPdf = toReceiptAttachment(path).mime === 'application/pdf';
  const shareTitle = joinDetails(carName, t('receipt.title'), date);
  return (
    <FieldFrame>
      <View className="flex-1 pl-3">
        <ListRow
          leading={<Thumbnail icon="receipt" tint="slate" imagePath={isPdf ? undefined : path} />}
          title={t('receipt.title')}
          subtitle={joinDetails(
            isPdf && t('documents.pdfCount', { count: 1 }),
            t('receipt.viewHint'),
          )}
          aria-label={t('receipt.view')}
          accessory={null}
          onPress={() => navigation.navigate('ReceiptViewer', { path, shareTitle })}
        />
      </View>
      <IconButton
        variant="plain"
        icon="close-circle"
        label={t('receipt.remove')}
        onPress={onRemove}
      />
    </FieldFrame>
  );
}
