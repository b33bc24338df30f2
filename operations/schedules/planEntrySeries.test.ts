import { selectSeriesList } from '@/database/costSeries';
import { ENTRY_DEFAULTS, type Entry } from '@/domain/entries/entry';
import type { OccurrenceScope } from '@/domain/schedules/occurrenceEdit';
import { createTestCar, listStoredEntries } from '@/tests/support/records';
import { getEntryOn, launchOnDate, listEntryAmounts, listEntryDates } from '@/tests/support/series';
import { readStoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { changeOwnership } from '../cars/changeOwnership';
import { deleteEntry } from '../entries/deleteEntry';
import { saveEntry } from '../entries/saveEntry';

const MONTHLY = { frequency: 'monthly', endDate: null } as const;
const PARKING = {
  ...ENTRY_DEFAULTS,
  type: 'parking',
  amountCents: 85_000,
  currency: 'EUR',
} as const;

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-08T09:32:00' });
  carId = createTestCar(context);
  await saveEntry(context, { ...PARKING, carId, date: '2026-11-05' }, MONTHLY);
});

function editEntryOn(date: string, changes: Partial<Entry>, scope: OccurrenceScope): Promise<void> {
  return saveEntry(context, { ...getEntryOn(context, date), ...changes }, null, { scope });
}

describe('a new series', () => {
  it('creates the occurrences that are already due', () => {
    expect(listEntryDates(context)).toEqual(['2026-11-05', '2026-12-05', '2027-01-05']);
  });

  it('is refused on an archived car', async () => {
    changeOwnership(context, carId, { archived: true });

    await expect(
      saveEntry(context, { ...PARKING, carId, date: '2027-01-08' }, MONTHLY),
    ).rejects.toThrow('archived car');
  });
});

describe('editing the entry of December', () => {
  it.each([
    ['one', [85_000, 8_500, 85_000, 85_000]],
    ['later', [85_000, 8_500, 8_500, 8_500]],
    ['all', [8_500, 8_500, 8_500, 8_500]],
  ] as const)('with scope "%s" gives the amounts %j', async (scope, expectedAmounts) => {
    await editEntryOn('2026-12-05', { amountCents: 8_500 }, scope);
    launchOnDate(context, '2027-02-05');

    expect(listEntryAmounts(context)).toEqual(expectedAmounts);
  });

  it('propagates its type and currency to the later ones', async () => {
    await editEntryOn('2026-12-05', { type: 'toll', currency: 'GBP' }, 'later');
    launchOnDate(context, '2027-02-05');

    expect(listStoredEntries(context).map(({ type, currency }) => `${type} ${currency}`)).toEqual([
      'parking EUR',
      'toll GBP',
      'toll GBP',
      'toll GBP',
    ]);
  });

  it.each([
    ['one', [false, true, false, false]],
    ['later', [false, true, true, true]],
    ['all', [true, true, true, true]],
  ] as const)('with scope "%s" moves %j to another car', async (scope, expectedMoves) => {
    await editEntryOn('2026-12-05', { carId: createTestCar(context) }, scope);
    launchOnDate(context, '2027-02-05');

    expect(listStoredEntries(context).map((entry) => entry.carId !== carId)).toEqual(expectedMoves);
  });

  it('removes it from the series when only it moves to another car', async () => {
    await editEntryOn('2026-12-05', { carId: createTestCar(context) }, 'one');

    expect(getEntryOn(context, '2026-12-05').seriesId).toBeNull();
  });

  it.each([
    ['one', ['2026-11-05', '2027-01-02', '2027-01-05', '2027-02-05']],
    ['later', ['2026-11-05', '2027-01-02', '2027-02-02']],
    ['all', ['2026-12-02', '2027-01-02', '2027-02-02']],
  ] as const)('to 2 January with scope "%s" gives %j', async (scope, expectedDates) => {
    await editEntryOn('2026-12-05', { date: '2027-01-02' }, scope);
    launchOnDate(context, '2027-02-05');

    expect(listEntryDates(context)).toEqual(expectedDates);
  });

  it('keeps its own amount when all are corrected later', async () => {
    await editEntryOn('2026-12-05', { amountCents: 9_500 }, 'one');

    await editEntryOn('2027-01-05', { amountCents: 8_500 }, 'all');

    expect(listEntryAmounts(context)).toEqual([8_500, 9_500, 8_500]);
  });

  it.each([{ amountCents: 9_500 }, { date: '2027-01-05' }])(
    'restores every row when the edit %j is reverted',
    async (changes) => {
      const expectedState = readStoredState(context);
      const entry = getEntryOn(context, '2026-12-05');
      await saveEntry(context, { ...entry, ...changes });

      await saveEntry(context, entry);

      expect(readStoredState(context)).toEqual(expectedState);
    },
  );
});

describe('deleting', () => {
  it.each([
    ['one', ['2026-11-05', '2027-01-05', '2027-02-05']],
    ['later', ['2026-11-05']],
    ['all', []],
  ] as const)('the entry of December with scope "%s" leaves %j', async (scope, expectedDates) => {
    await deleteEntry(context, getEntryOn(context, '2026-12-05'), scope);
    launchOnDate(context, '2027-02-05');

    expect(listEntryDates(context)).toEqual(expectedDates);
  });

  it('the first entry and the later ones deletes the series', async () => {
    await deleteEntry(context, getEntryOn(context, '2026-11-05'), 'later');

    expect(selectSeriesList(context.database)).toEqual([]);
  });

  it('all entries deletes the receipt of another one', async () => {
    const receiptPath = 'attachments/receipt.jpg';
    await context.fileStore.writeBytes(receiptPath, Uint8Array.of(1));
    await editEntryOn('2026-11-05', { receiptPath }, 'one');

    await deleteEntry(context, getEntryOn(context, '2026-12-05'), 'all');

    expect(readStoredState(context).files).toEqual({});
  });
});
