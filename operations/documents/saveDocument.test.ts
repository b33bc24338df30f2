import { MissingDocumentError, selectDocument } from '@/database/documents';
import { seedDocument, writeStagedFile } from '@/dev/scenarios/seedDocument';
import type { Attachment } from '@/domain/documents/attachment';
import type { DocumentDraft } from '@/domain/documents/documentForm';
import { StorageFullError } from '@/services/fileStore';
import { createJpegBytes, listFilePaths } from '@/tests/support/attachments';
import { createTestCar } from '@/tests/support/records';
import { readStoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { deleteDocument } from './deleteDocument';
import { saveDocument } from './saveDocument';

const FRONT_BYTES = createJpegBytes('front');
const BACK_BYTES = createJpegBytes('back');

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
  carId = createTestCar(context);
});

function createDraft(files: Attachment[]): DocumentDraft {
  return { carId, kind: 'registration', expiresAt: '2027-05-14', note: null, files };
}

function selectFiles(documentId: string): Attachment[] {
  return selectDocument(context.database, documentId)?.files ?? [];
}

function readFileContents(documentId: string): (Uint8Array | undefined)[] {
  return selectFiles(documentId).map(({ path }) => context.fileStore.files.get(path));
}

it('transfers a staged file to a relative path in the attachment directory', async () => {
  await saveDocument(context, createDraft([await writeStagedFile(context, FRONT_BYTES)]));

  expect(listFilePaths(context)).toEqual([expect.stringMatching(/^attachments\/[\w-]+\.jpg$/)]);
});

it('keeps the order of staged and stored files', async () => {
  const documentId = await seedDocument(context, carId, { fileContents: [BACK_BYTES] });
  const files = [await writeStagedFile(context, FRONT_BYTES), ...selectFiles(documentId)];

  await saveDocument(context, createDraft(files), documentId);

  expect(readFileContents(documentId)).toEqual([FRONT_BYTES, BACK_BYTES]);
});

it('deletes a file that was removed from the document', async () => {
  const documentId = await seedDocument(context, carId, {
    fileContents: [FRONT_BYTES, BACK_BYTES],
  });

  await saveDocument(context, createDraft(selectFiles(documentId).slice(1)), documentId);

  expect([...context.fileStore.files.values()]).toEqual([BACK_BYTES]);
});

it('keeps addedAt when a document is edited', async () => {
  const documentId = await saveDocument(context, createDraft([]));
  context.clock.setTime('2027-03-01T10:00:00');

  await saveDocument(context, createDraft([]), documentId);

  expect(selectDocument(context.database, documentId)?.addedAt).toBe('2027-01-08');
});

it('stores the name of a file', async () => {
  const file = { ...(await writeStagedFile(context, FRONT_BYTES)), name: 'Policy.pdf' };

  const documentId = await saveDocument(context, createDraft([file]));

  expect(selectFiles(documentId)).toMatchObject([{ name: 'Policy.pdf' }]);
});

it('does not restore a document that was deleted while it was edited', async () => {
  const documentId = await seedDocument(context, carId, { fileContents: [FRONT_BYTES] });
  const draft = createDraft(selectFiles(documentId));
  await deleteDocument(context, documentId);

  await expect(saveDocument(context, draft, documentId)).rejects.toThrow(MissingDocumentError);

  expect(selectDocument(context.database, documentId)).toBeNull();
});

describe('when the second file does not fit on the disk', () => {
  let draft: DocumentDraft;

  beforeEach(async () => {
    draft = createDraft([
      await writeStagedFile(context, FRONT_BYTES),
      await writeStagedFile(context, BACK_BYTES),
    ]);
    context.fileStore.capacityBytes = 2 * FRONT_BYTES.length + BACK_BYTES.length;
  });

  it('changes no row and no file', async () => {
    const previousState = readStoredState(context);

    await expect(saveDocument(context, draft)).rejects.toThrow(StorageFullError);

    expect(readStoredState(context)).toEqual(previousState);
  });

  it('saves the same draft after space is freed', async () => {
    await expect(saveDocument(context, draft)).rejects.toThrow(StorageFullError);
    context.fileStore.capacityBytes = 1_000;

    const documentId = await saveDocument(context, draft);

    expect(readFileContents(documentId)).toEqual([FRONT_BYTES, BACK_BYTES]);
  });
});
