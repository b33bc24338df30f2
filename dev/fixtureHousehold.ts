import { selectSeriesEntries, selectSeriesList } from '@/database/costSeries';
import { upsertDismissal } from '@/database/dismissals';
import { upsertFuelStationCache } from '@/database/fuelStationCache';
import { updateSettings } from '@/database/settings';
import { selectGlance } from '@/database/views/glance';
import { getAttentionItemKey } from '@/domain/home/attentionItem';
import { changeOwnership, PAY_OFF } from '@/operations/cars/changeOwnership';
import { saveCar } from '@/operations/cars/saveCar';
import { saveCarAmount } from '@/operations/cars/saveCarAmount';
import { saveCarWithPicture } from '@/operations/cars/saveCarWithPicture';
import { retireDocument } from '@/operations/documents/changeDocumentState';
import { saveDocument } from '@/operations/documents/saveDocument';
import { deleteEntry } from '@/operations/entries/deleteEntry';
import { saveEntry } from '@/operations/entries/saveEntry';
import { saveReading } from '@/operations/odometer/saveReading';
import { saveOutcome } from '@/operations/outcomes/saveOutcome';
import { editSeries } from '@/operations/schedules/editSeries';
import { createJpegBytes, createPdfBytes } from '@/tests/support/attachments';
import { createTestStation } from '@/tests/support/fuelRecords';
import { encodeLines, importBytes } from '@/tests/support/historyFiles';
import { acceptOverrun } from '@/tests/support/odometerHistory';
import {
  buildTestEntry,
  createTestCar,
  createTestEntry,
  listStoredEntries,
} from '@/tests/support/records';
import { launchOnDate } from '@/tests/support/series';
import { createTestJob } from '@/tests/support/serviceJobs';
import type { TestContext } from '@/tests/support/testContext';
import { createCarDraft, createTermDraft } from './scenarios/drafts';
import { seedDocument, writeStagedFile } from './scenarios/seedDocument';
import { writeStoredPhoto } from './scenarios/writeStoredPhoto';

const TODAY = '2027-01-08';

/** Its final reading replaces a reading of the same day and a fill's mistyped odometer. */
async function seedReturnedLease(context: TestContext): Promise<void> {
  launchOnDate(context, '2024-01-15');
  const term = createTermDraft('2024-01-15', {
    endDate: '2025-07-15',
    capDistance: 15_000,
    monthlyFeeCents: 25_000,
    excessRate: 0.1,
  });
  const draft = createCarDraft({ name: 'Polo', ownership: 'leased', term });
  const carId = saveCar(context, { draft, firstPaymentDate: term.startDate });

  const date = '2026-01-15';
  launchOnDate(context, date);
  await saveOutcome(context, carId, {
    kind: 'extended',
    date: '2025-07-01',
    endDate: date,
    capDistance: 20_000,
  });
  createTestEntry(context, carId, { date: '2026-01-10', odometer: 2_090, quantity: 30 });
  saveReading(context, { carId, date, odometer: 20_990 });
  const files = [await writeStagedFile(context, createJpegBytes('Bumper'))];
  await saveOutcome(
    context,
    carId,
    {
      kind: 'returned',
      date,
      odometer: 21_000,
      settlement: { amountCents: 10_000, note: 'Settlement' },
      refundCents: 2_500,
      photos: { files, title: 'Condition' },
    },
    { odometerAnswer: 'discardOther' },
  );
}

async function seedSoldCar(context: TestContext): Promise<void> {
  const term = createTermDraft('2025-01-01', { endDate: '2026-01-01', capDistance: 10_000 });
  const carId = createTestCar(context, {
    createdAt: term.startDate,
    name: 'Ibiza',
    ownership: 'leased',
    term,
  });
  await saveOutcome(context, carId, { kind: 'bought', date: '2026-01-01', priceCents: 1_200_000 });
  await saveOutcome(context, carId, {
    kind: 'sold',
    date: '2026-09-01',
    odometer: 16_000,
    priceCents: 1_050_000,
    currency: 'EUR',
  });
}

/** Its payments have a price rise, an edited month and a deleted month. Resolves to its ID. */
async function seedRunningLease(context: TestContext): Promise<string> {
  const term = createTermDraft('2026-01-08', {
    startOdometer: 12,
    monthlyFeeCents: 31_500,
    excessRate: 0.08,
    refundRate: 0.03,
    toleranceDistance: 500,
  });
  const draft = createCarDraft({
    name: 'León',
    make: 'SEAT',
    model: 'León',
    year: 2026,
    vin: 'VSSZZZKLZTR000001',
    plate: '0000 AAA',
    ownership: 'leased',
    odometer: 12_012,
    depositCents: 240_000,
    finalPaymentCents: 1_400_000,
    term,
  });
  const photo = await writeStagedFile(context, createJpegBytes('Car'));
  const carId = await saveCarWithPicture(
    context,
    { draft, firstPaymentDate: term.startDate },
    { bodyStyle: 'estate', paint: 'red', photoPath: photo.path },
  );
  acceptOverrun(context, carId);
  upsertDismissal(context.database, {
    itemKey: `overrun:${carId}:${term.endDate}`,
    carId,
    until: '2026-12-01',
  });
  createTestEntry(context, carId, {
    date: '2026-11-01',
    odometer: 10_000,
    quantity: 30,
    missedPreviousFill: true,
  });
  createTestEntry(context, carId, {
    date: '2026-11-10',
    quantity: 10,
    fullTank: false,
    amountCents: null,
  });
  createTestEntry(context, carId, {
    date: '2026-11-20',
    odometer: 10_500,
    quantity: 20,
    amountCents: 3_000,
    unitPrice: 1.5,
  });

  const seriesId = selectSeriesList(context.database, carId)[0]!.id;
  const [, editedPayment, deletedPayment] = selectSeriesEntries(context.database, seriesId);
  await saveEntry(context, { ...editedPayment!, amountCents: 33_000, note: 'Late fee' });
  await deleteEntry(context, deletedPayment!);
  editSeries(context, seriesId, { amountCents: 32_500 }, 'future');
  return carId;
}

function seedPaidOffCar(context: TestContext): void {
  const finance = { endDate: '2027-09-01', monthlyPayment: 28_900, currency: 'EUR' };
  const draft = createCarDraft({
    fuelType: 'diesel',
    ownership: 'financed',
    odometer: 60_480,
    finance,
  });
  const carId = saveCar(context, { draft, firstPaymentDate: '2026-02-01' });
  changeOwnership(context, carId, { ...PAY_OFF, date: '2026-10-15' });
}

/** Has an ignored first reading, service jobs, a yearly series and a paused monthly one. */
async function seedOwnedCar(context: TestContext): Promise<void> {
  launchOnDate(context, '2026-06-05');
  const carId = createTestCar(context, {
    name: 'Duster',
    fuelType: 'lpg',
    odometer: 8_200,
    purchasePriceCents: 1_590_000,
    purchaseCurrency: 'EUR',
    purchaseDate: '2023-01-08',
    purchaseOdometer: 4_300,
  });
  createTestEntry(context, carId, {
    type: 'service',
    date: '2026-03-10',
    odometer: 79_000,
    amountCents: 24_000,
    jobKeys: ['oil', 'custom:Wipers'],
    receiptPath: await writeStoredPhoto(context, createJpegBytes('Invoice')),
  });
  createTestJob(context, carId, {
    jobKey: 'oil',
    intervalMonths: 12,
    intervalDistance: 15_000,
    baselineDate: '2025-03-01',
    baselineOdometer: 64_000,
  });
  createTestJob(context, carId, { jobKey: 'custom:Wipers', intervalMonths: 24 });
  const parking = buildTestEntry(context, carId, { type: 'parking', note: 'Garage' });
  await saveEntry(context, parking, { frequency: 'monthly', endDate: null });
  const tax = buildTestEntry(context, carId, { type: 'tax' });
  await saveEntry(context, tax, { frequency: 'yearly', endDate: '2030-01-01' });

  const parkingSeriesId = selectSeriesList(context.database, carId)[0]!.id;
  editSeries(context, parkingSeriesId, { command: 'stop' });
  launchOnDate(context, TODAY);
  editSeries(context, parkingSeriesId, { command: 'restart' });
  createTestEntry(context, carId, { fuel: 'lpg', odometer: 84_000, quantity: 40 });
  saveCarAmount(context, carId, 'estimatedValue', 1_050_000);
}

async function seedImportedCar(context: TestContext): Promise<void> {
  const file = encodeLines([
    'Date,Car,Odometer (mi),Category,kWh,Cost',
    '2026-09-01,Leaf,29000,Purchase,,9000',
    '2026-10-02,Leaf,29600,Charging,30,12',
    '2026-11-01,Leaf,30100,,,',
  ]);
  const { cars } = await importBytes(context, file, { answers: { currency: 'GBP' } });
  const carId = cars[0]!.car.id;
  const importedEntry = listStoredEntries(context).find((entry) => entry.carId === carId)!;
  await saveEntry(context, { ...importedEntry, date: '2026-10-03' });
  const charge = { fuel: 'electric', currency: 'GBP', quantity: 20 } as const;
  createTestEntry(context, carId, {
    ...charge,
    chargingLocation: 'home',
    amountCents: 240,
    unitPrice: 0.12,
  });
  createTestEntry(context, carId, { ...charge, chargingLocation: 'public', amountCents: 0 });
  createTestEntry(context, carId, { type: 'toll', amountCents: 1_250, note: '=A7, "péage"' });
}

/** Stores a replaced, a current and a retired document, and the driver's licence with a snooze. */
async function seedDocuments(context: TestContext, carId: string): Promise<void> {
  const predecessorId = await seedDocument(context, carId, { expiresAt: '2026-07-31' });
  const file = { ...(await writeStagedFile(context, createPdfBytes())), name: 'Policy.pdf' };
  await saveDocument(context, {
    carId,
    predecessorId,
    kind: 'insurance',
    expiresAt: '2027-07-31',
    title: 'Motor policy',
    provider: 'Example Mutual',
    policyNumber: 'P-0001',
    assistancePhone: '900 000 000',
    note: 'No excess',
    files: [file],
  });
  retireDocument(
    context,
    await seedDocument(context, carId, { kind: 'breakdown', expiresAt: '2026-12-01' }),
  );
  const fileContents = [createJpegBytes('Front'), createJpegBytes('Back')];
  await seedDocument(context, null, { kind: 'licence', expiresAt: '2027-01-30', fileContents });
  const itemKey = getAttentionItemKey(selectGlance(context.database, TODAY).attentionItem!);
  upsertDismissal(context.database, { itemKey, carId: null, until: '2027-01-15' });
}

function seedSettings({ clock, database }: TestContext, defaultCarId: string): void {
  const provinceId = '28';
  updateSettings(database, {
    defaultCarId,
    provinceId,
    countryCode: 'ES',
    fuelTown: 'Madrid',
    preferredFuel: 'petrol98',
    useLocation: true,
    isProvinceInvitationDismissed: true,
    volumeUnit: 'L',
    fuelEconomyUnit: 'litresPer100Km',
    electricEconomyUnit: 'milesPerKwh',
  });
  upsertFuelStationCache(database, {
    provinceId,
    fetchedAt: clock.getTime(),
    stations: [createTestStation()],
  });
}

/** Stores a value in every field of a backup, and leaves the clock on `TODAY`. */
export async function seedFixtureHousehold(context: TestContext): Promise<void> {
  await seedReturnedLease(context);
  await seedOwnedCar(context);
  await seedSoldCar(context);
  seedPaidOffCar(context);
  await seedImportedCar(context);
  const leasedCarId = await seedRunningLease(context);
  await seedDocuments(context, leasedCarId);
  seedSettings(context, leasedCarId);
}
