import { expect, test, type Locator } from '@playwright/test';
import { pickFiles } from '@/dev/automation/pickFiles';
import { PreviewDriver } from '@/dev/automation/PreviewDriver';
import { createCarPhoto } from '@/dev/scenarios/files/createCarPhoto';
import { createSpreadsheetText } from '@/dev/scenarios/historyFiles';

const TAP_INTERVAL_MS = 150;

test.use({ viewport: { width: 360, height: 800 }, hasTouch: true });

let driver: PreviewDriver;

test.beforeEach(async ({ page }) => {
  driver = new PreviewDriver(page);
  await page.clock.install();
  await driver.openPreview({ scenario: 'demo' });
});

/** Aims the second tap at `revealedControl`. The clock is paused, so load cannot delay that tap. */
async function doubleTap(control: Locator, revealedControl: Locator): Promise<void> {
  const { clock } = driver.page;
  await control.tap({ trial: true });
  await clock.pauseAt(Date.now() + 60_000);
  await control.tap();
  await clock.runFor(TAP_INTERVAL_MS);
  await revealedControl.tap({ force: true });
  await clock.resume();
  await driver.waitForPressGuard();
}

/** Leaves the mouse button down. Returns how far `element` has moved. */
async function dragDown(element: Locator, distance: number): Promise<number> {
  const { mouse } = driver.page;
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2, y + height / 2 + distance, { steps: 20 });
  return (await element.boundingBox())!.y - y;
}

test.describe('a double tap', () => {
  test('on "Erase all data" stops at the question', async ({ page }) => {
    await driver.pressButton('Settings');

    await doubleTap(
      driver.findControl('button', 'Erase all data'),
      driver.findControl('button', 'Erase everything'),
    );

    await expect(page.getByRole('alertdialog', { name: 'Erase all data?' })).toBeVisible();
  });

  test("on the import's Continue stops at the preview", async ({ page }) => {
    await driver.pressButton('Settings');
    await driver.pressButton(driver.t('settings.importHistory'));
    await pickFiles(driver, driver.t('historyImport.pickFile'), {
      'history.csv': Buffer.from(createSpreadsheetText(40)),
    });
    const importButton = driver.findControl('button', /^Import \d/);

    await doubleTap(driver.findControl('button', 'Continue'), importButton);

    await expect(page.getByText('Ready to import')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });

  test('on "Still in force" leaves the document in force', async ({ page }) => {
    await driver.pressButton('Open document');
    await driver.pressButton('No longer needed');

    await doubleTap(
      driver.findControl('button', 'Still in force'),
      driver.findControl('button', 'No longer needed'),
    );

    await expect(page.getByRole('button', { name: 'Add replacement' })).toBeVisible();
  });

  test("on a file's Remove button removes one file", async ({ page }) => {
    await driver.pressButton('Open document');
    await driver.pressButton('Edit');
    const removeButton = driver.findControl('button', 'Remove file 1');

    await doubleTap(removeButton, removeButton);

    await expect(page.getByRole('button', { name: 'Remove file' })).toHaveCount(1);
  });

  test("on a condition photo's Remove button removes one photo", async ({ page }) => {
    await driver.openCar('León');
    await driver.pressButton(driver.t('carDetail.menu'));
    await driver.pressButton('End of term');
    await driver.pressButton('Condition photos');
    await pickFiles(driver, 'Photos', {
      'front.jpg': createCarPhoto(),
      'rear.jpg': createCarPhoto(),
    });
    await driver.findControl('button', 'Remove file 2').waitFor();
    const removeButton = driver.findControl('button', 'Remove file 1');
    await doubleTap(removeButton, removeButton);

    await expect(page.getByRole('button', { name: 'Remove file' })).toHaveCount(1);
  });

  test('on "Snooze 7 days" snoozes one item', async ({ page }) => {
    const snoozeButton = driver.findControl('button', 'Snooze 7 days');
    await doubleTap(snoozeButton, snoozeButton);

    await expect(page.getByRole('button', { name: 'Log service' })).toBeVisible();
  });

  test('on "Delete car" stops at the Garage', async ({ page }) => {
    await driver.openCar('City car');
    await driver.pressButton(driver.t('carDetail.menu'));
    await driver.pressButton(/^Delete$/);

    await doubleTap(
      driver.findControl('button', 'Delete car'),
      driver.findControl('button', 'León'),
    );

    await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
  });
});

test.describe('a sheet', () => {
  test.beforeEach(() => driver.openCar('City car'));

  test('follows a downward drag and closes on release', async ({ page }) => {
    await driver.pressButton(driver.t('carDetail.menu'));

    const movedDistance = await dragDown(page.getByRole('dialog').getByRole('heading'), 240);
    await page.mouse.up();

    expect(movedDistance).toBeGreaterThan(150);
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  });

  test('returns with its edits when discarding them is declined', async ({ page }) => {
    await driver.pressButton('Update odometer');
    await driver.enterText('Odometer today', '9668');

    await dragDown(driver.findControl('heading', 'Odometer today'), 240);
    await page.mouse.up();
    await driver.pressButton('Keep editing');

    const input = driver.findControl('textbox', 'Odometer today');
    await expect(input).toBeInViewport();
    await expect(input).toHaveValue('9,668');
  });
});
