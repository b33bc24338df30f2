import type { ScreenCase } from '../screenCase';

const DETAIL_CASES = [
  ['demo', 'León'],
  ['financed', 'Clio'],
  ['first-day', 'León'],
  ['term-ended', 'León'],
  ['monthly-subscription', 'León'],
  ['long-values', 'motorhome'],
] as const;

export const screenCases: ScreenCase[] = [
  ...['empty', 'demo', 'long-values'].map((scenario): ScreenCase => ({
    name: `garage-${scenario}`,
    parameters: { scenario },
    navigate: (driver) => driver.openTab('Garage'),
  })),
  ...DETAIL_CASES.map(([scenario, carName]): ScreenCase => ({
    name: `car-detail-${scenario}`,
    parameters: { scenario },
    navigate: (driver) => driver.openCar(carName),
  })),
  {
    name: 'car-delete-dialog',
    parameters: { scenario: 'demo' },
    async navigate(driver, t) {
      await driver.openCar('León');
      await driver.pressButton(t('carDetail.menu'));
      await driver.pressButton(new RegExp(`^${t('carDetail.delete')}$`));
    },
  },
  {
    name: 'car-editor-lease',
    parameters: { scenario: 'demo' },
    async navigate(driver, t) {
      await driver.openCar('City car');
      await driver.pressButton(t('carDetail.menu'));
      await driver.pressButton(t('carDetail.editCar'));
    },
  },
  {
    name: 'car-editor-errors',
    parameters: { scenario: 'empty' },
    async navigate(driver, t) {
      await driver.pressButton(t('home.addFirstCar'));
      await driver.pressControl('radio', t('cars.ownership.financed'));
      await driver.pressButton(t('carEditor.save'));
    },
  },
  {
    name: 'odometer-update',
    parameters: { scenario: 'demo' },
    async navigate(driver, t) {
      await driver.openCar('City car');
      await driver.pressButton(t('odometer.update'));
      await driver.enterText(t('odometer.today'), '9668');
    },
  },
];
