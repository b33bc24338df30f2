import { act, screen, waitFor } from '@testing-library/react-native';
import { selectCars } from '@/database/cars';
import { updateSettings } from '@/database/settings';
import { seedSnapshot } from '@/dev/scenarios/seedSnapshot';
import { saveEntry } from '@/operations/entries/saveEntry';
import { readSnapshotStatus } from '@/operations/snapshot/snapshotStatus';
import { createSampleArchive } from '../support/backupArchives';
import { buildTestEntry, createTestCar, createTestEntry } from '../support/records';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderScenario,
} from '../support/renderApp';
import {
  createNewInstallation,
  createSnapshotContext,
  listSnapshotPaths,
} from '../support/snapshots';
import { createTestContext, type TestContext } from '../support/testContext';

describe('The prompt', () => {
  const PROMPT_TITLE = /Your data is only on this phone/;

  it('writes the first snapshot when the prompt is answered', async () => {
    const context = await renderScenario('demo');
    await pressButton(PROMPT_TITLE);
    await pressButton(/Keep a copy in this phone’s backup/);

    await waitFor(() => expect(listSnapshotPaths(context)).toHaveLength(1));
    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  it('asks for a province only after the prompt is answered', async () => {
    const context = await createTestContext({ scenario: 'demo' });
    updateSettings(context.database, { provinceId: null });
    await renderApp(context);
    await screen.findByText(PROMPT_TITLE);
    expect(screen.queryByRole('button', { name: /province/i })).not.toBeOnTheScreen();

    await pressButton(PROMPT_TITLE);
    await pressButton(/No copy/);
    expect(await screen.findByRole('button', { name: /province/i })).toBeOnTheScreen();
  });

  it('says on Home that the snapshot could not be written', async () => {
    const context = await renderScenario('demo');
    jest.spyOn(context.fileStore, 'getAvailableBytes').mockReturnValue(0);
    await pressButton(PROMPT_TITLE);
    await pressButton(/Keep a copy in this phone’s backup/);

    expect(await screen.findByText('Your copy could not be made')).toBeOnTheScreen();
  });

  it('leaves "All fine" on Home', async () => {
    const context = await createTestContext();
    const carId = createTestCar(context);
    for (let index = 0; index < 5; index += 1) createTestEntry(context, carId);
    await renderApp(context);
    await screen.findByText(PROMPT_TITLE);

    expect(screen.getByText('All fine')).toBeOnTheScreen();
  });
});

it('restores the snapshot that a first launch finds', async () => {
  const context = await createNewInstallation(await createSnapshotContext());
  await renderApp(context);
  await pressButton('Restore this copy');
  await pressButton('Restore this backup');
  await screen.findByText('Backup restored');

  expect(selectCars(context.database).map(({ name }) => name)).toEqual(['León', 'Clio']);
});

describe('Renewal, on a day whose launch logs a repeating cost', () => {
  let archiveBytes: Uint8Array;
  let context: TestContext;

  beforeAll(async () => {
    archiveBytes = await createSampleArchive();
  });

  beforeEach(async () => {
    context = await createTestContext({ scenario: 'rollover' });
    const carId = selectCars(context.database)[0]!.id;
    const parkingEntry = buildTestEntry(context, carId, { type: 'parking', date: '2026-12-09' });
    await saveEntry(context, parkingEntry, { frequency: 'monthly', endDate: null });
    await seedSnapshot(context, 'on');
    context.clock.setTime('2027-01-09T09:00:00');
    jest.spyOn(context.fileStore, 'openWriter');
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    await renderApp(context);
  });

  afterEach(() => jest.useRealTimers());

  function advanceTimers(durationMs: number): Promise<void> {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
  }

  async function saveOdometer(odometerText: string): Promise<void> {
    await pressButton(/^Update odometer/);
    await enterText('Odometer today', odometerText);
    await pressButton('Save reading');
    await advanceTimers(1_000);
  }

  function waitForCurrentSnapshot(): Promise<void> {
    return waitFor(() => expect(readSnapshotStatus(context).hasLaterChanges).toBe(false));
  }

  it('does not start in the first seconds after the launch', async () => {
    await advanceTimers(5_000);

    expect(context.fileStore.openWriter).not.toHaveBeenCalled();
  });

  it('starts after ten seconds without a save', async () => {
    await advanceTimers(11_000);

    expect(context.fileStore.openWriter).toHaveBeenCalledTimes(1);
  });

  it('starts within a second of a save', async () => {
    await saveOdometer('8340');

    expect(context.fileStore.openWriter).toHaveBeenCalledTimes(1);
  });

  it('starts within a second of a save from Car Detail', async () => {
    await openTab('Garage');
    await pressButton(/^León/);
    await saveOdometer('8340');

    expect(context.fileStore.openWriter).toHaveBeenCalledTimes(1);
  });

  it('starts within a second of a change without an editor', async () => {
    await pressButton('Settings');
    await pressControl('switch', /reminders/i);
    await advanceTimers(1_000);

    expect(context.fileStore.openWriter).toHaveBeenCalledTimes(1);
  });

  it('includes a restore whose result is still on screen', async () => {
    await act(async () =>
      context.incomingFiles.sendFile({ name: 'backup.zip', bytes: archiveBytes }),
    );
    await pressButton('Restore this backup');
    await pressButton(/^Replace/);
    await screen.findByText('Backup restored');

    await waitForCurrentSnapshot();
  });

  it('counts the seconds on screens other than the tabs', async () => {
    await advanceTimers(6_000);
    await pressButton('Settings');
    await advanceTimers(5_000);

    expect(context.fileStore.openWriter).toHaveBeenCalledTimes(1);
  });

  it('does not start while an editor is open', async () => {
    await pressButton('Log fill');
    await advanceTimers(11_000);

    expect(context.fileStore.openWriter).not.toHaveBeenCalled();
  });

  it('includes a save that follows a few seconds on Home', async () => {
    await advanceTimers(4_000);
    await saveOdometer('8340');

    await waitForCurrentSnapshot();
  });

  it('starts once a day', async () => {
    await saveOdometer('8340');
    await waitForCurrentSnapshot();
    await saveOdometer('8350');
    await advanceTimers(11_000);

    expect(context.fileStore.openWriter).toHaveBeenCalledTimes(1);
  });
});

describe('Settings', () => {
  const SWITCH_NAME = /Keep a copy in this phone’s backup/;

  async function openSettings(snapshotState: string): Promise<TestContext> {
    const context = await createTestContext({ scenario: 'demo' });
    await seedSnapshot(context, snapshotState);
    await renderApp(context);
    await pressButton('Settings');
    return context;
  }

  it('says when the snapshot was made', async () => {
    await openSettings('on');

    expect(await screen.findByText(/^Copy made 8\sJan, 0?9:32$/)).toBeOnTheScreen();
  });

  it('says which files the snapshot omits', async () => {
    await openSettings('partial');

    expect(
      await screen.findByText(/^Left out to fit in 25\sMB: 1 receipt, 1 car photo\./),
    ).toBeOnTheScreen();
  });

  it('says that a foreign snapshot takes space from the own one', async () => {
    await openSettings('partial-and-foreign');

    expect(await screen.findByText(/^The other copy above takes part/)).toBeOnTheScreen();
  });

  it('deletes the snapshot when the switch is turned off', async () => {
    const context = await openSettings('on');
    await pressControl('switch', SWITCH_NAME);
    await pressButton('Turn off and delete');

    await waitFor(() => expect(listSnapshotPaths(context)).toEqual([]));
  });

  it('keeps the snapshot when turning the switch off is cancelled', async () => {
    const context = await openSettings('on');
    await pressControl('switch', SWITCH_NAME);
    await pressButton('Keep it');

    expect(listSnapshotPaths(context)).toHaveLength(1);
  });

  it('discards a foreign snapshot after a confirmation', async () => {
    const context = await openSettings('foreign');
    await pressButton(/Copy from/);
    await pressButton('Discard this copy');

    await waitFor(() => expect(listSnapshotPaths(context)).toEqual([]));
  });

  describe('after a renewal finds the database corrupted', () => {
    beforeEach(async () => {
      await openSettings('corrupted');
      await pressButton(/^Copy made/);
      await screen.findByText(/^The copy could not be made/);
    });

    it('offers recovery', async () => {
      await pressButton('Restore or start again');

      expect(await screen.findByText('Part of your data is damaged')).toBeOnTheScreen();
    });

    it('keeps the warning when the recovery is postponed', async () => {
      await pressButton('Restore or start again');
      await pressButton('Go back for now');

      expect(await screen.findByText('Your copy could not be made')).toBeOnTheScreen();
    });

    it('warns that a deleted snapshot could not be replaced', async () => {
      await pressControl('switch', SWITCH_NAME);

      expect(await screen.findByText(/^Leeway cannot make a new copy/)).toBeOnTheScreen();
    });
  });
});
