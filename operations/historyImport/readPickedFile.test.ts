import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { readPickedFile } from './readPickedFile';

const OVERSIZED_FILE = { name: 'large.csv', path: 'staging/large' };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await context.fileStore.writeBytes(OVERSIZED_FILE.path, new Uint8Array(20_971_521));
});

it('rejects a file over 20 MB', async () => {
  await expect(readPickedFile(context, OVERSIZED_FILE)).rejects.toMatchObject({ code: 'tooLarge' });
});

it('deletes the staged copy of a rejected file', async () => {
  await Promise.allSettled([readPickedFile(context, OVERSIZED_FILE)]);

  expect(context.fileStore.listFiles('staging')).toEqual([]);
});

it('rejects a file that was too large for the picker to copy', async () => {
  const file = { name: 'video.mp4', path: 'staging/uncopied', isTooLarge: true };
  await expect(readPickedFile(await createTestContext(), file)).rejects.toMatchObject({
    code: 'tooLarge',
  });
});
