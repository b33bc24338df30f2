import { TERM_OUTCOME_KINDS } from '@/domain/forms/termEndForm';
import type { ScreenCase } from '../screenCase';

const RUNNING_SCENARIOS = [
  'demo',
  'overrun',
  'first-day',
  'not-started',
  'monthly-subscription',
  'long-values',
];

export const screenCases: ScreenCase[] = [
  ...RUNNING_SCENARIOS.map((scenario): ScreenCase => ({
    name: `plan-${scenario}`,
    parameters: { scenario },
    async navigate(driver, t) {
      await driver.openCar(scenario === 'long-values' ? 'motorhome' : 'León');
      await driver.pressButton(t('carDetail.planTrip'));
      await driver.enterText(t('plan.tripDistance'), '1300');
    },
  })),
  {
    name: 'plan-ended',
    parameters: { scenario: 'term-ended' },
    async navigate(driver, t) {
      await driver.openCar('León');
      await driver.pressButton(t('attention.seePlan'));
    },
  },
  {
    name: 'plan-rates',
    parameters: { scenario: 'overrun' },
    async navigate(driver, t) {
      await driver.pressButton(t('attention.seePlan'));
      await driver.pressButton(t('plan.excessRate'));
    },
  },
  ...TERM_OUTCOME_KINDS.map((kind): ScreenCase => ({
    name: `term-end-${kind}`,
    parameters: { scenario: 'term-ended' },
    async navigate(driver, t) {
      await driver.pressButton(t('attention.answer'));
      await driver.pressControl('radio', t(`termEnd.outcomes.${kind}`));
    },
  })),
];
