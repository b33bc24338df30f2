import { fireEvent, screen } from '@testing-library/react-native';
import { updateCar } from '@/database/cars';
import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import { addCalendarDays } from '@/domain/calendarDate';
import { saveCar } from '@/operations/cars/saveCar';
import { createTestCar, createTestEntry, listStoredEntries } from '../support/records';
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderScenario,
  waitForTabs,
} from '../support/renderApp';
import { createTestContext, type TestContext } from '../support/testContext';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext();
  carId = createTestCar(context, { name: 'Clio', createdAt: '2026-12-01', odometer: 49_000 });
});

async function openStory(): Promise<void> {
  await renderApp(context);
  await openTab('Story');
}

async function searchStory(searchText: string): Promise<void> {
  await pressButton('Search');
  await enterText(/^Search notes/, searchText);
}

describe('rows', () => {
  it('shows the quantity and economy of a fill', async () => {
    createTestEntry(context, carId, { date: '2027-01-02', odometer: 49_100, quantity: 40 });
    createTestEntry(context, carId, { date: '2027-01-06', odometer: 49_600, quantity: 30 });
    await openStory();

    expect(await screen.findByRole('button', { name: /Fill · 30.0 L/ })).toHaveTextContent(
      /6.0 L\/100 km/,
    );
  });

  it('shows the odometer of a fill, and that it is partial or follows a missed one', async () => {
    createTestEntry(context, carId, {
      odometer: 49_100,
      fullTank: false,
      missedPreviousFill: true,
    });
    await openStory();

    expect(await screen.findByText(/49,100 km · partial · missed/)).toBeOnTheScreen();
  });

  it('titles a charge with its location', async () => {
    createTestEntry(context, carId, { fuel: 'electric', chargingLocation: 'public', quantity: 38 });
    await openStory();

    expect(await screen.findByText('Public · 38.0 kWh')).toBeOnTheScreen();
  });

  it('marks an entry of a repeating cost', async () => {
    const finance = { endDate: null, monthlyPayment: 28_900, currency: 'EUR' };
    const draft = createCarDraft({ name: 'Van', ownership: 'financed', finance });
    saveCar(context, { draft, firstPaymentDate: '2027-01-01' });
    await openStory();

    expect(await screen.findByText('1 Jan · Van · Monthly')).toBeOnTheScreen();
  });

  it('includes a receipt in the accessible name', async () => {
    createTestEntry(context, carId, { receiptPath: 'receipts/fill.jpg' });
    await openStory();

    expect(await screen.findByRole('button', { name: /Receipt attached/ })).toBeOnTheScreen();
  });

  it('labels a distance milestone', async () => {
    createTestEntry(context, carId, { odometer: 50_200 });
    await openStory();

    expect(await screen.findByText('Passed 50,000 km')).toBeOnTheScreen();
  });

  it.each([
    ['leased', 'Lease term halfway'],
    ['financed', 'Term halfway'],
  ] as const)('labels the term milestone of a %s car "%s"', async (ownership, expectedLabel) => {
    createTestCar(context, { ownership, term: createTermDraft('2025-07-08') });
    await openStory();

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    for (let dayOffset = 1; dayOffset <= 32; dayOffset += 1) {
      createTestEntry(context, carId, { date: addCalendarDays('2026-12-01', dayOffset) });
    }
    await openStory();
    const firstHeader = await screen.findByRole('heading', { name: /January 2027/ });

    fireEvent.scroll(firstHeader, { nativeEvent: { contentOffset: { x: 0, y: 1_400 } } });
    await flushUpdates();

    expect(await screen.findByText('Added to the garage')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('updates the month total after an entry is edited', async () => {
    createTestEntry(context, carId, { type: 'toll', amountCents: 1_240 });
    await openStory();

    await pressButton(/^Toll/);
    await enterText('Amount', '15');
    await pressButton('Save cost');

    expect(await screen.findByRole('heading', { name: 'January 2027, €15.00' })).toBeOnTheScreen();
  });

  it('updates a reading after it is edited', async () => {
    await openStory();

    await pressButton(/Odometer · 49,000 km/);
    fireEvent.changeText(await screen.findByDisplayValue(/49,?000/), '48000');
    await pressButton('Save reading');

    expect(await screen.findByText('Odometer · 48,000 km')).toBeOnTheScreen();
  });
});

describe('car filter', () => {
  let vanId: string;

  beforeEach(() => {
    vanId = createTestCar(context, { name: 'Van', createdAt: '2026-12-01' });
    createTestEntry(context, carId, { date: '2027-01-02', amountCents: 1_000 });
    createTestEntry(context, vanId, { date: '2027-01-02', amountCents: 250 });
  });

  async function openVanDetail(): Promise<void> {
    await openTab('Garage');
    await pressButton(/Van/);
  }

  it('totals only the selected car', async () => {
    await openStory();

    await pressControl('radio', 'Van');

    expect(await screen.findByRole('heading', { name: 'January 2027, €2.50' })).toBeOnTheScreen();
  });

  it('adds a new entry to the selected car, also an archived one', async () => {
    updateCar(context.database, vanId, { archived: true });
    await openStory();
    await pressControl('radio', /^Van/);

    await pressButton('Add fill or cost');
    await enterText('Amount', '40');
    await pressButton('Save fill');

    await screen.findByRole('heading', { name: 'January 2027, €42.50' });
    expect(listStoredEntries(context).at(-1)?.carId).toBe(vanId);
  });

  it('is set by the link on Car Detail', async () => {
    await openStory();
    await openVanDetail();
    await pressButton(/^Story/);
    await waitForTabs();

    expect(await screen.findByRole('radio', { name: 'Van' })).toBeChecked();
  });

  it('clears the search when Car Detail sets it', async () => {
    await openStory();
    await searchStory('ferry');
    await openVanDetail();
    await pressButton(/^Story/);
    await waitForTabs();

    expect(screen.queryByDisplayValue('ferry')).not.toBeOnTheScreen();
  });

  it('falls back to every car when the selected car is deleted', async () => {
    await openStory();
    await pressControl('radio', 'Van');
    await openVanDetail();
    await pressButton('Edit, archive or delete');
    await pressButton('Delete');
    await pressButton('Delete car');

    await openTab('Story');

    expect(await screen.findByRole('heading', { name: 'January 2027, €10.00' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  beforeEach(async () => {
    createTestEntry(context, carId, { type: 'toll', amountCents: 1_240 });
    createTestEntry(context, carId, { type: 'parking', amountCents: 300 });
    await openStory();
  });

  it('lists only the matching entries', async () => {
    await searchStory('TOLL');

    expect(await screen.findByRole('heading', { name: 'January 2027, €12.40' })).toBeOnTheScreen();
    expect(screen.queryByText('Parking')).not.toBeOnTheScreen();
  });

  it('restores the list when a search without a match is cleared', async () => {
    await searchStory('ferry');
    await screen.findByText('Nothing matches that search');

    await pressButton('Clear search');

    expect(await screen.findByRole('heading', { name: 'January 2027, €15.40' })).toBeOnTheScreen();
  });
});

describe('empty states', () => {
  it('offers to add a car when there is none', async () => {
    await renderScenario('empty');
    await openTab('Story');

    expect(await screen.findByRole('button', { name: 'Add a car' })).toBeOnTheScreen();
  });

  it('shows "No fills or costs yet" for a car without entries', async () => {
    await openStory();

    expect(await screen.findByRole('heading', { name: 'No fills or costs yet' })).toBeOnTheScreen();
  });
});

describe('a failed read', () => {
  beforeEach(async () => {
    createTestEntry(context, carId, { type: 'toll' });
    await openStory();
    jest.spyOn(context.sqlJsDatabase, 'prepare').mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    });
    await searchStory('toll');
  });

  it('shows its cause', async () => {
    expect(await screen.findByText('Details: disk I/O error')).toBeOnTheScreen();
  });

  it('is retried with "Try again"', async () => {
    await pressButton('Try again');
    // A newly mounted FlashList updates its state in the next animation frame.
    await flushUpdates();

    expect(await screen.findByRole('button', { name: /^Toll/ })).toBeOnTheScreen();
  });
});
