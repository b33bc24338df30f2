import { updateSettings } from '@/database/settings';
import type { Settings } from '@/domain/settings/settings';
import { createTestCar } from './records';
import { createTestContext, type TestContext } from './testContext';

/** Creates a context with one petrol car, which is the default, and Madrid as the province. */
export async function createMadridContext(settings: Partial<Settings> = {}): Promise<TestContext> {
  const context = await createTestContext();
  const defaultCarId = createTestCar(context);
  updateSettings(context.database, {
    countryCode: 'ES',
    provinceId: '28',
    defaultCarId,
    ...settings,
  });
  return context;
}
