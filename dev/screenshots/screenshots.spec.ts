import path from 'node:path';
import { test } from '@playwright/test';
import { PreviewDriver } from '../automation/PreviewDriver';
import { repositoryRoot } from '../automation/previewConfig';
import { listScreenCases, openScreenCase, waitForPaint } from './screenCase';

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const TABLET = { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } };

/** The variants of one project share a visit, because loading the preview dominates the cost. */
const VARIANTS = [
  { directory: 'light', projectName: 'english', colorScheme: 'light', device: PHONE },
  { directory: 'dark', projectName: 'english', colorScheme: 'dark', device: PHONE },
  { directory: 'spanish', projectName: 'spanish', colorScheme: 'dark', device: PHONE },
  { directory: 'small', projectName: 'spanish', colorScheme: 'light', device: SMALL_PHONE },
  { directory: 'tablet', projectName: 'tablet', colorScheme: 'light', device: TABLET },
  { directory: 'large-text', projectName: 'large-text', colorScheme: 'light', device: PHONE },
] as const;

/** Draws the clock and the home indicator, so that content under either is noticed. */
const SYSTEM_BARS_CSS = `
  html:has(#root)::before, html:has(#root)::after { position: fixed; z-index: 9999; mix-blend-mode: difference; }
  html:has(#root)::before {
    content: '9:32'; top: 0; left: 32px; color: white;
    font: 600 15px/env(safe-area-inset-top) sans-serif;
  }
  html:has(#root)::after {
    content: ''; left: calc(50% - 67px); bottom: min(8px, env(safe-area-inset-bottom) - 5px);
    width: 134px; height: 5px; border-radius: 3px; background: white;
  }
`;

for (const screenCase of listScreenCases()) {
  test(screenCase.name, async ({ page, context, locale }, { project }) => {
    const driver = new PreviewDriver(page, locale);
    const session = await context.newCDPSession(page);
    const parameters = { ...screenCase.parameters };
    if (project.name === 'large-text') parameters.fontScale = '2';
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE.insets });
    await openScreenCase(driver, { ...screenCase, parameters });

    for (const { directory, projectName, colorScheme, device } of VARIANTS) {
      if (projectName !== project.name) continue;
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(device.viewport);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
      await waitForPaint(driver);
      // Resizing can move a field error that the app had scrolled to out of view.
      await page
        .getByRole('alert')
        .evaluateAll(([alert]) => alert?.scrollIntoView({ block: 'nearest' }));
      await page.screenshot({
        path: path.join(repositoryRoot, 'screenshots', directory, `${screenCase.name}.png`),
        style: SYSTEM_BARS_CSS,
      });
    }
  });
}
