import type { WindowKind } from '@/domain/insights/dateWindow';
import type { PreviewDriver } from '../../automation/PreviewDriver';
import { waitForPaint, type ScreenCase } from '../screenCase';

function selectWindow(driver: PreviewDriver, kind: WindowKind): Promise<void> {
  return driver.pressControl('radio', driver.t(`insights.window.name.${kind}`));
}

function openCarFilter(driver: PreviewDriver): Promise<void> {
  return driver.pressButton(`${driver.t('common.car')}, ${driver.t('common.allCars')}`);
}

async function selectCar(driver: PreviewDriver, name: string): Promise<void> {
  await openCarFilter(driver);
  await driver.pressControl('radio', name);
}

function createCase(name: string, scenario: string, navigate?: ScreenCase['navigate']): ScreenCase {
  return {
    name: `insights-${name}`,
    parameters: { scenario },
    async navigate(driver, t) {
      await driver.openTab('Insights');
      await navigate?.(driver, t);
    },
  };
}

export const screenCases: ScreenCase[] = [
  createCase('no-car', 'empty'),
  createCase('no-entries', 'all-fine'),
  createCase('all-cars', 'demo'),
  createCase('car-filter', 'demo', openCarFilter),
  createCase('one-car', 'demo', (driver) => selectCar(driver, 'León')),
  createCase('one-month', 'demo', (driver) => selectWindow(driver, 'oneMonth')),
  createCase('three-months', 'demo', (driver) => selectWindow(driver, 'threeMonths')),
  createCase('two-years', 'demo', (driver) => selectWindow(driver, 'allTime')),
  createCase('eleven-years', 'large', (driver) => selectWindow(driver, 'allTime')),
  createCase('eleven-years-by-month', 'large', async (driver, t) => {
    await selectWindow(driver, 'allTime');
    await driver.pressControl('radio', t('insights.totalCost.groupings.month'));
  }),
  createCase('long-values', 'long-values', (driver) => selectCar(driver, 'motorhome')),
  createCase('custom-range', 'demo', (driver) => selectWindow(driver, 'custom')),
  createCase('empty-window', 'demo', async (driver, t) => {
    await selectWindow(driver, 'custom');
    await driver.selectDate(new RegExp(`^${t('insights.window.to')},`), '2020-03-15');
  }),
  createCase('touched', 'demo', async (driver, t) => {
    await waitForPaint(driver);
    for (const title of [t('insights.totalCost.title'), t('insights.economy.title.liquid')]) {
      await driver.pressControl('img', title);
    }
  }),
];
