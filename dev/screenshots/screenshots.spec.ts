import path from 'node:path';
import { test } from '@playwright/test';
import { PreviewDriver } from '../automation/PreviewDriver';
import { repositoryRoot } from '../automation/previewConfig';
import { listScreenCases, openScreenCase, waitForPaint } from './screenCase';

/** The variants of one language share a visit, because loading the preview dominates the cost. */
const VARIANTS = [
  { directory: 'light', language: 'english', colorScheme: 'light', width: 390, height: 844 },
  { directory: 'dark', language: 'english', colorScheme: 'dark', width: 390, height: 844 },
  { directory: 'tablet', language: 'english', colorScheme: 'light', width: 820, height: 1180 },
  { directory: 'spanish', language: 'spanish', colorScheme: 'dark', width: 390, height: 844 },
  { directory: 'small', language: 'spanish', colorScheme: 'light', width: 320, height: 568 },
] as const;

for (const screenCase of listScreenCases()) {
  test(screenCase.name, async ({ page, locale }, { project }) => {
    const driver = new PreviewDriver(page, locale);
    await openScreenCase(driver, screenCase);
    for (const { directory, language, colorScheme, width, height } of VARIANTS) {
      if (language !== project.name) continue;
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width, height });
      await waitForPaint(driver);
      // Resizing can move a field error that the app had scrolled to out of view.
      await page
        .getByRole('alert')
        .evaluateAll(([alert]) => alert?.scrollIntoView({ block: 'nearest' }));
      await page.screenshot({
        path: path.join(repositoryRoot, 'screenshots', directory, `${screenCase.name}.png`),
      });
    }
  });
}
