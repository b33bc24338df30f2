import {
  createCase,
  openCar,
  openTab,
  pressButton,
  relaunchOnDate,
  scrollToText,
} from '../caseSteps';
import type { ScreenCase } from '../screenCase';

const SCENARIOS = [
  'empty',
  'demo',
  'all-fine',
  'overrun',
  'expired-document',
  'term-ended',
  'not-started',
  'long-values',
];

const DEMO = { scenario: 'demo' };

const openSettings = pressButton('settings.title');

export const screenCases: ScreenCase[] = [
  ...SCENARIOS.map((scenario) => createCase(`home-${scenario}`, { scenario })),
  createCase('home-bring-data', { scenario: 'empty' }, pressButton('home.bringData')),
  createCase('home-expiring-document', { scenario: 'all-fine' }, relaunchOnDate('2027-05-01')),
  createCase('home-term-ending', { scenario: 'rollover' }, relaunchOnDate('2028-12-01')),
  createCase('home-stale-odometer', { scenario: 'rollover' }, relaunchOnDate('2027-03-01')),
  createCase('home-finance-ended', { scenario: 'financed' }, relaunchOnDate('2027-09-20')),
  createCase(
    'home-all-archived',
    { scenario: 'all-fine' },
    openCar('Clio'),
    pressButton('carDetail.menu'),
    pressButton('carDetail.archiveDetail'),
    pressButton('common.back'),
    openTab('Home'),
  ),
  createCase('settings', DEMO, openSettings),
  createCase('settings-currency', DEMO, openSettings, pressButton('common.currency')),
  createCase('settings-economy', DEMO, openSettings, pressButton('settings.fuelEconomy')),
  createCase('settings-data', DEMO, openSettings, scrollToText('settings.dataSection')),
  createCase(
    'settings-long-values',
    { scenario: 'long-values' },
    openSettings,
    scrollToText('settings.defaultsSection'),
  ),
];
