import type { ParseKeys } from 'i18next';
import { pickFiles } from '../../automation/pickFiles';
import type { PreviewDriver } from '../../automation/PreviewDriver';
import type { ScreenCase } from '../screenCase';

const NEW_PHONE = { scenario: 'demo', snapshot: 'new-phone' };
const STORAGE_FULL = { scenario: 'demo', snapshot: 'storage-full' };
const CORRUPTED = { scenario: 'demo', snapshot: 'corrupted' };
const UNREADABLE = { scenario: 'demo', snapshot: 'partial', database: 'unreadable' };

async function scrollToText(driver: PreviewDriver, key: ParseKeys): Promise<void> {
  await driver.page.getByText(driver.t(key)).evaluate((element) => element.scrollIntoView());
}

/** It is the only button whose name has a date. */
async function pressSnapshotRow(driver: PreviewDriver): Promise<void> {
  await driver.page.getByRole('button', { name: /2027/ }).click();
}

async function failRenewal(driver: PreviewDriver): Promise<void> {
  await driver.pressButton(driver.t('settings.title'));
  await driver.page.getByText(driver.t('snapshot.laterChanges')).click();
  await driver.waitForText(driver.t('recovery.open'));
  await scrollToText(driver, 'snapshot.section');
}

async function openQuarantineSettings(driver: PreviewDriver): Promise<void> {
  await driver.pressButton(driver.t('recovery.startAgain'));
  await driver.pressButton(driver.t('recovery.startAgainConfirm'));
  await driver.pressButton(driver.t('settings.title'));
  await scrollToText(driver, 'recovery.quarantine.title');
}

export const screenCases: ScreenCase[] = [
  {
    name: 'snapshot-prompt',
    parameters: { scenario: 'demo' },
    navigate: (driver) => scrollToText(driver, 'snapshot.prompts.firstChoice.title'),
  },
  {
    name: 'snapshot-choices',
    parameters: { scenario: 'demo' },
    navigate: (driver, t) => driver.pressButton(t('snapshot.prompts.firstChoice.title')),
  },
  {
    name: 'snapshot-export-reminder',
    parameters: { scenario: 'demo', snapshot: 'export-reminder' },
    navigate: (driver, t) => driver.pressButton(t('snapshot.prompts.exportReminder.title')),
  },
  {
    name: 'snapshot-failure',
    parameters: STORAGE_FULL,
    navigate: (driver) => scrollToText(driver, 'snapshot.failedTitle'),
  },
  {
    name: 'snapshot-settings-failure',
    parameters: STORAGE_FULL,
    async navigate(driver, t) {
      await driver.waitForText(t('snapshot.failedTitle'));
      await driver.pressButton(t('settings.title'));
      await scrollToText(driver, 'snapshot.section');
    },
  },
  { name: 'snapshot-settings-corrupted', parameters: CORRUPTED, navigate: failRenewal },
  {
    name: 'snapshot-corrupted',
    parameters: CORRUPTED,
    async navigate(driver, t) {
      await failRenewal(driver);
      await driver.pressButton(t('common.back'));
      await scrollToText(driver, 'snapshot.failedTitle');
    },
  },
  {
    name: 'recovery-corrupted',
    parameters: CORRUPTED,
    async navigate(driver, t) {
      await failRenewal(driver);
      await driver.pressButton(t('recovery.open'));
      await driver.waitForText(/2027/);
    },
  },
  {
    name: 'snapshot-turn-off-dialog',
    parameters: { scenario: 'demo', snapshot: 'on' },
    async navigate(driver, t) {
      await driver.pressButton(t('settings.title'));
      await driver.pressControl('switch', t('snapshot.choices.snapshot.label'));
      await driver.waitForText(t('snapshot.turnOff.title'));
    },
  },
  {
    name: 'snapshot-export-corrupted',
    parameters: CORRUPTED,
    async navigate(driver, t) {
      await driver.pressButton(t('settings.title'));
      await driver.pressButton(t('settings.exportBackup'));
      await driver.pressButton(t('backupExport.start'));
      await driver.waitForText(t('recovery.open'));
    },
  },
  ...['on', 'partial', 'foreign', 'partial-and-foreign'].map((snapshot): ScreenCase => ({
    name: `snapshot-settings-${snapshot}`,
    parameters: { scenario: 'demo', snapshot },
    async navigate(driver, t) {
      await driver.pressButton(t('settings.title'));
      await scrollToText(driver, 'snapshot.section');
    },
  })),
  {
    name: 'snapshot-found',
    parameters: NEW_PHONE,
    navigate: (driver, t) => driver.waitForText(t('snapshot.found.restore')),
  },
  { name: 'snapshot-found-dialog', parameters: NEW_PHONE, navigate: pressSnapshotRow },
  {
    name: 'snapshot-found-review',
    parameters: NEW_PHONE,
    async navigate(driver, t) {
      await driver.pressButton(t('snapshot.found.restore'));
      await driver.waitForText(t('backupImport.checkedMessage'));
    },
  },
  {
    name: 'snapshot-found-damaged',
    parameters: { scenario: 'empty', snapshot: 'damaged' },
    navigate: (driver, t) => driver.waitForText(t('snapshot.found.unreadableTitle')),
  },
  { name: 'recovery-storage-full', parameters: { database: 'full' } },
  { name: 'recovery-options', parameters: UNREADABLE },
  {
    name: 'recovery-restore-dialog',
    parameters: UNREADABLE,
    async navigate(driver, t) {
      await pressSnapshotRow(driver);
      await driver.waitForText(t('recovery.restoreConfirm'));
    },
  },
  {
    name: 'recovery-start-dialog',
    parameters: UNREADABLE,
    navigate: (driver, t) => driver.pressButton(t('recovery.startAgain')),
  },
  {
    name: 'recovery-wrong-file',
    parameters: UNREADABLE,
    navigate: (driver, t) =>
      pickFiles(driver, `${t('recovery.restoreFile')} ${t('recovery.restoreFileDetail')}`, {
        'notes.txt': Buffer.from('text'),
      }),
  },
  { name: 'recovery-quarantine', parameters: UNREADABLE, navigate: openQuarantineSettings },
  {
    name: 'recovery-quarantine-dialog',
    parameters: UNREADABLE,
    async navigate(driver, t) {
      await openQuarantineSettings(driver);
      await driver.pressButton(t('recovery.quarantine.title'));
    },
  },
];
