import type { ParseKeys } from 'i18next';
import type { CalendarDate } from '@/domain/calendarDate';
import type { PreviewDriver } from '../automation/PreviewDriver';
import type { ScreenCase } from './screenCase';

export type Step = NonNullable<ScreenCase['navigate']>;

/** Longer than the preview takes to copy its database to browser storage. */
const STORAGE_DELAY_MS = 1_500;

export function createCase(
  name: string,
  parameters: ScreenCase['parameters'],
  ...steps: Step[]
): ScreenCase {
  return {
    name,
    parameters,
    async navigate(driver, t) {
      for (const runStep of steps) await runStep(driver, t);
    },
  };
}

export function openTab(tab: Parameters<PreviewDriver['openTab']>[0]): Step {
  return (driver) => driver.openTab(tab);
}

export function openCar(name: string): Step {
  return (driver) => driver.openCar(name);
}

export function openArchivedCar(name: string, carCount = 1): Step {
  return async (driver, t) => {
    await driver.openTab('Garage');
    await driver.pressButton(t('cars.archivedSection', { carCount }));
    await driver.pressButton(name);
  };
}

export function pressButton(key: ParseKeys): Step {
  return (driver, t) => driver.pressButton(t(key));
}

export function pressRadio(key: ParseKeys): Step {
  return (driver, t) => driver.pressControl('radio', t(key));
}

export function enterText(labelKey: ParseKeys, text: string): Step {
  return (driver, t) => driver.enterText(t(labelKey), text);
}

export function selectDate(labelKey: ParseKeys, date: CalendarDate): Step {
  return (driver, t) => driver.selectDate(`${t(labelKey)},`, date);
}

export function scrollToText(key: ParseKeys): Step {
  return ({ page }, t) =>
    page.getByText(t(key), { exact: true }).evaluate((element) => element.scrollIntoView());
}

/** Reopens the preview with its current parameters. They lack `scenario`, so the stored data is kept. */
export function relaunchOnDate(date: CalendarDate): Step {
  return async (driver) => {
    await driver.page.waitForTimeout(STORAGE_DELAY_MS);
    const { searchParams } = new URL(driver.page.url());
    await driver.openPreview({ ...Object.fromEntries(searchParams), now: `${date}T08:32:00Z` });
  };
}

export async function enterSearchText(driver: PreviewDriver, text: string): Promise<void> {
  await driver.pressButton(driver.t('common.search'));
  await driver.page.getByRole('searchbox').fill(text);
}
