import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { IconButton } from '../../common/IconButton';

interface PageControlProps {
  pageIndex: number;
  pageCount: number;
  onSelect: (pageIndex: number) => void;
}

/** Floats over the bottom of its parent. Both buttons wrap around. */
export function PageControl({ pageIndex, pageCount, onSelect }: PageControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="absolute bottom-3 flex-row items-center self-center">
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t('viewer.previousFile')}
        onPress={() => onSelect((pageIndex + pageCount - 1) % pageCount)}
      />
      <AppText variant="label" aria-live="polite">
        {t('viewer.position', { position: pageIndex + 1, fileCount: pageCount })}
      </AppText>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t('viewer.nextFile')}
        onPress={() => onSelect((pageIndex + 1) % pageCount)}
      />
    </Card>
  );
}
