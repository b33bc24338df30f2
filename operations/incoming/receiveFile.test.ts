import JSZip from 'jszip';
import { MAX_ATTACHMENT_BYTES } from '@/domain/documents/attachment';
import { StorageFullError } from '@/services/fileStore';
import { createJpegBytes, createPdfBytes, listFilePaths } from '@/tests/support/attachments';
import { createSampleArchive } from '@/tests/support/backupArchives';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { receiveFile } from './receiveFile';

const STAGED_PATH = 'staging/incoming';
const MP4_BYTES = Buffer.from('\x00\x00\x00\x18ftypmp42\x00\x00\x00\x01', 'latin1');

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function receiveBytes(bytes: Uint8Array, name = 'file'): ReturnType<typeof receiveFile> {
  return receiveFile(context, name, async () => {
    await context.fileStore.writeBytes(STAGED_PATH, bytes);
    return { path: STAGED_PATH };
  });
}

function createZip(entryName: string): Promise<Uint8Array> {
  return new JSZip().file(entryName, 'content').generateAsync({ type: 'uint8array' });
}

it.each([
  ['a PDF', 'attachment', createPdfBytes()],
  ['a JPEG', 'attachment', createJpegBytes()],
  ['a CSV file', 'history', Buffer.from('Date,Amount\r\n2026-03-01,50')],
  ['a CSV file that starts with "PK"', 'history', Buffer.from('PKW;Datum;Betrag')],
  ['a UTF-16 CSV file', 'history', Buffer.from('\uFEFFДата;Сумма', 'utf16le')],
])('classifies %s as %s, whatever its name', async (_description, expectedKind, bytes) => {
  expect(await receiveBytes(bytes, 'file.zip')).toMatchObject({ kind: expectedKind });
});

it('classifies an exported archive as a backup', async () => {
  expect(await receiveBytes(await createSampleArchive())).toMatchObject({ kind: 'backup' });
});

it.each(['xl/workbook.xml', 'vehicle-1-sync.csv'])(
  'classifies an archive with the entry %s as history',
  async (entryName) => {
    expect(await receiveBytes(await createZip(entryName))).toMatchObject({ kind: 'history' });
  },
);

it.each([
  ['leeway.zip', 'backup'],
  ['costs.XLSX', 'history'],
])('classifies the truncated archive %s as %s', async (name, expectedKind) => {
  const bytes = (await createZip('entry')).subarray(0, 40);
  expect(await receiveBytes(bytes, name)).toMatchObject({ kind: expectedKind });
});

it.each([
  ['a video', 'unsupportedType', MP4_BYTES],
  ['an empty file', 'unreadable', new Uint8Array()],
])('rejects %s as %s', async (_description, expectedReason, bytes) => {
  expect(await receiveBytes(bytes)).toEqual({ name: 'file', reason: expectedReason });
});

it('rejects a PDF above MAX_ATTACHMENT_BYTES', async () => {
  const bytes = new Uint8Array(MAX_ATTACHMENT_BYTES + 1);
  bytes.set(createPdfBytes());
  expect(await receiveBytes(bytes)).toMatchObject({ reason: 'tooLarge' });
});

it('rejects a file that was too large to stage', async () => {
  const result = await receiveFile(context, 'file', async () => ({
    path: STAGED_PATH,
    isTooLarge: true,
  }));
  expect(result).toMatchObject({ reason: 'tooLarge' });
});

it.each([
  ['storageFull', new StorageFullError(STAGED_PATH)],
  ['unreadable', new Error('Permission Denial')],
])('reports a failed copy as %s', async (expectedReason, error) => {
  const result = await receiveFile(context, 'file', () => Promise.reject(error));
  expect(result).toMatchObject({ reason: expectedReason });
});

it('deletes a rejected file', async () => {
  await receiveBytes(MP4_BYTES);
  expect(listFilePaths(context)).toEqual([]);
});
