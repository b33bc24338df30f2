import { createCase, openArchivedCar, openCar, pressButton, scrollToText } from '../caseSteps';
import type { ScreenCase } from '../screenCase';

const DEMO = { scenario: 'demo' };
const OWNED = { scenario: 'owned' };
const ENDED = { scenario: 'answered-late' };
const BOUGHT = { scenario: 'bought-lease' };

const openCost = pressButton('costs.title');
const openMenu = pressButton('carDetail.menu');

export const screenCases: ScreenCase[] = [
  createCase('cost-owned', OWNED, openCar('Duster'), openCost),
  createCase(
    'cost-second-currency',
    OWNED,
    openCar('Duster'),
    openCost,
    scrollToText('costs.priceSection'),
  ),
  createCase('cost-estimate', OWNED, openCar('Duster'), openCost, (driver, t) =>
    driver.pressButton(t('costs.worthAbout', { price: '' })),
  ),
  createCase('cost-leased', DEMO, openCar('León'), openCost),
  createCase('cost-financed', DEMO, openCar('Clio'), openCost, scrollToText('costs.priceSection')),
  createCase('cost-sold', DEMO, openArchivedCar('Ibiza', 2), openCost),
  createCase('cost-bought-lease', BOUGHT, openCar('Polo'), openCost),
  createCase(
    'cost-paid-off-early',
    DEMO,
    openCar('Clio'),
    pressButton('carDetail.markPaidOff'),
    openCost,
    scrollToText('costs.logPayOff'),
  ),
  createCase(
    'cost-prepaid-premium',
    { scenario: 'repeating-costs' },
    openCar('Clio'),
    openCost,
    (driver, t) => driver.waitForText(t('costs.notes.prepaidPremium')),
  ),
  createCase('cost-empty', { scenario: 'all-fine' }, openCar('Clio'), openCost),
  createCase(
    'cost-purchase-fields',
    { scenario: 'all-fine' },
    openCar('Clio'),
    openCost,
    pressButton('costs.addPrice'),
  ),
  createCase(
    'cost-contract-fields',
    ENDED,
    openCar('Polo'),
    openMenu,
    pressButton('carDetail.editCar'),
    scrollToText('carEditor.termStart'),
  ),
];
