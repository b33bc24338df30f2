import { addCalendarMonths, toLocalDate, type CalendarDate } from '@/domain/calendarDate';
import type { CarDraft, Term, TermDraft } from '@/domain/cars/car';
import type { AppContext } from '@/operations/appContext';
import { addCar } from '@/operations/cars/addCar';

export function createCarDraft(overrides: Partial<CarDraft> = {}): CarDraft {
  return {
    name: 'Clio',
    make: null,
    model: null,
    year: null,
    vin: null,
    plate: null,
    fuelType: 'petrol',
    unit: 'km',
    ownership: 'owned',
    odometer: 0,
    term: null,
    finance: null,
    ...overrides,
  };
}

/** By default, 30,000 over the 36 months from `startDate`. */
export function createTermDraft(startDate: CalendarDate, overrides: Partial<Term> = {}): TermDraft {
  return {
    startDate,
    endDate: addCalendarMonths(startDate, 36),
    capDistance: 30_000,
    capPeriod: 'year',
    startOdometer: 0,
    currency: 'EUR',
    monthlyFeeCents: null,
    excessRate: null,
    refundRate: null,
    toleranceDistance: null,
    overrunAcceptedUntil: null,
    acceptedOverrunDistance: null,
    ...overrides,
  };
}

/** Returns `context` with a clock that is fixed on `date`. */
export function createContextOnDate(context: AppContext, date: CalendarDate): AppContext {
  return { ...context, clock: { ...context.clock, getTime: () => toLocalDate(date).getTime() } };
}

/** Adds a car as if the current date were `date`. Returns its ID. */
export function addCarOnDate(
  context: AppContext,
  date: CalendarDate,
  overrides: Partial<CarDraft> = {},
): string {
  return addCar(createContextOnDate(context, date), createCarDraft(overrides));
}
