import { FAIL_DATABASE_EVENT } from '../../previewEvents';
import {
  createCase,
  enterText,
  openCar,
  openTab,
  pressButton,
  pressRadio,
  selectDate,
  type Step,
} from '../caseSteps';
import type { ScreenCase } from '../screenCase';

const DEMO = { scenario: 'demo' };
const ONE_CAR = { scenario: 'all-fine' };
const LONG_VALUES = { scenario: 'long-values' };

const openNewFill = pressButton('home.logFill');
const saveFill = pressButton('entries.saveFill');
const STORED_COST_STEPS = [openTab('Story'), pressButton('entryTypes.service')];
const SERIES_STEPS = [openCar('Clio'), pressButton('series.frequency.monthly')];

const failDatabase: Step = (driver) => driver.dispatchEvent(FAIL_DATABASE_EVENT);

export const screenCases: ScreenCase[] = [
  createCase('entry-empty', DEMO, openNewFill),
  createCase(
    'entry-fill',
    DEMO,
    openNewFill,
    enterText('entries.amount', '52.40'),
    enterText('entries.quantity.L', '37.72'),
    (driver) => driver.enterText(/8\D?012/, '8607'),
  ),
  createCase('entry-amount-error', DEMO, openNewFill, saveFill),
  createCase(
    'entry-errors',
    LONG_VALUES,
    openNewFill,
    enterText('entries.amount', '1234567.89'),
    (driver) => driver.enterText(/234\D567/, '19000'),
    saveFill,
  ),
  createCase(
    'entry-save-failed',
    ONE_CAR,
    openNewFill,
    enterText('entries.amount', '45'),
    failDatabase,
    saveFill,
  ),
  createCase('entry-edit-long-values', LONG_VALUES, ...STORED_COST_STEPS),
  createCase('entry-delete-dialog', DEMO, ...STORED_COST_STEPS, pressButton('entries.delete')),
  createCase(
    'entry-repeating-cost',
    ONE_CAR,
    openNewFill,
    pressRadio('entryTypes.parking'),
    enterText('entries.amount', '85'),
    selectDate('common.date', '2026-10-01'),
    pressButton('series.repeat'),
  ),
  createCase('series-editor', DEMO, ...SERIES_STEPS),
  createCase(
    'series-editor-errors',
    DEMO,
    ...SERIES_STEPS,
    enterText('series.amount', '1234567.891'),
    pressButton('series.save'),
  ),
];
