import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { DOCUMENT_KIND_ICONS } from '@/constants/icons';
import { useToday } from '@/context/TodayProvider';
import type { CarDocument } from '@/domain/documents/document';
import { hasExpired } from '@/domain/documents/roadside';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { AppText } from '../../common/AppText';
import { IconTile } from '../../common/IconTile';
import { StatusChip } from '../../common/StatusChip';

interface DocumentTileProps {
  carId: string;
  kind: 'insurance' | 'registration' | 'licence';
  document: CarDocument | null;
}

/** Opens the document, or adds it when there is none. */
export function DocumentTile({ carId, kind, document }: DocumentTileProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { isCompact } = useLayoutMetrics();
  const { icon, tint } = DOCUMENT_KIND_ICONS[kind];
  const layoutClasses = isCompact ? 'flex-row flex-wrap gap-3 px-4' : 'flex-1 gap-2 px-1';
  const surfaceClasses = document
    ? 'border-border bg-surface'
    : 'border-dashed border-borderStrong';

  function openDocument(): void {
    if (document) navigation.navigate('DocumentViewer', { documentId: document.id });
    else navigation.navigate('DocumentEditor', { carId, kind });
  }

  return (
    <Pressable
      role="button"
      className={`items-center rounded-button border py-3.5 active:opacity-60 ${layoutClasses} ${surfaceClasses}`}
      onPress={openDocument}
    >
      <IconTile icon={document ? icon : 'add'} tint={tint} size={42} />
      <AppText variant="label" className="shrink text-center">
        {t(document ? `roadside.documents.${kind}` : `roadside.add.${kind}`)}
      </AppText>
      {document && hasExpired(document, today) ? (
        <StatusChip tone="danger" label={t('documents.statuses.expired')} />
      ) : null}
    </Pressable>
  );
}
