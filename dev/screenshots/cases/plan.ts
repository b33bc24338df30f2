import {
  createCase,
  enterText,
  openCar,
  pressButton,
  pressRadio,
  relaunchOnDate,
  selectDate,
} from '../caseSteps';
import type { ScreenCase } from '../screenCase';

const RUNNING_TERM_CASES = [
  ['demo', 'León'],
  ['overrun', 'León'],
  ['first-day', 'León'],
  ['not-started', 'León'],
  ['monthly-subscription', 'León'],
  ['long-values', 'motorhome'],
] as const;

const OVERRUN = { scenario: 'overrun' };
const TERM_ENDED = { scenario: 'term-ended' };

const openPlan = pressButton('attention.seePlan');
const openRates = pressButton('plan.excessRate');
const openTermEnd = pressButton('attention.answer');

export const screenCases: ScreenCase[] = [
  ...RUNNING_TERM_CASES.map(([scenario, carName]) =>
    createCase(
      `plan-${scenario}`,
      { scenario },
      openCar(carName),
      pressButton('carDetail.planTrip'),
      enterText('plan.tripDistance', '1300'),
    ),
  ),
  createCase('plan-accepted', OVERRUN, openPlan, pressButton('plan.accept')),
  createCase(
    'plan-stale-reading',
    OVERRUN,
    relaunchOnDate('2028-11-20'),
    openCar('León'),
    pressButton('carDetail.planTrip'),
  ),
  createCase('plan-ended', TERM_ENDED, openCar('León'), openPlan),
  createCase('plan-rates', OVERRUN, openPlan, openRates),
  createCase(
    'plan-rates-errors',
    OVERRUN,
    openPlan,
    openRates,
    enterText('plan.excessRate', '0'),
    pressButton('plan.saveRates'),
  ),
  createCase('term-end-returned', TERM_ENDED, openTermEnd),
  createCase(
    'term-end-errors',
    { scenario: 'rollover' },
    relaunchOnDate('2029-01-20'),
    openTermEnd,
    pressButton('termEnd.submit.returned'),
  ),
  createCase(
    'term-end-extended',
    TERM_ENDED,
    openTermEnd,
    pressRadio('termEnd.outcomes.extended'),
    selectDate('termEnd.newEnd', '2027-12-08'),
  ),
  createCase('term-end-bought', TERM_ENDED, openTermEnd, pressRadio('termEnd.outcomes.bought')),
];
