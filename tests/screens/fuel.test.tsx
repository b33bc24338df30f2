import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { selectCars, updateCar } from '@/database/cars';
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
  relaunchApp,
  renderApp,
  typeKeys,
} from '../support/renderApp';
import type { TestContext } from '../support/testContext';

/** Renders Home and waits for its first fetch, at 09:32 on 8 January 2027. */
async function renderFetchedPrices(context: TestContext): Promise<void> {
  await renderApp(context);
  await screen.findByText(/Updated at 09:32/);
}

async function selectOption(rowName: RegExp, optionName: string): Promise<void> {
  await pressButton(rowName);
  await enterText('Search', optionName);
  await pressControl('radio', new RegExp(`^${optionName}`));
}

describe('fuel card', () => {
  it('shows the cheapest three within 10 km of the position', async () => {
    await renderApp(await createMadridContext({ useLocation: true }));

    expect(await screen.findByRole('button', { name: /Within 10 km/ })).toHaveTextContent(
      /Ballenoil.*1\.2 km€1\.389Plenergy.*€1\.395Alcampo.*€1\.409Within/,
    );
  });

  it('does not read the position while the setting is off', async () => {
    const context = await createMadridContext();
    const getPosition = jest.spyOn(context.locationSource, 'getPosition');

    await renderFetchedPrices(context);

    expect(getPosition).not.toHaveBeenCalled();
  });

  it('shows the province while the position is pending', async () => {
    const context = await createMadridContext({ useLocation: true });
    context.locationSource.getPosition = () => new Promise(() => {});

    await renderApp(context);

    expect(await screen.findByText('Whole province')).toBeOnTheScreen();
  });

  it('uses the town that is selected in Fuel Prices', async () => {
    await renderFetchedPrices(await createMadridContext());
    await pressButton(/Cheapest in Madrid/);
    await screen.findByRole('radio', { name: 'Petrol 95' });

    await pressButton('Whole province');
    await pressControl('radio', 'Coslada');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Coslada' })).toHaveTextContent(
      /^Cheapest nearby.*€1\.385/,
    );
  });

  it('does not block Home while the request is pending', async () => {
    const context = await createMadridContext();
    context.fuelPriceSource.fetchProvince = () => new Promise(() => {});

    await renderApp(context);

    expect(await screen.findByRole('heading', { name: 'All fine' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Loading fuel prices' })).toBeOnTheScreen();
  });

  it('offers a retry when offline without a cache', async () => {
    const context = await createMadridContext();
    context.fuelPriceSource.network = 'offline';
    await renderApp(context);
    await screen.findByText('Prices unavailable offline');

    context.fuelPriceSource.network = 'online';
    await pressButton('Try again');

    expect(await screen.findByText('€1.359')).toBeOnTheScreen();
  });
});

describe('cache', () => {
  it('is used without a request for 30 minutes', async () => {
    const context = await createMadridContext();
    await renderFetchedPrices(context);

    await relaunchApp(context, '2027-01-08T10:01:00');

    await screen.findByText(/as of 09:32$/);
    expect(context.fuelPriceSource.requestedProvinceIds).toEqual(['28']);
  });

  it('is refreshed on return to the foreground once it has expired', async () => {
    const context = await createMadridContext();
    await renderFetchedPrices(context);

    context.clock.setTime('2027-01-08T10:02:00');
    act(() => context.systemEvents.emitForeground());

    expect(await screen.findByText(/Updated at 10:02/)).toBeOnTheScreen();
  });

  it('shows its date when that is not today', async () => {
    const context = await createMadridContext();
    await renderFetchedPrices(context);

    context.fuelPriceSource.network = 'offline';
    await relaunchApp(context, '2027-01-09T08:00:00');

    expect(await screen.findByText(/as of 09:32, 8 Jan$/)).toBeOnTheScreen();
  });
});

describe('province prompt', () => {
  it('makes no request', async () => {
    const context = await createMadridContext({ provinceId: null });

    await renderApp(context);

    await screen.findByText('Find the cheapest fuel');
    expect(context.fuelPriceSource.requestedProvinceIds).toEqual([]);
  });

  it('is absent when every car is electric', async () => {
    const context = await createMadridContext({ provinceId: null });
    for (const { id } of selectCars(context.database)) {
      updateCar(context.database, id, { fuelType: 'electric' });
    }

    await renderApp(context);

    await screen.findByRole('heading', { name: 'All fine' });
    await flushUpdates();
    expect(screen.queryByText('Find the cheapest fuel')).not.toBeOnTheScreen();
  });

  it('fetches the province that is chosen in it', async () => {
    const context = await createMadridContext({ provinceId: null });
    await renderApp(context);

    await selectOption(/Find the cheapest fuel/, 'Barcelona');

    await screen.findByText(/Updated at 09:32/);
    expect(context.fuelPriceSource.requestedProvinceIds).toEqual(['08']);
  });

  it('stays dismissed after a relaunch', async () => {
    const context = await createMadridContext({ provinceId: null });
    await renderApp(context);

    await pressButton('Dismiss this suggestion');
    await relaunchApp(context, '2027-01-09T08:00:00');

    await screen.findByRole('heading', { name: 'All fine' });
    expect(screen.queryByText('Find the cheapest fuel')).not.toBeOnTheScreen();
  });
});

describe('region settings', () => {
  let context: TestContext;
  beforeEach(async () => {
    context = await createMadridContext({ fuelTown: 'Meco' });
    await renderApp(context);
    await pressButton('Settings');
  });

  it('hide the province outside Spain', async () => {
    await selectOption(/^Country/, 'Portugal');

    await screen.findByRole('button', { name: 'Country, Portugal' });
    expect(screen.queryByRole('button', { name: /^Province/ })).not.toBeOnTheScreen();
  });

  it('clear the town when the province changes', async () => {
    await selectOption(/^Province/, 'Toledo');

    expect(selectSettings(context.database)).toMatchObject({ provinceId: '45', fuelTown: null });
  });

  it('clear the province with "No province"', async () => {
    await selectOption(/^Province/, 'No province');

    expect(selectSettings(context.database).provinceId).toBeNull();
  });

  it('turn location on when access is granted', async () => {
    await pressControl('switch', 'Use my location');

    expect(
      await screen.findByRole('switch', { name: 'Use my location', checked: true }),
    ).toBeOnTheScreen();
  });

  it('show location as off once the permission is revoked', async () => {
    await pressControl('switch', 'Use my location');
    await screen.findByRole('switch', { name: 'Use my location', checked: true });

    context.locationSource.isPermissionDenied = true;
    act(() => context.systemEvents.emitForeground());

    expect(
      await screen.findByRole('switch', { name: 'Use my location', checked: false }),
    ).toBeOnTheScreen();
  });

  it('leave location off when access is denied', async () => {
    context.locationSource.isPermissionDenied = true;

    await pressControl('switch', 'Use my location');
    await pressButton('Cancel');

    expect(screen.getByRole('switch', { name: 'Use my location' })).not.toBeChecked();
  });

  it('offer the system settings when access is denied', async () => {
    context.locationSource.isPermissionDenied = true;

    await pressControl('switch', 'Use my location');
    await pressButton('Open settings');

    expect(context.externalApps.settingsOpenCount).toBe(1);
  });
});

describe('Fuel Prices', () => {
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
});
