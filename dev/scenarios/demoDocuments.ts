import type { AppContext } from '@/operations/appContext';

export interface DemoCarIds {
  leasedCarId: string;
  financedCarId: string;
}

export async function seedDemoDocuments(_context: AppContext, _carIds: DemoCarIds): Promise<void> {}
