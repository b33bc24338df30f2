import { updateCar } from '@/database/cars';
import { updateSettings } from '@/database/settings';
import { createTermDraft } from '@/dev/scenarios/drafts';
import { seedDocument, writeStagedFile } from '@/dev/scenarios/seedDocument';
import { seedServiceHistory } from '@/dev/scenarios/serviceHistory';
import { seedJobs } from '@/dev/scenarios/serviceScenarios';
import { writeStoredPhoto } from '@/dev/scenarios/writeStoredPhoto';
import type { TermDraft } from '@/domain/cars/car';
import type { Entry } from '@/domain/entries/entry';
import { DEFAULT_REPORT_OPTIONS, type ReportOptions } from '@/domain/report/carReport';
import { StorageFullError } from '@/services/fileStore';
import { createJpegBytes, createPdfBytes } from '@/tests/support/attachments';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { saveOutcome } from '../outcomes/saveOutcome';
import { createReportPdf } from './createReportPdf';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
  carId = createTestCar(context, { createdAt: '2025-01-08', odometer: 10_000 });
});

/** `text` is the body's visible text, with single spaces between elements. */
async function printReport(
  options: Partial<ReportOptions> = {},
  signal = new AbortController().signal,
) {
  const pdf = await createReportPdf(
    context,
    carId,
    { ...DEFAULT_REPORT_OPTIONS, ...options },
    signal,
  );
  const html = Buffer.from(await context.fileStore.readBytes(pdf.file.path)).toString();
  const text = html.slice(html.indexOf('<body>')).replace(/(<[^>]*>|\s)+/g, ' ');
  return { ...pdf, html, text, imageCount: html.split('<img ').length - 1 };
}

function logService(overrides: Partial<Entry> = {}): void {
  createTestEntry(context, carId, { type: 'service', date: '2026-07-14', ...overrides });
}

async function logServiceWithPhoto(date: string, bytes = createJpegBytes()): Promise<void> {
  logService({ date, receiptPath: await writeStoredPhoto(context, bytes) });
}

describe('the car', () => {
  it('is named by its make, model and year, without its nickname', async () => {
    const car = { name: 'Bessie', make: 'Dacia', model: 'Duster', year: 2021, plate: '0000 EEE' };
    updateCar(context.database, carId, car);
    const { html, text } = await printReport();
    expect(text).toContain('Service history Dacia Duster 2021 0000 EEE Petrol');
    expect(html).not.toContain('Bessie');
  });

  it('is drawn in its paint', async () => {
    updateCar(context.database, carId, { paint: 'teal' });
    expect((await printReport()).html).toContain('fill="#0D9488"');
  });

  it('is shown by its photo', async () => {
    const photoPath = await writeStoredPhoto(context, createJpegBytes('car'));
    updateCar(context.database, carId, { photoPath });
    expect((await printReport()).html).toContain('src="data:image/jpeg;base64,/9j/Y2Fy"');
  });

  it('is kept since its purchase date', async () => {
    updateCar(context.database, carId, { purchaseDate: '2023-01-20' });
    expect((await printReport()).text).toContain('Kept since Jan 2023');
  });

  it('has only readings since a date when the purchase date is unknown', async () => {
    expect((await printReport()).text).toContain('Readings since Jan 2025');
  });
});

describe('services', () => {
  it('are listed latest first with date, reading and jobs', async () => {
    logService({ date: '2025-06-01', odometer: 15_000, jobKeys: ['oil', 'airFilter'] });
    logService({ date: '2026-06-01', jobKeys: ['brakeFluid'] });
    expect((await printReport()).text).toContain(
      'Work done 1 Jun 2026 – Brake fluid 1 Jun 2025 15,000 km Oil change, air filter',
    );
  });

  it("exclude other entry types and other cars' services", async () => {
    createTestEntry(context, carId, { type: 'toll' });
    createTestEntry(context, createTestCar(context), { type: 'service' });
    expect((await printReport()).text).toContain('No services are recorded for this car.');
  });

  it('are all listed when there are 300', async () => {
    carId = await seedServiceHistory(context, 300);
    expect((await printReport()).html.match(/class="row"/g)).toHaveLength(300);
  });

  it('have no price by default', async () => {
    logService({ amountCents: 18_950 });
    expect((await printReport()).html).not.toContain('€');
  });

  it.each([
    [18_950, 'Service €189.50'],
    [0, 'Service No charge'],
    [null, 'Service –'],
  ])('show amountCents %s as "%s" with prices', async (amountCents, expectedText) => {
    logService({ amountCents });
    expect((await printReport({ includesPrices: true })).text).toContain(expectedText);
  });

  it.each([
    [{}, ['Four tyres']],
    [{ noteScope: 'all' }, ['Four tyres', 'Paid cash']],
    [{ noteScope: 'none' }, null],
  ] as const)('with options %j have the notes %j', async (options, expectedNotes) => {
    logService({ date: '2026-01-01', note: 'Paid cash', jobKeys: ['oil'] });
    logService({ note: 'Four tyres' });
    expect((await printReport(options)).html.match(/Paid cash|Four tyres/g)).toEqual(expectedNotes);
  });
});

describe('the chart', () => {
  it('is absent with readings of one day', async () => {
    expect((await printReport()).html).not.toContain('<polyline');
  });

  it('spans the first to the latest reading', async () => {
    createTestEntry(context, carId, { date: '2025-09-01', odometer: 19_000 });
    expect((await printReport()).text).toMatch(/0 10,000 20,000 8 Jan 2025 1 Sept? 2025/);
  });
});

describe('coming up', () => {
  it.each([
    [36, 'Coming up Oil change 25,000 km or Jan 2028 Recorded'],
    [12, 'Coming up Oil change 25,000 km or Jan 2026 · Overdue'],
  ])('shows a job due every %i months', async (months, expectedText) => {
    const baseline = { date: '2025-01-08', odometer: 10_000 };
    seedJobs(context, carId, [{ jobKey: 'oil', months, distance: 15_000, baseline }]);
    expect((await printReport()).text).toContain(expectedText);
  });

  it('dates an expired inspection', async () => {
    await seedDocument(context, carId, { kind: 'inspection', expiresAt: '2026-10-26' });
    expect((await printReport()).text).toContain('Inspection Was valid until 26 Oct 2026');
  });

  it('names the inspection MOT when the country is GB', async () => {
    updateSettings(context.database, { countryCode: 'GB' });
    await seedDocument(context, carId, { kind: 'inspection', expiresAt: '2027-10-26' });
    expect((await printReport()).text).toContain('Coming up MOT');
  });

  it('shows the inspection and no other document', async () => {
    await seedDocument(context, carId, { kind: 'inspection', expiresAt: '2027-10-26' });
    await seedDocument(context, carId, { kind: 'insurance', expiresAt: '2027-11-01' });
    expect((await printReport()).text).toContain(
      'Coming up Inspection Valid until 26 Oct 2027 Recorded',
    );
  });
});

describe('receipts', () => {
  it('are not printed by default', async () => {
    await logServiceWithPhoto('2026-01-01');
    expect(await printReport()).toMatchObject({ imageCount: 0, omittedPhotoCount: 0 });
  });

  it('are numbered from the earliest', async () => {
    await logServiceWithPhoto('2026-02-01');
    await logServiceWithPhoto('2026-01-01');
    const { text } = await printReport({ includesReceipts: true });
    expect(text).toContain('1 Feb 2026 – Service Receipt 2 1 Jan 2026 – Service Receipt 1');
    expect(text).toContain('Receipts Receipt 1 · 1 Jan 2026 Receipt 2 · 1 Feb 2026');
  });

  it('list a PDF invoice as on file', async () => {
    await context.fileStore.writeBytes('attachments/invoice.pdf', createPdfBytes());
    logService({ receiptPath: 'attachments/invoice.pdf' });
    const { text, imageCount } = await printReport({ includesReceipts: true });
    expect(text).toContain('Invoice on file');
    expect(imageCount).toBe(0);
  });

  it('do not list a missing file', async () => {
    logService({ receiptPath: 'attachments/missing.jpg' });
    expect((await printReport({ includesReceipts: true })).text).not.toContain('on file');
  });

  it('are limited to 30 photos', async () => {
    carId = await seedServiceHistory(context, 49);
    expect(await printReport({ includesReceipts: true })).toMatchObject({
      imageCount: 30,
      omittedPhotoCount: 5,
    });
  });

  it('are limited to 8 MB', async () => {
    await logServiceWithPhoto('2026-02-01');
    await logServiceWithPhoto('2026-01-01', new Uint8Array(8_000_000));
    expect((await printReport({ includesReceipts: true })).omittedPhotoCount).toBe(1);
  });

  it('omit a photo that cannot be decoded', async () => {
    await logServiceWithPhoto('2026-02-01');
    await logServiceWithPhoto('2026-01-01');
    jest.spyOn(context.imageEncoder, 'encodeJpeg').mockRejectedValueOnce(new Error('Invalid JPEG'));
    expect(await printReport({ includesReceipts: true })).toMatchObject({
      imageCount: 1,
      omittedPhotoCount: 1,
    });
  });

  it('reject when the disk is full', async () => {
    await logServiceWithPhoto('2026-01-01');
    jest.spyOn(context.imageEncoder, 'encodeJpeg').mockRejectedValue(new StorageFullError('a.jpg'));
    await expect(printReport({ includesReceipts: true })).rejects.toBeInstanceOf(StorageFullError);
  });
});

describe('a hand-back record', () => {
  async function returnLease(odometer: number, overrides: Partial<TermDraft> = {}): Promise<void> {
    const term = createTermDraft('2024-01-05', {
      endDate: '2027-01-04',
      startOdometer: 12,
      ...overrides,
    });
    carId = createTestCar(context, {
      createdAt: '2024-01-05',
      ownership: 'leased',
      odometer: 12,
      term,
    });
    const photos = { files: [await writeStagedFile(context, createJpegBytes())], title: 'Photos' };
    await saveOutcome(context, carId, { kind: 'returned', date: '2027-01-04', odometer, photos });
  }

  it('has the readings and the term', async () => {
    await returnLease(31_012);
    expect((await printReport()).text).toContain(
      'First reading, 5 Jan 2024 12 km Final reading, 4 Jan 2027 31,012 km Driven 31,000 km ' +
        'Contract Term 5 Jan 2024 to 4 Jan 2027 Handed back 4 Jan 2027',
    );
  });

  it.each([
    [31_012, { excessRate: 0.08 }, '€80.00 to pay'],
    [31_012, { excessRate: 0.08, toleranceDistance: 1_000 }, 'Nothing to pay'],
    [31_012, {}, 'Excess charge not recorded'],
    [29_012, { refundRate: 0.03 }, '€30.00 to be refunded'],
    [29_012, { capDistance: null }, 'No distance limit'],
  ])('at %i km with %j says "%s"', async (odometer, overrides, expectedText) => {
    await returnLease(odometer, overrides);
    expect((await printReport()).text).toContain(expectedText);
  });

  it('has the dated condition photos by default', async () => {
    await returnLease(31_012);
    expect((await printReport()).text).toContain('Condition at hand-back Photo 1 · 4 Jan 2027');
  });
});

describe('the document', () => {
  it.each([
    ['ES', 'size: 595pt 842pt'],
    ['US', 'size: 612pt 792pt'],
    ['CA', 'size: 612pt 792pt'],
  ])('in %s has %s', async (countryCode, expectedRule) => {
    updateSettings(context.database, { countryCode });
    expect((await printReport()).html).toContain(expectedRule);
  });

  it("is in the app's language", async () => {
    context = await createTestContext({
      locale: { languageTag: 'es-ES', regionCode: 'ES', currencyCode: 'EUR' },
    });
    carId = createTestCar(context);
    expect((await printReport()).text).toContain('Historial de mantenimiento Clio');
  });

  it('says that the keeper recorded it', async () => {
    expect((await printReport()).text).toContain('Recorded by the car’s keeper');
  });

  it("escapes the user's text", async () => {
    const markup = '"><script>&';
    const photoPath = await writeStoredPhoto(context, createJpegBytes());
    updateCar(context.database, carId, { make: markup, plate: markup, vin: markup, photoPath });
    logService({ note: markup, jobKeys: [`custom:${markup}`] });
    const { html } = await printReport({ noteScope: 'all' });
    expect(html).toContain('&quot;&gt;&lt;script&gt;&amp;');
    expect(html).not.toContain('<script');
  });

  it('references only data URIs and its own elements', async () => {
    carId = await seedServiceHistory(context, 7);
    const { html } = await printReport({ includesReceipts: true });
    expect(html).not.toMatch(/https?:|@import|href=|src="(?!data:)|url\((?!#)/);
  });

  it('is the only file that stays in the staging directory', async () => {
    await logServiceWithPhoto('2026-01-01');
    const { file } = await printReport({ includesReceipts: true });
    expect(context.fileStore.listFiles('staging')).toEqual([file.path]);
  });

  it('is deleted when the signal aborts during printing', async () => {
    const controller = new AbortController();
    const { printToFile } = context.pdfPrinter;
    context.pdfPrinter = {
      printToFile: (...args) => printToFile(...args).then(() => controller.abort()),
    };
    await expect(printReport({}, controller.signal)).rejects.toThrow('aborted');
    expect(context.fileStore.listFiles('staging')).toEqual([]);
  });
});
