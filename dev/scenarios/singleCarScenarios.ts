import { documents } from '@/database/schema';
import { addCalendarDays, addCalendarMonths } from '@/domain/calendarDate';
import type { Term } from '@/domain/cars/car';
import { getToday, type AppContext } from '@/operations/appContext';
import { addCarOnDate, createTermDraft } from './drafts';

const CLIO = { name: 'Clio', make: 'Renault', model: 'Clio', year: 2021, odometer: 61_480 };
const LEASE_START_ODOMETER = 12;

/** An owned car whose insurance expires in `remainingDays`. */
export function seedInsuredCar(context: AppContext, remainingDays: number): void {
  const today = getToday(context);
  const carId = addCarOnDate(context, today, CLIO);
  const expiresAt = addCalendarDays(today, remainingDays);
  context.database
    .insert(documents)
    .values({
      id: context.generateId(),
      carId,
      kind: 'insurance',
      expiresAt,
      isRetired: false,
      addedAt: today,
    })
    .run();
}

export function seedFinancedCar(context: AppContext): void {
  const today = getToday(context);
  const finance = { endDate: addCalendarMonths(today, 8), monthlyPayment: 28_900, currency: 'EUR' };
  addCarOnDate(context, today, { ...CLIO, ownership: 'financed', finance });
}

interface LeaseProgress {
  elapsedMonths: number;
  usedDistance: number;
}

/** A 36-month, 30,000 km lease that started `elapsedMonths` ago. */
export function seedLease(
  context: AppContext,
  { elapsedMonths, usedDistance }: LeaseProgress,
  termOverrides: Partial<Term> = {},
): void {
  const today = getToday(context);
  addCarOnDate(context, today, {
    name: 'León',
    make: 'SEAT',
    model: 'León',
    ownership: termOverrides.endDate === null ? 'subscription' : 'leased',
    odometer: LEASE_START_ODOMETER + usedDistance,
    term: createTermDraft(addCalendarMonths(today, -elapsedMonths), {
      startOdometer: LEASE_START_ODOMETER,
      excessRate: 0.08,
      ...termOverrides,
    }),
  });
}
