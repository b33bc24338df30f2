import { runTransaction } from '@/database/transaction';
import { FAILURE_MODES, injectFailures } from './failureInjection';
import { createTestCar } from './records';

describe.each(FAILURE_MODES)('injectFailures in %s mode', (mode) => {
  it('reports a partial state between two transactions', async () => {
    const outcomes = await injectFailures(mode, async (context) => () => {
      createTestCar(context);
      createTestCar(context);
    });
    expect(outcomes.map(({ state }) => state)).toContain('partial');
  });

  it('reports only the old state for one transaction', async () => {
    const outcomes = await injectFailures(mode, async (context) => () => {
      runTransaction(context.database, () => {
        createTestCar(context);
        createTestCar(context);
      });
    });
    expect(new Set(outcomes.map(({ state }) => state))).toEqual(new Set(['old']));
  });
});
