import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import type { Attachment } from '@/domain/documents/attachment';
import { useFeedback } from '@/hooks/useFeedback';
import { shareAttachment } from '@/operations/documents/shareAttachment';
import { IconButton } from '../../common/IconButton';

interface ShareButtonProps {
  file: Attachment;
  /** The shared copy is named after this text. */
  title: string;
}

/** Renders nothing for a missing file. */
export function ShareButton({ file, title }: ShareButtonProps): ReactNode {
  const { t } = useTranslation();
  const context = useAppContext();
  const { runAction } = useFeedback();
  if (context.fileStore.getSize(file.path) === null) return null;
  return (
    <IconButton
      icon="share-outline"
      label={t('viewer.share')}
      onPress={() => runAction(() => shareAttachment(context, file, title))}
    />
  );
}
