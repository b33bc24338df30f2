import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { PreviewDriver } from '@/dev/automation/PreviewDriver';
import { listScreenCases, openScreenCase, waitForPaint } from '@/dev/screenshots/screenCase';

/** One case per screen. `npm run test:e2e` skips the others, and `npm run test:audit` runs all. */
const MAIN_CASE_NAMES = [
  'home-empty',
  'home-demo',
  'garage-demo',
  'car-detail-demo',
  'car-editor-lease',
  'car-delete-dialog',
  'odometer-update',
  'plan-overrun',
  'plan-rates',
  'term-end-returned',
  'cost-owned',
  'cost-estimate',
  'entry-fill',
  'series-editor',
  'services-demo',
  'services-job',
  'services-editor-stored',
  'story-demo',
  'insights-all-cars',
  'documents-list',
  'documents-editor',
  'documents-viewer-pdf',
  'documents-receipt-viewer',
  'documents-roadside',
  'fuel-prices',
  'fuel-station',
  'settings',
  'backup-privacy',
  'backup-export-ready',
  'backup-import-review-demo',
  'history-import-types',
  'history-import-preview',
  'report-history',
  'recovery-options',
];

/** Chromium's software renderer logs this for every chart canvas. */
const GPU_WARNING_PATTERN = /GPU stall due to ReadPixels/;

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('every main case name is the name of a screen case', () => {
  const caseNames = listScreenCases().map(({ name }) => name);

  expect(MAIN_CASE_NAMES.filter((name) => !caseNames.includes(name))).toEqual([]);
});

// The three audits share one visit per screen, because loading the preview dominates their cost.
for (const screenCase of listScreenCases()) {
  const tag = MAIN_CASE_NAMES.includes(screenCase.name) ? [] : ['@variant'];
  test(`${screenCase.name} passes the screen audit`, { tag }, async ({ page, baseURL }) => {
    const requestedOrigins = new Set<string>();
    const warnings: string[] = [];
    page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
    page.on('pageerror', (error) => warnings.push(error.message));
    page.on('console', (message) => {
      if (GPU_WARNING_PATTERN.test(message.text())) return;
      if (screenCase.expectedErrorPattern?.test(message.text())) return;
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
