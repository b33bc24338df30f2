import { replaceTermRow } from '@/database/cars';
import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { saveCar } from './saveCar';

const YEAR_26_DATE = '0026-01-08';
const FINANCE = { endDate: null, monthlyPayment: 35_000, currency: 'EUR' };
const LEASE_DRAFT = createCarDraft({
  ownership: 'leased',
  term: createTermDraft(YEAR_26_DATE, { endDate: '2029-01-08' }),
});

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

it.each([
  ['term start', { draft: LEASE_DRAFT }],
  [
    'finance end',
    {
      draft: createCarDraft({
        ownership: 'financed',
        finance: { ...FINANCE, endDate: YEAR_26_DATE },
      }),
    },
  ],
  [
    'first payment',
    {
      draft: createCarDraft({ ownership: 'financed', finance: FINANCE }),
      firstPaymentDate: YEAR_26_DATE,
    },
  ],
])('refuses a %s in year 26', (_description, request) => {
  expect(() => saveCar(context, request)).toThrow('date 0026-01-08 is before 1900-01-01');
});

it('lets an edit keep a stored term start in year 26', () => {
  const carId = saveCar(context, {
    draft: { ...LEASE_DRAFT, term: createTermDraft('2026-01-08') },
  });
  replaceTermRow(context.database, carId, LEASE_DRAFT.term);

  expect(() => saveCar(context, { carId, draft: LEASE_DRAFT })).not.toThrow();
});
