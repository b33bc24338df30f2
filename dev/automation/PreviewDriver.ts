import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createI18n } from '@/locales/i18n';

type AccessibleName = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

const DEFAULT_NOW = '2027-01-08T08:32:00Z';
const LAUNCH_TIMEOUT_MS = 60_000;

/** Operates the preview by role and accessible name. A string name matches as a substring. */
export class PreviewDriver {
  readonly page: Page;
  /** Translates into the browser's language, so that one script drives both languages. */
  readonly t: TFunction;

  constructor(page: Page, languageTag = 'en') {
    this.page = page;
    this.t = createI18n(languageTag).t;
  }

  async openPreview(parameters: Record<string, string>): Promise<void> {
    const query = new URLSearchParams({ now: DEFAULT_NOW, ...parameters });
    await this.page.goto(`/?${query.toString()}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  async dispatchEvent(eventName: string): Promise<void> {
    await this.page.evaluate((name) => window.dispatchEvent(new Event(name)), eventName);
  }

  findControl(role: Role, name: AccessibleName): Locator {
    return this.page.getByRole(role, { name }).first();
  }

  /** Checks on every frame. A blocked click would also wait, but scrolls and backs off to 500 ms. */
  async waitForPressGuard(): Promise<void> {
    await this.page.waitForFunction(() => !document.querySelector('[data-testid=press-guard]'));
  }

  async pressControl(role: Role, name: AccessibleName): Promise<void> {
    const control = this.findControl(role, name);
    await control.waitFor();
    await this.waitForPressGuard();
    await control.click();
  }

  pressButton(name: AccessibleName): Promise<void> {
    return this.pressControl('button', name);
  }

  openTab(tab: 'Home' | 'Garage' | 'Story' | 'Documents' | 'Insights'): Promise<void> {
    return this.pressControl('tab', this.t(`tabs.${tab}`));
  }

  async openCar(name: string): Promise<void> {
    await this.openTab('Garage');
    await this.pressButton(name);
  }

  async enterText(label: AccessibleName, text: string): Promise<void> {
    const input = this.findControl('textbox', label);
    // A number loses its grouping on focus, which would clear the selection that `fill` replaces.
    await input.focus();
    await input.fill(text);
  }

  async selectDate(label: AccessibleName, date: string): Promise<void> {
    await this.pressButton(label);
    await this.page.locator('input[type=date]').fill(date);
    await this.pressButton(this.t('common.done'));
  }

  waitForText(text: AccessibleName): Promise<void> {
    return this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }
}
