import { updateSettings } from '@/database/settings';
import { getToday, type AppContext } from '@/operations/appContext';
import { saveCar } from '@/operations/cars/saveCar';
import { MADRID_SETTINGS } from './demo';
import { seedDemoDocuments } from './demoDocuments';
import { createCarDraft } from './drafts';
import { seedLargeHistory } from './large';
import { seedLease } from './singleCarScenarios';

/** The large history, plus a province, documents, a series and an ended term, so that every screen is reachable. */
export async function seedEveryScreen(context: AppContext, entryCount: number): Promise<void> {
  seedLargeHistory(context, entryCount);
  seedLease(context, { elapsedMonths: 37, usedDistance: 31_000 });
  updateSettings(context.database, MADRID_SETTINGS);
  const finance = { endDate: null, monthlyPayment: 28_900, currency: 'EUR' };
  const carId = saveCar(context, {
    draft: createCarDraft({ ownership: 'financed', finance }),
    firstPaymentDate: getToday(context),
  });
  await seedDemoDocuments(context, { leasedCarId: carId, financedCarId: carId });
}
