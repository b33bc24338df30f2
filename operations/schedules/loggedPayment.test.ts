import { createCarDraft } from '@/dev/scenarios/drafts';
import { encodeLines, importBytes, previewBytes } from '@/tests/support/historyFiles';
import { listEntryAmounts } from '@/tests/support/series';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { saveCar } from '../cars/saveCar';
import { findLoggedPayment } from './loggedPayment';

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-08T12:00' });
  const finance = { endDate: null, monthlyPayment: 35_000, currency: 'EUR' };
  carId = saveCar(context, {
    draft: createCarDraft({ ownership: 'financed', finance }),
    firstPaymentDate: '2026-12-01',
  });
});

describe('a typed payment', () => {
  const PAYMENT = { type: 'payment', currency: 'EUR', note: null } as const;

  it('matches the similar payment that was logged in its month', () => {
    const entry = { ...PAYMENT, carId, date: '2026-12-03', amountCents: 35_210 };

    expect(findLoggedPayment(context, entry)?.date).toBe('2026-12-01');
  });

  it.each([
    ['in a month without a logged one', '2026-11-03', 35_000],
    ['of a very different amount', '2026-12-03', 300_000],
  ])('%s matches nothing', (_description, date, amountCents) => {
    expect(findLoggedPayment(context, { ...PAYMENT, carId, date, amountCents })).toBeUndefined();
  });
});

describe('an imported payment in a month that has a logged one', () => {
  function encodePayments(...amounts: string[]): Uint8Array {
    const rows = amounts.map((amount) => `2026-12-03,Payment,${amount},EUR,Clio`);
    return encodeLines(['Date,Type,Cost,Currency,Car', ...rows]);
  }

  it('is left out when its amount is similar', async () => {
    await importBytes(context, encodePayments('352.10'));

    expect(listEntryAmounts(context)).toEqual([35_000, 35_000]);
  });

  it('is reported in the preview when it is left out', async () => {
    const { plan } = await previewBytes(context, encodePayments('352.10'));

    expect(plan.rowWarnings).toMatchObject([{ line: 2, reason: 'loggedPayment' }]);
  });

  it('is added when its amount is very different', async () => {
    await importBytes(context, encodePayments('3000.00'));

    expect(listEntryAmounts(context)).toEqual([35_000, 300_000, 35_000]);
  });

  it('is added when another row is the logged payment', async () => {
    await importBytes(context, encodePayments('400.00', '350.00'));

    expect(listEntryAmounts(context)).toEqual([35_000, 40_000, 35_000]);
  });
});
