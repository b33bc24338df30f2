import fc from 'fast-check';
import { BackupError } from '@/domain/backup/backupError';
import {
  createSampleArchive,
  PICKED_ARCHIVE_PATH,
  readArchiveJson,
  repackArchive,
  stageArchive,
} from '@/tests/support/backupArchives';
import {
  createBackupSourceContext,
  encodeText,
  POLICY_PATH,
  RECEIPT_PATH,
  readFileText,
} from '@/tests/support/backupData';
import { readStoredState } from '@/tests/support/storedState';
import type { TestContext } from '@/tests/support/testContext';
import { toBackupFailure, type BackupFailure } from './backupFailure';
import type { ProgressOptions } from '../progress';
import { discardStagedBackup, stageBackup } from './stageBackup';

/** Field offsets in a central directory header. */
const HEADER_OFFSETS = { flags: 8, method: 10, unpackedSize: 24 };

let context: TestContext;
let archive: Uint8Array;
beforeAll(async () => {
  archive = await createSampleArchive();
});
beforeEach(async () => {
  context = await createBackupSourceContext();
});

function addEntries(entries: Record<string, string>): Promise<Uint8Array> {
  return repackArchive(archive, (name) => name, entries);
}

function replaceText(searchText: string, replacement: string): Uint8Array {
  const buffer = Buffer.from(archive);
  buffer.write(replacement, buffer.indexOf(searchText));
  return buffer;
}

function patchLastHeader(
  source: Uint8Array,
  field: keyof typeof HEADER_OFFSETS,
  value: number,
): Uint8Array {
  const buffer = Buffer.from(source);
  const fieldOffset = buffer.lastIndexOf('PK\x01\x02') + HEADER_OFFSETS[field];
  buffer.writeUIntLE(value, fieldOffset, field === 'unpackedSize' ? 4 : 2);
  return buffer;
}

async function readStagedContent(bytes: Uint8Array) {
  const { backup, stagedPaths } = await stageArchive(context, bytes);
  const texts = await Promise.all(
    [...stagedPaths.values()].map((path) => readFileText(context, path)),
  );
  return { backup, texts };
}

describe('refuses, and changes nothing for,', () => {
  async function expectRefusal(
    bytes: Uint8Array,
    expected: Partial<BackupFailure>,
    options?: ProgressOptions,
  ): Promise<void> {
    const initialState = readStoredState(context);
    expect(await stageArchive(context, bytes, options).catch(toBackupFailure)).toMatchObject(
      expected,
    );
    expect(readStoredState(context)).toEqual(initialState);
  }

  it('an empty file', () => expectRefusal(new Uint8Array(), { code: 'notZip' }));

  it('a CSV file', () => expectRefusal(encodeText('date,amount'), { code: 'notZip' }));

  it("another app's ZIP", async () => {
    const bytes = await repackArchive(archive, () => null, { 'vehicle.csv': 'date,amount' });
    await expectRefusal(bytes, { code: 'foreignZip' });
  });

  it('a truncated archive', () => expectRefusal(archive.slice(0, -100), { code: 'corrupted' }));

  it('an altered attachment', () =>
    expectRefusal(replaceText('policy content', 'POLICY'), {
      code: 'corrupted',
      detail: POLICY_PATH,
    }));

  it('an altered amount that is still valid JSON', () =>
    expectRefusal(replaceText(':5306,', ':5307,'), {
      code: 'corrupted',
      detail: 'leeway-backup.json',
    }));

  it('a newer format', async () => {
    const bytes = await addEntries({
      'leeway-backup.json': '{"format":"leeway-backup","formatVersion":3}',
    });
    await expectRefusal(bytes, { code: 'newerFormat' });
  });

  it('a missing attachment', async () => {
    const bytes = await repackArchive(archive, (name) => (name === RECEIPT_PATH ? null : name));
    await expectRefusal(bytes, { code: 'missingFile', detail: RECEIPT_PATH });
  });

  it('an invalid record', async () => {
    const json = JSON.stringify(await readArchiveJson(archive)).replace(':5306,', ':-1,');
    await expectRefusal(await addEntries({ 'leeway-backup.json': json }), {
      code: 'invalidRecord',
      detail: 'entries[0].amountCents',
    });
  });

  it.each([
    '../note.txt',
    'attachments/../../note.txt',
    '..\\note.txt',
    '/note.txt',
    'C:\\note.txt',
  ])('the entry name %s', async (name) => {
    await expectRefusal(await addEntries({ [name]: 'text' }), { code: 'unsafeName', detail: name });
  });

  it('an archive that declares more than 500 MB unpacked', () =>
    expectRefusal(patchLastHeader(archive, 'unpackedSize', 500_000_000), { code: 'tooLarge' }));

  it('an entry that inflates beyond its declared size', async () => {
    const bytes = await addEntries({ [RECEIPT_PATH]: '0'.repeat(1_000_000) });
    await expectRefusal(patchLastHeader(bytes, 'unpackedSize', 10), {
      code: 'corrupted',
      detail: RECEIPT_PATH,
    });
  });

  it('an encrypted entry', () =>
    expectRefusal(patchLastHeader(archive, 'flags', 1), { code: 'encryptedZip' }));

  it('an LZMA entry', () =>
    expectRefusal(patchLastHeader(archive, 'method', 14), { code: 'unsupportedZip' }));

  it('two backups in one archive', async () => {
    await expectRefusal(await addEntries({ 'old/leeway-backup.json': '{}' }), {
      code: 'multipleBackups',
    });
  });

  it('a backup that does not fit on the disk', async () => {
    context.fileStore.capacityBytes = 50_000;
    await expectRefusal(await addEntries({ [RECEIPT_PATH]: '0'.repeat(100_000) }), {
      code: 'storageFull',
    });
  });

  it('a check that is cancelled while unpacking', async () => {
    const controller = new AbortController();
    const onProgress = (progress: number) => progress === 1 && controller.abort();
    await expectRefusal(
      archive,
      { detail: 'Operation aborted at progress: 1' },
      { signal: controller.signal, onProgress },
    );
  });
});

it('refuses an archive over 500 MB after reading only its signature', async () => {
  await context.fileStore.writeBytes(PICKED_ARCHIVE_PATH, archive);
  context.fileStore.getSize = () => 500_000_001;
  const readBytes = jest.spyOn(context.fileStore, 'readBytes');

  await expect(stageBackup(context, PICKED_ARCHIVE_PATH)).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(readBytes.mock.calls).toEqual([[PICKED_ARCHIVE_PATH, 0, 2]]);
});

it('changes nothing when a valid backup is staged and discarded', async () => {
  const initialState = readStoredState(context);
  await discardStagedBackup(context, await stageArchive(context, archive));
  expect(readStoredState(context)).toEqual(initialState);
});

it('either refuses an archive with one flipped bit or reads the original content', async () => {
  const originalContent = await readStagedContent(archive);
  const property = fc.asyncProperty(
    fc.nat(archive.length - 1),
    fc.nat(7),
    async (byteIndex, bitIndex) => {
      const bytes = archive.map((byte, index) =>
        index === byteIndex ? byte ^ (1 << bitIndex) : byte,
      );
      const result = await readStagedContent(bytes).catch((error: unknown) => error);
      expect([originalContent, expect.any(BackupError)]).toContainEqual(result);
    },
  );
  await fc.assert(property, { seed: 20_270_108, numRuns: 300 });
});

describe('reads a backup that a desktop packed again', () => {
  it.each<[string, (name: string) => string, Record<string, string>]>([
    ['with deflate', (name) => name, {}],
    ['inside a directory', (name) => `Copia del año/${name}`, {}],
    ['with backslashes', (name) => name.replace('/', '\\'), {}],
    [
      'with macOS metadata',
      (name) => `Backup/${name}`,
      { '__MACOSX/Backup/._leeway-backup.json': 'metadata', 'Backup/.DS_Store': 'metadata' },
    ],
  ])('%s', async (_title, renameEntry, addedEntries) => {
    const bytes = await repackArchive(archive, renameEntry, addedEntries);
    expect(await readStagedContent(bytes)).toEqual(await readStagedContent(archive));
  });
});
