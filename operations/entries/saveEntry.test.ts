import { selectEntry } from '@/database/entries';
import { ENTRY_DEFAULTS, type Entry } from '@/domain/entries/entry';
import { createTestCar, listStoredEntries } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { saveEntry } from './saveEntry';

describe('a cost that repeats monthly from 5 December', () => {
  let context: TestContext;
  let firstEntry: Entry;

  beforeEach(async () => {
    context = await createTestContext({ now: '2027-01-08T09:32:00' });
    const draft: Omit<Entry, 'id'> = {
      ...ENTRY_DEFAULTS,
      carId: createTestCar(context),
      type: 'parking',
      date: '2026-12-05',
      amountCents: 9_000,
      currency: 'EUR',
    };
    await saveEntry(context, draft, { frequency: 'monthly', endDate: null });
    firstEntry = listStoredEntries(context)[0]!;
  });

  it('creates the occurrences that are already due', () => {
    expect(listStoredEntries(context)).toMatchObject([
      { date: '2026-12-05', amountCents: 9_000 },
      { date: '2027-01-05', amountCents: 9_000 },
    ]);
  });

  it('keeps an edited entry in the series', async () => {
    await saveEntry(context, { ...firstEntry, amountCents: 9_500 });

    expect(selectEntry(context.database, firstEntry.id)?.seriesId).toEqual(expect.any(String));
  });

  it('removes an entry from the series when it moves to another car', async () => {
    await saveEntry(context, { ...firstEntry, carId: createTestCar(context) });

    expect(selectEntry(context.database, firstEntry.id)?.seriesId).toBeNull();
  });
});
