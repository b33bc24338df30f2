import { expect, test } from '@playwright/test';
import { PreviewDriver } from '@/dev/automation/PreviewDriver';

test('starts as a fresh install', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Add your first car' })).toBeVisible();
});

test('keeps a change to a scenario across an immediate reload', async ({ page }) => {
  const driver = new PreviewDriver(page);
  await driver.openPreview({ scenario: 'demo' });
  await driver.openCar('City car');
  await driver.pressButton('Update odometer');
  await driver.enterText('Odometer today', '9668');
  await driver.pressButton('Save reading');

  await page.reload();

  await driver.openTab('Garage');
  await expect(page.getByText('9,668')).toBeVisible();
});

test('names an unknown scenario', async ({ page }) => {
  await page.goto('/?scenario=missing');
  await expect(page.getByText('Unknown scenario: missing')).toBeVisible();
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('runs the app in a 390 by 844 frame', async ({ page }) => {
    await page.goto('/');
    const frameBody = page.frameLocator('iframe').locator('body');
    expect(await frameBody.evaluate(() => [innerWidth, innerHeight])).toEqual([390, 844]);
  });

  test('loads a scenario from its link', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('link', { name: 'all-fine' }).click();
    await expect(
      page.frameLocator('iframe').getByRole('heading', { name: 'All fine' }),
    ).toBeVisible();
  });
});

test('Story keeps its scroll position after an entry is opened and closed', async ({ page }) => {
  const driver = new PreviewDriver(page);
  await driver.openPreview({ scenario: 'demo' });
  await driver.openTab('Story');
  await driver.findControl('button', /€/).hover();
  const getScrollTop = (): Promise<number> =>
    page.locator('div').evaluateAll((views) => Math.max(...views.map((view) => view.scrollTop)));
  for (const scrollTop of [600, 1_200, 1_800]) {
    await page.mouse.wheel(0, 600);
    await expect.poll(getScrollTop).toBe(scrollTop);
  }

  await driver.findControl('button', /€/).dispatchEvent('click');
  await driver.pressButton('Close');

  await driver.findControl('tab', 'Story').waitFor();
  expect(await getScrollTop()).toBe(1_800);
});
