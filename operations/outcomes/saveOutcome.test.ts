import { selectBackupRecords } from '@/database/backup';
import { requireCarProfile, updateTerm } from '@/database/cars';
import { selectDocuments } from '@/database/documents';
import { selectGlance } from '@/database/views/glance';
import { selectOutcomeDetails, type OutcomeDetail } from '@/database/views/outcomeDetails';
import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import { writeStagedFile } from '@/dev/scenarios/seedDocument';
import type { CarDraft, CarProfile } from '@/domain/cars/car';
import type { OutcomeDraft } from '@/domain/outcomes/outcomeForm';
import { encodeText, readFileText } from '@/tests/support/backupData';
import { buildTestEntry, createTestEntry } from '@/tests/support/records';
import { launchOnDate, listEntryDates } from '@/tests/support/series';
import { readRecordValues, readStoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { changeOwnership } from '../cars/changeOwnership';
import { saveCar } from '../cars/saveCar';
import { saveEntry } from '../entries/saveEntry';
import { saveReading } from '../odometer/saveReading';
import { planRedating, redateFutureChanges } from '../schedules/redateFutureChanges';
import { previewOutcome } from './previewOutcome';
import { saveOutcome } from './saveOutcome';
import { undoOutcome } from './undoOutcome';

const END_DATE = '2027-01-07';
const TODAY = '2027-03-05';
const LEASE = createCarDraft({
  ownership: 'leased',
  odometer: 29_000,
  term: createTermDraft('2024-01-08', { endDate: END_DATE, monthlyFeeCents: 35_000 }),
});
const FINANCE: CarDraft = {
  ...LEASE,
  ownership: 'financed',
  term: createTermDraft('2024-01-08', { endDate: END_DATE }),
  finance: { endDate: END_DATE, monthlyPayment: 35_000, currency: 'EUR' },
};

const RETURNED = {
  kind: 'returned',
  date: END_DATE,
  odometer: 31_000,
  settlement: { amountCents: 8_000, note: 'Settlement' },
} as const;
const EXTENDED = {
  kind: 'extended',
  date: END_DATE,
  endDate: '2028-01-07',
  capDistance: 41_000,
} as const;
const BOUGHT = { kind: 'bought', date: END_DATE, priceCents: 1_200_000 } as const;
const SOLD = {
  kind: 'sold',
  date: END_DATE,
  odometer: 31_000,
  priceCents: 900_000,
  currency: 'EUR',
} as const;
const DRAFTS: OutcomeDraft[] = [RETURNED, EXTENDED, BOUGHT, SOLD];

let context: TestContext;
let carId: string;

/** Adds the car on 1 December with monthly parking, then moves the clock to `TODAY`. */
async function setUpCar(draft: CarDraft): Promise<void> {
  context = await createTestContext();
  launchOnDate(context, '2026-12-01');
  carId = saveCar(context, { draft, firstPaymentDate: '2024-01-08' });
  const parking = buildTestEntry(context, carId, { type: 'parking' });
  await saveEntry(context, parking, { frequency: 'monthly', endDate: null });
  launchOnDate(context, TODAY);
}

function selectProfile(): CarProfile {
  return requireCarProfile(context.database, carId);
}

function selectLatestOutcome(): OutcomeDetail {
  return selectOutcomeDetails(context.database, carId).at(-1)!;
}

async function returnWithPhoto(): Promise<void> {
  const files = [await writeStagedFile(context, encodeText('bumper'))];
  await saveOutcome(context, carId, { ...RETURNED, photos: { files, title: 'Condition' } });
}

describe.each(DRAFTS)('the outcome $kind', (draft) => {
  beforeEach(() => setUpCar(FINANCE));

  it('clears the term-end item', async () => {
    await saveOutcome(context, carId, draft);

    expect(selectGlance(context.database, TODAY).attentionItem?.rule).not.toBe('termEnded');
  });

  it('is a milestone on its date', async () => {
    await saveOutcome(context, carId, draft);

    expect(selectBackupRecords(context.database).milestones).toContainEqual(
      expect.objectContaining({ kind: draft.kind, date: END_DATE }),
    );
  });

  it('is undone exactly', async () => {
    const expectedValues = readRecordValues(context);
    await saveOutcome(context, carId, draft);
    await undoOutcome(context, selectLatestOutcome());

    expect(readRecordValues(context)).toEqual(expectedValues);
  });

  it('leaves the same data when it corrects any other outcome', async () => {
    await saveOutcome(context, carId, draft);
    const expectedValues = readRecordValues(context);
    const options = { correctedId: selectLatestOutcome().id };
    for (const wrongDraft of DRAFTS) {
      await saveOutcome(context, carId, { ...wrongDraft, date: TODAY }, options);
      await saveOutcome(context, carId, draft, options);

      expect(readRecordValues(context)).toEqual(expectedValues);
    }
  });
});

describe.each<[string, OutcomeDraft[]]>([
  ['a return', [RETURNED]],
  ['an extension', [EXTENDED]],
  ['a purchase and a sale', [BOUGHT, SOLD]],
])('%s saved with the clock in 2031', (_name, drafts) => {
  async function saveDraftsOnDate(date: string): Promise<void> {
    context = await createTestContext();
    launchOnDate(context, '2026-12-01');
    carId = saveCar(context, { draft: FINANCE });
    launchOnDate(context, date);
    for (const draft of drafts) await saveOutcome(context, carId, { ...draft, date });
    launchOnDate(context, '2026-12-20');
  }

  it('is reported once the clock is corrected', async () => {
    await saveDraftsOnDate('2031-01-08');

    expect(planRedating(context).cars).toHaveLength(1);
  });

  it('is redated to the same data as with the correct clock', async () => {
    await saveDraftsOnDate('2026-12-20');
    const expectedValues = readRecordValues(context).map((json) => json.replaceAll(carId, ''));
    await saveDraftsOnDate('2031-01-08');
    redateFutureChanges(context);

    expect(readRecordValues(context).map((json) => json.replaceAll(carId, ''))).toEqual(
      expectedValues,
    );
  });
});

describe('a lease that is answered two months late', () => {
  beforeEach(() => setUpCar(LEASE));

  it('is archived with its final reading on the return date', async () => {
    await saveOutcome(context, carId, RETURNED);

    expect(selectProfile().car).toMatchObject({
      archived: true,
      odometer: 31_000,
      odometerUpdatedAt: END_DATE,
    });
  });

  it('keeps no entry after the return date', async () => {
    await saveOutcome(context, carId, RETURNED);

    expect(listEntryDates(context).at(-1)).toBe(END_DATE);
  });

  it('previews the entries that a return removes', () => {
    const { removals } = previewOutcome(context, carId, RETURNED, null).entryChanges;

    expect(removals.map(({ date }) => date)).toEqual(['2027-02-01', '2027-03-01']);
  });

  it('previews only the net change of a corrected date', async () => {
    await saveOutcome(context, carId, RETURNED);
    const draft = { ...RETURNED, date: '2027-02-10' };

    expect(previewOutcome(context, carId, draft, selectLatestOutcome()).entryChanges).toMatchObject(
      {
        additions: [{ date: '2027-02-01' }],
        removals: [],
      },
    );
  });

  it('writes nothing in a preview', () => {
    const expectedState = readStoredState(context);
    previewOutcome(context, carId, RETURNED, null);

    expect(readStoredState(context)).toEqual(expectedState);
  });

  it('logs the fees since its end when it is extended', async () => {
    await saveOutcome(context, carId, EXTENDED);

    expect(listEntryDates(context)).toEqual(expect.arrayContaining(['2027-01-08', '2027-02-08']));
  });

  it('becomes owned when it is bought', async () => {
    await saveOutcome(context, carId, BOUGHT);

    expect(selectProfile().car).toMatchObject({ ownership: 'owned', paidOffAt: null });
  });

  it.each([
    ['a sale', SOLD],
    ['a future date', { ...BOUGHT, date: '2027-03-06' }],
    ['a date before the term', { ...BOUGHT, date: '2024-01-07' }],
    ['an extension to the same end', { ...EXTENDED, endDate: END_DATE }],
  ])('refuses %s', async (_name, draft) => {
    const expectedState = readStoredState(context);

    await expect(saveOutcome(context, carId, draft)).rejects.toThrow();
    expect(readStoredState(context)).toEqual(expectedState);
  });
});

describe('condition photos', () => {
  beforeEach(async () => {
    await setUpCar(LEASE);
    await returnWithPhoto();
  });

  it('are a document with the date of the return', () => {
    expect(selectDocuments(context.database, carId)).toMatchObject([
      { title: 'Condition', addedAt: END_DATE },
    ]);
  });

  it('are kept by a correction', async () => {
    const { id, photos } = selectLatestOutcome();
    const draft = { ...RETURNED, odometer: 31_100, photos: { files: photos, title: 'Condition' } };
    await saveOutcome(context, carId, draft, { correctedId: id });

    expect(await readFileText(context, selectLatestOutcome().photos[0]!.path)).toBe('bumper');
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with keepsPhotos %s leave %i files after an undo', async (keepsPhotos, fileCount) => {
    await undoOutcome(context, selectLatestOutcome(), { keepsPhotos });

    expect(context.fileStore.files.size).toBe(fileCount);
    expect(selectDocuments(context.database, carId)).toHaveLength(fileCount);
  });
});

describe('an undo', () => {
  beforeEach(() => setUpCar(LEASE));

  it.each<[string, OutcomeDraft, () => unknown]>([
    [
      'a replaced reading',
      RETURNED,
      () => saveReading(context, { carId, date: END_DATE, odometer: 30_900 }),
    ],
    ['an archived car', RETURNED, () => changeOwnership(context, carId, { archived: true })],
    [
      'an archived bought lease',
      SOLD,
      async () => {
        await saveOutcome(context, carId, BOUGHT);
        changeOwnership(context, carId, { archived: true });
      },
    ],
    ['a bought lease', SOLD, () => saveOutcome(context, carId, BOUGHT)],
    [
      'an accepted overrun',
      EXTENDED,
      () =>
        updateTerm(context.database, carId, {
          overrunAcceptedUntil: '2027-06-01',
          acceptedOverrunDistance: 14,
        }),
    ],
  ])('restores %s', async (_name, draft, prepareCar) => {
    await prepareCar();
    const expectedValues = readRecordValues(context);
    await saveOutcome(context, carId, draft);
    await undoOutcome(context, selectLatestOutcome());

    expect(readRecordValues(context)).toEqual(expectedValues);
  });

  it('restores the odometer of an entry that was declared wrong', async () => {
    createTestEntry(context, carId, { date: '2027-01-02', odometer: 30_900 });
    const expectedValues = readRecordValues(context);
    const draft = { ...RETURNED, odometer: 310_000 };
    await saveOutcome(context, carId, draft, { odometerAnswer: 'discardOther' });
    await undoOutcome(context, selectLatestOutcome());

    expect(readRecordValues(context)).toEqual(expectedValues);
  });

  it('is refused for an outcome that is not the latest', async () => {
    await saveOutcome(context, carId, EXTENDED);
    const extension = selectLatestOutcome();
    await saveOutcome(context, carId, BOUGHT);

    await expect(undoOutcome(context, extension)).rejects.toThrow('not the latest outcome');
  });

  it('restores the cap in the unit that the car was converted to', async () => {
    await saveOutcome(context, carId, EXTENDED);
    const draft = { ...LEASE, unit: 'mi', term: selectProfile().term } as const;
    saveCar(context, { carId, draft, convertsDistances: true });
    await undoOutcome(context, selectLatestOutcome());

    expect(selectProfile().term?.capDistance).toBe(18_641);
  });
});

it('marks a bought financed car as paid off on that date', async () => {
  await setUpCar(FINANCE);
  await saveOutcome(context, carId, BOUGHT);

  expect(selectProfile().car).toMatchObject({ ownership: 'owned', paidOffAt: END_DATE });
});

it('deletes an outcome that an edit of the car contradicts', async () => {
  await setUpCar(LEASE);
  await saveOutcome(context, carId, BOUGHT);
  saveCar(context, { carId, draft: LEASE });

  expect(selectOutcomeDetails(context.database, carId)).toEqual([]);
});
