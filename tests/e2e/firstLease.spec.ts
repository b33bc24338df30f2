import { expect, test } from '@playwright/test';
import { PreviewDriver } from '@/dev/automation/PreviewDriver';

let driver: PreviewDriver;

test.beforeEach(async ({ page }) => {
  driver = new PreviewDriver(page);
  await driver.openPreview({});
  await driver.pressButton('Add your first car');
  await driver.enterText('Nickname', 'León');
  await driver.enterText('Odometer today', '8012');
  await driver.pressButton('Distance unit');
  await driver.pressControl('radio', 'Kilometres');
  await driver.pressControl('radio', 'Leased');
  await driver.selectDate('Term start', '2026-01-08');
  await driver.selectDate('Term end', '2029-01-07');
  await driver.enterText('Distance cap', '10,000');
  await driver.enterText('Odometer at the start of the term', '12');
  await driver.pressButton('Save car');
});

async function recordOverrun() {
  await driver.pressButton('Update odometer');
  await driver.enterText('Odometer today', '14012');
  await driver.pressButton('Save reading');
  await driver.pressButton('Replace 8,012');
  await driver.pressButton('Back');
}

test('a new lease shows its gauge', async () => {
  await expect(driver.findControl('img', '22,000 km left of 30,000, 2,000 km ahead')).toBeVisible();
});

test('a high reading raises the overrun item', async ({ page }) => {
  await recordOverrun();

  await expect(page.getByText('42,000 km projected')).toBeVisible();
});

test('the state of Home persists across a reload', async ({ page }) => {
  await recordOverrun();
  await driver.pressButton('Snooze 7 days');
  await driver.waitForText('All fine');
  await page.reload();

  await expect(driver.findControl('heading', 'All fine')).toBeVisible();
  await expect(driver.findControl('button', '16,000 km left of 30,000')).toBeVisible();
});
