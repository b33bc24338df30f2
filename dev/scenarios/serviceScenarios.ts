import { addCalendarDays, addCalendarMonths } from '@/domain/calendarDate';
import type { JobKey } from '@/domain/schedules/serviceJob';
import { getToday, type AppContext } from '@/operations/appContext';
import { saveReading } from '@/operations/odometer/saveReading';
import { saveServiceJob } from '@/operations/schedules/saveServiceJob';
import { addCarOnDate } from './drafts';

interface JobSeed {
  jobKey: JobKey;
  months?: number;
  distance?: number;
  baseline?: { date: string; odometer?: number };
}

export function seedJobs(context: AppContext, carId: string, seeds: JobSeed[]): void {
  for (const { jobKey, months = null, distance = null, baseline } of seeds) {
    saveServiceJob(context, {
      carId,
      jobKey,
      intervalMonths: months,
      intervalDistance: distance,
      baselineDate: baseline?.date ?? null,
      baselineOdometer: baseline?.odometer ?? null,
    });
  }
}

/** The jobs of the demo's Clio, whose oil change is due by the estimate alone. */
export function seedDemoJobs(context: AppContext, carId: string): void {
  const getPastDate = (monthCount: number): string =>
    addCalendarMonths(getToday(context), -monthCount);
  seedJobs(context, carId, [
    {
      jobKey: 'oil',
      months: 12,
      distance: 10_000,
      baseline: { date: getPastDate(9), odometer: 51_000 },
    },
    { jobKey: 'tyres', distance: 10_000, baseline: { date: getPastDate(6), odometer: 54_200 } },
    { jobKey: 'brakeFluid', months: 24 },
    { jobKey: 'general', months: 24 },
    {
      jobKey: 'timingBelt',
      months: 96,
      distance: 120_000,
      baseline: { date: getPastDate(68), odometer: 0 },
    },
  ]);
}

/** A car serviced 100 days ago at 115,200 mi, with a reading today unless `odometer` is null. */
export function seedServicedCar(context: AppContext, odometer: number | null): void {
  const today = getToday(context);
  const baseline = { date: addCalendarDays(today, -100), odometer: 115_200 };
  const carId = addCarOnDate(context, baseline.date, {
    name: 'Civic',
    make: 'Honda',
    model: 'Civic',
    unit: 'mi',
    odometer: baseline.odometer,
  });
  if (odometer !== null) saveReading(context, { carId, date: today, odometer });
  seedJobs(context, carId, [
    { jobKey: 'oil', distance: 5_000, baseline },
    { jobKey: 'tyres', distance: 7_500, baseline },
    { jobKey: 'custom:Gearbox and differential oil, both axles', distance: 60_000, baseline },
  ]);
}
