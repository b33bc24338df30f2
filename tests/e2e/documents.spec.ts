import { expect, test, type Page } from '@playwright/test';
import { pickFiles } from '@/dev/automation/pickFiles';
import { PreviewDriver } from '@/dev/automation/PreviewDriver';
import { createFormPdf } from '@/dev/scenarios/files/createFormPdf';

/** Adds an insurance with one file to a car without documents, then opens it. */
async function addAndOpenDocument(page: Page, fileName: string, bytes: Uint8Array): Promise<void> {
  const driver = new PreviewDriver(page);
  await driver.openPreview({ scenario: 'financed' });
  await driver.openTab('Documents');
  await driver.pressButton('Add document');
  await pickFiles(driver, 'Files', { [fileName]: bytes });
  await driver.findControl('button', 'Remove file 1').waitFor();
  await driver.pressButton('Save document');
  await driver.pressButton('Insurance');
}

test('a PNG is added and displayed at its full size', async ({ page }) => {
  await addAndOpenDocument(page, 'scan.png', await page.screenshot());

  const image = page.getByRole('img', { name: 'Photo 1' }).locator('img');
  await expect(image).toHaveJSProperty('naturalHeight', 844);
});

test('a PDF is added and displayed', async ({ page }) => {
  await addAndOpenDocument(page, 'policy.pdf', createFormPdf({ title: 'Policy', fields: {} }));

  await expect(page.getByRole('img', { name: 'PDF page 1' })).toBeVisible();
});
