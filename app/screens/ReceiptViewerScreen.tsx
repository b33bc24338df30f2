import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { ScreenHeader } from '@/components/common/screens/ScreenHeader';
import { FileView } from '@/components/documents/viewer/FileView';
import { ShareButton } from '@/components/documents/viewer/ShareButton';
import type { Attachment } from '@/domain/documents/attachment';
import type { StackScreenProps } from '../navigation/routes';

export function ReceiptViewerScreen({ route }: StackScreenProps<'ReceiptViewer'>): ReactNode {
  const { t } = useTranslation();
  const title = t('receipt.title');
  const file: Attachment = { path: route.params.path, mime: 'image/jpeg' };
  return (
    <ScreenContainer
      isScrollable={false}
      header={<ScreenHeader title={title} actions={<ShareButton file={file} title={title} />} />}
    >
      <FileView file={file} label={title} />
    </ScreenContainer>
  );
}
