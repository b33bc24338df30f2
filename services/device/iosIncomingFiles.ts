import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import type { IncomingFile, IncomingFileSource } from '../incomingFiles';
import type { DeviceFileStore } from './deviceFileStore';
import { stageExternalFile } from './stageExternalFile';

/** The system reports a path under `/private/var`, and `Paths` under its symbolic link `/var`. */
function normalizeUri(uri: string): string {
  return uri.replace('file:///private/var/', 'file:///var/');
}

/**
 * iOS copies an opened file into Documents/Inbox, which iCloud backs up. Reading that directory,
 * and not only the reported URL, also removes the files of an interrupted launch.
 */
export function createIosIncomingFileSource(fileStore: DeviceFileStore): IncomingFileSource {
  const inbox = new Directory(Paths.document, 'Inbox/');
  /** Reported, but not staged yet. */
  const pendingUris = new Set<string>();

  function isInInbox(uri: string): boolean {
    return normalizeUri(uri).startsWith(normalizeUri(inbox.uri));
  }

  function createIncomingFile(uri: string): IncomingFile {
    const { name, size } = new File(uri);
    return {
      name,
      isRepeated: false,
      stageFile: (maxBytes) =>
        stageExternalFile(fileStore, { uri, size, isOwnCopy: isInInbox(uri) }, maxBytes).finally(
          () => pendingUris.delete(uri),
        ),
    };
  }

  function listNewUris(url: string | null): string[] {
    const uris = inbox.exists ? inbox.list().map(({ uri }) => uri) : [];
    if (url?.startsWith('file://') && !isInInbox(url)) uris.push(url);
    return uris.filter((uri) => !pendingUris.has(uri));
  }

  return {
    subscribeToFiles(listener) {
      function reportFiles(url: string | null): void {
        clearInitialURL();
        for (const uri of listNewUris(url)) {
          pendingUris.add(uri);
          listener(createIncomingFile(uri));
        }
      }
      const subscription = addEventListener('url', ({ url }) => reportFiles(url));
      reportFiles(getLinkingURL());
      return () => subscription.remove();
    },
  };
}
