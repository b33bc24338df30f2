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
];
