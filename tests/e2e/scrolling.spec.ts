import { expect, test } from '@playwright/test';
import { PreviewDriver } from '@/dev/automation/PreviewDriver';

test.use({ viewport: { width: 320, height: 568 } });

test("scrolls a trip's answer into view", async ({ page }) => {
  const driver = new PreviewDriver(page);
  await driver.openPreview({ scenario: 'overrun' });
  await driver.pressButton('See plan');
  // With the field at the bottom edge, the browser's own scroll on focus cannot reveal the answer.
  await driver
    .findControl('textbox', 'Distance')
    .evaluate((field) => field.scrollIntoView({ block: 'end' }));

  await driver.enterText('Distance', '1200');

  await expect(page.getByText('It adds about €96')).toBeInViewport({ ratio: 1 });
});

test("scrolls the car's pill into view when Car Detail links to an open Story", async ({
  page,
}) => {
  const driver = new PreviewDriver(page);
  await driver.openPreview({ scenario: 'demo' });
  await driver.openTab('Story');
  await driver.openTab('Garage');
  await driver.pressButton('Archived');
  await driver.pressButton('Ibiza');

  await driver.pressButton(/^Story/);

  await expect(driver.findControl('radio', 'Ibiza')).toBeInViewport({ ratio: 1 });
});
