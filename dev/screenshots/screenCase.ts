import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { TFunction } from 'i18next';
import type { PreviewDriver } from '../automation/PreviewDriver';

/** One screen in one state. Screenshots and the end-to-end audit both run every case. */
export interface ScreenCase {
  name: string;
  /** The preview's query parameters. */
  parameters: Record<string, string>;
  /** Navigates from Home to the state. */
  navigate?: (driver: PreviewDriver, t: TFunction) => Promise<void>;
  /** Matches the console error that the case causes on purpose. The audit fails on any other. */
  expectedErrorPattern?: RegExp;
}

/** Charts and images paint after the DOM has settled and report no completion event. */
const PAINT_DELAY_MS = 500;

/** Collects the `screenCases` export of every file in cases/. */
export function listScreenCases(): ScreenCase[] {
  const loadModule = createRequire(__filename);
  return readdirSync(path.join(__dirname, 'cases')).flatMap(
    (fileName) => (loadModule(`./cases/${fileName}`) as { screenCases: ScreenCase[] }).screenCases,
  );
}

export async function openScreenCase(driver: PreviewDriver, screenCase: ScreenCase): Promise<void> {
  await driver.openPreview(screenCase.parameters);
  await screenCase.navigate?.(driver, driver.t);
  await waitForPaint(driver);
}

export function waitForPaint(driver: PreviewDriver): Promise<void> {
  return driver.page.waitForTimeout(PAINT_DELAY_MS);
}
