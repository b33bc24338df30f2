import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenContainer } from '@/components/common/screens/ScreenContainer';
import { ScreenHeader } from '@/components/common/screens/ScreenHeader';
import { FileView } from '@/components/documents/viewer/FileView';
import { ShareButton } from '@/components/documents/viewer/ShareButton';
import { toReceiptAttachment } from '@/domain/documents/attachment';
import type { StackScreenProps } from '../navigation/routes';

export function ReceiptViewerScreen({ route }: StackScreenProps<'ReceiptViewer'>): ReactNode {
  const { t } = useTranslation();
  const title = t('receipt.title');
  const file = toReceiptAttachment(route.params.path);
  return (
    <ScreenContainer
      isScrollable={false}
      header={
        <ScreenHeader
          title={title}
          actions={<ShareButton file={file} title={route.params.shareTitle} />}
        />
      }
    >
      <FileView file={file} label={title} />
    </ScreenContainer>
  );
}
