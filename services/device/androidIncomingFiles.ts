import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import type { IncomingFile, IncomingFileSource } from '../incomingFiles';
import type { DeviceFileStore } from './deviceFileStore';
import { stageExternalFile } from './stageExternalFile';

/** In the cache. Holds an empty file per launch URI, named by the URI's digest. */
const LAUNCH_MARKER_DIRECTORY = 'LaunchUris';

/**
 * Returns and clears the content URIs of the latest SEND intent, and `url` if it is one. Links and
 * text are dropped. `getResolvedSharedPayloadsAsync` is avoided, because it fetches shared links.
 */
function consumeContentUris(url: string | null): string[] {
  const sharedValues = getSharedPayloads().map(({ value }) => value);
  clearSharedPayloads();
  clearInitialURL();
  // A SEND intent can repeat its stream as its data URI.
  const uris = new Set([...sharedValues, url ?? '']);
  return [...uris].filter((uri) => uri.startsWith('content://'));
}

/** Resolves to whether `uri` was already recorded. */
async function recordLaunchUri(uri: string): Promise<boolean> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, uri);
  const marker = new File(Paths.cache, LAUNCH_MARKER_DIRECTORY, digest);
  if (marker.exists) return true;
  marker.create({ intermediates: true });
  return false;
}

/** Many providers end a URI with an opaque ID, and expo-file-system exposes no display name. */
function parseFileName(uri: string): string | null {
  return /[^:]+\.[a-z]{3,4}$/i.exec(Paths.basename(uri))?.[0] ?? null;
}

export function createAndroidIncomingFileSource(fileStore: DeviceFileStore): IncomingFileSource {
  function createIncomingFile(uri: string, isRepeated: boolean): IncomingFile {
    return {
      name: parseFileName(uri),
      isRepeated,
      stageFile: (maxBytes) =>
        stageExternalFile(fileStore, { uri, size: new File(uri).size, isOwnCopy: false }, maxBytes),
    };
  }

  return {
    subscribeToFiles(listener) {
      async function reportLaunchUri(uri: string): Promise<void> {
        // On a full disk the file is still reported, so that staging it shows the failure.
        const isRepeated = await recordLaunchUri(uri).catch(() => false);
        // A replayed intent can outlive its read permission.
        if (!isRepeated || new File(uri).exists) listener(createIncomingFile(uri, isRepeated));
      }

      const subscription = addEventListener('url', ({ url }) => {
        for (const uri of consumeContentUris(url)) listener(createIncomingFile(uri, false));
      });
      // React Native's `getInitialURL` misses an intent that revives the task of a killed process.
      for (const uri of consumeContentUris(getLinkingURL())) void reportLaunchUri(uri);
      return () => subscription.remove();
    },
  };
}
