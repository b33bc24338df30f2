import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { PreviewDriver } from '@/dev/automation/PreviewDriver';
import { listScreenCases, openScreenCase, waitForPaint } from '@/dev/screenshots/screenCase';

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

// The three audits share one visit per screen, because loading the preview dominates their cost.
for (const screenCase of listScreenCases()) {
  test(`${screenCase.name} passes the screen audit`, async ({ page, baseURL }) => {
    const requestedOrigins = new Set<string>();
    const warnings: string[] = [];
    page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
    page.on('pageerror', (error) => warnings.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) warnings.push(message.text());
    });

    const driver = new PreviewDriver(page);
    await openScreenCase(driver, screenCase);
    expect.soft(await listSeriousViolations(page), 'axe violations, light').toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    await waitForPaint(driver);
    expect.soft(await listSeriousViolations(page), 'axe violations, dark').toEqual([]);
    expect.soft([...requestedOrigins], 'requested origins').toEqual([baseURL]);
    expect.soft(warnings, 'console warnings').toEqual([]);
  });
}
