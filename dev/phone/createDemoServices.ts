import { cars } from '@/database/schema';
import { createAppContext } from '@/operations/appContext';
import type { AppServices } from '@/services/appServices';
import { createFakeFuelPriceSource } from '../fakes/fakeFuelPriceSource';
import { seedScenario } from '../scenarios/seedScenario';

/** Adds the fake fuel source, and seeds the demo scenario at a launch that finds no car. */
export function createDemoServices(deviceServices: AppServices): AppServices {
  const services = { ...deviceServices, fuelPriceSource: createFakeFuelPriceSource() };
  return {
    ...services,
    async openDatabase() {
      const client = await services.openDatabase();
      const context = await createAppContext({ ...services, openDatabase: async () => client });
      const hasCar = context.database.select().from(cars).limit(1).all().length > 0;
      if (!hasCar) await seedScenario(context, 'demo');
      return client;
    },
  };
}
