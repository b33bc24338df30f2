import { fuelStationCaches } from '@/database/schema';
import { createBackupSourceContext, encodeText, seedBackupData } from '@/tests/support/backupData';
import { FAILURE_MODES, injectFailures } from '@/tests/support/failureInjection';
import { readStoredState } from '@/tests/support/storedState';
import { createTestContext } from '@/tests/support/testContext';
import { eraseAllData } from './eraseAllData';
import { exportBackup } from './exportBackup';

it('leaves the rows and files of a fresh install', async () => {
  const context = await createBackupSourceContext();
  context.database
    .insert(fuelStationCaches)
    .values({ provinceId: '28', fetchedAt: 1, stations: [] })
    .run();
  await context.fileStore.writeBytes('staging/photo', encodeText('photo content'));
  await exportBackup(context);

  await eraseAllData(context);

  expect(readStoredState(context)).toEqual(readStoredState(await createTestContext()));
});

it('deletes a photo that an interrupted capture left in the cache', async () => {
  const context = await createTestContext();
  context.attachmentPicker.cachedPhotos.push({ name: 'capture.jpg', bytes: encodeText('photo') });

  await eraseAllData(context);

  expect(await context.attachmentPicker.recoverPendingPhotos()).toEqual([]);
});

it('cancels every reminder', async () => {
  const context = await createBackupSourceContext();
  const reminder = {
    id: 'insurance',
    triggerAt: Date.parse('2027-10-08'),
    title: 'León',
    body: 'Insurance',
  };
  await context.reminderScheduler.scheduleReminder(reminder, 'Reminders');

  await eraseAllData(context);

  expect(await context.reminderScheduler.listPendingReminders()).toEqual([]);
});

it.each(['on', 'off'])(
  'leaves no deleted text in the database file with secure_delete %s',
  async (secureDelete) => {
    const context = await createBackupSourceContext();
    context.sqlJsDatabase.run(`pragma secure_delete = ${secureDelete}`);

    await eraseAllData(context);

    expect(Buffer.from(context.sqlJsDatabase.export()).toString()).not.toMatch(
      /León|Clio|Henares|policy\.pdf/,
    );
  },
);

describe('when reminders cannot be cancelled', () => {
  const error = new Error('Notifications are unavailable');

  it('reports the error', async () => {
    const context = await createBackupSourceContext();
    context.reminderScheduler.cancelAllReminders = () => Promise.reject(error);
    expect(await eraseAllData(context)).toEqual({ cleanupErrors: [error] });
  });

  it('still deletes the files', async () => {
    const context = await createBackupSourceContext();
    context.reminderScheduler.cancelAllReminders = () => Promise.reject(error);
    await eraseAllData(context);
    expect(context.fileStore.files.size).toBe(0);
  });
});

it.each(FAILURE_MODES)('leaves all data or none after %s at any step', async (mode) => {
  const outcomes = await injectFailures(mode, async (context) => {
    await seedBackupData(context);
    return () => eraseAllData(context);
  });
  expect(new Set(outcomes.map(({ state }) => state))).toEqual(new Set(['old', 'new']));
});
