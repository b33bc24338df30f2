import {
  createCase,
  enterText,
  openCar,
  openTab,
  pressButton,
  pressRadio,
  relaunchOnDate,
  scrollToText,
  selectDate,
  type Step,
} from '../caseSteps';
import type { ScreenCase } from '../screenCase';

const DEMO = { scenario: 'demo' };
const OWNED = { scenario: 'owned' };
const ENDED = { scenario: 'answered-late' };
const RETURNED = { scenario: 'returned' };
const BOUGHT = { scenario: 'bought-lease' };

const openCost = pressButton('costs.title');
const openMenu = pressButton('carDetail.menu');
const openTermEnd = pressButton('attention.answer');
const enterFinalReading = enterText('termEnd.finalReading', '32012');

function openArchivedCar(name: string, carCount = 1): Step[] {
  return [
    openTab('Garage'),
    (driver, t) => driver.pressButton(t('cars.archivedSection', { carCount })),
    (driver) => driver.pressButton(name),
  ];
}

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
  createCase('cost-sold', DEMO, ...openArchivedCar('Ibiza', 2), openCost),
  createCase('cost-bought-lease', BOUGHT, openCar('Polo'), openCost),
  createCase(
    'cost-paid-off-early',
    DEMO,
    openCar('Clio'),
    pressButton('carDetail.markPaidOff'),
    openCost,
    scrollToText('costs.logPayOff'),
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
  createCase('outcome-item', ENDED),
  createCase(
    'outcome-row',
    { scenario: 'rollover' },
    relaunchOnDate('2028-12-01'),
    openCar('León'),
  ),
  createCase('outcome-menu', DEMO, openCar('León'), openMenu),
  createCase(
    'outcome-settlement',
    ENDED,
    openTermEnd,
    enterFinalReading,
    pressButton('termEnd.logSettlement'),
  ),
  createCase(
    'outcome-refund',
    { scenario: 'term-ended-under-cap' },
    openTermEnd,
    pressButton('termEnd.logRefund'),
  ),
  createCase(
    'outcome-entries-question',
    ENDED,
    openTermEnd,
    enterFinalReading,
    pressButton('termEnd.submit.returned'),
  ),
  createCase(
    'outcome-low-cap',
    ENDED,
    openTermEnd,
    pressRadio('termEnd.outcomes.extended'),
    selectDate('termEnd.newEnd', '2027-11-08'),
    enterText('termEnd.newCap', '10000'),
    pressButton('termEnd.submit.extended'),
  ),
  createCase(
    'outcome-sale',
    OWNED,
    openCar('Duster'),
    openMenu,
    pressButton('termEnd.submit.sold'),
  ),
  createCase('outcome-sold-detail', DEMO, ...openArchivedCar('Ibiza', 2)),
  createCase('outcome-bought-detail', BOUGHT, openCar('Polo')),
  createCase('outcome-returned-detail', RETURNED, ...openArchivedCar('Polo')),
  createCase(
    'outcome-correction',
    RETURNED,
    ...openArchivedCar('Polo'),
    pressButton('termEnd.dates.returned'),
  ),
  createCase(
    'outcome-undo',
    RETURNED,
    ...openArchivedCar('Polo'),
    pressButton('termEnd.undo.returned'),
  ),
  createCase('outcome-story', RETURNED, openTab('Story')),
];
