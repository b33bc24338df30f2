import { updateCar } from '@/database/cars';
import { addCalendarDays, addCalendarMonths } from '@/domain/calendarDate';
import type { JobKey } from '@/domain/schedules/serviceJob';
import { getToday, type AppContext } from '@/operations/appContext';
import { saveReading } from '@/operations/odometer/saveReading';
import { addCarOnDate } from './drafts';
import type { EntrySeed } from './entrySeeds';
import { createFormPhoto } from './files/createFormPhoto';
import { seedDocument } from './seedDocument';
import { seedEntries } from './seedEntries';
import { seedJobs } from './serviceScenarios';
import { writeStoredPhoto } from './writeStoredPhoto';

const DAY_COUNT = 1_461;
const START_ODOMETER = 24_300;
const END_ODOMETER = 84_200;

const SERVICES: [jobKeys: JobKey[], note: string | null, amountCents: number][] = [
  [[], 'Wiper blades', 2_400],
  [['oil', 'brakeFluid'], null, 18_900],
  [[], 'Recall: fuel line clip', 0],
  [['oil', 'custom:LPG filter', 'custom:spark plugs'], null, 26_450],
  [[], 'Four tyres', 41_200],
  [['oil', 'airFilter'], '5W-30, 4.8 L', 14_900],
  [['tyres', 'custom:front brake pads'], 'Taller del Ejemplo', 21_000],
];

/** A car kept for four years, with evenly spaced services. Each one over €100 has a receipt. */
export async function seedServiceHistory(
  context: AppContext,
  serviceCount: number,
): Promise<string> {
  const today = getToday(context);
  const startDate = addCalendarDays(today, -DAY_COUNT);
  const carId = addCarOnDate(context, startDate, {
    name: 'Duster',
    make: 'Dacia',
    model: 'Duster',
    year: 2021,
    plate: '0000 EEE',
    vin: 'UU1HJD00000000001',
    fuelType: 'lpg',
    odometer: START_ODOMETER,
  });
  updateCar(context.database, carId, { bodyStyle: 'suv', paint: 'teal', purchaseDate: startDate });

  const receipt = createFormPhoto('inspection');
  const seeds: EntrySeed[] = [];
  for (let index = 0; index < serviceCount; index += 1) {
    const [jobKeys = [], note = null, amountCents = 0] = SERVICES[index % SERVICES.length] ?? [];
    const progress = (index + 1) / (serviceCount + 1);
    seeds.push({
      type: 'service',
      date: addCalendarDays(startDate, Math.round(DAY_COUNT * progress)),
      odometer: START_ODOMETER + Math.round((END_ODOMETER - START_ODOMETER) * progress),
      jobKeys,
      note,
      amountCents,
      receiptPath: amountCents > 10_000 ? await writeStoredPhoto(context, receipt) : null,
    });
  }
  seedEntries(context, carId, seeds);
  saveReading(context, { carId, date: today, odometer: END_ODOMETER });
  seedJobs(context, carId, [
    { jobKey: 'oil', months: 18, distance: 20_000 },
    {
      jobKey: 'timingBelt',
      months: 96,
      distance: 120_000,
      baseline: { date: '2021-03-01', odometer: 0 },
    },
  ]);
  await seedDocument(context, carId, {
    kind: 'inspection',
    expiresAt: addCalendarMonths(today, 9),
  });
  return carId;
}
