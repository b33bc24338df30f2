import { createJpegBytes, listFilePaths } from '@/tests/support/attachments';
import { createTestCar, createTestEntry, listStoredEntries } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { launchApp } from './launchApp';

const RECEIPT_PATH = 'attachments/receipt.jpg';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await context.fileStore.writeBytes(RECEIPT_PATH, createJpegBytes());
  createTestEntry(context, createTestCar(context), { receiptPath: RECEIPT_PATH });
});

it.each(['staging/picked.jpg', 'exports/shared.jpg', 'attachments/unreferenced.jpg'])(
  'deletes %s and no referenced file',
  async (path) => {
    await context.fileStore.writeBytes(path, createJpegBytes());

    await launchApp(context);

    expect(listFilePaths(context)).toEqual([RECEIPT_PATH]);
  },
);

it('opens the database when a directory cannot be listed', async () => {
  jest.spyOn(context.fileStore, 'listFiles').mockImplementation(() => {
    throw new Error('Injected failure');
  });

  expect(listStoredEntries(await launchApp(context))).toHaveLength(1);
});
