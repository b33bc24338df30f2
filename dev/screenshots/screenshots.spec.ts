import path from 'node:path';
import { test } from '@playwright/test';
import { PreviewDriver } from '../automation/PreviewDriver';
import { repositoryRoot } from '../automation/previewConfig';
import { listScreenCases, openScreenCase } from './screenCase';

for (const screenCase of listScreenCases()) {
  test(screenCase.name, async ({ page, locale }, { project }) => {
    await openScreenCase(new PreviewDriver(page, locale), screenCase);
    await page.screenshot({
      path: path.join(repositoryRoot, 'screenshots', project.name, `${screenCase.name}.png`),
    });
  });
}
