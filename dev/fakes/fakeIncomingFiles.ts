import { STAGING_DIRECTORY, type FileStore } from '@/services/fileStore';
import type { IncomingFile, IncomingFileSource } from '@/services/incomingFiles';

interface SentFile {
  name: string | null;
  /** A promise stands in for a download from a cloud drive. */
  bytes: Uint8Array | Promise<Uint8Array>;
  isRepeated?: boolean;
}

export interface FakeIncomingFileSource extends IncomingFileSource {
  /** Without a subscriber, the file is kept for the next one, as on a cold start. */
  sendFile: (file: SentFile) => void;
}

export function createFakeIncomingFileSource(fileStore: FileStore): FakeIncomingFileSource {
  const pendingFiles: IncomingFile[] = [];
  let currentListener: ((file: IncomingFile) => void) | null = null;

  return {
    subscribeToFiles(listener) {
      currentListener = listener;
      for (const file of pendingFiles.splice(0)) listener(file);
      return () => {
        currentListener = null;
      };
    },
    sendFile({ name, bytes, isRepeated = false }) {
      const file: IncomingFile = {
        name,
        isRepeated,
        async stageFile(maxBytes) {
          const path = `${STAGING_DIRECTORY}/${crypto.randomUUID()}`;
          const content = await bytes;
          if (content.length > maxBytes) return { path, isTooLarge: true };
          await fileStore.writeBytes(path, content);
          return { path };
        },
      };
      if (currentListener) currentListener(file);
      else pendingFiles.push(file);
    },
  };
}
