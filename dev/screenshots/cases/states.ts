import type { ScreenCase } from '../screenCase';

type Navigate = NonNullable<ScreenCase['navigate']>;

const openLease: Navigate = (driver) => driver.openCar('León');

/** Per screen: the step that opens it, and the steps that lead up to that one. */
const SCREENS: Record<string, { open: Navigate; prepare?: Navigate }> = {
  garage: { open: (driver) => driver.openTab('Garage') },
  'car-detail': { open: (driver) => driver.pressButton('León') },
  'entry-editor': { open: (driver, t) => driver.pressButton(t('home.logFill')) },
  'odometer-update': { open: (driver, t) => driver.pressButton(t('odometer.update')) },
  plan: { prepare: openLease, open: (driver, t) => driver.pressButton(t('carDetail.planTrip')) },
  story: { open: (driver) => driver.openTab('Story') },
  documents: { open: (driver) => driver.openTab('Documents') },
  insights: { open: (driver) => driver.openTab('Insights') },
};

const STATE_EVENTS = { loading: 'leeway:stall-queries', error: 'leeway:fail-database' };

export const screenCases: ScreenCase[] = [
  { name: 'state-database-unreadable', parameters: { database: 'unreadable' } },
  { name: 'state-database-newer', parameters: { database: 'newer' } },
  ...Object.entries(SCREENS).flatMap(([screenName, { open, prepare }]) =>
    Object.entries(STATE_EVENTS).map(([stateName, eventName]): ScreenCase => ({
      name: `state-${screenName}-${stateName}`,
      parameters: { scenario: 'rollover' },
      async navigate(driver, t) {
        await prepare?.(driver, t);
        await driver.findControl('button', t('odometer.update')).waitFor();
        await driver.page.evaluate((name) => window.dispatchEvent(new Event(name)), eventName);
        await open(driver, t);
      },
    })),
  ),
];
