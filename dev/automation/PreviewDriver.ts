import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createI18n } from '@/locales/i18n';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

const DEFAULT_NOW = '2027-01-08T08:32:00Z';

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
    await this.page.goto(
      `/?${new URLSearchParams({ now: DEFAULT_NOW, ...parameters }).toString()}`,
    );
    await this.page.getByRole('heading').first().waitFor({ timeout: 60_000 });
  }

  findControl(role: Role, name: Name): Locator {
    return this.page.getByRole(role, { name }).first();
  }

  pressControl(role: Role, name: Name): Promise<void> {
    return this.findControl(role, name).click();
  }

  pressButton(name: Name): Promise<void> {
    return this.pressControl('button', name);
  }

  openTab(tab: 'Home' | 'Garage' | 'Story' | 'Documents' | 'Insights'): Promise<void> {
    return this.pressControl('tab', this.t(`tabs.${tab}`));
  }

  async openCar(name: string): Promise<void> {
    await this.openTab('Garage');
    await this.pressButton(name);
  }

  enterText(label: Name, text: string): Promise<void> {
    return this.findControl('textbox', label).fill(text);
  }

  async selectDate(label: Name, date: string): Promise<void> {
    await this.pressButton(label);
    await this.page.locator('input[type=date]').fill(date);
    await this.pressButton(this.t('common.done'));
  }

  waitForText(text: Name): Promise<void> {
    return this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }
}
