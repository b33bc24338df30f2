import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReceivedFile } from '@/operations/incoming/receiveFile';
import { useFeedback } from '../useFeedback';
import { useOpenReceivedFile } from './useOpenReceivedFile';
import { useReceivedFiles } from './useReceivedFiles';

interface IncomingFileOptions {
  /** While false, the hook does not subscribe to `incomingFiles`. */
  isEnabled: boolean;
  /** While true, files are staged and queued, but not opened. */
  isDeferred: boolean;
}

/** Opens the files from other apps, one at a time. */
export function useIncomingFiles({ isEnabled, isDeferred }: IncomingFileOptions): void {
  const { t } = useTranslation();
  const { showFailure, showNotice } = useFeedback();
  const openReceivedFile = useOpenReceivedFile();
  const [queue, setQueue] = useState<ReceivedFile[]>([]);
  const isOpeningRef = useRef(false);

  useReceivedFiles((file) => setQueue((files) => [...files, file]), isEnabled);

  const openFile = useEffectEvent(async (file: ReceivedFile) => {
    isOpeningRef.current = true;
    // A file that fails leaves the queue, so that it does not block the later ones.
    const { isHandled } = await openReceivedFile(file).catch((error: unknown) => {
      showFailure(error);
      return { isHandled: true };
    });
    isOpeningRef.current = false;
    if (isHandled) setQueue((files) => files.slice(1));
  });
  const firstFile = queue.at(0);
  useEffect(() => {
    if (firstFile && !isDeferred && !isOpeningRef.current) void openFile(firstFile);
  }, [firstFile, isDeferred]);

  const announceDeferral = useEffectEvent(({ name }: ReceivedFile) => {
    if (isDeferred) showNotice(name, t('incoming.deferred'));
  });
  const lastFile = queue.at(-1);
  useEffect(() => {
    if (lastFile) announceDeferral(lastFile);
  }, [lastFile]);
}
