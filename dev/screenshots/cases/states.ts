import { FAIL_DATABASE_EVENT, STALL_QUERIES_EVENT } from '../../previewEvents';
import { createCase, openTab, pressButton, type Step } from '../caseSteps';
import { waitForPaint, type ScreenCase } from '../screenCase';

const openCar: Step = (driver) => driver.pressButton(/^Clio/);

/** Invalidates Home's query while Home is not focused, so that it reads again on return. */
const changeSetting: Step = async (driver, t) => {
  await driver.pressButton(t('settings.distance'));
  await driver.pressControl('radio', t('units.distance.mi'));
};

/** The steps from Home to each screen. The state event is dispatched before the last step. */
const ROUTES: Record<string, Step[]> = {
  garage: [openTab('Garage')],
  story: [openTab('Story')],
  documents: [openTab('Documents')],
  insights: [openTab('Insights')],
  'car-detail': [openCar],
  'car-editor': [openCar, pressButton('carDetail.editDetails')],
  'entry-editor': [pressButton('home.logFill')],
  'odometer-update': [openCar, pressButton('odometer.update')],
  services: [openCar, pressButton('service.title')],
  'service-editor': [openCar, pressButton('service.title'), pressButton('service.add')],
  report: [openCar, pressButton('report.title')],
  'document-editor': [openTab('Documents'), pressButton('documents.add')],
  'document-viewer': [openTab('Documents'), pressButton('documentKinds.insurance')],
  roadside: [openTab('Documents'), pressButton('roadside.title')],
  'backup-export': [pressButton('settings.title'), pressButton('settings.exportBackup')],
};

const STATE_EVENTS = { loading: STALL_QUERIES_EVENT, error: FAIL_DATABASE_EVENT };

function createStateCase(
  screenName: string,
  state: keyof typeof STATE_EVENTS,
  steps: Step[],
  scenario = 'all-fine',
): ScreenCase {
  return {
    name: `state-${screenName}-${state}`,
    parameters: { scenario },
    async navigate(driver, t) {
      for (const runStep of steps.slice(0, -1)) await runStep(driver, t);
      await waitForPaint(driver);
      await driver.dispatchEvent(STATE_EVENTS[state]);
      await steps.at(-1)?.(driver, t);
    },
  };
}

export const screenCases: ScreenCase[] = [
  { name: 'state-database-unreadable', parameters: { database: 'unreadable' } },
  { name: 'state-database-newer', parameters: { database: 'newer' } },
  {
    ...createCase(
      'state-crash',
      { scenario: 'demo', pdfView: 'crash' },
      openTab('Documents'),
      pressButton('documentKinds.insurance'),
    ),
    expectedErrorPattern: /Injected render error/,
  },
  createStateCase('home', 'error', [
    pressButton('settings.title'),
    changeSetting,
    pressButton('common.back'),
  ]),
  createStateCase('home', 'loading', [
    pressButton('settings.title'),
    pressButton('erase.title'),
    pressButton('erase.confirm'),
  ]),
  ...(['loading', 'error'] as const).flatMap((state) => [
    createStateCase('plan', state, [pressButton('attention.seePlan')], 'overrun'),
    createStateCase(
      'plan-rates',
      state,
      [pressButton('attention.seePlan'), pressButton('plan.excessRate')],
      'overrun',
    ),
    createStateCase('term-end', state, [pressButton('attention.answer')], 'term-ended'),
    createStateCase(
      'series-editor',
      state,
      [(driver) => driver.openCar('Clio'), pressButton('series.frequency.monthly')],
      'demo',
    ),
    createStateCase(
      'service-job',
      state,
      [
        (driver) => driver.openCar('Clio'),
        pressButton('service.title'),
        pressButton('service.presets.oil'),
      ],
      'demo',
    ),
    createStateCase(
      'car-amount-editor',
      state,
      [
        (driver) => driver.openCar('Duster'),
        pressButton('costs.title'),
        (driver, t) => driver.pressButton(t('costs.worthAbout', { price: '' })),
      ],
      'owned',
    ),
    ...Object.entries(ROUTES).map(([screenName, steps]) =>
      createStateCase(screenName, state, steps),
    ),
  ]),
];
