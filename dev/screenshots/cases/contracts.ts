import {
  createCase,
  enterText,
  openArchivedCar,
  openCar,
  openTab,
  pressButton,
  pressRadio,
  relaunchOnDate,
  scrollToText,
  selectDate,
  type Step,
} from '../caseSteps';
import type { ScreenCase } from '../screenCase';

const REPEATING_COSTS = { scenario: 'repeating-costs' };

const openMenu = pressButton('carDetail.menu');
const saveCar = pressButton('carEditor.save');
const EDITOR_STEPS = [openMenu, pressButton('carDetail.editCar')];
const LEASE_STEPS = [openCar('León'), ...EDITOR_STEPS];
const PAYMENT_STEPS = [openTab('Story'), pressButton('entryTypes.payment')];

const toggleLogging: Step = (driver, t) =>
  driver.pressControl('switch', t('carEditor.repeatPayment'));

export const screenCases: ScreenCase[] = [
  createCase(
    'contract-payments-dialog',
    REPEATING_COSTS,
    ...LEASE_STEPS,
    selectDate('carEditor.termStart', '2026-03-08'),
    enterText('carEditor.monthlyFee', '315'),
    saveCar,
  ),
  createCase(
    'contract-replace-series-dialog',
    REPEATING_COSTS,
    openCar('Clio'),
    ...EDITOR_STEPS,
    toggleLogging,
    selectDate('carEditor.firstPayment', '2026-02-08'),
    saveCar,
  ),
  createCase(
    'contract-no-limit-dialog',
    REPEATING_COSTS,
    ...LEASE_STEPS,
    (driver, t) => driver.pressControl('checkbox', t('cars.noLimit')),
    saveCar,
  ),
  createCase(
    'contract-rates',
    { scenario: 'rollover' },
    ...LEASE_STEPS,
    scrollToText('plan.tolerance'),
  ),
  createCase(
    'contract-rate-dialog',
    REPEATING_COSTS,
    ...LEASE_STEPS,
    enterText('plan.excessRate', '9'),
    saveCar,
  ),
  createCase(
    'contract-wrong-clock-dialog',
    REPEATING_COSTS,
    relaunchOnDate('2026-11-01'),
    openCar('León'),
    openMenu,
    pressButton('carDetail.archiveDetail'),
  ),
  createCase(
    'series-corrected-clock-dialog',
    REPEATING_COSTS,
    relaunchOnDate('2031-01-08'),
    openCar('Clio'),
    pressButton('series.frequency.monthly'),
    pressButton('series.stop'),
    relaunchOnDate('2027-01-08'),
  ),
  createCase(
    'series-resume-dialog',
    REPEATING_COSTS,
    openArchivedCar('Ibiza'),
    openMenu,
    pressButton('carDetail.unarchiveCar'),
  ),
  createCase(
    'series-start-dialog',
    { scenario: 'all-fine' },
    pressButton('home.logFill'),
    pressRadio('entryTypes.parking'),
    enterText('entries.amount', '600'),
    selectDate('common.date', '2026-03-08'),
    pressButton('series.repeat'),
    pressButton('entries.saveCost'),
  ),
  createCase(
    'series-paid-month-dialog',
    REPEATING_COSTS,
    pressButton('home.logFill'),
    pressRadio('entryTypes.payment'),
    enterText('entries.amount', '350'),
    pressButton('entries.saveCost'),
  ),
  createCase(
    'series-entry-edit-dialog',
    REPEATING_COSTS,
    ...PAYMENT_STEPS,
    enterText('entries.amount', '315'),
    pressButton('entries.saveCost'),
  ),
  createCase(
    'series-entry-delete-dialog',
    REPEATING_COSTS,
    ...PAYMENT_STEPS,
    pressButton('entries.delete'),
  ),
  createCase(
    'series-editor-yearly',
    REPEATING_COSTS,
    openCar('Clio'),
    pressButton('series.frequency.yearly'),
  ),
  createCase(
    'series-scope-dialog',
    REPEATING_COSTS,
    openCar('Clio'),
    pressButton('series.frequency.monthly'),
    enterText('series.amount', '298'),
    pressButton('series.save'),
  ),
  createCase(
    'series-delete-dialog',
    REPEATING_COSTS,
    openCar('Clio'),
    pressButton('series.frequency.monthly'),
    pressButton('series.delete'),
  ),
];
