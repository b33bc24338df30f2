import {
  createCase,
  enterText,
  openCar,
  openTab,
  pressButton,
  relaunchOnDate,
  selectDate,
  type Step,
} from '../caseSteps';
import type { ScreenCase } from '../screenCase';

const DEMO = { scenario: 'demo' };

const openUpdate = pressButton('odometer.update');
const saveReading = pressButton('odometer.save');
const STORED_READING_STEPS: Step[] = [openTab('Story'), pressButton('story.reading')];

/** Logs a fill for the car that is at 8,012 km. */
function logFill(odometer: string, ...otherSteps: Step[]): Step[] {
  return [
    pressButton('home.logFill'),
    enterText('entries.amount', '52.40'),
    (driver) => driver.enterText(/8\D?012/, odometer),
    ...otherSteps,
    pressButton('entries.saveFill'),
  ];
}

const OUT_OF_ORDER_STEPS = logFill('8100', selectDate('common.date', '2027-01-07'));
const pressFirstAnswer: Step = async (driver) => {
  await driver.waitForPressGuard();
  await driver.page.getByRole('alertdialog').getByRole('button').first().click();
};

export const screenCases: ScreenCase[] = [
  createCase(
    'odometer-update',
    DEMO,
    openCar('City car'),
    openUpdate,
    enterText('odometer.today', '9668'),
  ),
  createCase('odometer-empty-long-values', { scenario: 'long-values' }, openUpdate),
  createCase(
    'odometer-conflict',
    DEMO,
    openUpdate,
    enterText('odometer.today', '7000'),
    saveReading,
  ),
  createCase(
    'odometer-jump-dialog',
    DEMO,
    openUpdate,
    enterText('odometer.today', '80120'),
    saveReading,
  ),
  createCase('odometer-edit', DEMO, ...STORED_READING_STEPS),
  createCase(
    'odometer-replace-dialog',
    DEMO,
    relaunchOnDate('2027-01-10'),
    openUpdate,
    enterText('odometer.today', '8100'),
    saveReading,
    ...STORED_READING_STEPS,
    selectDate('common.date', '2027-01-08'),
    saveReading,
  ),
  createCase('odometer-fill-jump-dialog', DEMO, ...logFill('86070')),
  createCase(
    'odometer-several-questions-dialog',
    DEMO,
    ...logFill('86070', enterText('entries.quantity.L', '37.72')),
  ),
  createCase('odometer-out-of-order-dialog', DEMO, ...OUT_OF_ORDER_STEPS),
  createCase(
    'odometer-unchanged-dialog',
    DEMO,
    ...logFill('8012'),
    relaunchOnDate('2027-01-23'),
    ...logFill('8012'),
  ),
  createCase(
    'odometer-ignored-reading',
    DEMO,
    ...OUT_OF_ORDER_STEPS,
    pressFirstAnswer,
    openTab('Story'),
  ),
  createCase('odometer-future-rows', DEMO, relaunchOnDate('2027-01-05'), openTab('Story')),
  createCase(
    'odometer-term-start-dialog',
    { scenario: 'overrun' },
    ...STORED_READING_STEPS,
    selectDate('common.date', '2026-01-10'),
    saveReading,
  ),
];
