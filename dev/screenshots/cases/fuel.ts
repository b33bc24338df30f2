import type { PreviewDriver } from '../../automation/PreviewDriver';
import { enterSearchText } from '../caseSteps';
import { waitForPaint, type ScreenCase } from '../screenCase';

const DEMO = { scenario: 'demo' };

function openFuelPrices(driver: PreviewDriver): Promise<void> {
  return driver.pressButton(driver.t('fuel.sourceAcronym'));
}

async function openRadiusSheet(driver: PreviewDriver): Promise<void> {
  await openFuelPrices(driver);
  await driver.pressButton(new RegExp(`^${driver.t('fuel.areas.radius', { name: 10 })}`));
}

async function showWholeProvince(driver: PreviewDriver): Promise<void> {
  await openRadiusSheet(driver);
  await driver.pressControl('radio', driver.t('fuel.areas.province'));
}

async function openSetting(driver: PreviewDriver, title: string): Promise<void> {
  await driver.pressButton(driver.t('settings.title'));
  await driver.pressButton(`${title},`);
}

async function selectSetting(driver: PreviewDriver, title: string, option: string): Promise<void> {
  await openSetting(driver, title);
  await driver.findControl('searchbox', driver.t('common.search')).fill(option);
  await driver.pressControl('radio', option);
  await driver.pressButton(new RegExp(`^${driver.t('common.back')}$`));
}

async function selectLpgInCeuta(driver: PreviewDriver): Promise<void> {
  await selectSetting(driver, driver.t('region.province'), 'Ceuta');
  await openFuelPrices(driver);
  await driver.pressControl('radio', driver.t('fuel.grades.lpg'));
}

/** Without a `scenario` parameter, the preview keeps its stored data. */
async function relaunchOfflineNextDay(driver: PreviewDriver): Promise<void> {
  await driver.waitForText('Ballenoil');
  await waitForPaint(driver);
  await driver.openPreview({ network: 'offline', now: '2027-01-09T22:30:00Z' });
}

export const screenCases: ScreenCase[] = [
  { name: 'fuel-card-loading', parameters: { ...DEMO, network: 'slow' } },
  { name: 'fuel-card-offline', parameters: { ...DEMO, network: 'offline' } },
  { name: 'fuel-card-cached', parameters: DEMO, navigate: relaunchOfflineNextDay },
  { name: 'fuel-card-location-denied', parameters: { ...DEMO, permissions: 'denied' } },
  {
    name: 'fuel-card-not-sold',
    parameters: { scenario: 'lpg' },
    navigate: (driver, t) => selectSetting(driver, t('region.province'), 'Ceuta'),
  },
  {
    name: 'fuel-prompt',
    parameters: { scenario: 'rollover' },
    // "spa" matches both Spain and España.
    navigate: (driver, t) => selectSetting(driver, t('region.country'), 'spa'),
  },
  { name: 'fuel-prices', parameters: DEMO, navigate: openFuelPrices },
  { name: 'fuel-prices-radius', parameters: DEMO, navigate: openRadiusSheet },
  { name: 'fuel-prices-province', parameters: DEMO, navigate: showWholeProvince },
  { name: 'fuel-prices-not-sold', parameters: DEMO, navigate: selectLpgInCeuta },
  {
    name: 'fuel-prices-loading',
    parameters: { ...DEMO, network: 'slow' },
    navigate: (driver, t) => driver.pressButton(t('fuel.loading')),
  },
  {
    name: 'fuel-prices-offline',
    parameters: { ...DEMO, network: 'offline' },
    navigate: (driver, t) => driver.pressButton(t('fuel.offlineTitle')),
  },
  {
    name: 'fuel-prices-cached',
    parameters: DEMO,
    async navigate(driver) {
      await relaunchOfflineNextDay(driver);
      await openFuelPrices(driver);
    },
  },
  {
    name: 'fuel-prices-location-denied',
    parameters: { ...DEMO, permissions: 'denied' },
    navigate: openFuelPrices,
  },
  {
    name: 'fuel-prices-towns',
    parameters: { ...DEMO, permissions: 'denied' },
    async navigate(driver, t) {
      await openFuelPrices(driver);
      await driver.pressButton(new RegExp(`^${t('fuel.areas.province')}`));
    },
  },
  {
    name: 'fuel-prices-search',
    parameters: DEMO,
    async navigate(driver) {
      await openFuelPrices(driver);
      await enterSearchText(driver, 'repsol');
    },
  },
  {
    name: 'fuel-prices-no-match',
    parameters: DEMO,
    async navigate(driver) {
      await openFuelPrices(driver);
      await enterSearchText(driver, 'Sevilla');
    },
  },
  {
    name: 'fuel-prices-empty-radius',
    parameters: DEMO,
    async navigate(driver) {
      await openRadiusSheet(driver);
      await driver.pressControl('radio', '10');
      await enterSearchText(driver, 'Getafe');
    },
  },
  {
    name: 'fuel-station',
    parameters: DEMO,
    async navigate(driver) {
      await openFuelPrices(driver);
      await driver.pressButton('Galp');
    },
  },
  {
    name: 'fuel-station-outlier',
    parameters: DEMO,
    async navigate(driver, t) {
      await showWholeProvince(driver);
      await driver.pressButton(t('fuel.checkAtPump'));
    },
  },
  {
    name: 'fuel-station-long-values',
    parameters: DEMO,
    async navigate(driver) {
      await openFuelPrices(driver);
      await enterSearchText(driver, 'Jarama');
      await driver.pressButton('Cooperativa');
    },
  },
  {
    name: 'fuel-settings-country',
    parameters: DEMO,
    navigate: (driver, t) => openSetting(driver, t('region.country')),
  },
  {
    name: 'fuel-settings-province',
    parameters: DEMO,
    navigate: (driver, t) => openSetting(driver, t('region.province')),
  },
  {
    name: 'fuel-location-dialog',
    parameters: { ...DEMO, permissions: 'denied' },
    async navigate(driver, t) {
      await openFuelPrices(driver);
      await driver.pressButton(t('region.useLocation'));
    },
  },
];
