import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/rows/ListRow';
import { useEraseData } from '@/hooks/settings/useEraseData';
import { Spinner } from '../common/Spinner';

export function EraseDataRow(): ReactNode {
  const { t } = useTranslation();
  const { isErasing, requestErasure } = useEraseData();
  return (
    <ListRow
      icon="trash"
      tint="red"
      title={t('erase.title')}
      titleColor="danger"
      accessory={isErasing ? <Spinner label={t('erase.erasing')} color="danger" /> : null}
      onPress={isErasing ? undefined : requestErasure}
    />
  );
}
