import type { Attachment } from '@/domain/attachment';
import { createPdfBytes } from '@/tests/support/attachments';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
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
