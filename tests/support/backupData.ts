import { upsertDismissal } from '@/database/dismissals';
import { insertRows } from '@/database/insertRows';
import { insertOutcome } from '@/database/outcomes';
import {
  carImports,
  documentFiles,
  documents,
  importAnswers,
  originalEntries,
  serviceJobs,
} from '@/database/schema';
import { updateSettings } from '@/database/settings';
import { createTermDraft } from '@/dev/scenarios/drafts';
import type { AppContext } from '@/operations/appContext';
import { syncContractSeries } from '@/operations/schedules/syncContractSeries';
import { createTestCar, createTestEntry } from './records';
import { createTestContext, type TestContext } from './testContext';

export const POLICY_PATH = 'attachments/policy.pdf';
export const RECEIPT_PATH = 'attachments/receipt.jpg';

export function encodeText(text: string): Uint8Array {
  return Uint8Array.from(Buffer.from(text));
}

export async function readFileText({ fileStore }: AppContext, path: string): Promise<string> {
  return Buffer.from(await fileStore.readBytes(path)).toString();
}

function seedCars(context: AppContext): string {
  const leasedCarId = createTestCar(context, {
    createdAt: '2026-11-08',
    name: 'León',
    ownership: 'leased',
    term: createTermDraft('2026-11-08', {
      monthlyFeeCents: 31_500,
      excessRate: 0.0825,
      refundRate: 0.03,
      toleranceDistance: 500,
    }),
  });
  createTestCar(context, {
    name: 'Clio',
    ownership: 'financed',
    odometer: 60_480,
    finance: { endDate: '2027-09-01', monthlyPayment: 28_900, currency: 'EUR' },
  });
  return leasedCarId;
}

/** Fills every table of a backup: two cars, four entries, one receipt and one document. */
export async function seedBackupData(context: AppContext): Promise<void> {
  const { database, fileStore } = context;
  await fileStore.writeBytes(POLICY_PATH, encodeText('policy content'));
  await fileStore.writeBytes(RECEIPT_PATH, encodeText('receipt content'));

  const carId = seedCars(context);
  const documentId = context.generateId();
  const entry = createTestEntry(context, carId, {
    date: '2027-01-06',
    amountCents: 5_306,
    odometer: 1_500,
    quantity: 38.2,
    note: 'Alcalá de Henares',
    receiptPath: RECEIPT_PATH,
  });
  syncContractSeries(context, carId, '2026-11-08');
  insertRows(database, serviceJobs, [
    {
      id: 'job',
      carId,
      jobKey: 'general',
      intervalMonths: 12,
      baselineDate: '2026-11-08',
      baselineOdometer: 0,
    },
  ]);
  insertRows(database, documents, [
    {
      id: documentId,
      carId,
      kind: 'insurance',
      expiresAt: '2027-11-07',
      addedAt: '2026-11-08',
      isRetired: false,
    },
  ]);
  insertRows(database, documentFiles, [
    { documentId, sortIndex: 0, filePath: POLICY_PATH, mime: 'application/pdf' },
  ]);
  insertRows(database, carImports, [
    {
      importId: 'import',
      carId,
      fileName: 'history.csv',
      date: '2027-01-07',
      entryIdPrefix: 'imported',
      entryCount: 1,
      readingCount: 0,
      readingIds: [],
    },
  ]);
  insertRows(database, originalEntries, [
    { entryId: entry.id, date: '2027-01-05', type: 'fill', amountCents: 5_360, currency: 'EUR' },
  ]);
  insertOutcome(database, {
    id: 'outcome',
    carId,
    kind: 'extended',
    date: '2027-01-07',
    priceCents: null,
    currency: 'EUR',
    finalReadingId: null,
    settlementEntryId: null,
    photoDocumentId: null,
    previousState: {
      ownership: 'leased',
      archiveDate: null,
      term: createTermDraft('2026-11-08', { endDate: '2028-11-08' }),
      readings: [],
      entryOdometer: { entryId: 'deleted-entry', date: '2027-01-06', odometer: 1_200 },
    },
  });
  insertRows(database, importAnswers, [{ headerKey: 'fuelio', answers: { currency: 'GBP' } }]);
  upsertDismissal(database, { itemKey: `overrun:${carId}`, carId, until: '2027-01-15' });
  updateSettings(database, { defaultCarId: carId, volumeUnit: 'gal' });
}

export async function createBackupSourceContext(): Promise<TestContext> {
  const context = await createTestContext();
  await seedBackupData(context);
  return context;
}

export function overrideReceiptSize(context: TestContext, size: number): void {
  const { getSize } = context.fileStore;
  context.fileStore.getSize = (path) => (path === RECEIPT_PATH ? size : getSize(path));
}
