import { readFile } from 'node:fs/promises';
import type { ParseKeys } from 'i18next';
import { pickFiles } from '../../automation/pickFiles';
import type { PreviewDriver } from '../../automation/PreviewDriver';
import { FAIL_DATABASE_EVENT } from '../../previewEvents';
import type { ScreenCase } from '../screenCase';

async function openSettingsRow(driver: PreviewDriver, titleKey: ParseKeys): Promise<void> {
  await driver.pressButton(driver.t('settings.title'));
  await driver.pressButton(driver.t(titleKey));
}

async function exportBackup(driver: PreviewDriver): Promise<Buffer> {
  await openSettingsRow(driver, 'settings.exportBackup');
  const download = driver.page.waitForEvent('download');
  await driver.pressButton(driver.t('backupExport.start'));
  await driver.waitForText(driver.t('backupExport.readyMessage'));
  return readFile(await (await download).path());
}

/** Exports the scenario's data and picks that archive for import. */
async function pickOwnBackup(
  driver: PreviewDriver,
  alterArchive?: (archive: Buffer) => void,
): Promise<void> {
  const buffer = await exportBackup(driver);
  alterArchive?.(buffer);
  await driver.pressButton(driver.t('common.done'));
  await driver.pressButton(driver.t('settings.importBackup'));
  await pickFiles(driver, driver.t('backupImport.pick'), {
    'Leeway-backup-2027-01-08.zip': buffer,
  });
}

async function openReplaceDialog(driver: PreviewDriver): Promise<void> {
  await pickOwnBackup(driver);
  await driver.pressButton(driver.t('backupImport.restore'));
}

/** Suspends a task once it shows progress, by dropping the zero-delay timer that would continue it. */
function suspendTaskAtProgress(driver: PreviewDriver): Promise<void> {
  return driver.page.evaluate(`{
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs) => {
      const hasProgress = document.querySelector('[aria-valuenow]:not([aria-valuenow="0"])');
      if (delayMs !== 0 || !hasProgress) return startTimer(callback, delayMs);
      window.setTimeout = startTimer;
    };
    undefined;
  }`);
}

export const screenCases: ScreenCase[] = [
  ...['demo', 'empty'].map((scenario): ScreenCase => ({
    name: `backup-export-${scenario}`,
    parameters: { scenario },
    navigate: (driver) => openSettingsRow(driver, 'settings.exportBackup'),
  })),
  {
    name: 'backup-export-progress',
    parameters: { scenario: 'large' },
    async navigate(driver, t) {
      await openSettingsRow(driver, 'settings.exportBackup');
      await suspendTaskAtProgress(driver);
      await driver.pressButton(t('backupExport.start'));
      await driver.waitForText(t('backup.tasks.exporting.message'));
    },
  },
  {
    name: 'backup-export-ready',
    parameters: { scenario: 'demo' },
    navigate: async (driver) => void (await exportBackup(driver)),
  },
  {
    name: 'backup-export-failed',
    parameters: { scenario: 'demo' },
    async navigate(driver, t) {
      await openSettingsRow(driver, 'settings.exportBackup');
      await driver.waitForText(t('backupExport.contents'));
      await driver.dispatchEvent(FAIL_DATABASE_EVENT);
      await driver.pressButton(t('backupExport.start'));
      await driver.waitForText(t('backupExport.failures.unexpected.title'));
    },
  },
  {
    name: 'backup-import-start',
    parameters: { scenario: 'empty' },
    navigate: (driver) => openSettingsRow(driver, 'settings.importBackup'),
  },
  ...['demo', 'large'].map((scenario): ScreenCase => ({
    name: `backup-import-review-${scenario}`,
    parameters: { scenario },
    async navigate(driver, t) {
      await pickOwnBackup(driver);
      await driver.waitForText(t('backupImport.checkedMessage'));
    },
  })),
  {
    name: 'backup-import-dialog',
    parameters: { scenario: 'long-values' },
    navigate: openReplaceDialog,
  },
  {
    name: 'backup-import-restored',
    parameters: { scenario: 'demo' },
    async navigate(driver, t) {
      await openReplaceDialog(driver);
      await driver.pressButton(t('backupImport.confirm'));
      await driver.waitForText(t('backupImport.restoredTitle'));
    },
  },
  {
    name: 'backup-import-corrupted',
    parameters: { scenario: 'demo' },
    async navigate(driver, t) {
      await pickOwnBackup(driver, (archive) => archive.write('Polo', archive.indexOf('Clio')));
      await driver.waitForText(t('backupImport.failures.corrupted.title'));
    },
  },
  {
    name: 'backup-import-not-zip',
    parameters: { scenario: 'demo' },
    async navigate(driver, t) {
      await pickOwnBackup(driver, (archive) => archive.fill('text'));
      await driver.waitForText(t('backupImport.failures.notZip.title'));
    },
  },
  {
    name: 'backup-erase-dialog',
    parameters: { scenario: 'demo' },
    navigate: (driver) => openSettingsRow(driver, 'erase.title'),
  },
  {
    name: 'backup-erase-done',
    parameters: { scenario: 'demo' },
    async navigate(driver, t) {
      await openSettingsRow(driver, 'erase.title');
      await driver.pressButton(t('erase.confirm'));
      await driver.waitForText(t('erase.erased'));
    },
  },
  {
    name: 'backup-privacy',
    parameters: { scenario: 'empty' },
    navigate: (driver) => openSettingsRow(driver, 'settings.privacy'),
  },
];
