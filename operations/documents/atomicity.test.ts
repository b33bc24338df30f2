import { selectDocument } from '@/database/documents';
import { seedDocument, writeStagedFile } from '@/dev/scenarios/seedDocument';
import { createJpegBytes, createPdfBytes } from '@/tests/support/attachments';
import { FAILURE_MODES, injectFailures } from '@/tests/support/failureInjection';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import type { TestContext } from '@/tests/support/testContext';
import { deleteCar } from '../cars/deleteCar';
import { deleteDocument } from './deleteDocument';
import { saveDocument } from './saveDocument';
import { saveEntry } from '../entries/saveEntry';

/** Stores a car with a two-file document and a receipt, and stages two more files. */
async function seedRecords(context: TestContext) {
  const carId = createTestCar(context);
  const documentId = await seedDocument(context, carId, {
    fileContents: [createJpegBytes('front'), createJpegBytes('back')],
  });
  await context.fileStore.writeBytes('attachments/receipt.jpg', createJpegBytes('receipt'));
  return {
    context,
    carId,
    documentId,
    fields: { carId, kind: 'inspection', expiresAt: '2028-01-07', note: 'Renewed' } as const,
    storedFiles: selectDocument(context.database, documentId)?.files ?? [],
    entry: createTestEntry(context, carId, { receiptPath: 'attachments/receipt.jpg' }),
    stagedPhoto: await writeStagedFile(context, createJpegBytes('staged')),
    stagedPdf: await writeStagedFile(context, createPdfBytes()),
  };
}

type Records = Awaited<ReturnType<typeof seedRecords>>;

const OPERATIONS: Record<string, (records: Records) => Promise<unknown>> = {
  'adding a document': ({ context, fields, stagedPhoto, stagedPdf }) =>
    saveDocument(context, { ...fields, files: [stagedPhoto, stagedPdf] }),
  'replacing a file of a document': ({ context, fields, stagedPdf, storedFiles, documentId }) =>
    saveDocument(context, { ...fields, files: [stagedPdf, ...storedFiles.slice(1)] }, documentId),
  'deleting a document': ({ context, documentId }) => deleteDocument(context, documentId),
  'replacing a receipt': ({ context, entry, stagedPhoto }) =>
    saveEntry(context, { ...entry, receiptPath: stagedPhoto.path }),
  'deleting a car': ({ context, carId }) => deleteCar(context, carId),
};

describe.each(Object.entries(OPERATIONS))('%s', (_name, runOperation) => {
  async function prepareOperation(context: TestContext) {
    const records = await seedRecords(context);
    return () => runOperation(records);
  }

  it.each(FAILURE_MODES)(
    'leaves the old state when rejected and the new state otherwise, for a %s at each step',
    async (mode) => {
      const outcomes = await injectFailures(mode, prepareOperation);

      expect(
        outcomes.filter(({ isRejected, state }) => state !== (isRejected ? 'old' : 'new')),
      ).toEqual([]);
    },
  );
});
