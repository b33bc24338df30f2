import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '@/context/AppContextProvider';
import { receiveFile, type ReceivedFile } from '@/operations/incoming/receiveFile';
import type { IncomingFile } from '@/services/incomingFiles';
import { useFeedback } from '../useFeedback';

/** A file in a cloud drive is downloaded while it is staged. */
const SLOW_STAGING_MS = 500;

const REJECTION_KEYS = {
  tooLarge: 'incoming.tooLarge',
  unsupportedType: 'incoming.unsupportedType',
  unreadable: 'attachments.rejections.unreadable',
  storageFull: 'attachments.rejections.storageFull',
} as const;

/**
 * While `isEnabled`, stages each file from another app, and passes it to `onReceive` or reports its
 * rejection. It needs no database.
 */
export function useReceivedFiles(onReceive: (file: ReceivedFile) => void, isEnabled = true): void {
  const { t } = useTranslation();
  const services = useAppServices();
  const { runAction, showError, showLink, showNotice } = useFeedback();
  const handleReceivedFile = useEffectEvent(onReceive);

  const handleIncomingFile = useEffectEvent((file: IncomingFile) => {
    const name = file.name ?? t('incoming.unnamedFile');

    async function acceptFile(): Promise<void> {
      const timeoutId = setTimeout(() => showNotice(name, t('incoming.opening')), SLOW_STAGING_MS);
      const result = await receiveFile(services, name, file.stageFile);
      clearTimeout(timeoutId);
      if ('reason' in result)
        showError(t('incoming.rejected'), t(REJECTION_KEYS[result.reason], { name }));
      else handleReceivedFile(result);
    }

    if (file.isRepeated) showLink(name, t('incoming.openAgain'), () => runAction(acceptFile));
    else runAction(acceptFile);
  });

  useEffect(() => {
    if (isEnabled)
      return services.incomingFiles.subscribeToFiles((file) => handleIncomingFile(file));
  }, [services, isEnabled]);
}
