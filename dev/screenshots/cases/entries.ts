import type { ScreenCase } from '../screenCase';

export const screenCases: ScreenCase[] = [
  {
    name: 'entry-empty',
    parameters: { scenario: 'demo' },
    navigate: (driver, t) => driver.pressButton(t('home.logFill')),
  },
  {
    name: 'entry-fill',
    parameters: { scenario: 'demo' },
    async navigate(driver, t) {
      await driver.pressButton(t('home.logFill'));
      await driver.enterText(t('entries.amount'), '52.40');
      await driver.enterText(t('entries.quantity.L'), '37.72');
      await driver.enterText(/8\D?012/, '8607');
    },
  },
  {
    name: 'entry-errors',
    parameters: { scenario: 'long-values' },
    async navigate(driver, t) {
      await driver.pressButton(t('home.logFill'));
      await driver.enterText(t('entries.amount'), '1234567.89');
      await driver.enterText(/234\D567/, '19000');
      await driver.pressButton(t('entries.saveFill'));
    },
  },
  {
    name: 'entry-repeating-cost',
    parameters: { scenario: 'all-fine' },
    async navigate(driver, t) {
      await driver.pressButton(t('home.logFill'));
      await driver.pressControl('radio', t('entryTypes.parking'));
      await driver.enterText(t('entries.amount'), '85');
      await driver.selectDate(t('common.date'), '2026-10-01');
      await driver.pressButton(t('series.repeat'));
    },
  },
  {
    name: 'series-editor',
    parameters: { scenario: 'demo' },
    async navigate(driver, t) {
      await driver.openCar('Clio');
      await driver.pressButton(t('series.frequency.monthly'));
    },
  },
  {
    name: 'service-interval-editor',
    parameters: { scenario: 'demo' },
    async navigate(driver, t) {
      await driver.openCar('Clio');
      await driver.pressButton(t('service.next'));
    },
  },
];
