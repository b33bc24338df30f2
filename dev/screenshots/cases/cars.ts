import {
  createCase,
  enterText,
  openCar,
  openTab,
  pressButton,
  pressRadio,
  scrollToText,
} from '../caseSteps';
import type { ScreenCase } from '../screenCase';

const DETAIL_CASES = [
  ['demo', 'León'],
  ['financed', 'Clio'],
  ['first-day', 'León'],
  ['overrun', 'León'],
  ['term-ended', 'León'],
  ['monthly-subscription', 'León'],
  ['long-values', 'motorhome'],
] as const;

const DEMO = { scenario: 'demo' };
const EMPTY = { scenario: 'empty' };
const LONG_VALUES = { scenario: 'long-values' };

const openMenu = pressButton('carDetail.menu');
const addFirstCar = pressButton('home.addFirstCar');
const saveCar = pressButton('carEditor.save');
const EDITOR_STEPS = [openMenu, pressButton('carDetail.editCar')];

export const screenCases: ScreenCase[] = [
  ...['empty', 'demo', 'long-values'].map((scenario) =>
    createCase(`garage-${scenario}`, { scenario }, openTab('Garage')),
  ),
  createCase('garage-archived', DEMO, openTab('Garage'), async (driver, t) => {
    await driver.pressButton(t('cars.archivedSection', { carCount: 2 }));
    await driver.findControl('button', 'Ibiza').scrollIntoViewIfNeeded();
  }),
  ...DETAIL_CASES.map(([scenario, carName]) =>
    createCase(`car-detail-${scenario}`, { scenario }, openCar(carName)),
  ),
  createCase(
    'car-detail-paid-off',
    { scenario: 'financed' },
    openCar('Clio'),
    pressButton('carDetail.markPaidOff'),
  ),
  createCase(
    'car-detail-archived',
    DEMO,
    openCar('Clio'),
    openMenu,
    pressButton('carDetail.archiveDetail'),
  ),
  createCase('car-menu', LONG_VALUES, openCar('motorhome'), openMenu),
  createCase('car-delete-dialog', DEMO, openCar('León'), openMenu, (driver, t) =>
    driver.pressButton(new RegExp(`^${t('carDetail.delete')}$`)),
  ),
  createCase('car-editor-empty', EMPTY, addFirstCar),
  createCase(
    'car-editor-vin',
    EMPTY,
    addFirstCar,
    pressButton('carEditor.decodeVin'),
    enterText('carEditor.vin', 'VF1RJA00X68123456'),
    pressButton('carEditor.decodeVin'),
  ),
  createCase(
    'car-editor-errors',
    EMPTY,
    addFirstCar,
    pressRadio('cars.ownership.financed'),
    saveCar,
  ),
  createCase(
    'car-editor-term-errors',
    { scenario: 'all-fine' },
    openCar('Clio'),
    ...EDITOR_STEPS,
    pressRadio('cars.ownership.leased'),
    saveCar,
  ),
  createCase('car-editor-lease', DEMO, openCar('City car'), ...EDITOR_STEPS),
  createCase('car-editor-long-values', LONG_VALUES, openCar('motorhome'), ...EDITOR_STEPS),
  createCase(
    'car-editor-payment',
    DEMO,
    openCar('León'),
    ...EDITOR_STEPS,
    scrollToText('carEditor.repeatPayment'),
  ),
  createCase(
    'car-editor-unit-dialog',
    DEMO,
    openCar('León'),
    ...EDITOR_STEPS,
    pressButton('carEditor.unit'),
    pressRadio('units.distance.mi'),
    saveCar,
  ),
  createCase(
    'car-editor-removal-dialog',
    DEMO,
    openCar('León'),
    ...EDITOR_STEPS,
    pressRadio('cars.ownership.owned'),
    saveCar,
  ),
  createCase(
    'car-editor-discard-dialog',
    EMPTY,
    addFirstCar,
    enterText('carEditor.name', 'Clio'),
    pressButton('common.close'),
  ),
];
