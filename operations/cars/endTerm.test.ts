import { requireCarProfile } from '@/database/cars';
import { selectGlance } from '@/database/views/glance';
import { createCarDraft, createTermDraft } from '@/dev/scenarios/drafts';
import type { Ownership } from '@/domain/cars/car';
import type { TermOutcome } from '@/domain/contracts/termEndForm';
import { listStoredEntries } from '@/tests/support/records';
import { createTestContext } from '@/tests/support/testContext';
import { endTerm } from './endTerm';
import { saveCar } from './saveCar';

const RETURNED: TermOutcome = { kind: 'returned', odometer: 31_000 };
const EXTENDED: TermOutcome = { kind: 'extended', endDate: '2027-12-08', capDistance: 40_000 };
const BOUGHT: TermOutcome = { kind: 'bought' };

async function applyTermOutcome(outcome: TermOutcome, ownership: Ownership = 'leased') {
  const context = await createTestContext();
  const term = createTermDraft('2023-12-08', { monthlyFeeCents: 35_000 });
  const carId = saveCar(context, {
    draft: createCarDraft({ ownership, odometer: 29_000, term }),
    firstPaymentDate: term.startDate,
  });
  endTerm(context, carId, outcome);
  return { context, ...requireCarProfile(context.database, carId) };
}

it.each([RETURNED, EXTENDED, BOUGHT])(
  'clears the term-end item when the car was $kind',
  async (outcome) => {
    const { context } = await applyTermOutcome(outcome);
    expect(selectGlance(context.database, '2027-01-08').attentionItem).toBeNull();
  },
);

it('archives a returned car at its final reading', async () => {
  expect((await applyTermOutcome(RETURNED)).car).toMatchObject({
    archived: true,
    odometer: 31_000,
  });
});

it('stores the new end and cap of an extended term', async () => {
  expect((await applyTermOutcome(EXTENDED)).term).toMatchObject({
    endDate: '2027-12-08',
    capDistance: 40_000,
  });
});

it('continues the monthly fee of an extended term', async () => {
  expect(listStoredEntries((await applyTermOutcome(EXTENDED)).context)).toHaveLength(38);
});

it('makes a bought lease car owned', async () => {
  expect((await applyTermOutcome(BOUGHT)).car).toMatchObject({
    ownership: 'owned',
    paidOffAt: null,
  });
});

it('marks a bought financed car as paid off', async () => {
  expect((await applyTermOutcome(BOUGHT, 'financed')).car).toMatchObject({
    ownership: 'owned',
    paidOffAt: '2027-01-08',
  });
});
