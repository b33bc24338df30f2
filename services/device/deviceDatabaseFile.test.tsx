import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { createDeviceDatabaseFile } from './deviceDatabaseFile';
import { createDeviceFileStore } from './deviceFileStore';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(),
  defaultDatabaseDirectory: '/mock/document/SQLite',
}));

const fileStore = createDeviceFileStore(new Directory(Paths.document, 'leeway'));
const closeSync = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(openDatabaseAsync).mockResolvedValue({ closeSync } as unknown as SQLiteDatabase);
});

it('moves the database with its write-ahead log', async () => {
  const directory = new Directory(Paths.document, 'SQLite');
  directory.create({ intermediates: true });
  for (const name of ['leeway.db', 'leeway.db-wal']) new File(directory, name).create();

  await createDeviceDatabaseFile('leeway.db', fileStore).moveDatabase('quarantine/a.db');

  expect(directory.list()).toEqual([]);
  expect(fileStore.listFiles('quarantine').sort()).toEqual([
    'quarantine/a.db',
    'quarantine/a.db-wal',
  ]);
});

it('closes its one connection before a move, and opens another after it', async () => {
  const { openDatabase, moveDatabase } = createDeviceDatabaseFile('other.db', fileStore);
  await openDatabase();
  await openDatabase();
  await moveDatabase('quarantine/b.db');
  await openDatabase();
  expect(closeSync).toHaveBeenCalledTimes(1);
  expect(openDatabaseAsync).toHaveBeenCalledTimes(2);
});
