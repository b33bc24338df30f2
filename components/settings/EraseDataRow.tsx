import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { ListRow } from '../common/rows/ListRow';
import { useEraseData } from '@/hooks/settings/useEraseData';

export function EraseDataRow(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { isErasing, requestErasure } = useEraseData();
  return (
    <ListRow
      icon="trash"
      tint="red"
      title={t('erase.title')}
      titleColor="danger"
      accessory={
        isErasing ? (
          <ActivityIndicator aria-label={t('erase.erasing')} color={colors.danger} />
        ) : null
      }
      onPress={isErasing ? undefined : requestErasure}
    />
  );
}
