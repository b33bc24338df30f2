import type { Directory } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import BlobUtil from 'react-native-blob-util';

/**
 * Excludes `fileDirectory` and the existing database directory. A failed exclusion does not
 * reject, because it must not block access to the data and the next launch repeats it.
 */
export async function excludeFromICloudBackup(fileDirectory: Directory): Promise<void> {
  fileDirectory.create({ idempotent: true });
  // `excludeFromBackupKey` adds the `file://` scheme itself.
  const paths = [new URL(fileDirectory.uri).pathname, String(defaultDatabaseDirectory)];
  await Promise.allSettled(paths.map((path) => BlobUtil.ios.excludeFromBackupKey(path)));
}
