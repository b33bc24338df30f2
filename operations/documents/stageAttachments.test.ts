import type { AttachmentUsage } from '@/domain/documents/attachment';
import { createJpegBytes, createPdfBytes, listFilePaths } from '@/tests/support/attachments';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { stageAttachments } from './stageAttachments';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function stageFiles(
  contentsByName: Record<string, Uint8Array>,
  usage: AttachmentUsage = 'document',
) {
  const pickedFiles = Object.entries(contentsByName).map(([name, bytes]) => {
    context.fileStore.files.set(`staging/${name}`, bytes);
    return { name, path: `staging/${name}` };
  });
  return stageAttachments(context, pickedFiles, usage);
}

function createPdfOfSize(sizeBytes: number): Uint8Array {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set(createPdfBytes());
  return bytes;
}

it('takes the type from the content, not from the name', async () => {
  const { attachments } = await stageFiles({
    'a.pdf': createJpegBytes(),
    'b.jpg': createPdfBytes(),
  });

  expect(attachments.map(({ mime }) => mime)).toEqual(['image/jpeg', 'application/pdf']);
});

it.each([
  ['document', undefined],
  ['receipt', 2_000],
] as const)('re-encodes a %s photo with maxShortSidePx %s', async (usage, maxShortSidePx) => {
  const encodeJpeg = jest.spyOn(context.imageEncoder, 'encodeJpeg');

  const { attachments } = await stageFiles({ 'a.jpg': createJpegBytes() }, usage);

  expect(encodeJpeg).toHaveBeenCalledWith('staging/a.jpg', attachments[0]?.path, maxShortSidePx);
});

it('deletes the picked originals', async () => {
  const { attachments } = await stageFiles({
    'a.jpg': createJpegBytes(),
    'b.txt': Uint8Array.of(65),
  });

  expect(listFilePaths(context)).toEqual([attachments[0]?.path]);
});

it('accepts a file of exactly 20 MB', async () => {
  const { attachments } = await stageFiles({ 'a.pdf': createPdfOfSize(20_971_520) });

  expect(attachments).toHaveLength(1);
});

it('rejects a file one byte over 20 MB', async () => {
  const { rejectedFiles } = await stageFiles({ 'a.pdf': createPdfOfSize(20_971_521) });

  expect(rejectedFiles).toEqual([{ name: 'a.pdf', reason: 'tooLarge' }]);
});

it('continues with the next file after a rejected one', async () => {
  const result = await stageFiles({ 'a.txt': Uint8Array.of(65), 'b.pdf': createPdfBytes() });

  expect(result).toMatchObject({
    attachments: [{ mime: 'application/pdf' }],
    rejectedFiles: [{ name: 'a.txt', reason: 'unsupportedType' }],
  });
});

it.each(['document', 'receipt'] as const)('stages a PDF with its name as a %s', async (usage) => {
  const { attachments } = await stageFiles({ 'a.pdf': createPdfBytes() }, usage);

  expect(attachments).toMatchObject([{ mime: 'application/pdf', name: 'a.pdf' }]);
});

it('rejects an image that cannot be decoded', async () => {
  jest.spyOn(context.imageEncoder, 'encodeJpeg').mockRejectedValue(new Error('Decoding failed'));

  const { rejectedFiles } = await stageFiles({ 'a.jpg': createJpegBytes() });

  expect(rejectedFiles).toEqual([{ name: 'a.jpg', reason: 'unreadable' }]);
});

describe('on a full disk', () => {
  beforeEach(() => {
    context.fileStore.capacityBytes = 10;
  });

  it('reports the reason', async () => {
    const { rejectedFiles } = await stageFiles({ 'a.jpg': createJpegBytes() });

    expect(rejectedFiles).toEqual([{ name: 'a.jpg', reason: 'storageFull' }]);
  });

  it('leaves no incomplete file', async () => {
    await stageFiles({ 'a.jpg': createJpegBytes() });

    expect(listFilePaths(context)).toEqual([]);
  });
});

it('rejects a file that was too large for the picker to copy', async () => {
  const file = { name: 'manual.pdf', path: 'staging/uncopied', isTooLarge: true };
  const { rejectedFiles } = await stageAttachments(await createTestContext(), [file], 'document');
  expect(rejectedFiles).toEqual([{ name: 'manual.pdf', reason: 'tooLarge' }]);
});
