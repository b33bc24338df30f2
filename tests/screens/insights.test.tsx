import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { updateCar } from '@/database/cars';
import { createTestCar, createTestEntry } from '../support/records';
import {
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  selectDate,
} from '../support/renderApp';
import { createTestContext, type TestContext } from '../support/testContext';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openInsights(): Promise<void> {
  await renderApp(context);
  await openTab('Insights');
}

function findTotalCostChart(totalText: string) {
  return screen.findByRole('img', { name: new RegExp(`^Total cost chart: ${totalText}`) });
}

describe('with a UK car', () => {
  beforeEach(async () => {
    context = await createTestContext({
      locale: { languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP' },
    });
    const carId = createTestCar(context, { unit: 'mi', odometer: 10_000 });
    createTestEntry(context, carId, { odometer: 10_000, currency: 'GBP' });
    createTestEntry(context, carId, { odometer: 10_421, currency: 'GBP', quantity: 53.8 });
    await openInsights();
  });

  it('shows the running cost in pounds per mile', async () => {
    expect(await screen.findByText('£0.119 /mile')).toBeOnTheScreen();
  });

  it('shows the economy in UK mpg', async () => {
    expect(await screen.findByText('35.6 UK mpg')).toBeOnTheScreen();
  });
});

describe('with two currencies', () => {
  beforeEach(async () => {
    const carId = createTestCar(context);
    createTestEntry(context, carId, { amountCents: 6_000, currency: 'GBP' });
    createTestEntry(context, carId, { amountCents: 7_000, currency: 'EUR' });
    await openInsights();
  });

  it('draws one chart per currency', async () => {
    expect(
      await screen.findByRole('img', { name: /^Total cost · EUR chart: €70.00/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Total cost · GBP chart: £60.00/ })).toBeOnTheScreen();
  });

  it('says that no conversion is made', async () => {
    expect(await screen.findByText(/No conversion is made/)).toBeOnTheScreen();
  });
});

describe('with €40 in March 2026 and €25 in January 2027', () => {
  beforeEach(() => {
    const carId = createTestCar(context);
    createTestEntry(context, carId, { date: '2026-03-10', amountCents: 4_000 });
    createTestEntry(context, carId, { date: '2027-01-05', amountCents: 2_500 });
  });

  /** Lays the chart out at 20 points a month, so that March is at x = 17 and January at x = 217. */
  async function openMeasuredChart(): Promise<ReturnType<typeof within>> {
    await openInsights();
    const chart = within(await findTotalCostChart('€65.00'));
    fireEvent(chart.getByTestId('chart-plot'), 'layout', {
      nativeEvent: { layout: { x: 32, width: 234 } },
    });
    await flushUpdates();
    return chart;
  }

  async function tapChart(x: number): Promise<void> {
    const touch = { state: State.ACTIVE, x, y: 50 };
    act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [touch]));
    await flushUpdates();
  }

  it('defaults to 12 months, from the first month with data', async () => {
    await openInsights();

    expect(await screen.findByText('Mar 2026 – Jan 2027')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '12 months' })).toBeChecked();
  });

  it('limits the total to the selected window', async () => {
    await openInsights();

    await pressControl('radio', '1 month');

    expect(await findTotalCostChart('€25.00')).toBeOnTheScreen();
  });

  it('limits the total to a custom range', async () => {
    await openInsights();

    await pressControl('radio', 'Custom range');
    await selectDate('From', '2026-03-05');
    await selectDate('To', '2026-06-15');

    expect(await findTotalCostChart('€40.00')).toBeOnTheScreen();
  });

  it('filters to an archived car', async () => {
    const archivedCarId = createTestCar(context, { name: 'Ibiza' });
    createTestEntry(context, archivedCarId, { amountCents: 900 });
    updateCar(context.database, archivedCarId, { archived: true });
    await openInsights();

    await pressButton('Car, All cars');
    await pressControl('radio', /^Ibiza/);

    expect(await findTotalCostChart('€9.00')).toBeOnTheScreen();
  });

  it.each(['Need two full fills', 'Need two odometer readings'])('says "%s"', async (reason) => {
    await openInsights();

    expect(await screen.findByText(reason)).toBeOnTheScreen();
  });

  it('names the highest month in the accessible name', async () => {
    await openInsights();

    expect(await screen.findByRole('img', { name: /Highest: €40.00, Mar 2026/ })).toBeOnTheScreen();
  });

  it('shows the month and total of a tapped bar', async () => {
    const chart = await openMeasuredChart();

    await tapChart(17);

    expect(chart.getByText('Mar 2026')).toBeOnTheScreen();
    expect(chart.getByText('€40.00')).toBeOnTheScreen();
  });

  it('hides the value after a second tap', async () => {
    const chart = await openMeasuredChart();

    await tapChart(17);
    await tapChart(17);

    expect(chart.queryByText('€40.00')).not.toBeOnTheScreen();
  });

  it('shows the value at the end of a horizontal drag', async () => {
    const chart = await openMeasuredChart();
    const touches = [17, 100, 217].map((x) => ({ x, y: 50 }));

    act(() => fireGestureHandler(getByGestureTestId('chart-drag'), touches));

    expect(chart.getByText('€25.00')).toBeOnTheScreen();
  });
});

describe('empty and error states', () => {
  it('offers to add a car when there is none', async () => {
    await openInsights();

    expect(await screen.findByRole('button', { name: 'Add a car' })).toBeOnTheScreen();
  });

  it('offers to log an entry when there is none', async () => {
    createTestCar(context);

    await openInsights();

    expect(await screen.findByRole('button', { name: 'Log a fill or cost' })).toBeOnTheScreen();
  });

  it('switches from an empty window to all time', async () => {
    createTestEntry(context, createTestCar(context), { date: '2024-05-01', amountCents: 1_200 });
    await openInsights();

    await pressButton('Show all time');

    expect(await findTotalCostChart('€12.00')).toBeOnTheScreen();
  });

  it('recovers from a failed read with "Try again"', async () => {
    createTestEntry(context, createTestCar(context), { amountCents: 1_200 });
    await renderApp(context);
    context.sqlJsDatabase.run('alter table entries rename to unavailable_entries');
    await openTab('Insights');
    await screen.findByRole('heading', { name: 'This could not be loaded' });
    context.sqlJsDatabase.run('alter table unavailable_entries rename to entries');

    await pressButton('Try again');

    expect(await findTotalCostChart('€12.00')).toBeOnTheScreen();
  });
});

describe('with more than four years of costs', () => {
  beforeEach(async () => {
    const carId = createTestCar(context);
    createTestEntry(context, carId, { date: '2020-03-10', amountCents: 4_000 });
    createTestEntry(context, carId, { date: '2021-02-10', amountCents: 3_000 });
    createTestEntry(context, carId, { date: '2021-09-10', amountCents: 2_500 });
    await openInsights();
    await pressControl('radio', 'All time');
  });

  it('charts the total cost by year', async () => {
    expect(await findTotalCostChart('€95.00')).toHaveAccessibleName(/Highest.*€55.00/);
  });

  it('charts the total cost by month on request', async () => {
    await pressControl('radio', 'By month');

    expect(await findTotalCostChart('€95.00')).toHaveAccessibleName(/Highest.*€40.00/);
  });
});
