import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame } from '../common/forms/FieldFrame';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/rows/ListRow';
import { Thumbnail } from './Thumbnail';

interface ReceiptRowProps {
  /** A staged or stored path. */
  path: string;
  onRemove: () => void;
}

export function ReceiptRow({ path, onRemove }: ReceiptRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FieldFrame>
      <View className="flex-1 pl-3">
        <ListRow
          leading={<Thumbnail icon="receipt" tint="slate" imagePath={path} />}
          title={t('receipt.title')}
          subtitle={t('receipt.viewHint')}
          aria-label={t('receipt.view')}
          accessory={null}
          onPress={() => navigation.navigate('ReceiptViewer', { path })}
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
