import { act, screen } from '@testing-library/react-native';
import { selectCars, updateCar } from '@/database/cars';
import { selectSettings } from '@/database/settings';
import { createMadridContext } from '../support/fuelContext';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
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
