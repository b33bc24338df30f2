import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import type { CalendarDate } from '@/domain/calendarDate';
import type { Entry } from '@/domain/entries/entry';
import type { StoryItem } from '@/domain/story/story';
import { parseSearchTerms, type StoryFilter } from '@/domain/story/storyFilter';
import { entryTypes as spanishTypeLabels } from '@/locales/es';
import { changeOwnership, PAY_OFF } from '@/operations/cars/changeOwnership';
import { saveCar } from '@/operations/cars/saveCar';
import { saveReading } from '@/operations/odometer/saveReading';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { selectStoryPage } from './storyPage';
import { service as spanishService } from '@/locales/es/service';

const ENTRY_DATE = '2026-03-10';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-08T09:32:00' });
  carId = createTestCar(context, { createdAt: '2026-01-01', odometer: 9_000 });
});

function addEntry(overrides: Partial<Entry> = {}): Entry {
  return createTestEntry(context, carId, { date: ENTRY_DATE, ...overrides });
}

function selectItemsOn(date: CalendarDate, overrides: Partial<StoryFilter> = {}): StoryItem[] {
  const filter = { carId: null, searchTerms: [], today: '2027-01-08', ...overrides };
  const { items } = selectStoryPage(context.database, filter, { date, offset: 0 });
  return items.filter(({ record }) => record.date === date);
}

describe('order within a day', () => {
  it('puts a milestone first, then entries and readings by descending odometer', () => {
    addEntry({ odometer: 10_100 });
    addEntry({ odometer: 9_800 });
    saveReading(context, { carId, date: ENTRY_DATE, odometer: 9_900 });

    expect(selectItemsOn(ENTRY_DATE)).toMatchObject([
      { kind: 'milestone', record: { distance: 10_000 } },
      { kind: 'entry', record: { odometer: 10_100 } },
      { kind: 'reading', record: { odometer: 9_900 } },
      { kind: 'entry', record: { odometer: 9_800 } },
    ]);
  });

  it('puts the "added" milestone last', () => {
    expect(selectItemsOn('2026-01-01')).toMatchObject([
      { kind: 'reading' },
      { kind: 'milestone', record: { kind: 'added' } },
    ]);
  });
});

describe('entry details', () => {
  it('include the consumption since a fill that is not on the page', () => {
    addEntry({ date: '2026-02-01', odometer: 9_100, quantity: 40 });
    addEntry({ odometer: 9_600, quantity: 30 });

    expect(selectItemsOn(ENTRY_DATE)).toMatchObject([
      { consumption: { distance: 500, quantity: 30 } },
    ]);
  });

  it('include the frequency of a repeating cost', () => {
    const finance = { endDate: null, monthlyPayment: 28_900, currency: 'EUR' };
    const draft = createCarDraft({ ownership: 'financed', finance });
    saveCar(context, { draft, firstPaymentDate: '2026-12-01' });

    expect(selectItemsOn('2027-01-01')).toMatchObject([{ frequency: 'monthly' }]);
  });
});

describe('cars', () => {
  it('omits the entries, readings and milestones of another car', () => {
    addEntry({ carId: createTestCar(context, { createdAt: ENTRY_DATE }) });

    expect(selectItemsOn(ENTRY_DATE, { carId })).toEqual([]);
  });

  it('keeps the entries of an archived car', () => {
    addEntry();
    changeOwnership(context, carId, { archived: true });

    expect(selectItemsOn(ENTRY_DATE)).toHaveLength(1);
  });
});

describe('term milestones', () => {
  const HALFWAY_DATE = '2027-07-08';
  const draft = createCarDraft({ ownership: 'financed', term: createTermDraft('2026-01-08') });
  let financedCarId: string;

  beforeEach(() => {
    financedCarId = createTestCar(context, draft);
  });

  it('are hidden before their date', () => {
    expect(selectItemsOn(HALFWAY_DATE, { today: '2027-07-07' })).toEqual([]);
  });

  it('appear on their date', () => {
    expect(selectItemsOn(HALFWAY_DATE, { today: HALFWAY_DATE })).toMatchObject([
      { record: { kind: 'termHalf' } },
    ]);
  });

  it('stay hidden when the car was paid off before their date', () => {
    changeOwnership(context, financedCarId, PAY_OFF);

    expect(selectItemsOn(HALFWAY_DATE, { today: HALFWAY_DATE })).toEqual([]);
  });

  it('stay hidden when the car was archived before their date', () => {
    changeOwnership(context, financedCarId, { archived: true });

    expect(selectItemsOn(HALFWAY_DATE, { today: HALFWAY_DATE })).toEqual([]);
  });

  it('stay hidden when an archived car is renamed after their date', () => {
    changeOwnership(context, financedCarId, { archived: true });
    context.clock.setTime('2027-08-01T12:00');

    saveCar(context, { carId: financedCarId, draft: { ...draft, name: 'Van' } });

    expect(selectItemsOn(HALFWAY_DATE, { today: '2027-08-01' })).toEqual([]);
  });

  it('remain when the car is archived on their date', () => {
    context.clock.setTime(`${HALFWAY_DATE}T12:00`);

    changeOwnership(context, financedCarId, { archived: true });

    expect(selectItemsOn(HALFWAY_DATE, { today: HALFWAY_DATE })).toHaveLength(1);
  });
});

describe('search', () => {
  function searchIds(searchText: string): string[] {
    const searchTerms = parseSearchTerms(
      searchText,
      (type) => spanishTypeLabels[type],
      (key) => spanishService.presets[key],
    );
    return selectItemsOn(ENTRY_DATE, { searchTerms }).map(({ record }) => record.id);
  }

  beforeEach(() => {
    addEntry({ id: 'fill', type: 'fill', note: 'Alcalá de Henares' });
    addEntry({ id: 'toll', type: 'toll', note: 'Leon' });
    addEntry({ id: 'tax', type: 'tax', note: null });
    saveReading(context, { id: 'reading', carId, date: ENTRY_DATE, odometer: 9_500 });
  });

  it.each([
    ['ALCALA', 'fill'],
    ['león', 'toll'],
  ])('ignores the case and accents of "%s"', (searchText, expectedId) => {
    expect(searchIds(searchText)).toEqual([expectedId]);
  });

  it('matches part of a type label in the current language', () => {
    expect(searchIds('impues')).toEqual(['tax']);
  });

  it.each([
    ['liquido', ['service']],
    ['ALINEACION', ['service']],
    ['aceite', []],
    ['custom', []],
  ])('matches "%s" against job names', (searchText, expectedIds) => {
    addEntry({ id: 'service', type: 'service', jobKeys: ['brakeFluid', 'custom:Alineación'] });

    expect(searchIds(searchText)).toEqual(expectedIds);
  });

  it('does not match the stored name of a type', () => {
    expect(searchIds('toll')).toEqual([]);
  });

  it('matches words in any order across the note and the type', () => {
    expect(searchIds('henares repostaje alcala')).toEqual(['fill']);
  });

  it('requires every word to match', () => {
    expect(searchIds('peaje alcala')).toEqual([]);
  });

  it('lists every item for blank text', () => {
    expect(searchIds('  ')).toEqual(['tax', 'toll', 'fill', 'reading']);
  });

  it.each(['%', '_', "'", '\\', '*'])('treats %s as text', (character) => {
    addEntry({ id: 'symbol', note: `10${character}` });

    expect(searchIds(character)).toEqual(['symbol']);
  });

  it('accepts a text of 2,000 words', () => {
    expect(searchIds('leon '.repeat(2_000))).toEqual(['toll']);
  });
});
