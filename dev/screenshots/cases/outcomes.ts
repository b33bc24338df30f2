import {
  createCase,
  enterText,
  openArchivedCar,
  openCar,
  openTab,
  pressButton,
  pressRadio,
  relaunchOnDate,
  selectDate,
} from '../caseSteps';
import type { ScreenCase } from '../screenCase';

const DEMO = { scenario: 'demo' };
const OWNED = { scenario: 'owned' };
const ENDED = { scenario: 'answered-late' };
const RETURNED = { scenario: 'returned' };
const BOUGHT = { scenario: 'bought-lease' };

const openMenu = pressButton('carDetail.menu');
const openTermEnd = pressButton('attention.answer');
const enterFinalReading = enterText('termEnd.finalReading', '32012');

export const screenCases: ScreenCase[] = [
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
  createCase('outcome-sold-detail', DEMO, openArchivedCar('Ibiza', 2)),
  createCase('outcome-bought-detail', BOUGHT, openCar('Polo')),
  createCase('outcome-returned-detail', RETURNED, openArchivedCar('Polo')),
  createCase(
    'outcome-correction',
    RETURNED,
    openArchivedCar('Polo'),
    pressButton('termEnd.dates.returned'),
  ),
  createCase(
    'outcome-undo',
    RETURNED,
    openArchivedCar('Polo'),
    pressButton('termEnd.undo.returned'),
  ),
  createCase('outcome-story', RETURNED, openTab('Story')),
];
