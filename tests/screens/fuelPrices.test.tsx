import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { selectLastFill } from '@/database/fills';
import { selectSettings } from '@/database/settings';
import { createMadridContext } from '../support/fuelContext';
import { createTestStation } from '../support/fuelRecords';
import { createTestCar, createTestEntry } from '../support/records';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  typeKeys,
} from '../support/renderApp';
import type { TestContext } from '../support/testContext';

let context: TestContext;
beforeEach(async () => {
  context = await createMadridContext({ useLocation: true });
});

async function openFuelPrices(): Promise<void> {
  await renderApp(context);
  await pressButton(/^Cheapest (nearby|in)/);
  await screen.findByRole('radio', { name: 'Petrol 95' });
  await flushUpdates();
}

async function pullToRefresh(): Promise<void> {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushUpdates();
}

function getFirstRow() {
  return screen.getByRole('button', { name: '1' });
}

describe('list', () => {
  it('starts with the brand, town, distance and price of the cheapest station nearby', async () => {
    await openFuelPrices();

    expect(getFirstRow()).toHaveTextContent('1BallenoilAlcalá de Henares · 1.2 km€1.389');
  });

  it('credits the source', async () => {
    await openFuelPrices();

    expect(
      screen.getByText(/Ministerio para la Transición Ecológica y el Reto Demográfico/),
    ).toBeOnTheScreen();
  });

  it('ranks by the selected fuel', async () => {
    await openFuelPrices();

    await pressControl('radio', 'Diesel');

    await screen.findByRole('radio', { name: 'Diesel', checked: true });
    expect(getFirstRow()).toHaveTextContent(/Plenergy.*€1\.319/);
  });

  it("saves only a grade of the default car's fuel", async () => {
    await openFuelPrices();

    await pressControl('radio', 'Petrol 98');
    await pressControl('radio', 'Diesel');

    expect(selectSettings(context.database).preferredFuel).toBe('petrol98');
  });

  it('sorts by distance', async () => {
    await openFuelPrices();

    await pressButton('Cheapest first');
    await pressControl('radio', 'Nearest first');

    expect(getFirstRow()).toHaveTextContent(/Repsol.*0\.5 km/);
  });

  it('marks an implausible price within the selected radius', async () => {
    await openFuelPrices();

    await pressButton('Within 10 km');
    await pressControl('radio', 'Within 25 km');

    expect(getFirstRow()).toHaveTextContent(/Check at the pump€1\.000/);
  });

  it('marks a closed station', async () => {
    context.clock.setTime('2027-01-08T08:32:00Z');

    await openFuelPrices();

    expect(screen.getByRole('button', { name: 'Closed now' })).toHaveTextContent(/Moeve/);
  });

  it('shows whole kilometres for an approximate position', async () => {
    context.locationSource.position = { lat: 40.482, lon: -3.364, isApproximate: true };

    await openFuelPrices();

    expect(screen.getByText('Meco · 7 km')).toBeOnTheScreen();
  });

  it('renders only the first rows of 900 stations', async () => {
    context.fuelPriceSource.fetchProvince = async () =>
      Array.from({ length: 900 }, (_, index) =>
        createTestStation({ id: String(index), prices: { petrol95: 1.5 } }),
      );

    await openFuelPrices();

    expect(screen.getByText('Madrid · 900 stations')).toBeOnTheScreen();
    expect(screen.getAllByText('€1.500').length).toBeLessThan(50);
  });

  it('says when no station sells the fuel', async () => {
    context = await createMadridContext({ provinceId: '51' });
    await openFuelPrices();

    await pressControl('radio', 'LPG');

    expect(screen.getByRole('heading', { name: 'Not sold in this province' })).toBeOnTheScreen();
  });
});

describe('saving against the typical price', () => {
  it('uses the usual fill of the car that takes the fuel', async () => {
    createTestEntry(context, createTestCar(context, { fuelType: 'diesel' }), { quantity: 38 });
    await openFuelPrices();

    await pressControl('radio', 'Diesel');

    expect(await screen.findByText(/^Saves €5\.51 on your usual 38 L/)).toBeOnTheScreen();
  });

  it('uses 40 L for a car without fills', async () => {
    await openFuelPrices();

    expect(await screen.findByText(/^Saves €5\.60 on a fill of 40 L/)).toBeOnTheScreen();
  });
});

describe('search', () => {
  beforeEach(async () => {
    await openFuelPrices();
    await pressButton('Search');
  });

  it('finds a town outside the nearby radius', async () => {
    await enterText('Town or brand', 'mostoles');

    expect(getFirstRow()).toHaveTextContent(/Móstoles/);
  });

  it('says when no station matches, also with a selected radius', async () => {
    await pressButton('Within 10 km');
    await pressControl('radio', 'Within 25 km');

    await enterText('Town or brand', 'Sevilla');

    expect(screen.getByRole('heading', { name: 'No station matches' })).toBeOnTheScreen();
  });

  it('offers the whole province when the selected radius has no match', async () => {
    await pressButton('Within 10 km');
    await pressControl('radio', 'Within 25 km');
    await enterText('Town or brand', 'Aranjuez');

    await pressButton('Show whole province');

    expect(getFirstRow()).toHaveTextContent(/Aranjuez/);
  });
});

describe('with location denied', () => {
  beforeEach(async () => {
    context.locationSource.isPermissionDenied = true;
    await openFuelPrices();
  });

  it('sorts by price only', () => {
    expect(screen.getByText(/sorted by price only/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cheapest first' })).not.toBeOnTheScreen();
  });

  it('shows distances once access is granted', async () => {
    context.locationSource.isPermissionDenied = false;

    await pressButton('Use my location');

    expect(await screen.findByText('1.2 km away')).toBeOnTheScreen();
  });
});

describe('pull to refresh', () => {
  beforeEach(openFuelPrices);

  it('fetches although the cache is valid', async () => {
    context.clock.setTime('2027-01-08T09:40:00');

    await pullToRefresh();

    expect(await screen.findByText('Updated at 09:40')).toBeOnTheScreen();
  });

  it('shows the cache with an "as of" time when the request fails', async () => {
    context.fuelPriceSource.network = 'offline';

    await pullToRefresh();

    expect(await screen.findByText('as of 09:32')).toBeOnTheScreen();
    expect(getFirstRow()).toHaveTextContent(/€1\.389/);
  });
});

describe('station sheet', () => {
  it('shows the opening hours', async () => {
    await openFuelPrices();

    await pressButton('Moeve');

    expect(
      screen.getByText(/Mon–Fri: 10:00.–.14:00, 16:00.–.20:00 Sat: 10:00.–.14:00/),
    ).toBeOnTheScreen();
  });

  it('shows the prices of the other fuels', async () => {
    await openFuelPrices();

    await pressButton('Moeve');

    expect(screen.getByText('€1.695 /L')).toBeOnTheScreen();
  });

  it('opens directions in the maps app', async () => {
    await openFuelPrices();
    await pressButton('Petroprix');

    await pressButton('Directions');

    expect(context.externalApps.destinations).toEqual([
      { lat: 40.5418, lon: -3.3345, address: 'Camino de las Eras, 3, Meco' },
    ]);
  });

  it("shows the price of the car's own grade while the amount is typed", async () => {
    await openFuelPrices();
    await pressControl('radio', 'Diesel');
    await pressButton('Ballenoil');

    await pressButton('Log fill here');
    await typeKeys('Amount', '50');

    expect(screen.getByText('Petrol 95 · €1.389 per litre')).toBeOnTheScreen();
    expect(screen.getByLabelText('Litres')).toHaveDisplayValue('36');
  });

  it('logs a fill at the station price for the car that takes the fuel', async () => {
    const dieselCarId = createTestCar(context, { name: 'Kangoo', fuelType: 'diesel' });
    await openFuelPrices();
    await pressControl('radio', 'Diesel');
    await pressButton('Petroprix');

    await pressButton('Log fill here');
    await enterText('Amount', '53.56');
    await pressButton('Save fill');

    expect(selectLastFill(context.database, dieselCarId, '2027-01-08')?.entry.quantity).toBe(40);
  });
});
