import { act, screen } from '@testing-library/react-native';
import { selectCarProfiles, selectCars } from '@/database/cars';
import { ENTRY_DEFAULTS } from '@/domain/entries/entry';
import { changeOwnership } from '@/operations/cars/changeOwnership';
import { saveEntry } from '@/operations/entries/saveEntry';
import { editSeries } from '@/operations/schedules/editSeries';
import { createTestCar, createTestEntry } from '../support/records';
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
  renderScenario,
  selectDate,
} from '../support/renderApp';
import { getFirstSeries, launchOnDate, listEntryAmounts } from '../support/series';
import { createTestContext } from '../support/testContext';

describe('a monthly parking cost of €850 with one entry', () => {
  async function openStory() {
    const context = await createTestContext();
    const cost = {
      type: 'parking',
      date: '2026-12-09',
      amountCents: 85_000,
      currency: 'EUR',
    } as const;
    const entry = { ...ENTRY_DEFAULTS, ...cost, carId: createTestCar(context) };
    await saveEntry(context, entry, { frequency: 'monthly', endDate: null });
    await renderApp(context);
    await openTab('Story');
    await screen.findByText('December 2026');
    return context;
  }

  it('repeats at the corrected amount', async () => {
    const context = await openStory();
    await pressButton(/Parking/);
    await enterText('Amount', '85');
    await pressButton('Save cost');
    await pressButton('This and later ones');

    launchOnDate(context, '2027-01-09');

    expect(listEntryAmounts(context)).toEqual([8_500, 8_500]);
  });

  it('creates no entry after all of its entries are deleted', async () => {
    const context = await openStory();
    await pressButton(/Parking/);
    await pressButton('Delete entry');
    await pressButton('All of them');

    launchOnDate(context, '2027-01-09');

    expect(listEntryAmounts(context)).toEqual([]);
  });

  it('appears in an open Story at midnight', async () => {
    const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
    const context = await openStory();
    const [pollDate] = setIntervalSpy.mock.calls.find(([, delayMs]) => delayMs === 30_000)!;
    setIntervalSpy.mockRestore();

    context.clock.setTime('2027-01-09T00:00:10');
    await act(async () => {
      pollDate();
      await new Promise((resolve) => setTimeout(resolve));
    });
    await flushUpdates();

    expect(await screen.findAllByRole('button', { name: /Parking/ })).toHaveLength(2);
  });
});

it('offers no Repeat for a cost of an archived car', async () => {
  const context = await createTestContext();
  const carId = createTestCar(context);
  createTestEntry(context, carId, { type: 'parking' });
  changeOwnership(context, carId, { archived: true });
  await renderApp(context);
  await openTab('Story');

  await pressButton(/Parking/);
  await screen.findByLabelText('Amount');

  expect(screen.queryByRole('button', { name: 'Repeat' })).toBeNull();
});

describe('a monthly payment of €350 that is logged for January', () => {
  async function createPaymentSeries() {
    const context = await createTestContext();
    const cost = {
      type: 'payment',
      date: '2027-01-01',
      amountCents: 35_000,
      currency: 'EUR',
    } as const;
    const entry = { ...ENTRY_DEFAULTS, ...cost, carId: createTestCar(context) };
    await saveEntry(context, entry, { frequency: 'monthly', endDate: null });
    return context;
  }

  it('stops today once a stop made with the clock in 2031 is applied', async () => {
    const context = await createPaymentSeries();
    launchOnDate(context, '2031-01-08');
    editSeries(context, getFirstSeries(context).id, { command: 'stop' });
    launchOnDate(context, '2027-01-08');
    await renderApp(context);

    await pressButton('Apply from today');

    expect(listEntryAmounts(context)).toEqual([35_000]);
  });

  it('is asked about when it is typed again', async () => {
    await renderApp(await createPaymentSeries());
    await pressButton('Log cost');
    await pressControl('radio', 'Payment');
    await enterText('Amount', '350');
    await pressButton('Save cost');

    expect(await screen.findByText(/already logged €350.00 on 1\sJan/)).toBeOnTheScreen();
  });
});

describe('a repeating payment', () => {
  async function openPaymentSeries() {
    await renderScenario('financed');
    await pressButton(/^Clio · /);
    await pressButton(/Financed/);
    await pressControl('switch', 'Log each payment for me');
    await selectDate('First payment', '2026-12-01');
    await pressButton('Save car');
    await pressButton('Add 2 entries');
    await pressButton('Monthly · Next 1 Feb');
  }

  it('is listed on Car Detail with its new amount', async () => {
    await openPaymentSeries();
    await enterText('Amount', '310');
    await pressButton('Save changes');
    await pressButton('From now on');

    expect(await screen.findByText('€310.00')).toBeOnTheScreen();
  });

  it('confirms an amount with grouped thousands', async () => {
    await openPaymentSeries();
    await enterText('Amount', '1,200');
    await pressButton('Save changes');

    expect(await screen.findByText('€1,200?')).toBeOnTheScreen();
  });

  it('cannot be restarted once the car is paid off', async () => {
    await openPaymentSeries();
    await pressButton('Close');
    await pressButton('Mark paid off');
    await pressButton('Monthly · Stopped');
    await screen.findByLabelText('Amount');

    expect(screen.queryByRole('button', { name: 'Start repeating again' })).toBeNull();
  });

  it('is listed on Car Detail as stopped', async () => {
    await openPaymentSeries();
    await pressButton('Stop repeating');

    expect(await screen.findByText('Monthly · Stopped')).toBeOnTheScreen();
  });
});

it('confirms a monthly payment with grouped thousands in the Car Editor', async () => {
  const context = await renderScenario('financed');
  await pressButton(/^Clio · /);
  await pressButton(/Financed/);
  await enterText('Monthly payment', '1,200');
  await pressButton('Save car');
  await pressButton('Save €1,200');

  expect(selectCarProfiles(context.database)[0]?.finance?.monthlyPayment).toBe(120_000);
});

describe('service jobs', () => {
  async function openOilEditor() {
    await renderScenario('all-fine');
    await pressButton(/^Clio · /);
    await pressButton('Services');
    await pressButton('Oil change');
  }

  it('shows the due point of a preset that counts from the entered baseline', async () => {
    await openOilEditor();
    await selectDate('Date', '2026-07-15');
    await enterText('Odometer then', '58000');
    await pressButton('Save job');

    expect(await screen.findByText(/Due on 15 Jul or at 73,000 km/)).toBeOnTheScreen();
  });

  it("rejects a baseline above the car's odometer", async () => {
    await openOilEditor();
    await selectDate('Date', '2026-07-15');
    await enterText('Odometer then', '360000');
    await pressButton('Save job');

    expect(await screen.findByText('Higher than the car’s odometer, 61,480 km')).toBeOnTheScreen();
  });

  it('requires a baseline date', async () => {
    await openOilEditor();
    await pressButton('Save job');

    expect(await screen.findByText('Choose a date')).toBeOnTheScreen();
  });

  it('says on Home by how much a job is overdue', async () => {
    await renderScenario('service-overdue');

    expect(screen.getByText('9,600 mi overdue. It was due at 120,200 mi.')).toBeOnTheScreen();
  });

  it('preselects only the job of the item that opened the editor', async () => {
    await renderScenario('service-overdue');
    await pressButton('Log service');

    expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName(
      'Oil change',
    );
  });

  it('preselects the next job when Services has none due', async () => {
    await renderScenario('service-estimate');
    await pressButton(/^Civic · /);
    await pressButton('Services');
    await pressButton('Log service');

    expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName(
      'Oil change',
    );
  });

  it('titles a service in Story with its preselected jobs', async () => {
    await renderScenario('service-overdue');
    await pressButton('Log cost');
    await pressControl('radio', 'Service');
    await enterText('Amount', '180');
    await pressButton('Save cost');
    await openTab('Story');

    expect(await screen.findByText('Oil change, tyre rotation')).toBeOnTheScreen();
  });

  it('asks for the reading before it restarts a job without one', async () => {
    await relaunchApp(await renderScenario('service-estimate'), '2027-03-01T09:00');
    await pressButton('Log service');
    await enterText('Amount', '180');
    await pressButton('Save cost');
    await pressButton('Save without it');

    expect(await screen.findByText('All fine')).toBeOnTheScreen();
  });

  it('opens Update odometer from the reminder of a stale reading', async () => {
    const context = await renderScenario('rollover');
    act(() =>
      context.reminderScheduler.emitPress(`reading:${selectCars(context.database)[0]?.id}:0`),
    );

    expect(await screen.findByRole('button', { name: 'Save reading' })).toBeOnTheScreen();
  });
});
