// jest-expo runs expo-file-system on the in-memory native module that the package ships.
import { Directory, File, Paths } from 'expo-file-system';
import { createMemoryFileStore } from '@/dev/fakes/memoryFileStore';
import { StorageFullError, type FileStore } from '../fileStore';
import { createDeviceFileStore } from './deviceFileStore';

const BYTES = Uint8Array.of(1, 2, 3, 4);
const rootDirectory = new Directory(Paths.document, 'leeway');

afterEach(() => {
  jest.restoreAllMocks();
  if (rootDirectory.exists) rootDirectory.delete();
});

describe.each([
  ['the device store', () => createDeviceFileStore(rootDirectory)],
  ['its fake', () => createMemoryFileStore()],
])('%s', (_name, createStore) => {
  let store: FileStore;

  beforeEach(async () => {
    store = createStore();
    await store.writeBytes('staging/a', BYTES);
  });

  it('reads a whole file', async () => {
    expect(await store.readBytes('staging/a')).toEqual(BYTES);
  });

  it.each([
    { offset: 1, length: 2, expected: [2, 3] },
    { offset: 3, length: 10, expected: [4] },
    { offset: 2, length: undefined, expected: [3, 4] },
    { offset: 9, length: 1, expected: [] },
  ])('reads length $length from offset $offset', async ({ offset, length, expected }) => {
    expect([...(await store.readBytes('staging/a', offset, length))]).toEqual(expected);
  });

  it('writes chunks in order', async () => {
    const writer = await store.openWriter('exports/b');
    await writer.writeChunk(Uint8Array.of(1, 2));
    await writer.writeChunk(Uint8Array.of(3, 4));
    await writer.close();
    expect(await store.readBytes('exports/b')).toEqual(BYTES);
  });

  it('keeps the source of a copy', async () => {
    await store.copyFile('staging/a', 'attachments/b');
    expect([store.getSize('staging/a'), store.getSize('attachments/b')]).toEqual([4, 4]);
  });

  it('removes the source of a move', async () => {
    await store.moveFile('staging/a', 'attachments/b');
    expect([store.getSize('staging/a'), store.getSize('attachments/b')]).toEqual([null, 4]);
  });

  it('rejects a write to an existing path', async () => {
    await expect(store.writeBytes('staging/a', BYTES)).rejects.toThrow('already exists');
  });

  it.each(['copyFile', 'moveFile'] as const)('rejects %s to an existing path', async (method) => {
    await store.writeBytes('staging/b', BYTES);
    await expect(store[method]('staging/a', 'staging/b')).rejects.toThrow('already exists');
  });

  it('deletes a file', async () => {
    await store.deleteFile('staging/a');
    expect(store.getSize('staging/a')).toBeNull();
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(store.deleteFile('staging/missing')).resolves.toBeUndefined();
  });

  it('lists a name that needs URL encoding as it was written', async () => {
    await store.writeBytes('exports/León 100% #1.csv', BYTES);
    expect(store.listFiles('exports')).toEqual(['exports/León 100% #1.csv']);
  });

  it('lists no files in a missing directory', () => {
    expect(store.listFiles('exports')).toEqual([]);
  });
});

describe('on a full disk', () => {
  const store = createDeviceFileStore(rootDirectory);

  function mockWriteFailure(message: string) {
    const handle = {
      offset: 0,
      size: 0,
      close: jest.fn(),
      readBytes: jest.fn(),
      writeBytes() {
        throw new Error(message);
      },
    };
    jest.spyOn(File.prototype, 'open').mockReturnValue(handle);
    return handle;
  }

  it("recognizes Android's error message", async () => {
    mockWriteFailure('write failed: ENOSPC (No space left on device)');
    await expect(store.writeBytes('exports/a', BYTES)).rejects.toThrow(StorageFullError);
  });

  it('recognizes a localized iOS error by the free space', async () => {
    mockWriteFailure('No se ha podido guardar el archivo.');
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1_000_000);
    await expect(store.writeBytes('exports/a', BYTES)).rejects.toThrow(StorageFullError);
  });

  it('closes the file handle', async () => {
    const handle = mockWriteFailure('ENOSPC');
    await expect(store.writeBytes('exports/a', BYTES)).rejects.toThrow();
    expect(handle.close).toHaveBeenCalledTimes(1);
  });
});

it.each([
  ['snapshot/a.zip', 'file:///mock/document/snapshot/leeway/a.zip'],
  ['staging/a.zip', 'file:///mock/document/leeway/staging/a.zip'],
  ['quarantine/a.db', 'file:///mock/document/leeway/quarantine/a.db'],
])('stores %s at %s', (path, expectedUri) => {
  expect(createDeviceFileStore(rootDirectory).getUri(path)).toBe(expectedUri);
});
