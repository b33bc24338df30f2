import { sql } from 'drizzle-orm';
import { deriveDocumentFields } from '@/domain/backup/version1/upgradeDocuments';
import { reactivateDocument } from '@/operations/documents/changeDocumentState';
import { importArchive } from '@/tests/support/backupArchives';
import { createDocument } from '@/tests/support/documents';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import {
  HOUSEHOLD_SOURCES,
  openHouseholdDatabase,
  readHouseholdFile,
} from '@/tests/support/version1Household';
import { selectDocumentDetail, selectDocuments } from './documents';
import { convertVersion1Documents } from './version1Documents';

const EXPIRIES = {
  oldPolicy: '2026-07-31',
  policy: '2027-07-31',
  gapCover: '2029-01-08',
  roadTax: '2027-01-30',
};
const AFTER_POLICY_EXPIRY = '2027-08-01T09:00:00';

function readDocument({ database }: TestContext, name: keyof typeof EXPIRIES) {
  const document = selectDocuments(database).find(({ expiresAt }) => expiresAt === EXPIRIES[name]);
  if (!document) throw new Error(`No document has expiresAt ${EXPIRIES[name]}`);
  return document;
}

function relaunchApp({ sqlJsDatabase }: TestContext, now?: string): Promise<TestContext> {
  return createTestContext({ databaseBytes: sqlJsDatabase.export(), now });
}

describe.each(HOUSEHOLD_SOURCES)('the version 1 household %s', (_name, openHousehold) => {
  let context: TestContext;
  beforeAll(async () => {
    context = await openHousehold();
  });

  it('keeps the expired policy replaced by the next one', () => {
    expect(readDocument(context, 'oldPolicy').replacedById).toBe(
      readDocument(context, 'policy').id,
    );
  });

  it('puts the unexpired policy in force again', () => {
    expect(readDocument(context, 'policy').replacedById).toBeNull();
  });

  it('offers the later document as the successor of the unexpired policy', () => {
    const detail = selectDocumentDetail(context.database, readDocument(context, 'policy').id);

    expect(detail?.possibleSuccessor?.note).toBe('GAP cover');
  });

  it('titles the document of kind "other" by its note', () => {
    expect(readDocument(context, 'roadTax')).toMatchObject({ title: 'Road tax', note: 'Road tax' });
  });
});

it("converts a database as of the app's clock", async () => {
  const databaseBytes = readHouseholdFile('database.sqlite');

  const context = await createTestContext({ databaseBytes, now: AFTER_POLICY_EXPIRY });

  expect(readDocument(context, 'policy').replacedById).toBe(readDocument(context, 'gapCover').id);
});

it("converts a backup as of the app's clock", async () => {
  const context = await createTestContext({ now: AFTER_POLICY_EXPIRY });

  await importArchive(context, readHouseholdFile('backup.zip'));

  expect(readDocument(context, 'policy').replacedById).toBe(readDocument(context, 'gapCover').id);
});

it('does not convert again at a later launch', async () => {
  const context = await relaunchApp(await openHouseholdDatabase(), AFTER_POLICY_EXPIRY);

  expect(readDocument(context, 'policy').replacedById).toBeNull();
});

describe('when the conversion is interrupted at its last statement', () => {
  let context: TestContext;
  beforeEach(async () => {
    context = await openHouseholdDatabase();
    const { database } = context;
    reactivateDocument(context, readDocument(context, 'oldPolicy').id);
    database.run(sql`insert into unconverted_documents select id from documents`);
    database.run(sql`
      create temp trigger interruption before delete on unconverted_documents
      begin select raise(abort, 'Interrupted'); end`);
  });

  it('changes no document', () => {
    expect(() => convertVersion1Documents(context.database, '2027-01-08')).toThrow();

    expect(readDocument(context, 'oldPolicy').replacedById).toBeNull();
  });

  it('converts at the next launch', async () => {
    expect(() => convertVersion1Documents(context.database, '2027-01-08')).toThrow();

    expect(readDocument(await relaunchApp(context), 'oldPolicy').replacedById).not.toBeNull();
  });
});

it.each([
  ['\nParking permit\r\nZone 4', 'Parking permit'],
  [' ', null],
  [`${'a'.repeat(59)}🚗`, 'a'.repeat(59)],
])('derives from the note %j the title %j', (note, expectedTitle) => {
  const document = createDocument({ kind: 'other', note });

  expect(deriveDocumentFields(document, [], '2027-01-08').title).toBe(expectedTitle);
});
