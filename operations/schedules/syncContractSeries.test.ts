import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import type { CalendarDate } from '@/domain/calendarDate';
import type { FinanceDraft } from '@/domain/cars/car';
import { parseCarForm, parseFirstPaymentDate } from '@/domain/cars/parseCarForm';
import { LEASED_CAR_VALUES } from '@/tests/support/carFormValues';
import { listStoredEntries } from '@/tests/support/records';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { endTerm } from '../cars/endTerm';
import { saveCar } from '../cars/saveCar';
import { findContractSeries } from './syncContractSeries';

const FINANCE: FinanceDraft = { endDate: null, monthlyPayment: 28_900, currency: 'EUR' };
const FINANCED_DRAFT = createCarDraft({ ownership: 'financed', finance: FINANCE });

let context: TestContext;
let carId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-08T09:32:00' });
});

function saveFinance(firstPaymentDate: CalendarDate | null, finance = FINANCE): void {
  saveCar(context, { carId, draft: { ...FINANCED_DRAFT, finance }, firstPaymentDate });
}

function listPaymentDates(): CalendarDate[] {
  return listStoredEntries(context).map(({ date }) => date);
}

describe('finance with payments on 1 December and 1 January', () => {
  beforeEach(() => {
    carId = saveCar(context, { draft: FINANCED_DRAFT, firstPaymentDate: '2026-12-01' });
  });

  it('creates no duplicate when repetition is disabled and enabled again', () => {
    saveFinance(null);

    saveFinance('2026-12-01');

    expect(listPaymentDates()).toEqual(['2026-12-01', '2027-01-01']);
  });

  it('skips the payments that fell while repetition was disabled', () => {
    saveFinance(null);
    context.clock.setTime('2027-04-01T12:00');

    saveFinance('2026-12-01');

    expect(listPaymentDates()).toEqual(['2026-12-01', '2027-01-01', '2027-04-01']);
  });

  it('creates no duplicate when the first payment moves to the future and back', () => {
    saveFinance('2027-12-01');

    saveFinance('2026-12-01');

    expect(listPaymentDates()).toEqual(['2026-12-01', '2027-01-01']);
  });

  it('writes a new amount and end date to a stopped series', () => {
    saveFinance(null);

    saveFinance(null, { ...FINANCE, monthlyPayment: 30_000, endDate: '2028-06-01' });

    expect(findContractSeries(context.database, carId)).toMatchObject({
      amountCents: 30_000,
      endDate: '2028-06-01',
    });
  });
});

describe('a 36-month lease that ended on 8 October', () => {
  const term = createTermDraft('2023-10-08', { monthlyFeeCents: 35_000 });
  const draft = createCarDraft({ ownership: 'leased', term });

  beforeEach(() => {
    carId = saveCar(context, { draft, firstPaymentDate: '2023-10-08' });
  });

  it('has 36 fees', () => {
    expect(listPaymentDates()).toHaveLength(36);
  });

  it('includes the past payments of a later contract although its series was stopped', () => {
    saveCar(context, { carId, draft, firstPaymentDate: null });

    saveFinance('2026-12-01');

    expect(listPaymentDates().slice(-3)).toEqual(['2026-09-08', '2026-12-01', '2027-01-01']);
  });

  it('writes an extension to its stopped series', () => {
    saveCar(context, { carId, draft, firstPaymentDate: null });

    endTerm(context, carId, { kind: 'extended', endDate: '2027-10-08', capDistance: 40_000 });

    expect(findContractSeries(context.database, carId)).toMatchObject({
      endDate: '2027-10-07',
      stoppedAt: '2027-01-08',
    });
  });
});

it.each([
  ['2023-01-08', '2026-01-08'],
  ['2023-01-08', '2026-01-07'],
  ['2023-01-31', '2026-01-31'],
  ['2020-02-29', '2023-02-28'],
])('creates 36 payments for capped finance from %s to %s', (termStart, termEnd) => {
  const values = {
    ...LEASED_CAR_VALUES,
    ownership: 'financed',
    hasFinanceCap: true,
    repeatsPayment: true,
    monthlyPayment: '289',
    termStart,
    termEnd,
  } as const;

  saveCar(context, {
    draft: parseCarForm(values),
    firstPaymentDate: parseFirstPaymentDate(values),
  });

  expect(listPaymentDates()).toHaveLength(36);
});
