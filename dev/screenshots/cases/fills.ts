import {
  createCase,
  enterText,
  openCar,
  openTab,
  pressButton,
  relaunchOnDate,
  pressRadio,
  scrollToText,
  type Step,
} from '../caseSteps';
import type { ScreenCase } from '../screenCase';

const ELECTRIC = { scenario: 'electric' };
const LPG = { scenario: 'lpg' };
const PART_FILLS = { scenario: 'part-fills' };

/** Matches the whole name, because in Spanish the car's card contains it too. */
function pressLogButton(key: 'home.logFill' | 'home.logCharge'): Step {
  return (driver, t) => driver.pressButton(new RegExp(`^${t(key)}$`));
}

const openNewCharge = pressLogButton('home.logCharge');
const openNewFill = pressLogButton('home.logFill');
const saveFill = pressButton('entries.saveFill');

const openFillAtStation: Step = async (driver, t) => {
  await driver.pressButton(t('fuel.sourceAcronym'));
  await driver.pressButton(t('fuel.cheapestInArea.province'));
  await driver.pressButton(t('fuel.logFillHere'));
};

export const screenCases: ScreenCase[] = [
  createCase('home-electric', ELECTRIC),
  createCase('home-lpg', LPG),
  createCase('car-detail-electric', ELECTRIC, openCar('City car')),
  createCase('entry-charge', ELECTRIC, openNewCharge, enterText('entries.quantity.kWh', '38')),
  createCase(
    'entry-charge-price',
    ELECTRIC,
    openNewCharge,
    pressRadio('entries.chargingLocation.public'),
    enterText('entries.quantity.kWh', '38'),
    (driver) => driver.enterText(/9\D?345/, '9585'),
    pressButton('entries.price'),
  ),
  createCase('entry-charge-free', ELECTRIC, openNewCharge, pressRadio('entries.amountKind.free')),
  createCase('entry-lpg-fuel-sheet', LPG, openNewFill, (driver, t) =>
    driver.pressButton(`${t('entries.fuel')},`),
  ),
  createCase('entry-lpg-station', LPG, openFillAtStation, enterText('entries.amount', '38')),
  createCase('entry-part-fills', PART_FILLS, openNewFill),
  createCase('entry-no-amount-sheet', PART_FILLS, openNewFill, pressButton('entries.noAmount')),
  createCase(
    'entry-no-amount',
    PART_FILLS,
    openNewFill,
    pressButton('entries.noAmount'),
    pressButton('entries.amountKind.unknown'),
  ),
  createCase(
    'entry-grouped-amount-dialog',
    PART_FILLS,
    openNewFill,
    async (driver, t) => {
      const amountText = await driver.page.evaluate(() => (12_000).toLocaleString());
      await driver.enterText(t('entries.amount'), amountText);
    },
    saveFill,
  ),
  createCase(
    'entry-unusual-fill-dialog',
    LPG,
    openNewFill,
    enterText('entries.amount', '38'),
    enterText('entries.quantity.L', '40'),
    (driver) => driver.enterText(/84\D?000/, '85400'),
    saveFill,
  ),
  createCase(
    'entry-fill-gap-dialog',
    LPG,
    relaunchOnDate('2027-11-08'),
    openNewFill,
    enterText('entries.amount', '38'),
    (driver) => driver.enterText(/84\D?000/, '96000'),
    saveFill,
  ),
  createCase('story-electric', ELECTRIC, openTab('Story')),
  createCase('story-lpg', LPG, openTab('Story')),
  createCase('story-part-fills', PART_FILLS, openTab('Story')),
  createCase(
    'insights-electric',
    ELECTRIC,
    openTab('Insights'),
    scrollToText('insights.charging.title'),
  ),
  createCase('insights-lpg', LPG, openTab('Insights'), scrollToText('insights.economy.title.lpg')),
  createCase(
    'insights-part-fills',
    PART_FILLS,
    openTab('Insights'),
    scrollToText('insights.economy.needTwoFills'),
  ),
];
