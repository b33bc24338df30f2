import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, type SQLiteDatabase } from 'expo-sqlite';
import type { AppServices } from '../appServices';
import { openDeviceDatabase } from './deviceDatabase';
import type { DeviceFileStore } from './deviceFileStore';

/** The main file moves last, because SQLite deletes a write-ahead log that has no database. */
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

export function createDeviceDatabaseFile(
  fileName: string,
  fileStore: DeviceFileStore,
): Pick<AppServices, 'openDatabase' | 'moveDatabase'> {
  // Opened once, because expo-sqlite keeps a connection open until it is closed once per opening.
  let client: SQLiteDatabase | null = null;
  return {
    async openDatabase() {
      client ??= await openDeviceDatabase(fileName);
      return client;
    },
    async moveDatabase(targetPath) {
      client?.closeSync();
      client = null;
      for (const suffix of FILE_SUFFIXES) {
        // `defaultDatabaseDirectory` is a plain path.
        const file = new File(`file://${String(defaultDatabaseDirectory)}`, fileName + suffix);
        if (file.exists) await fileStore.importFile(file.uri, targetPath + suffix);
      }
    },
  };
}
