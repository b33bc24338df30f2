import { updateSettings } from '@/database/settings';
import type { AppContext } from '@/operations/appContext';
import { seedDemo } from './demo';
import { seedDocumentErrors, seedManyDocuments } from './documentScenarios';
import { seedEveryScreen } from './everyScreen';
import { seedElectricDriver, seedLpgDriver, seedPartFillDriver } from './fuelScenarios';
import { seedLargeHistory } from './large';
import { seedLongValues } from './longValues';
import {
  seedBoughtLease,
  seedEndedLease,
  seedOwnedCarWithForeignToll,
  seedReturnedLease,
} from './outcomeScenarios';
import { seedRepeatingCosts } from './repeatingCosts';
import { seedServicedCar } from './serviceScenarios';
import { seedFinancedCar, seedInsuredCar, seedLease } from './singleCarScenarios';
import { seedServiceHistory } from './serviceHistory';

type Seeder = (context: AppContext, entryCount: number) => void | Promise<unknown>;

const SEEDERS: Record<string, Seeder> = {
  demo: seedDemo,
  'all-fine': (context) => seedInsuredCar(context, 126),
  'expired-document': (context) => seedInsuredCar(context, -1),
  financed: seedFinancedCar,
  rollover: (context) => seedLease(context, { elapsedMonths: 12, usedDistance: 8_000 }),
  overrun: (context) => seedLease(context, { elapsedMonths: 12, usedDistance: 14_000 }),
  'not-started': (context) => seedLease(context, { elapsedMonths: -1, usedDistance: 0 }),
  'first-day': (context) => seedLease(context, { elapsedMonths: 0, usedDistance: 12 }),
  'term-ended': (context) => seedLease(context, { elapsedMonths: 37, usedDistance: 31_000 }),
  'monthly-subscription': (context) =>
    seedLease(
      context,
      { elapsedMonths: 4, usedDistance: 3_400 },
      { endDate: null, capDistance: 1_000, capPeriod: 'month' },
    ),
  'term-ended-under-cap': (context) =>
    seedLease(context, { elapsedMonths: 37, usedDistance: 24_000 }, { refundRate: 0.04 }),
  owned: seedOwnedCarWithForeignToll,
  'answered-late': seedEndedLease,
  returned: seedReturnedLease,
  'bought-lease': seedBoughtLease,
  'repeating-costs': seedRepeatingCosts,
  electric: seedElectricDriver,
  lpg: seedLpgDriver,
  'part-fills': seedPartFillDriver,
  'service-estimate': (context) => seedServicedCar(context, 118_400),
  'service-overdue': (context) => seedServicedCar(context, 129_800),
  'service-no-pace': (context) => seedServicedCar(context, null),
  'service-history': (context) => seedServiceHistory(context, 7),
  'long-service-history': (context) => seedServiceHistory(context, 300),
  'long-values': seedLongValues,
  'document-errors': seedDocumentErrors,
  'many-documents': (context) => seedManyDocuments(context, 500),
  large: seedLargeHistory,
  'every-screen': seedEveryScreen,
};

export const SCENARIO_NAMES = ['empty', ...Object.keys(SEEDERS)];

export function assertScenarioName(name: string): void {
  if (SCENARIO_NAMES.includes(name)) return;
  throw new Error(`Unknown scenario: ${name} (expected one of ${SCENARIO_NAMES.join(', ')})`);
}

/** Fills an empty database. Only `large` and `every-screen` use `entryCount`. */
export async function seedScenario(
  context: AppContext,
  scenarioName: string,
  entryCount = 20_000,
): Promise<void> {
  assertScenarioName(scenarioName);
  const seedData = SEEDERS[scenarioName];
  if (!seedData) return;
  updateSettings(context.database, { currency: 'EUR', unit: 'km', volumeUnit: 'L' });
  await seedData(context, entryCount);
}
