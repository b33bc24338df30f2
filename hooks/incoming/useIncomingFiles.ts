import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '@/context/AppContextProvider';
import { receiveFile, type ReceivedFile } from '@/operations/incoming/receiveFile';
import type { IncomingFile } from '@/services/incomingFiles';
import { useFeedback } from '../useFeedback';
import { useOpenReceivedFile } from './useOpenReceivedFile';

/** A file in a cloud drive is downloaded while it is staged. */
const SLOW_STAGING_MS = 500;

const REJECTION_KEYS = {
  tooLarge: 'incoming.tooLarge',
  unsupportedType: 'incoming.unsupportedType',
  unreadable: 'attachments.rejections.unreadable',
  storageFull: 'attachments.rejections.storageFull',
} as const;

interface IncomingFileOptions {
  /** While false, the hook does not subscribe to `incomingFiles`. */
  isEnabled: boolean;
  /** While true, files are staged and queued, but not opened. */
  isDeferred: boolean;
}

/** Opens the files from other apps, one at a time. */
export function useIncomingFiles({ isEnabled, isDeferred }: IncomingFileOptions): void {
  const { t } = useTranslation();
  const context = useAppContext();
  const { runAction, showError, showLink, showNotice } = useFeedback();
  const openReceivedFile = useOpenReceivedFile();
  const [queue, setQueue] = useState<ReceivedFile[]>([]);
  const isOpeningRef = useRef(false);

  async function enqueueFile(name: string, { stageFile }: IncomingFile): Promise<void> {
    const timeoutId = setTimeout(() => showNotice(name, t('incoming.opening')), SLOW_STAGING_MS);
    const result = await receiveFile(context, name, stageFile);
    clearTimeout(timeoutId);
    if ('reason' in result)
      showError(t('incoming.rejected'), t(REJECTION_KEYS[result.reason], { name }));
    else setQueue((files) => [...files, result]);
  }

  const handleFile = useEffectEvent((file: IncomingFile) => {
    const name = file.name ?? t('incoming.unnamedFile');
    const acceptFile = (): void => runAction(() => enqueueFile(name, file));
    if (file.isRepeated) showLink(name, t('incoming.openAgain'), acceptFile);
    else acceptFile();
  });
  useEffect(() => {
    if (isEnabled) return context.incomingFiles.subscribeToFiles((file) => handleFile(file));
  }, [context, isEnabled]);

  const openFile = useEffectEvent((file: ReceivedFile) =>
    runAction(async () => {
      isOpeningRef.current = true;
      const { isHandled } = await openReceivedFile(file);
      isOpeningRef.current = false;
      if (isHandled) setQueue((files) => files.slice(1));
    }),
  );
  const firstFile = queue.at(0);
  useEffect(() => {
    if (firstFile && !isDeferred && !isOpeningRef.current) openFile(firstFile);
  }, [firstFile, isDeferred]);

  const announceDeferral = useEffectEvent(({ name }: ReceivedFile) => {
    if (isDeferred) showNotice(name, t('incoming.deferred'));
  });
  const lastFile = queue.at(-1);
  useEffect(() => {
    if (lastFile) announceDeferral(lastFile);
  }, [lastFile]);
}
