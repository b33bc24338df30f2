import type { PreviewDriver } from '../../automation/PreviewDriver';
import { enterSearchText } from '../caseSteps';
import type { ScreenCase } from '../screenCase';

const SCENARIOS = ['empty', 'all-fine', 'term-ended', 'demo', 'long-values'];

async function searchStory(driver: PreviewDriver, searchText: string): Promise<void> {
  await driver.openTab('Story');
  await enterSearchText(driver, searchText);
}

export const screenCases: ScreenCase[] = [
  ...SCENARIOS.map((scenario): ScreenCase => ({
    name: `story-${scenario}`,
    parameters: { scenario },
    navigate: (driver) => driver.openTab('Story'),
  })),
  {
    name: 'story-one-car',
    parameters: { scenario: 'demo' },
    async navigate(driver) {
      await driver.openTab('Story');
      await driver.pressControl('radio', 'City car');
    },
  },
  {
    name: 'story-search',
    parameters: { scenario: 'demo' },
    navigate: (driver, t) => searchStory(driver, t('entryTypes.service')),
  },
  {
    name: 'story-search-long-values',
    parameters: { scenario: 'long-values' },
    navigate: (driver, t) => searchStory(driver, t('entryTypes.fill')),
  },
  {
    name: 'story-no-match',
    parameters: { scenario: 'demo' },
    navigate: (driver) => searchStory(driver, 'ferry'),
  },
];
