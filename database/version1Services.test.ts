import { selectAttentionItem } from '@/domain/home/selectAttentionItem';
import { listStoredEntries } from '@/tests/support/records';
import type { TestContext } from '@/tests/support/testContext';
import { openHouseholdDatabase, restoreHouseholdBackup } from '@/tests/support/version1Household';
import { requireCarProfile } from './cars';
import { selectAttentionInput } from './views/attention';
import { selectServiceSchedule } from './views/serviceSchedule';

const DUSTER_ID = 'ac1eddad-6cad-49c3-af6b-221dcf0aab2c';
const LEON_ID = '997eabfe-2108-4df9-8e09-8e4a5fc4da03';

// Both sources get these version 1 snoozes, and a cap that puts León over it.
const EXCEEDED_CAP = 5_000;
const DISMISSALS = [
  { itemKey: `serviceDue:${DUSTER_ID}:2027-03-10:94000`, carId: DUSTER_ID, until: '2027-03-15' },
  { itemKey: `overrun:${LEON_ID}:2029-01-08`, carId: LEON_ID, until: '2027-01-15' },
];

function openDatabase(): Promise<TestContext> {
  const tuples = DISMISSALS.map(
    ({ itemKey, carId, until }) => `('${itemKey}', '${carId}', '${until}')`,
  );
  return openHouseholdDatabase(`
    insert into dismissals values ${tuples.join()};
    update terms set cap_distance = ${EXCEEDED_CAP}`);
}

function restoreBackup(): Promise<TestContext> {
  return restoreHouseholdBackup(({ dismissals, terms }) => {
    dismissals.push(...DISMISSALS);
    for (const term of terms) term.capDistance = EXCEEDED_CAP;
  });
}

describe.each([
  ['database', openDatabase],
  ['backup', restoreBackup],
])('the version 1 household %s', (_name, openHousehold) => {
  let context: TestContext;
  beforeAll(async () => {
    context = await openHousehold();
  });

  function selectRule(carId: string, today: string) {
    const profiles = [requireCarProfile(context.database, carId)];
    const input = { ...selectAttentionInput(context.database, today), profiles, documents: [] };
    return selectAttentionItem(input, today)?.rule;
  }

  it('has its interval as a general service with the same due point', () => {
    const { car } = requireCarProfile(context.database, DUSTER_ID);

    expect(selectServiceSchedule(context.database, car, '2027-01-08').forecasts).toMatchObject([
      { job: { jobKey: 'general' }, dueDate: '2027-03-10', dueOdometer: 94_000 },
    ]);
  });

  it('has the general service on its scheduled entry and not on its repair', () => {
    expect(listStoredEntries(context).filter(({ type }) => type === 'service')).toMatchObject([
      { note: 'Oil and filters', jobKeys: ['general'] },
      { note: 'Wiper motor', jobKeys: [] },
    ]);
  });

  it.each([
    ['2027-03-09', undefined],
    ['2027-03-14', undefined],
    ['2027-03-15', 'serviceDue'],
  ])('keeps a service snooze, so that the rule on %s is %s', (today, expectedRule) => {
    expect(selectRule(DUSTER_ID, today)).toBe(expectedRule);
  });

  it.each([
    ['2027-01-14', undefined],
    ['2027-01-15', 'overrun'],
  ])('keeps a snooze of an exceeded cap, so that the rule on %s is %s', (today, expectedRule) => {
    expect(selectRule(LEON_ID, today)).toBe(expectedRule);
  });
});

it('counts from the interpolated odometer of a version 1 service that has none', async () => {
  // This entry is 186 days into the 236 between the odometer values 79,000 and 83,000.
  const context = await openHouseholdDatabase(
    "update entries set is_scheduled_service = 1 where note = 'Wiper motor'",
  );
  const { car } = requireCarProfile(context.database, DUSTER_ID);

  expect(selectServiceSchedule(context.database, car, '2027-01-08').forecasts).toMatchObject([
    { dueDate: '2027-09-12', dueOdometer: 97_153, isDueOdometerEstimated: true },
  ]);
});
