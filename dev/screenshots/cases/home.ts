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

export const screenCases: ScreenCase[] = [
  ...SCENARIOS.map((scenario) => ({ name: `home-${scenario}`, parameters: { scenario } })),
  {
    name: 'settings',
    parameters: { scenario: 'demo' },
    navigate: (driver, t) => driver.pressButton(t('settings.title')),
  },
  {
    name: 'settings-currency',
    parameters: { scenario: 'demo' },
    async navigate(driver, t) {
      await driver.pressButton(t('settings.title'));
      await driver.pressButton(t('common.currency'));
    },
  },
];
