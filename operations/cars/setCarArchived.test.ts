import { selectGlance } from '@/database/views/glance';
import { createTermDraft } from '@/dev/scenarios/drafts';
import { createTestCar, createTestEntry } from '@/tests/support/records';
import { readStoredState } from '@/tests/support/storedState';
import { createTestContext, type TestContext } from '@/tests/support/testContext';
import { setCarArchived } from './setCarArchived';

let context: TestContext;
let overrunCarId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-01-08T09:32:00' });
  const term = createTermDraft('2026-01-08');
  overrunCarId = createTestCar(context, { ownership: 'leased', odometer: 14_000, term });
  createTestEntry(context, overrunCarId);
});

it('removes the car and its attention item from Home', () => {
  setCarArchived(context, overrunCarId, true);

  expect(selectGlance(context.database, '2027-01-08')).toMatchObject({
    attentionItem: null,
    defaultProfile: null,
  });
});

it('restores every row when the car is unarchived', () => {
  const activeState = readStoredState(context);
  setCarArchived(context, overrunCarId, true);

  setCarArchived(context, overrunCarId, false);

  expect(readStoredState(context)).toEqual(activeState);
});
