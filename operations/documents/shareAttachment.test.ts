import type { Attachment } from '@/domain/documents/attachment';
import type { DocumentDraft } from '@/domain/documents/documentForm';
import { createPdfBytes, listFilePaths } from '@/tests/support/attachments';
import { createTestCar } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { deleteCar } from '../cars/deleteCar';
import { deleteDocument } from './deleteDocument';
import { saveDocument } from './saveDocument';
import { shareAttachment } from './shareAttachment';

const FILE: Attachment = { path: 'attachments/id.pdf', mime: 'application/pdf' };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await context.fileStore.writeBytes(FILE.path, createPdfBytes());
});

it.each([
  ['León · Insurance · 2027-05-14', 'exports/leon-insurance-2027-05-14.pdf'],
  ['../../Van #2: 50%', 'exports/van-2-50.pdf'],
  ['車', 'exports/leeway.pdf'],
])('shares the title "%s" as %s', async (title, path) => {
  await shareAttachment(context, FILE, title);

  expect(context.externalApps.sharedFiles).toEqual([{ path, mimeType: 'application/pdf' }]);
});

it('overwrites an earlier copy of the same name', async () => {
  await context.fileStore.writeBytes('exports/policy.pdf', Uint8Array.of(1));

  await shareAttachment(context, FILE, 'Policy');

  expect(await context.fileStore.readBytes('exports/policy.pdf')).toEqual(createPdfBytes());
});

describe('the shared copy', () => {
  let carId: string;
  let draft: DocumentDraft;
  let documentId: string;

  beforeEach(async () => {
    carId = createTestCar(context);
    draft = { carId, kind: 'insurance', expiresAt: '2027-05-14', note: null, files: [FILE] };
    documentId = await saveDocument(context, draft);
    await shareAttachment(context, FILE, 'Policy');
  });

  it('is deleted with its document', async () => {
    await deleteDocument(context, documentId);

    expect(listFilePaths(context)).toEqual([]);
  });

  it('is deleted with its car', async () => {
    await deleteCar(context, carId);

    expect(listFilePaths(context)).toEqual([]);
  });

  it('is deleted when its file is removed from the document', async () => {
    await saveDocument(context, { ...draft, files: [] }, documentId);

    expect(listFilePaths(context)).toEqual([]);
  });

  it('remains when an edit removes no file', async () => {
    await saveDocument(context, { ...draft, note: 'Renewed' }, documentId);

    expect(listFilePaths(context)).toContain('exports/policy.pdf');
  });

  it('is the only export that deleting a car deletes', async () => {
    await context.fileStore.writeBytes('exports/backup.zip', Uint8Array.of(1));

    await deleteCar(context, carId);

    expect(listFilePaths(context)).toEqual(['exports/backup.zip']);
  });
});
