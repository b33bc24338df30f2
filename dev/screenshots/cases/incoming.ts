import { readFileSync } from 'node:fs';
import type { PreviewDriver } from '../../automation/PreviewDriver';
import { SEND_REPEATED_FILE_EVENT, SEND_STALLED_FILE_EVENT } from '../../previewEvents';
import { createFormPdf } from '../../scenarios/files/createFormPdf';
import { createFuelioText } from '../../scenarios/historyFiles';
import type { ScreenCase } from '../screenCase';

async function dropFile({ page }: PreviewDriver, name: string, bytes: Uint8Array): Promise<void> {
  await page.evaluate(
    (file) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([new Uint8Array(file.bytes)], file.name));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    { name, bytes: [...bytes] },
  );
}

function dropPolicy(driver: PreviewDriver): Promise<void> {
  const bytes = createFormPdf({ title: 'Motor policy', fields: { Insurer: 'Mutua Norte' } });
  return dropFile(driver, 'Motor policy 2027.pdf', bytes);
}

function dropBackup(driver: PreviewDriver): Promise<void> {
  return dropFile(driver, 'backup.zip', readFileSync('tests/fixtures/version1/backup.zip'));
}

function createCase(
  name: string,
  navigate: ScreenCase['navigate'],
  scenario = 'all-fine',
): ScreenCase {
  return { name: `incoming-${name}`, parameters: { scenario }, navigate };
}

export const screenCases: ScreenCase[] = [
  createCase('question', dropPolicy),
  createCase('no-car', dropPolicy, 'empty'),
  createCase('document', async (driver, t) => {
    await dropPolicy(driver);
    await driver.pressButton(t('attachments.addAsDocument'));
  }),
  createCase('receipt', async (driver, t) => {
    await dropPolicy(driver);
    await driver.pressButton(t('attachments.addAsReceipt'));
  }),
  createCase('deferred', async (driver, t) => {
    await driver.pressButton(t('home.logFill'));
    await driver.enterText(t('entries.amount'), '54');
    await dropPolicy(driver);
    await driver.waitForText(t('incoming.deferred'));
  }),
  createCase('rejected', async (driver, t) => {
    await dropFile(driver, 'Dashcam.mp4', Uint8Array.of(0, 0, 0, 1));
    await driver.waitForText(t('incoming.rejected'));
  }),
  createCase('backup', async (driver) => {
    await dropBackup(driver);
    await driver.waitForText('backup.zip');
  }),
  createCase('history', async (driver) => {
    await dropFile(driver, 'fuelio.csv', Buffer.from(createFuelioText(12)));
    await driver.waitForText('Octavia');
  }),
  createCase('repeated', async (driver, t) => {
    await driver.dispatchEvent(SEND_REPEATED_FILE_EVENT);
    await driver.waitForText(t('incoming.openAgain'));
  }),
  createCase('opening', async (driver, t) => {
    await driver.dispatchEvent(SEND_STALLED_FILE_EVENT);
    await driver.waitForText(t('incoming.opening'));
  }),
  {
    name: 'incoming-recovery-backup',
    parameters: { scenario: 'empty', database: 'unreadable' },
    async navigate(driver, t) {
      await dropBackup(driver);
      await driver.waitForText(t('recovery.restoreConfirm'));
    },
  },
  {
    name: 'incoming-recovery-declined',
    parameters: { scenario: 'empty', database: 'unreadable' },
    async navigate(driver, t) {
      await dropPolicy(driver);
      await driver.waitForText(t('incoming.rejected'));
    },
  },
];
